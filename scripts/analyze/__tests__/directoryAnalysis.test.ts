import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import sharp from 'sharp';
import { describe, expect, it, onTestFinished } from 'vitest';

import { analyzeDirectory } from '../directoryAnalysis';
import { createEngine, type Engine } from '../engines';

const CONSTANT_CLOUD_ENGINE: Engine = {
  measurePhoto: async () => ({
    source: 'cloud',
    blurScore: 0.2,
    perceptualHash: '0000000000000000',
    faceCount: 0,
    closedEyeFaceCount: 0,
    smilingFaceCount: 0,
    faceBlurScore: null,
    exposure: 'normal',
  }),
};

function createJpeg(captureTime = '2026:06:20 15:00:00') {
  return sharp({ create: { width: 64, height: 48, channels: 3, background: 'gray' } })
    .withExif({ IFD2: { DateTimeOriginal: captureTime } })
    .jpeg()
    .toBuffer();
}

async function createTestDirectory(files: Record<string, Buffer | string>) {
  const directory = await mkdtemp(join(tmpdir(), 'shortroll-analyze-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  for (const [filename, content] of Object.entries(files)) {
    await writeFile(join(directory, filename), content);
  }
  return directory;
}

describe('analyzeDirectory', () => {
  it('reports an unreadable photo and continues', async () => {
    const directory = await createTestDirectory({ 'a.jpg': 'text', 'b.JPG': await createJpeg() });

    const records = await analyzeDirectory(await createEngine('device'), directory);

    expect(records).toEqual([
      { filename: 'a.jpg', error: 'Input buffer contains unsupported image format' },
      { filename: 'b.JPG', blurScore: 1, faceCount: 0, perceptualHash: expect.any(String) },
    ]);
  });

  it('ignores hidden files and other file types', async () => {
    const directory = await createTestDirectory({ '._a.jpg': '', 'labels.csv': '' });

    expect(await analyzeDirectory(CONSTANT_CLOUD_ENGINE, directory)).toEqual([]);
  });

  it('groups photos by their EXIF capture times', async () => {
    const directory = await createTestDirectory({
      'a.jpg': await createJpeg('2026:06:20 15:00:00'),
      'b.jpg': await createJpeg('2026:06:20 15:00:05'),
      'c.jpg': await createJpeg('2026:06:20 15:30:00'),
    });

    const records = await analyzeDirectory(CONSTANT_CLOUD_ENGINE, directory);

    expect(records.map(({ reason }) => reason)).toEqual([
      'sharpest_in_group',
      'similar_to_best',
      '',
    ]);
  });
});
