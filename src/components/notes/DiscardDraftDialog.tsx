import type { ReactNode } from 'react';

import { Dialog } from '@/components/ui';
import { useTranslation } from '@/i18n';

interface DiscardDraftDialogProps {
  isOpen: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function DiscardDraftDialog(dialogProps: DiscardDraftDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Dialog
      isDestructive
      icon="trash-outline"
      title={t('notes.discard.title')}
      message={t('notes.discard.message')}
      confirmLabel={t('notes.discard.confirm')}
      cancelLabel={t('notes.discard.cancel')}
      {...dialogProps}
    />
  );
}
