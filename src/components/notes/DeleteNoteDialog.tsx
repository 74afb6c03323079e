import type { ReactNode } from 'react';

import { Dialog } from '@/components/ui';
import { useTranslation } from '@/i18n';

interface DeleteNoteDialogProps {
  isOpen: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function DeleteNoteDialog(dialogProps: DeleteNoteDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Dialog
      isDestructive
      icon="trash-outline"
      title={t('notes.deletion.title')}
      message={t('notes.deletion.message')}
      confirmLabel={t('common.delete')}
      {...dialogProps}
    />
  );
}
