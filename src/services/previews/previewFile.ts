import { PREVIEW_JPEG_QUALITY, PREVIEW_LONG_EDGE } from '@shortroll/contract';

import { ApiError } from '@/api/apiError';
import type { FilePath, ImageSize } from '@/platform';

import type { CoreServices } from '../core/coreServices';

export type PreviewDependencies = Pick<CoreServices, 'platform' | 'deviceStatus'>;

/** A condition of the phone under which no photo can be read. */
export class PreviewError extends Error {
  override readonly name = 'PreviewError';
  readonly code: 'permission_denied' | 'out_of_space';

  constructor(code: PreviewError['code']) {
    super(`Cannot create previews: ${code}`);
    this.code = code;
  }
}

const MIN_FREE_BYTE_COUNT = 20_000_000;

function computePreviewSize({ width, height }: ImageSize): ImageSize {
  const scale = Math.min(1, PREVIEW_LONG_EDGE / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

async function assertDeviceCanCreatePreview(
  { platform: { photoLibrary, fileStore }, deviceStatus }: PreviewDependencies,
  assetId: string,
): Promise<void> {
  const permission = await photoLibrary.getPermission();
  if (permission !== 'granted' && permission !== 'limited') {
    throw new PreviewError('permission_denied');
  }
  if ((await fileStore.getFreeByteCount()) < MIN_FREE_BYTE_COUNT) {
    throw new PreviewError('out_of_space');
  }
  const availability = await photoLibrary.getAvailability(assetId);
  if (availability === 'in_cloud' && !deviceStatus.getState().isOnline) {
    throw new ApiError('network_error', null, `assetId ${assetId} cannot be downloaded offline`);
  }
}

/** Returns false when this one photo is unreadable. Rejects when the cause is not the photo. */
export async function writePreviewFile(
  dependencies: PreviewDependencies,
  assetId: string,
  path: FilePath,
): Promise<boolean> {
  const { imageProcessor } = dependencies.platform;
  try {
    const image = await imageProcessor.decodeAsset(assetId, PREVIEW_LONG_EDGE);
    await image
      .saveJpeg(path, computePreviewSize(image), PREVIEW_JPEG_QUALITY)
      .finally(() => image.release());
    return true;
  } catch {
    await assertDeviceCanCreatePreview(dependencies, assetId);
    return false;
  }
}
