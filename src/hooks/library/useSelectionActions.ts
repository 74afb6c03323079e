import { useTranslation } from '@/i18n';
import type { PhotoPicker } from '@/services/projects/photoPicker';

import { useAsyncAction } from '../useAsyncAction';
import { useToast } from '../useToast';

interface SelectionActions {
  selectAllPhotos(): void;
  /** Offers Undo, because a selection can take minutes to make. */
  clearSelection(): void;
  searchPhotos(): void;
}

export function useSelectionActions(picker: PhotoPicker): SelectionActions {
  const { t } = useTranslation();
  const showToast = useToast();
  const { runAction: selectAllPhotos } = useAsyncAction(picker.selectMatchingAssets);
  const { runAction: searchPhotos } = useAsyncAction(async () => {
    const count = await picker.selectWithSystemPicker();
    if (count > 0) {
      showToast({ message: t('library.unidentifiedPhotos', { count }), tone: 'danger' });
    }
  });

  function clearSelection(): void {
    const assets = picker.selection.listSelectedAssets();
    picker.selection.deselectAssets(assets);
    showToast({
      message: t('library.selectionCleared'),
      onUndo: () => picker.selection.selectAssets(assets),
    });
  }

  return { selectAllPhotos, clearSelection, searchPhotos };
}
