import isDeepEqual from 'fast-deep-equal';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
// React Native's own ScrollView loses its drag to the sheet's gesture on Android.
import { ScrollView } from 'react-native-gesture-handler';

import { Button, Chip, Sheet, Text } from '@/components/ui';
import { useServices } from '@/hooks/useServices';
import { formatDayRange, useTranslation } from '@/i18n';
import { DAY_RANGE_PRESETS, getPresetRanges, type DayRange } from '@/services/projects/dayRange';
import { SCREEN_MARGIN, SPACING } from '@/theme';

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
      <ScrollView
        role="radiogroup"
        aria-label={t('library.dates')}
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.presetBar}
        contentContainerStyle={styles.presets}
      >
        {DAY_RANGE_PRESETS.map((preset) => (
          <Chip
            key={preset}
            role="radio"
            label={t(`library.calendar.presets.${preset}`)}
            isSelected={isDeepEqual(presetRanges[preset], range)}
            onPress={() => onApply(presetRanges[preset])}
          />
        ))}
      </ScrollView>
      <RangeCalendar
        range={range}
        initialTime={appliedRange?.lastDay ?? latestCaptureTime ?? currentTime}
        maxTime={Math.max(currentTime, latestCaptureTime ?? 0)}
        onChange={setRange}
      />
      <View style={styles.footer}>
        <Button
          label={t('library.calendar.apply')}
          isDisabled={range === null}
          onPress={() => onApply(range)}
        />
        <Text aria-live="polite" variant="small" color="textSecondary" align="center">
          {range ? formatDayRange(translator, range) : t('library.calendar.instruction')}
        </Text>
      </View>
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
  presetBar: { marginHorizontal: -SCREEN_MARGIN, marginVertical: -SPACING.sm },
  presets: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN },
  footer: { gap: SPACING.sm, marginTop: -SPACING.sm },
});
