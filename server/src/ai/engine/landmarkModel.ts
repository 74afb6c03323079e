import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join, sep } from 'node:path';
import { pathToFileURL } from 'node:url';

import type { LandmarkModel, PixelImage } from '@shortroll/analysis';
import type { io } from '@tensorflow/tfjs-core';
import type { Config, FaceResult } from '@vladmandic/human';

const require = createRequire(import.meta.url);

// Human's export map has no valid entry for its documented node-wasm build, so it is loaded by path.
const HUMAN_DIRECTORY = join(dirname(require.resolve('@vladmandic/human')), '..');
const HUMAN_BUILD_PATH = join(HUMAN_DIRECTORY, 'dist', 'human.node-wasm.js');
const MODEL_NAMES = ['blazeface', 'facemesh', 'iris'];
const DISABLED = { enabled: false };

const HUMAN_CONFIG: Partial<Config> = {
  backend: 'wasm',
  // Both paths default to a CDN.
  wasmPath: dirname(require.resolve('@tensorflow/tfjs-backend-wasm')) + sep,
  modelBasePath: pathToFileURL(join(HUMAN_DIRECTORY, 'models')).href,
  // Any other value treats consecutive inputs as video frames and reuses results.
  cacheSensitivity: 0,
  face: {
    detector: { maxDetected: 1 },
    mesh: { enabled: true },
    iris: { enabled: true },
    description: DISABLED,
    emotion: DISABLED,
  },
  body: DISABLED,
  filter: DISABLED,
  gesture: DISABLED,
  hand: DISABLED,
};

function containsCenter(
  { box: [left, top, width, height] }: FaceResult,
  crop: PixelImage,
): boolean {
  const x = crop.width / 2 - left;
  const y = crop.height / 2 - top;
  return x > 0 && x < width && y > 0 && y < height;
}

/** TensorFlow.js reads `file:` URLs only through its native Node binding, which is not installed. */
function registerFileLoader(tensorIo: typeof io): void {
  const fetchFile: typeof fetch = async (url) => new Response(await readFile(new URL(String(url))));
  tensorIo.registerLoadRouter((url) => tensorIo.http(String(url), { fetchFunc: fetchFile }));
}

/** Loads Human's face mesh and iris models from its package. */
export async function loadLandmarkModel(): Promise<LandmarkModel> {
  const { Human } = require(HUMAN_BUILD_PATH) as typeof import('@vladmandic/human');
  const human = new Human(HUMAN_CONFIG);
  registerFileLoader(human.tf.io);
  await human.load();
  const missingNames = MODEL_NAMES.filter((name) => !human.models.loaded().includes(name));
  if (missingNames.length > 0) {
    throw new Error(`Failed to load ${missingNames.join(', ')} from ${HUMAN_CONFIG.modelBasePath}`);
  }

  return {
    async detectLandmarks(crop) {
      const tensor = human.tf.tensor3d(crop.data, [crop.height, crop.width, 4], 'float32');
      try {
        const result = await human.detect(tensor);
        const face = result.face.find((candidate) => containsCenter(candidate, crop));
        return face?.mesh.map(([x, y]) => ({ x, y })) ?? null;
      } finally {
        tensor.dispose();
      }
    },
  };
}
