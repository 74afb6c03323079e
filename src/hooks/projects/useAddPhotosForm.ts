import { useStore } from 'zustand';

import { useTranslation } from '@/i18n';
import type { PhotoPicker } from '@/services/projects/photoPicker';

import { useAsyncAction, type AsyncAction } from '../useAsyncAction';
import { useDiscardGuard, type DiscardGuard } from '../useDiscardGuard';
import { useGoBack } from '../useGoBack';
import { useProjectState } from '../useProjectStore';
import { useServices } from '../useServices';
import { useToast } from '../useToast';

interface AddPhotosForm {
  selectedCount: number;
  discardGuard: DiscardGuard;
  submission: AsyncAction;
}

export function useAddPhotosForm({ selection }: PhotoPicker): AddPhotosForm {
  const { t } = useTranslation();
  const { projects } = useServices();
  const goBack = useGoBack();
  const showToast = useToast();
  const projectId = useProjectState(({ project }) => project.id);
  const selectedCount = useStore(selection.store, ({ assetsById }) => assetsById.size);
  const discardGuard = useDiscardGuard(selectedCount > 0);

  const submission = useAsyncAction(async () => {
    const count = await projects.addPhotos(projectId, selection.listSelectedAssets());
    showToast({ message: t('projects.addPhotos.done', { count }), tone: 'success' });
    discardGuard.disableGuard();
    goBack();
  });

  return { selectedCount, discardGuard, submission };
}
