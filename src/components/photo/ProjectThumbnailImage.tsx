import type { ReactNode } from 'react';

import { usePhoto } from '@/hooks/useProjectStore';

import { AssetImage } from './AssetImage';

/** Fills its parent with a photo of the open project. */
export function ProjectThumbnailImage({ photoId }: { photoId: string }): ReactNode {
  return <AssetImage assetId={usePhoto(photoId).assetId} size="thumbnail" />;
}
