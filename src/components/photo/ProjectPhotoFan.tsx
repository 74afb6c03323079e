import type { ReactNode } from 'react';

import type { IconName } from '@/components/ui';

import { PhotoCardFan } from './PhotoCardFan';
import { ProjectThumbnailImage } from './ProjectThumbnailImage';

export function ProjectPhotoFan(props: { photoIds: readonly string[]; icon: IconName }): ReactNode {
  return (
    <PhotoCardFan
      {...props}
      renderImage={(photoId) => <ProjectThumbnailImage photoId={photoId} />}
    />
  );
}
