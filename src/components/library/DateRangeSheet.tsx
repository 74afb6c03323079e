import isDeepEqual from 'fast-deep-equal';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Chip, Sheet, Text } from '@/components/ui';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/i18n';
import { formatDayRange } from '@/i18n/formatDayRange';
import { DAY_RANGE_PRESETS, getPresetRanges, type DayRange } from '@/services/projects/dayRange';
import { SPACING } from '@/theme';

import { RangeCalendar } from './RangeCalendar';

interface DateRangeFormProps {
  appliedRange: DayRange | null;
  /** Without an `appliedRange`, the calendar opens at the month of the newest photo. */
  latestCaptureTime: number | null;
  onApply: (range: DayRange | null) => void;
}

function DateRangeForm({
  appliedRange,
  latestCaptureTime,
  onApply,
}: DateRangeFormProps): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const currentTime = useServices().getTime();
  const presetRanges = getPresetRanges(currentTime);
  const [range, setRange] = useState(appliedRange);

  return (
    <>
      <View role="radiogroup" aria-label={t('library.dates')} style={styles.presets}>
        {DAY_RANGE_PRESETS.map((preset) => (
          <Chip
            key={preset}
            role="radio"
            label={t(`library.calendar.presets.${preset}`)}
            isSelected={isDeepEqual(presetRanges[preset], range)}
            onPress={() => onApply(presetRanges[preset])}
          />
        ))}
      </View>
      <View>
        <RangeCalendar
          range={range}
          initialTime={appliedRange?.lastDay ?? latestCaptureTime ?? currentTime}
          maxTime={Math.max(currentTime, latestCaptureTime ?? 0)}
          onChange={setRange}
        />
        <Text aria-live="polite" variant="small" color="textSecondary" align="center">
          {range ? formatDayRange(translator, range) : t('library.calendar.instruction')}
        </Text>
      </View>
      <Button
        label={t('library.calendar.apply')}
        isDisabled={range === null}
        onPress={() => onApply(range)}
      />
    </>
  );
}

interface DateRangeSheetProps extends DateRangeFormProps {
  isOpen: boolean;
  onClose: () => void;
}

export function DateRangeSheet({ isOpen, onClose, ...formProps }: DateRangeSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} title={t('library.dates')} onClose={onClose}>
      <DateRangeForm {...formProps} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
