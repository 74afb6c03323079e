import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text, Touchable } from '@/components/ui';
import { useTranslation } from '@/i18n';
import type { DayRange } from '@/services/projects/dayRange';
import { createThemedStyles, RADII, SIZES } from '@/theme';

interface CalendarDayProps {
  date: Date;
  range: DayRange | null;
  isDisabled: boolean;
  onPress: () => void;
}

export function CalendarDay({ date, range, isDisabled, onPress }: CalendarDayProps): ReactNode {
  const styles = useStyles();
  const { formatDate } = useTranslation();
  const day = date.getTime();
  const isInRange = range !== null && day >= range.firstDay && day <= range.lastDay;
  const isFirst = day === range?.firstDay;
  const isLast = day === range?.lastDay;
  const isEndpoint = isFirst || isLast;

  return (
    <Touchable
      role="checkbox"
      aria-label={formatDate(day, 'longWithYear')}
      aria-checked={isInRange}
      disabled={isDisabled}
      feedback="opacity"
      onPress={onPress}
      style={[styles.cell, isDisabled && styles.disabled]}
    >
      {isInRange && (
        <View style={[styles.band, isFirst && styles.bandStart, isLast && styles.bandEnd]} />
      )}
      <View style={[styles.circle, isEndpoint && styles.endpoint]}>
        <Text weight={isEndpoint ? 'semibold' : 'regular'} color={isEndpoint ? 'onAccent' : 'text'}>
          {date.getDate()}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center', height: SIZES.touchTarget },
  disabled: { opacity: 0.35 },
  band: {
    position: 'absolute',
    top: 2,
    bottom: 2,
    left: 0,
    right: 0,
    backgroundColor: colors.accentFill,
  },
  bandStart: { left: '50%' },
  bandEnd: { right: '50%' },
  circle: { alignItems: 'center', justifyContent: 'center', width: 40, height: 40 },
  endpoint: { borderRadius: RADII.full, backgroundColor: colors.accent },
}));
