import { useState } from 'react';

import { useTranslation } from '@/i18n';

import type { LoadState } from '../loadState';
import type { AsyncAction } from '../useAsyncAction';
import { useGoBack } from '../useGoBack';
import { useProjectState } from '../useProjectStore';
import { useServices } from '../useServices';
import { useShareAction } from './useShareAction';
import { useShareOverview } from './useShareOverview';

interface UnsharedPhotos {
  loadState: LoadState<unknown>;
  /** The project's photos that are not in the share, including those that were unreadable. */
  photoIds: string[];
  selectedIds: ReadonlySet<string>;
  togglePhoto: (photoId: string) => void;
  /** Clears the selection, or selects every photo when it is empty. */
  toggleAll: () => void;
  /** Adds the selected photos to the share and leaves the screen. */
  submission: AsyncAction;
}

export function useUnsharedPhotos(): UnsharedPhotos {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const goBack = useGoBack();
  const projectId = useProjectState((state) => state.project.id);
  const projectPhotoIds = useProjectState((state) => state.photoIds);
  const loadState = useShareOverview();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  const sharedIds = loadState.status === 'loaded' ? new Set(loadState.data.photoIds) : null;
  const photoIds = sharedIds ? projectPhotoIds.filter((photoId) => !sharedIds.has(photoId)) : [];
  const submission = useShareAction(
    async () => {
      await sharing.addPhotos(projectId, [...selectedIds]);
      goBack();
    },
    { successMessage: t('share.addPhotos.uploading') },
  );

  function togglePhoto(photoId: string): void {
    const nextIds = new Set(selectedIds);
    if (!nextIds.delete(photoId)) {
      nextIds.add(photoId);
    }
    setSelectedIds(nextIds);
  }

  return {
    loadState,
    photoIds,
    selectedIds,
    togglePhoto,
    toggleAll: () => setSelectedIds(new Set(selectedIds.size > 0 ? [] : photoIds)),
    submission,
  };
}
