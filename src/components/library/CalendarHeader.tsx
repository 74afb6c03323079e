import { addMonths } from 'date-fns/addMonths';
import { isSameMonth } from 'date-fns/isSameMonth';
import { min as getEarliestDate } from 'date-fns/min';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { SIZES } from '@/theme';

const MONTH_STEPS = { previousYear: -12, previousMonth: -1, nextMonth: 1, nextYear: 12 };

interface CalendarHeaderProps {
  month: Date;
  lastMonth: Date;
  onChange: (month: Date) => void;
}

export function CalendarHeader({ month, lastMonth, onChange }: CalendarHeaderProps): ReactNode {
  const { t, formatDate } = useTranslation();

  function renderStepButton(step: keyof typeof MONTH_STEPS): ReactNode {
    const monthCount = MONTH_STEPS[step];
    const targetMonth = getEarliestDate([addMonths(month, monthCount), lastMonth]);
    const isDisabled = isSameMonth(targetMonth, month);
    const icon = <Icon name={monthCount < 0 ? 'chevron-back' : 'chevron-forward'} size={20} />;
    return (
      <Touchable
        aria-label={t(`library.calendar.${step}`)}
        disabled={isDisabled}
        feedback="opacity"
        onPress={() => onChange(targetMonth)}
        style={[styles.button, isDisabled && styles.disabled]}
      >
        {icon}
        {Math.abs(monthCount) > 1 && <View style={styles.secondIcon}>{icon}</View>}
      </Touchable>
    );
  }

  return (
    <View style={styles.header}>
      {renderStepButton('previousYear')}
      {renderStepButton('previousMonth')}
      <Text aria-live="polite" weight="semibold" align="center" style={styles.title}>
        {formatDate(month.getTime(), 'monthAndYear')}
      </Text>
      {renderStepButton('nextMonth')}
      {renderStepButton('nextYear')}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
  },
  secondIcon: { marginLeft: -13 },
  disabled: { opacity: 0.35 },
});
