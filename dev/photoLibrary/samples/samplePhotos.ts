import { PALETTES, type DrawScene, type Palette } from './drawing/sceneContext';
import { SAMPLE_ALBUMS, type Orientation, type SampleAlbum } from './sampleAlbums';

export interface SamplePhoto {
  relativePath: string;
  /** `YYYY-MM-DDTHH:mm`. The frames of a burst share it, and it seeds the drawing. */
  localTime: string;
  /** The index within a burst, or 0. */
  frameIndex: number;
  drawScene: DrawScene;
  palette: Palette;
  orientation: Orientation;
  isBlurred: boolean;
}

const BURST_FRAME_COUNT = 3;

function listAlbumPhotos({ title, filenamePrefix, shots }: SampleAlbum): SamplePhoto[] {
  const photos: SamplePhoto[] = [];
  for (const [localTime, drawScene, paletteName, orientation, variant] of shots) {
    const frameCount = variant === 'burst' ? BURST_FRAME_COUNT : 1;
    for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
      const photoNumber = String(photos.length + 1).padStart(2, '0');
      const basename = [filenamePrefix, photoNumber, variant].filter(Boolean).join('_');
      photos.push({
        relativePath: `${title}/${basename}.jpg`,
        localTime,
        frameIndex,
        drawScene,
        palette: PALETTES[paletteName],
        orientation,
        isBlurred: variant === 'blurred',
      });
    }
  }
  return photos;
}

export function listSamplePhotos(): SamplePhoto[] {
  return SAMPLE_ALBUMS.flatMap(listAlbumPhotos);
}
