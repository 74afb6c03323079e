import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import sharp from 'sharp';
import { expect, it, onTestFinished } from 'vitest';

import { startPhotoLibrary } from '../startPhotoLibrary';

function createImage() {
  return sharp({ create: { width: 1200, height: 800, channels: 3, background: 'coral' } }).jpeg();
}

async function startTestLibrary(files: Record<string, Buffer | string>) {
  const directory = await mkdtemp(path.join(tmpdir(), 'shortroll-library-'));
  for (const [relativePath, content] of Object.entries(files)) {
    await mkdir(path.dirname(path.join(directory, relativePath)), { recursive: true });
    await writeFile(path.join(directory, relativePath), content);
  }
  const library = await startPhotoLibrary(directory);
  onTestFinished(async () => {
    await library.close();
    await rm(directory, { recursive: true });
  });
  return library;
}

async function fetchAssets(libraryUrl: string) {
  const response = await fetch(`${libraryUrl}/assets/query`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ assetCount: null, offset: 0, limit: 10 }),
  });
  return response.json();
}

it('lists each subdirectory as an album', async () => {
  const { url } = await startTestLibrary({ 'Trip/photo.jpg': await createImage().toBuffer() });

  const response = await fetch(`${url}/albums`);

  expect(await response.json()).toEqual([{ id: 'Trip', title: 'Trip' }]);
});

it('reads the EXIF capture time as local time', async () => {
  const image = createImage().withExif({ IFD2: { DateTimeOriginal: '2026:06:13 14:30:05' } });
  const { url } = await startTestLibrary({ 'photo.jpg': await image.toBuffer() });

  expect(await fetchAssets(url)).toMatchObject([
    { takenAt: new Date(2026, 5, 13, 14, 30, 5).getTime() },
  ]);
});

it('lists an undecodable image with a size of 0', async () => {
  const { url } = await startTestLibrary({ 'corrupt.jpg': 'not a JPEG' });

  expect(await fetchAssets(url)).toEqual([
    { id: 'corrupt.jpg', filename: 'corrupt.jpg', takenAt: null, width: 0, height: 0 },
  ]);
});

it('returns 404 for a file that is not an image', async () => {
  const { url } = await startTestLibrary({ 'notes.txt': 'private' });

  const response = await fetch(`${url}/full/notes.txt`);

  expect(response.status).toBe(404);
});

it('serves an upright thumbnail', async () => {
  const image = createImage().withMetadata({ orientation: 6 });
  const { url } = await startTestLibrary({ 'Day #1/100% fun.jpg': await image.toBuffer() });

  const response = await fetch(`${url}/thumbnail/${encodeURIComponent('Day #1/100% fun.jpg')}`);

  const metadata = await sharp(await response.arrayBuffer()).metadata();
  expect(metadata).toMatchObject({ width: 400, height: 600 });
});
