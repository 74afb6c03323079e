import { useState, type ReactNode } from 'react';

import { useTranslation } from '@/i18n';

import { Dialog } from './Dialog';
import { Sheet } from './Sheet';

interface FormSheetProps {
  isOpen: boolean;
  title: string;
  hasChanges: boolean;
  /** Must set `isOpen` to false. */
  onClose: () => void;
  children: ReactNode;
}

/** A `Sheet` that calls `onClose` only after a confirmation while `hasChanges` is true. */
export function FormSheet({ hasChanges, onClose, ...sheetProps }: FormSheetProps): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDiscard(): void {
    setIsConfirming(false);
    onClose();
  }

  return (
    <>
      <Sheet
        {...sheetProps}
        isDismissible={!hasChanges}
        onClose={hasChanges ? () => setIsConfirming(true) : onClose}
      />
      <Dialog
        isOpen={isConfirming}
        isDestructive
        icon="trash-outline"
        title={t('common.discardChanges.title')}
        message={t('common.discardChanges.message')}
        confirmLabel={t('common.discardChanges.confirm')}
        cancelLabel={t('common.discardChanges.cancel')}
        onConfirm={confirmDiscard}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
