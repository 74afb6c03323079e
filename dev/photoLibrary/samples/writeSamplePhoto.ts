import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { createRandom } from './drawing/random';
import { applyTransform, serializeSvg } from './drawing/svg';
import type { SamplePhoto } from './samplePhotos';

const SVG_ATTRIBUTES = {
  landscape: 'width="1920" height="1280" viewBox="-750 0 1500 1000"',
  portrait: 'width="1440" height="1920" viewBox="-375 0 750 1000"',
};

const BURST_INTERVAL_SECONDS = 2;
const BLUR_SIGMA = 12;

function drawPhoto({
  localTime,
  frameIndex,
  drawScene,
  palette,
  orientation,
}: SamplePhoto): string {
  const scene = drawScene({ random: createRandom(localTime), palette });
  // The camera moves slightly between the frames of a burst.
  const camera = { x: frameIndex * 6, y: frameIndex * -12, scale: 1 + frameIndex * 0.025 };
  return serializeSvg([
    `<svg xmlns="http://www.w3.org/2000/svg" ${SVG_ATTRIBUTES[orientation]}>`,
    applyTransform(camera, scene),
    '</svg>',
  ]);
}

function formatExifTime({ localTime, frameIndex }: SamplePhoto): string {
  const seconds = String(frameIndex * BURST_INTERVAL_SECONDS).padStart(2, '0');
  return `${localTime.replaceAll('-', ':').replace('T', ' ')}:${seconds}`;
}

export async function writeSamplePhoto(photo: SamplePhoto, outputDirectory: string): Promise<void> {
  const outputPath = path.join(outputDirectory, photo.relativePath);
  await mkdir(path.dirname(outputPath), { recursive: true });
  await sharp(Buffer.from(drawPhoto(photo)))
    .flatten({ background: photo.palette.land })
    .blur(photo.isBlurred && BLUR_SIGMA)
    .withExif({ IFD2: { DateTimeOriginal: formatExifTime(photo) } })
    .jpeg({ quality: 88 })
    .toFile(outputPath);
}
