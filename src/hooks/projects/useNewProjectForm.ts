import { titleSchema } from '@shortroll/contract';
import { useRouter } from 'expo-router';
import { useStore } from 'zustand';

import { formatDayRange, useTranslation } from '@/i18n';
import { getCaptureRange } from '@/services/projects/dayRange';
import type { PhotoPicker } from '@/services/projects/photoPicker';

import { useAsyncAction, type AsyncAction } from '../useAsyncAction';
import { useDiscardGuard, type DiscardGuard } from '../useDiscardGuard';
import { useServices } from '../useServices';
import { useTitleInput, type TitleInput } from './useTitleInput';

interface NewProjectForm {
  titleInput: TitleInput;
  selectedCount: number;
  discardGuard: DiscardGuard;
  submission: AsyncAction;
}

/** Returns the album's name if that is a valid title, and otherwise the selection's dates. */
function useSuggestedTitle({ loader, selection }: PhotoPicker): string {
  const translator = useTranslation();
  const album = useStore(loader.store, ({ filter }) => filter.album);
  const { assetsById } = useStore(selection.store);
  if (album && titleSchema.safeParse(album.title).success) {
    return album.title;
  }
  const captureRange = getCaptureRange([...assetsById.values()]);
  return captureRange ? formatDayRange(translator, captureRange) : '';
}

export function useNewProjectForm(picker: PhotoPicker): NewProjectForm {
  const router = useRouter();
  const { projects } = useServices();
  const titleInput = useTitleInput(useSuggestedTitle(picker));
  const selectedCount = useStore(picker.selection.store, ({ assetsById }) => assetsById.size);
  const discardGuard = useDiscardGuard(selectedCount > 0 || titleInput.hasChanges);

  const submission = useAsyncAction(async () => {
    if (titleInput.validateTitle()) {
      const assets = picker.selection.listSelectedAssets();
      const projectId = await projects.createProject(titleInput.title, assets);
      discardGuard.disableGuard();
      router.replace(`/projects/${projectId}`);
    }
  });

  return { titleInput, selectedCount, discardGuard, submission };
}
