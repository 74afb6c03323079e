import { BYTES_PER_PIXEL, getChannelOffsets, GREEN_OFFSET, type PixelImage } from '../pixelImage';
import type { DetectedFace } from './detectedFace';
import { FACE_INPUT_SIZE, type FaceModel, type FaceModelOutput } from './faceModel';

const ANCHORS_PER_ROW = 48;
const ANCHOR_STRIDE = FACE_INPUT_SIZE / ANCHORS_PER_ROW;
const REGRESSORS_PER_ANCHOR = 16;
/** Indices within an anchor's regressors. Positions are pixel offsets from the anchor. */
const REGRESSOR = {
  x: 0,
  y: 1,
  width: 2,
  height: 3,
  rightEyeX: 4,
  rightEyeY: 5,
  leftEyeX: 6,
  leftEyeY: 7,
  mouthX: 10,
  mouthY: 11,
};
const INPUT_CHANNEL_COUNT = 3;

/** The origin of a 192×192 window in an image. */
export interface Tile {
  left: number;
  top: number;
}

/** The part of the tile that lies outside `image` stays 0, which is mid-gray. */
function createInputTensor(image: PixelImage, { left, top }: Tile): Float32Array {
  const { data } = image;
  const { redOffset, blueOffset } = getChannelOffsets(image);
  const rowCount = Math.min(FACE_INPUT_SIZE, image.height - top);
  const rowByteCount = Math.min(FACE_INPUT_SIZE, image.width - left) * BYTES_PER_PIXEL;
  const tensor = new Float32Array(FACE_INPUT_SIZE ** 2 * INPUT_CHANNEL_COUNT);
  for (let row = 0; row < rowCount; row++) {
    const startOffset = ((top + row) * image.width + left) * BYTES_PER_PIXEL;
    const endOffset = startOffset + rowByteCount;
    let index = row * FACE_INPUT_SIZE * INPUT_CHANNEL_COUNT;
    for (let offset = startOffset; offset < endOffset; offset += BYTES_PER_PIXEL) {
      tensor[index++] = data[offset + redOffset]! / 127.5 - 1;
      tensor[index++] = data[offset + GREEN_OFFSET]! / 127.5 - 1;
      tensor[index++] = data[offset + blueOffset]! / 127.5 - 1;
    }
  }
  return tensor;
}

function decodeAnchor(output: FaceModelOutput, anchorIndex: number, tile: Tile): DetectedFace {
  const getRegressor = (name: keyof typeof REGRESSOR): number =>
    output.regressors[anchorIndex * REGRESSORS_PER_ANCHOR + REGRESSOR[name]]!;
  const anchorX = ((anchorIndex % ANCHORS_PER_ROW) + 0.5) * ANCHOR_STRIDE;
  const anchorY = (Math.floor(anchorIndex / ANCHORS_PER_ROW) + 0.5) * ANCHOR_STRIDE;
  const eyesX = (getRegressor('rightEyeX') + getRegressor('leftEyeX')) / 2;
  const eyesY = (getRegressor('rightEyeY') + getRegressor('leftEyeY')) / 2;
  return {
    centerX: tile.left + anchorX + getRegressor('x'),
    centerY: tile.top + anchorY + getRegressor('y'),
    size: (getRegressor('width') + getRegressor('height')) / 2,
    // The line through the eyes is degenerate in profile; the axis from eyes to mouth is not.
    rotation: Math.atan2(eyesX - getRegressor('mouthX'), getRegressor('mouthY') - eyesY),
    score: 1 / (1 + Math.exp(-output.logits[anchorIndex]!)),
  };
}

/** Returns every anchor that reaches `minScore`, duplicates included, in pixels of `image`. */
export async function detectFacesInTile(
  model: FaceModel,
  image: PixelImage,
  tile: Tile,
  minScore: number,
): Promise<DetectedFace[]> {
  const output = await model.runInference(createInputTensor(image, tile));
  const minLogit = Math.log(minScore / (1 - minScore));
  const faces: DetectedFace[] = [];
  output.logits.forEach((logit, anchorIndex) => {
    if (logit >= minLogit) {
      faces.push(decodeAnchor(output, anchorIndex, tile));
    }
  });
  return faces.filter((face) => face.size > 0);
}
