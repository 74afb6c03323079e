import { loadTensorflowModel } from 'react-native-fast-tflite';

import { createModelRunner } from '../modelRunner';

jest.mock('@mediapipe/face_detection/face_detection_full_range.tflite', () => 1);
jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///face.tflite' }) }),
  },
}));
jest.mock('react-native-fast-tflite', () => ({ loadTensorflowModel: jest.fn() }));

/** Like the native one, it copies the input at once, runs later and reuses its output buffers. */
function createEchoInterpreter() {
  const inputTensor = new Float32Array(1);
  const regressors = new Float32Array(16);
  const logits = new Float32Array(1);
  return {
    async run([buffer]: [ArrayBuffer]) {
      if (buffer.byteLength === inputTensor.byteLength) {
        inputTensor.set(new Float32Array(buffer));
      }
      await Promise.resolve();
      logits.set(inputTensor);
      return [regressors.buffer, logits.buffer];
    },
  };
}

function loadTestModel() {
  (loadTensorflowModel as jest.Mock).mockResolvedValue(createEchoInterpreter());
  return createModelRunner().loadFaceModel();
}

it('loads the model from a file URI, on the CPU', async () => {
  await loadTestModel();

  expect(loadTensorflowModel).toHaveBeenCalledWith({ url: 'file:///face.tflite' }, []);
});

it('identifies the output tensors by their length', async () => {
  const model = await loadTestModel();

  const { regressors, logits } = await model.runInference(Float32Array.of(1));

  expect([regressors.length, logits.length]).toEqual([16, 1]);
});

it('keeps an output unchanged by the next run', async () => {
  const model = await loadTestModel();
  const firstOutput = await model.runInference(Float32Array.of(1));

  await model.runInference(Float32Array.of(2));

  expect(firstOutput.logits[0]).toBe(1);
});

it('serialises concurrent runs', async () => {
  const model = await loadTestModel();

  const outputs = await Promise.all([
    model.runInference(Float32Array.of(1)),
    model.runInference(Float32Array.of(2)),
  ]);

  expect(outputs.map(({ logits }) => logits[0])).toEqual([1, 2]);
});

it('accepts a view into a larger buffer', async () => {
  const model = await loadTestModel();

  const { logits } = await model.runInference(Float32Array.of(1, 2, 3).subarray(1, 2));

  expect(logits[0]).toBe(2);
});
