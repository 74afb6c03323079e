export type Exposure = 'normal' | 'underexposed' | 'overexposed';

export interface FrameMeasurements {
  /** 0 (sharp) to 1 (blurred). */
  blurScore: number;
  /** 64 bits as 16 lowercase hexadecimal digits. Hashes of both engines are comparable. */
  perceptualHash: string;
}

export interface DeviceMeasurements extends FrameMeasurements {
  source: 'device';
  faceCount: number;
}

export interface CloudMeasurements extends FrameMeasurements {
  source: 'cloud';
  faceCount: number;
  /** Counts only main faces that are large and frontal enough to judge. */
  closedEyeFaceCount: number;
  /** Counts only main faces that are large and frontal enough to judge. */
  smilingFaceCount: number;
  /** The sharpest main face, on the scale of `blurScore`. Null if no face can be judged. */
  faceBlurScore: number | null;
  exposure: Exposure;
}

export type PhotoMeasurements = DeviceMeasurements | CloudMeasurements;
