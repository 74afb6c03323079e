import type { PixelImage } from '@shortroll/analysis';

import type { FilePath } from './fileStore';

export interface ImageSize {
  width: number;
  height: number;
}

/** An upright image in native memory. Hold at most two at a time, and release each. */
export interface DecodedImage extends Readonly<ImageSize> {
  /** Writes a JPEG without metadata, and creates its parent directories. `quality` is 0 to 1. */
  saveJpeg(path: FilePath, size: ImageSize, quality: number): Promise<void>;
  readPixels(size: ImageSize): Promise<PixelImage>;
  release(): void;
}

export interface ImageProcessor {
  /**
   * `maxLongEdge` lets the decoder downsample. The result may still be larger, so callers compute
   * the output size from the decoded dimensions.
   */
  decodeAsset(assetId: string, maxLongEdge: number): Promise<DecodedImage>;
}
