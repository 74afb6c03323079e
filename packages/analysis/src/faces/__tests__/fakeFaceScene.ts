import { createImage } from '../../__tests__/syntheticImages';
import type { PixelSource } from '../../pixelImage';
import type { FaceModel } from '../faceModel';

const INPUT_SIZE = 192;
const MIN_DETECTABLE_SIZE = 8;

export interface Marker {
  centerX: number;
  centerY: number;
  size: number;
}

/** A black 1600×1200 photo with a red square for each face. */
export function createMarkerSource(markers: readonly Marker[]): PixelSource {
  const isMarked = (x: number, y: number) =>
    markers.some(
      ({ centerX, centerY, size }) =>
        Math.max(Math.abs(x - centerX), Math.abs(y - centerY)) < size / 2,
    );
  return {
    width: 1600,
    height: 1200,
    async readPixels({ width, height }) {
      const scale = 1600 / width;
      return createImage(width, height, (x, y) =>
        isMarked((x + 0.5) * scale, (y + 0.5) * scale) ? [255, 0, 0] : 0,
      );
    },
  };
}

function findMarkers(input: Float32Array): Marker[] {
  const isRed = (x: number, y: number) =>
    x >= 0 && x < INPUT_SIZE && input[(y * INPUT_SIZE + x) * 3]! > 0.5;
  const markers: Marker[] = [];
  for (let y = 0; y < INPUT_SIZE; y++) {
    for (let x = 0; x < INPUT_SIZE; x++) {
      if (isRed(x, y) && !isRed(x - 1, y) && !isRed(x, y - 1)) {
        let size = 1;
        while (isRed(x + size, y + size)) {
          size++;
        }
        markers.push({ centerX: x + size / 2, centerY: y + size / 2, size });
      }
    }
  }
  return markers.filter(({ size }) => size >= MIN_DETECTABLE_SIZE);
}

/** Reports each red square of its input in BlazeFace's output format. */
export function createMarkerModel(score = 0.9): FaceModel {
  return {
    async runInference(input) {
      const logits = new Float32Array(48 * 48).fill(-10);
      const regressors = new Float32Array(48 * 48 * 16);
      for (const { centerX, centerY, size } of findMarkers(input)) {
        const anchorIndex = Math.floor(centerY / 4) * 48 + Math.floor(centerX / 4);
        logits[anchorIndex] = Math.log(score / (1 - score));
        regressors.set([(centerX % 4) - 2, (centerY % 4) - 2, size, size], anchorIndex * 16);
      }
      return { logits, regressors };
    },
  };
}
