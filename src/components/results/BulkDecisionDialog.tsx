import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Dialog } from '@/components/ui';
import type { BulkDecisionActions } from '@/hooks/results/useBulkDecision';
import { useTranslation } from '@/i18n';
import { SPACING } from '@/theme';

export function BulkDecisionDialog({ actions }: { actions: BulkDecisionActions }): ReactNode {
  const { t } = useTranslation();
  const { pendingRequest, applyDecision, cancelRequest } = actions;
  const { decision = 'keep', undecidedIds = [], conflictingIds = [] } = pendingRequest ?? {};

  return (
    <Dialog
      isOpen={pendingRequest !== null}
      icon="swap-horizontal"
      title={t(`results.bulk.${decision}.title`)}
      message={t(`results.bulk.${decision}.message`, { count: conflictingIds.length })}
      confirmLabel={t(`results.bulk.${decision}.confirm`)}
      onConfirm={() => applyDecision([...undecidedIds, ...conflictingIds], decision)}
      onCancel={cancelRequest}
    >
      {undecidedIds.length > 0 && (
        <Button
          variant="secondary"
          label={t('results.bulk.undecidedOnly', { count: undecidedIds.length })}
          onPress={() => applyDecision(undecidedIds, decision)}
          style={styles.alternative}
        />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  // Spaces this button like the dialog's own, which follow the content's padding.
  alternative: { marginTop: SPACING.sm, marginBottom: -SPACING.md },
});
