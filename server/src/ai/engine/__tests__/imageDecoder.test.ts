import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { decodeImage } from '../imageDecoder';

function createCanvas(background: string) {
  return sharp({ create: { width: 40, height: 20, channels: 4, background } });
}

async function readMeanPixel(encodedImage: Buffer) {
  const source = await decodeImage(encodedImage, 100);
  return [...(await source.readPixels({ width: 1, height: 1 })).data];
}

describe('decodeImage', () => {
  it('applies the EXIF orientation', async () => {
    const jpeg = await createCanvas('red').withMetadata({ orientation: 6 }).jpeg().toBuffer();

    expect(await decodeImage(jpeg, 100)).toMatchObject({ width: 20, height: 40 });
  });

  it('reduces the image to maxLongEdge', async () => {
    const jpeg = await createCanvas('red').jpeg().toBuffer();

    expect(await decodeImage(jpeg, 10)).toMatchObject({ width: 10, height: 5 });
  });

  it('expands grayscale to RGBA', async () => {
    const jpeg = await createCanvas('#808080').toColourspace('b-w').jpeg().toBuffer();

    expect(await readMeanPixel(jpeg)).toEqual([128, 128, 128, 255]);
  });

  it('flattens transparency onto white', async () => {
    const png = await createCanvas('#00000000').png().toBuffer();

    expect(await readMeanPixel(png)).toEqual([255, 255, 255, 255]);
  });
});
