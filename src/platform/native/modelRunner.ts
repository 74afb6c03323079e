import faceModelModuleId from '@mediapipe/face_detection/face_detection_full_range.tflite';
import type { FaceModel, FaceModelOutput } from '@shortroll/analysis';
import { Mutex } from 'async-mutex';
import { Asset } from 'expo-asset';
import { loadTensorflowModel } from 'react-native-fast-tflite';

import type { ModelRunner } from '@/platform';

/**
 * In an Android release build the model is a raw resource, which react-native-fast-tflite cannot
 * open. `downloadAsync` copies it from the app package into a file.
 */
async function getModelFileUri(): Promise<string> {
  const { localUri } = await Asset.fromModule(faceModelModuleId).downloadAsync();
  if (localUri === null) {
    throw new Error('localUri of the face model is null after downloadAsync');
  }
  return localUri;
}

/** The interpreter overwrites the same output buffers on each run. */
function copyOutput(buffers: ArrayBuffer[]): FaceModelOutput {
  const [logits, regressors] = buffers
    .map((buffer) => new Float32Array(buffer).slice())
    .sort((left, right) => left.length - right.length);
  if (!logits || !regressors) {
    throw new Error(`The face model must return 2 tensors, received ${buffers.length}`);
  }
  return { regressors, logits };
}

async function loadFaceModel(): Promise<FaceModel> {
  const model = await loadTensorflowModel({ url: await getModelFileUri() }, []);
  // The interpreter has one input tensor and no lock of its own.
  const mutex = new Mutex();
  return {
    runInference(input) {
      // The interpreter silently ignores a buffer of another size, and `input` may be a view.
      const inputBuffer = input.slice().buffer;
      return mutex.runExclusive(async () => copyOutput(await model.run([inputBuffer])));
    },
  };
}

export function createModelRunner(): ModelRunner {
  return { loadFaceModel };
}
