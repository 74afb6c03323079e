import type { Language } from '@shortroll/contract';
import { addDays } from 'date-fns/addDays';
import { daysInWeek } from 'date-fns/constants';
import { isAfter } from 'date-fns/isAfter';
import { isSameMonth } from 'date-fns/isSameMonth';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { selectRangeDay, type DayRange } from '@/services/projects/dayRange';
import { SIZES, SPACING } from '@/theme';

import { CalendarDay } from './CalendarDay';
import { CalendarHeader } from './CalendarHeader';

/** Every month gets the rows of the longest, so that the sheet keeps its height. */
const WEEK_COUNT = 6;

/** 0 is Sunday and 1 is Monday. */
const FIRST_WEEKDAYS: Record<Language, 0 | 1> = { en: 0, es: 1, de: 1, ko: 0 };

interface RangeCalendarProps {
  range: DayRange | null;
  /** A time in the month that is shown first. */
  initialTime: number;
  /** Later days are disabled. */
  maxTime: number;
  onChange: (range: DayRange) => void;
}

export function RangeCalendar({
  range,
  initialTime,
  maxTime,
  onChange,
}: RangeCalendarProps): ReactNode {
  const { language, formatDate } = useTranslation();
  const [month, setMonth] = useState(() => startOfMonth(initialTime));

  function listWeekDates(weekIndex: number): Date[] {
    const firstDate = startOfWeek(month, { weekStartsOn: FIRST_WEEKDAYS[language] });
    return Array.from({ length: daysInWeek }, (_, dayIndex) =>
      addDays(firstDate, weekIndex * daysInWeek + dayIndex),
    );
  }

  function renderDay(date: Date): ReactNode {
    return isSameMonth(date, month) ? (
      <CalendarDay
        key={date.getDay()}
        date={date}
        range={range}
        isDisabled={isAfter(date, maxTime)}
        onPress={() => onChange(selectRangeDay(range, date.getTime()))}
      />
    ) : (
      <View key={date.getDay()} style={styles.cell} />
    );
  }

  return (
    <View>
      <CalendarHeader month={month} lastMonth={startOfMonth(maxTime)} onChange={setMonth} />
      <View aria-hidden style={styles.weekdays}>
        {listWeekDates(0).map((date) => (
          <Text
            key={date.getDay()}
            variant="caption"
            color="textSecondary"
            align="center"
            style={styles.cell}
          >
            {formatDate(date.getTime(), 'weekdayInitial')}
          </Text>
        ))}
      </View>
      {Array.from({ length: WEEK_COUNT }, (_, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {listWeekDates(weekIndex).map(renderDay)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  weekdays: { flexDirection: 'row', paddingVertical: SPACING.xs },
  week: { flexDirection: 'row', height: SIZES.touchTarget },
  cell: { flex: 1 },
});
