import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui';
import type { Decision } from '@/database/photoRepository';
import { useTranslation } from '@/i18n';
import { SPACING } from '@/theme';

interface SelectionBarProps {
  isDisabled: boolean;
  onDecide: (decision: Decision) => void;
}

export function SelectionBar({ isDisabled, onDecide }: SelectionBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View>
      <View style={styles.row}>
        <Button
          label={t('common.skip')}
          icon="close"
          variant="secondary"
          isDisabled={isDisabled}
          onPress={() => onDecide('skip')}
          style={styles.button}
        />
        <Button
          label={t('common.keep')}
          icon="checkmark"
          variant="keep"
          isDisabled={isDisabled}
          onPress={() => onDecide('keep')}
          style={styles.button}
        />
      </View>
      <Button
        label={t('review.grid.clear')}
        variant="text"
        size="small"
        isDisabled={isDisabled}
        onPress={() => onDecide('undecided')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  button: { flex: 1, paddingHorizontal: SPACING.xs },
});
