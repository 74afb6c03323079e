import sharp from 'sharp';
import { afterAll, describe, expect, it } from 'vitest';

import { requireSuccess } from '../../../test/support/apiClient';
import { createJpeg, createNoiseJpeg, createSolidImage } from '../../../test/support/testImages';
import { startTestServer } from '../../../test/support/testServer';
import { createUploadingShare } from '../../../test/support/testShares';

const server = await startTestServer();
afterAll(server.close);

const share = await createUploadingShare(server, { photoCount: 1 });

function uploadImage(contents: Buffer) {
  return share.sendRequest('PUT', `/previews/${share.photoIds[0]}`, contents);
}

async function uploadAndDownload(contents: Buffer, variant = 'preview') {
  await requireSuccess(uploadImage(contents));
  return sharp((await share.sendRequest('GET', `/${variant}s/${share.photoIds[0]}`)).bytes);
}

describe('refused uploads', () => {
  it.each(['png', 'webp', 'gif', 'avif', 'tiff'] as const)('refuses %s', async (format) => {
    const image = await createSolidImage(64, 48).toFormat(format).toBuffer();

    expect((await uploadImage(image)).outcome).toBe('415 preview_not_jpeg');
  });

  it('refuses an empty body', async () => {
    expect((await uploadImage(Buffer.alloc(0))).outcome).toBe('415 preview_not_jpeg');
  });

  it.each([
    [1601, 10],
    [10, 1601],
  ])('refuses %i x %i pixels', async (width, height) => {
    expect((await uploadImage(await createJpeg(width, height))).outcome).toBe(
      '413 preview_too_large',
    );
  });

  it('refuses more than 5 MB', async () => {
    const paddedJpeg = Buffer.concat([await createJpeg()], 5 * 1024 * 1024 + 1);

    expect((await uploadImage(paddedJpeg)).outcome).toBe('413 preview_too_large');
  });

  it.each([
    ['header', 20],
    ['image data', 5000],
  ])('refuses a JPEG that is truncated in its %s', async (_, byteCount) => {
    const jpeg = await createNoiseJpeg(400, 300);

    expect((await uploadImage(jpeg.subarray(0, byteCount))).outcome).toBe('422 preview_corrupt');
  });
});

describe('stored previews', () => {
  it.each([
    [1, 'northwest', 64],
    [2, 'northeast', 64],
    [3, 'southeast', 64],
    [4, 'southwest', 64],
    [5, 'northwest', 48],
    [6, 'southwest', 48],
    [7, 'southeast', 48],
    [8, 'northeast', 48],
  ])('applies EXIF orientation %i', async (orientation, markerCorner, expectedWidth) => {
    const marker = await createSolidImage(16, 16, 'white').png().toBuffer();
    const jpeg = await createSolidImage(64, 48, 'black')
      .composite([{ input: marker, gravity: markerCorner }])
      .withMetadata({ orientation })
      .jpeg()
      .toBuffer();

    const preview = await uploadAndDownload(jpeg);

    const { data, info } = await preview.raw().toBuffer({ resolveWithObject: true });
    expect({ width: info.width, topLeftRed: data[0] }).toEqual({
      width: expectedWidth,
      topLeftRed: 255,
    });
  });

  it('removes EXIF, XMP and the colour profile', async () => {
    const jpeg = await createSolidImage(64, 48)
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
      .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/"/>')
      .withIccProfile('p3')
      .jpeg()
      .toBuffer();

    const { exif, xmp, icc } = await (await uploadAndDownload(jpeg)).metadata();

    expect({ exif, xmp, icc }).toEqual({});
  });

  it.each(['cmyk', 'b-w'])('converts %s to sRGB', async (colorSpace) => {
    const jpeg = await createSolidImage(64, 48).toColorspace(colorSpace).jpeg().toBuffer();

    expect((await (await uploadAndDownload(jpeg)).metadata()).space).toBe('srgb');
  });

  it.each([
    ['preview', 1200, 1600],
    ['thumbnail', 240, 320],
  ])('serves the %s of a 1600 px upload at %i x %i', async (variant, width, height) => {
    const image = await uploadAndDownload(await createJpeg(1200, 1600), variant);

    expect(await image.metadata()).toMatchObject({ format: 'jpeg', width, height });
  });
});
