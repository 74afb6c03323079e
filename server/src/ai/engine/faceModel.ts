import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

import { loadAndCompile, Tensor } from '@litertjs/core';
import { FACE_INPUT_SIZE, type FaceModel } from '@shortroll/analysis';

import { loadLiteRtRuntime } from './liteRtRuntime';

const require = createRequire(import.meta.url);
const MODEL_PATH = require.resolve('@mediapipe/face_detection/face_detection_full_range.tflite');
const INPUT_SHAPE = [1, FACE_INPUT_SIZE, FACE_INPUT_SIZE, 3];

export async function loadFaceModel(): Promise<FaceModel> {
  await loadLiteRtRuntime();
  const model = await loadAndCompile(await readFile(MODEL_PATH), { accelerator: 'wasm' });

  return {
    async runInference(input) {
      const inputTensor = new Tensor(input, INPUT_SHAPE);
      let outputTensors: Tensor[] = [];
      try {
        outputTensors = await model.run([inputTensor]);
        const [regressors, logits] = outputTensors.map(
          (tensor) => new Float32Array(tensor.toTypedArray()),
        );
        // LiteRT logs a failed inference without throwing, and leaves the outputs zeroed.
        if (!regressors || !logits?.some((logit) => logit < 0)) {
          throw new Error('BlazeFace inference failed: no anchor has a negative logit');
        }
        return { regressors, logits };
      } finally {
        [inputTensor, ...outputTensors].forEach((tensor) => tensor.delete());
      }
    },
  };
}
