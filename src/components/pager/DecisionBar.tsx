import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, IconButton } from '@/components/ui';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { useTranslation } from '@/i18n';
import { SPACING } from '@/theme';

import type { SwipeDecision } from './pagerGeometry';

interface DecisionBarProps {
  canDecide: boolean;
  canUndo: boolean;
  onDecide: (decision: SwipeDecision) => void;
  onUndo: () => void;
}

export const DecisionBar = memo(function DecisionBar({
  canDecide,
  canUndo,
  onDecide,
  onUndo,
}: DecisionBarProps): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowWindow();
  return (
    <View style={styles.bar}>
      <Button
        label={t('common.skip')}
        icon={isNarrow ? undefined : 'close'}
        variant="secondary"
        isDisabled={!canDecide}
        onPress={() => onDecide('skip')}
        style={styles.button}
      />
      <IconButton
        icon="arrow-undo"
        label={t('common.undo')}
        color="textSecondary"
        isDisabled={!canUndo}
        onPress={onUndo}
      />
      <Button
        label={t('common.keep')}
        icon={isNarrow ? undefined : 'checkmark'}
        variant="keep"
        isDisabled={!canDecide}
        onPress={() => onDecide('keep')}
        style={styles.button}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  button: { width: '42%', paddingHorizontal: SPACING.xs },
});
