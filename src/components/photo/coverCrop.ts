import type { ImageProps } from 'expo-image';

/** Crops toward the top, so that heads stay in frame. */
export const COVER_CROP: Pick<ImageProps, 'contentFit' | 'contentPosition'> = {
  contentFit: 'cover',
  contentPosition: { top: '22%', left: '50%' },
};
