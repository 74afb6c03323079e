import { PREVIEW_JPEG_QUALITY, PREVIEW_LONG_EDGE } from '@shortroll/contract';

import { ApiError } from '@/api/apiError';
import type { DecodedImage, FilePath, ImageSize } from '@/platform';
import type { DeviceStatus } from '@/store/deviceStatusStore';

import type { CoreServices } from '../core/coreServices';
import { rejectOnAbort } from '../tasks/abortSignals';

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
  initialStatus: DeviceStatus,
): Promise<void> {
  const permission = await photoLibrary.getPermission();
  if (permission !== 'granted' && permission !== 'limited') {
    throw new PreviewError('permission_denied');
  }
  if ((await fileStore.getFreeByteCount()) < MIN_FREE_BYTE_COUNT) {
    throw new PreviewError('out_of_space');
  }
  const availability = await photoLibrary.getAvailability(assetId);
  const status = deviceStatus.getState();
  // A suspension or a network change can end a download, and be over when its failure arrives.
  if (availability === 'in_cloud' && (!status.isOnline || status !== initialStatus)) {
    throw new ApiError('network_error', null, `The download of assetId ${assetId} was interrupted`);
  }
}

/** A decode cannot be aborted, and can wait indefinitely for an iCloud download. */
async function decodeUntilAborted(
  { platform }: PreviewDependencies,
  assetId: string,
  signal: AbortSignal,
): Promise<DecodedImage> {
  const decoding = platform.imageProcessor.decodeAsset(assetId, PREVIEW_LONG_EDGE);
  try {
    return await rejectOnAbort(decoding, signal);
  } catch (error) {
    decoding.then((lateImage) => lateImage.release()).catch(() => undefined);
    throw error;
  }
}

/**
 * Returns false when this one photo is unreadable or `signal` was aborted. Rejects when the phone
 * can create no preview at all.
 */
export async function writePreviewFile(
  dependencies: PreviewDependencies,
  assetId: string,
  path: FilePath,
  signal: AbortSignal,
): Promise<boolean> {
  const initialStatus = dependencies.deviceStatus.getState();
  try {
    const image = await decodeUntilAborted(dependencies, assetId, signal);
    await image
      .saveJpeg(path, computePreviewSize(image), PREVIEW_JPEG_QUALITY)
      .finally(() => image.release());
    return true;
  } catch {
    await assertDeviceCanCreatePreview(dependencies, assetId, initialStatus);
    return false;
  }
}
