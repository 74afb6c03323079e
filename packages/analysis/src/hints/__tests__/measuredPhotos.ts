import type { CloudMeasurements, DeviceMeasurements } from '../../measurements';
import type { MeasuredPhoto } from '../hint';

type Overrides<Measurements> = Partial<Measurements> & { takenAt?: number | null };

const SHARP_FRAME = { blurScore: 0.2, perceptualHash: '0000000000000000', faceCount: 2 };

export function createDevicePhoto(
  photoId: string,
  { takenAt = 0, ...overrides }: Overrides<DeviceMeasurements> = {},
): MeasuredPhoto {
  return { photoId, takenAt, measurements: { source: 'device', ...SHARP_FRAME, ...overrides } };
}

export function createCloudPhoto(
  photoId: string,
  { takenAt = 0, ...overrides }: Overrides<CloudMeasurements> = {},
): MeasuredPhoto {
  return {
    photoId,
    takenAt,
    measurements: {
      source: 'cloud',
      ...SHARP_FRAME,
      closedEyeFaceCount: 0,
      smilingFaceCount: 0,
      faceBlurScore: 0.2,
      exposure: 'normal',
      ...overrides,
    },
  };
}
