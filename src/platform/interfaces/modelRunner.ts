import type { FaceModel } from '@shortroll/analysis';

export interface ModelRunner {
  /** Loads the bundled BlazeFace model. Makes no network request. */
  loadFaceModel(): Promise<FaceModel>;
}
