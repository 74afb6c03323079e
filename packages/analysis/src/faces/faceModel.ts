export const FACE_INPUT_SIZE = 192;

export interface FaceModelOutput {
  /** 16 values for each of the 48×48 anchors. */
  regressors: Float32Array;
  /** One value for each anchor. */
  logits: Float32Array;
}

/** A loaded BlazeFace full-range model. */
export interface FaceModel {
  /** `input` holds 192×192 interleaved RGB values in [-1, 1]. */
  runInference(input: Float32Array): Promise<FaceModelOutput>;
}
