import { getGlobalLiteRtPromise, loadAndCompile, loadLiteRt, Tensor } from '@litertjs/core';
import type { FaceModel } from '@shortroll/analysis';

import type { ModelRunner } from '@/platform';

const INPUT_SHAPE = [1, 192, 192, 3];

function logRuntimeMessage(message: string): void {
  if (!/^(INFO|WARNING):/.test(message)) {
    console.error(message);
  }
}

async function loadRuntime(libraryUrl: string): Promise<void> {
  // Emscripten's default sends every log level to console.error, which opens Expo's error toast.
  Object.assign(window, { Module: { printErr: logRuntimeMessage } });
  await loadLiteRt(`${libraryUrl}/litert/`);
}

async function compileFaceModel(libraryUrl: string): Promise<FaceModel> {
  await (getGlobalLiteRtPromise() ?? loadRuntime(libraryUrl));
  const model = await loadAndCompile(`${libraryUrl}/face-model.tflite`, { accelerator: 'wasm' });
  return {
    async runInference(input) {
      const inputTensor = new Tensor(Float32Array.from(input), INPUT_SHAPE);
      const outputTensors = await model.run([inputTensor]).finally(() => inputTensor.delete());
      const [regressors, logits] = outputTensors.map(
        (tensor) => new Float32Array(tensor.toTypedArray()),
      );
      outputTensors.forEach((tensor) => tensor.delete());
      if (!regressors || !logits) {
        throw new Error(`Expected 2 output tensors, received ${outputTensors.length}`);
      }
      return { regressors, logits };
    },
  };
}

export function createBrowserModelRunner(libraryUrl: string): ModelRunner {
  let faceModel: FaceModel | undefined;
  return { loadFaceModel: async () => (faceModel ??= await compileFaceModel(libraryUrl)) };
}
