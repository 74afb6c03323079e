import type { ReactNode } from 'react';

import { Notice } from '@/components/ui';
import { useProjectState } from '@/hooks/useProjectStore';
import { useTranslation } from '@/i18n';
import { getPhoto } from '@/store/projectStore';

const MAX_LISTED_FILENAMES = 5;

export function UnreadablePhotosNotice({ photoIds }: { photoIds: readonly string[] }): ReactNode {
  const { t } = useTranslation();
  const filenames = useProjectState((state) =>
    photoIds
      .slice(0, MAX_LISTED_FILENAMES)
      .map((photoId) => getPhoto(state, photoId).filename)
      .join(', '),
  );

  if (photoIds.length === 0) {
    return null;
  }
  return (
    <Notice
      title={t('share.unreadable.title', { count: photoIds.length })}
      message={photoIds.length > MAX_LISTED_FILENAMES ? `${filenames}, …` : filenames}
    />
  );
}
