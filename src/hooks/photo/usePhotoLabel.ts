import { useTranslation } from '@/i18n';

import { usePhoto } from '../useProjectStore';

/** Returns "Photo 12": the photo's position in its project. */
export function usePhotoLabel(photoId: string): string {
  const { t } = useTranslation();
  return t('notes.photoNumber', { number: usePhoto(photoId).sortIndex + 1 });
}
