import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Dialog, Screen, TopBar } from '@/components/ui';
import { useSelectionActions } from '@/hooks/library/useSelectionActions';
import type { DiscardGuard } from '@/hooks/useDiscardGuard';
import { useTranslation } from '@/i18n';
import type { PhotoPicker } from '@/services/projects/photoPicker';

import { LibraryContent } from './LibraryContent';
import { LibraryFilterBar } from './LibraryFilterBar';
import { PhotoPickerFooter } from './PhotoPickerFooter';

interface PhotoPickerViewProps {
  picker: PhotoPicker;
  screenTitle: string;
  isLimited: boolean;
  discardGuard: DiscardGuard;
  submitLabel: string;
  isSubmitting: boolean;
  onSubmit: () => void;
  /** Form fields above the library. */
  children?: ReactNode;
}

/** The screen that New project and Add photos share. */
export function PhotoPickerView({
  picker,
  screenTitle,
  isLimited,
  discardGuard,
  submitLabel,
  isSubmitting,
  onSubmit,
  children,
}: PhotoPickerViewProps): ReactNode {
  const { t } = useTranslation();
  const { selection, loader } = picker;
  const { selectAllPhotos, clearSelection } = useSelectionActions(picker);
  const { assets, status } = useStore(loader.store);
  const selectedCount = useStore(selection.store, ({ assetsById }) => assetsById.size);
  const canSelectMore = useStore(selection.store, () => selection.canSelectAny(assets));
  const hasFooter = status === 'loading' || assets.length > 0 || selectedCount > 0;
  const topBarAction =
    selectedCount > 0 && !canSelectMore
      ? { label: t('library.clearSelection'), onPress: clearSelection }
      : { label: t('library.selectAll'), onPress: selectAllPhotos, isDisabled: !canSelectMore };

  return (
    <Screen
      header={<TopBar title={screenTitle} backIcon="close" action={topBarAction} />}
      footer={
        hasFooter && (
          <PhotoPickerFooter
            label={submitLabel}
            isDisabled={selectedCount === 0}
            isLimitReached={selectedCount === selection.capacity}
            isLoading={isSubmitting}
            onPress={onSubmit}
          />
        )
      }
    >
      {children}
      <LibraryFilterBar picker={picker} isLimited={isLimited} />
      <LibraryContent picker={picker} isLimited={isLimited} />
      <Dialog
        isOpen={discardGuard.isConfirming}
        icon="images-outline"
        title={t('library.discard.title')}
        message={t('library.discard.message')}
        confirmLabel={t('library.discard.confirm')}
        cancelLabel={t('library.discard.cancel')}
        isDestructive
        onConfirm={discardGuard.confirmDiscard}
        onCancel={discardGuard.cancelDiscard}
      />
    </Screen>
  );
}
