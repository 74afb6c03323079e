import { MAX_EXPIRY_DAYS, MIN_EXPIRY_DAYS } from '@shortroll/contract';
import { millisecondsInDay } from 'date-fns/constants';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Chip, IconButton, Sheet, Text } from '@/components/ui';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/i18n';
import { SPACING } from '@/theme';

const PRESET_DAYS = [7, 14, MAX_EXPIRY_DAYS];

interface ExpiryFormProps {
  initialDays: number;
  onSave: (expiryDays: number) => void;
}

interface ExpirySheetProps extends ExpiryFormProps {
  isOpen: boolean;
  onClose: () => void;
}

function ExpiryForm({ initialDays, onSave }: ExpiryFormProps): ReactNode {
  const { t, formatDate } = useTranslation();
  const { getTime } = useServices();
  const [expiryDays, setExpiryDays] = useState(initialDays);
  const closingDate = formatDate(getTime() + expiryDays * millisecondsInDay, 'long');
  const durationLabel = t('common.duration.days', { count: expiryDays });
  useAnnouncement(durationLabel);

  return (
    <>
      <View style={styles.stepper}>
        <IconButton
          icon="remove"
          background="fill"
          label={t('share.expiry.decrease')}
          isDisabled={expiryDays <= MIN_EXPIRY_DAYS}
          onPress={() => setExpiryDays(expiryDays - 1)}
        />
        <View style={styles.value}>
          <Text variant="title">{durationLabel}</Text>
          <Text variant="small" color="textSecondary" align="center">
            {t('share.expiry.until', { date: closingDate })}
          </Text>
        </View>
        <IconButton
          icon="add"
          background="fill"
          label={t('share.expiry.increase')}
          isDisabled={expiryDays >= MAX_EXPIRY_DAYS}
          onPress={() => setExpiryDays(expiryDays + 1)}
        />
      </View>
      <View role="radiogroup" aria-label={t('share.expiry.title')} style={styles.presets}>
        {PRESET_DAYS.map((presetDays) => (
          <Chip
            key={presetDays}
            role="radio"
            label={t('common.duration.days', { count: presetDays })}
            isSelected={presetDays === expiryDays}
            onPress={() => setExpiryDays(presetDays)}
          />
        ))}
      </View>
      <Button label={t('common.save')} onPress={() => onSave(expiryDays)} />
    </>
  );
}

export function ExpirySheet({ isOpen, initialDays, onSave, onClose }: ExpirySheetProps): ReactNode {
  const { t } = useTranslation();

  function handleSave(expiryDays: number): void {
    onClose();
    onSave(expiryDays);
  }

  return (
    <Sheet isOpen={isOpen} title={t('share.expiry.title')} onClose={onClose}>
      <ExpiryForm initialDays={initialDays} onSave={handleSave} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', padding: SPACING.md },
  value: { flex: 1, alignItems: 'center' },
  presets: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.sm,
  },
});
