import JSZip from 'jszip';
import { describe, expect, it, vi } from 'vitest';

import type { ByteReader } from '@/platform';

import { splitIntoParts } from '../zip/zipParts';
import { createExportFixture, listOmissions } from './exportFixture';

type Fixture = Awaited<ReturnType<typeof createExportFixture>>;

const MULTI_CHUNK_BYTE_COUNT = 1_100_000;

async function exportAndExtract(fixture: Fixture) {
  const result = await fixture.exportFiles('zip');
  const archive = fixture.platform.fileStore.readFile(result.files[0].path);
  const entries = Object.values((await JSZip.loadAsync(archive, { checkCRC32: true })).files);
  const contents = await Promise.all(entries.map((entry) => entry.async('nodebuffer')));
  return {
    result,
    names: entries.map(({ name }) => name),
    /** For each entry, the index of the original with identical bytes. */
    originalIndexes: contents.map((bytes) =>
      fixture.originals.findIndex((original) => original.equals(bytes)),
    ),
  };
}

function overrideReader(
  { platform: { fileStore } }: Fixture,
  assetId: string,
  createOverrides: (reader: ByteReader) => Partial<ByteReader>,
) {
  const { openReader } = fileStore;
  fileStore.openReader = async (uri) => {
    const reader = await openReader(uri);
    return uri.endsWith(assetId) ? { ...reader, ...createOverrides(reader) } : reader;
  };
}

describe('ZIP export', () => {
  it('stores each original byte for byte', async () => {
    const fixture = await createExportFixture({ originalByteCount: MULTI_CHUNK_BYTE_COUNT });

    expect(await exportAndExtract(fixture)).toMatchObject({
      names: ['a.jpg', 'b.jpg', 'c.jpg'],
      originalIndexes: [0, 1, 2],
    });
  });

  it('keeps every photo whose filename is equal ignoring case', async () => {
    const fixture = await createExportFixture({ filenames: ['IMG.jpg', 'img.JPG', 'IMG.jpg'] });

    expect(await exportAndExtract(fixture)).toMatchObject({
      names: ['IMG.jpg', 'img (2).JPG', 'IMG (3).jpg'],
      originalIndexes: [0, 1, 2],
    });
  });

  it('names the archive after a title that is not a valid filename', async () => {
    const fixture = await createExportFixture({ title: 'Mia’s 5th: 12/06' });

    expect((await fixture.exportFiles('zip')).files[0].name).toBe('Mia’s 5th_ 12_06.zip');
  });

  it('omits a missing original', async () => {
    const fixture = await createExportFixture();
    fixture.deleteAsset('asset-1');

    const { result, names } = await exportAndExtract(fixture);

    expect(names).toEqual(['a.jpg', 'c.jpg']);
    expect(listOmissions(result)).toEqual([['b.jpg', 'missing']]);
  });

  it('reports an invisible original as not_allowed under limited access', async () => {
    const fixture = await createExportFixture();
    fixture.platform.photoLibrary.permission = 'limited';
    fixture.deleteAsset('asset-1');

    expect(listOmissions(await fixture.runExport('zip'))).toEqual([['b.jpg', 'not_allowed']]);
  });

  it('omits an iCloud original whose download fails', async () => {
    const fixture = await createExportFixture();
    fixture.platform.photoLibrary.cloudAssetIds.add('asset-0');
    vi.spyOn(fixture.platform.photoLibrary, 'getOriginalUri').mockRejectedValueOnce(
      new Error('offline'),
    );

    expect(listOmissions(await fixture.runExport('zip'))).toEqual([['a.jpg', 'in_cloud']]);
  });

  it('omits an original that exceeds the size of a part', async () => {
    const fixture = await createExportFixture();
    overrideReader(fixture, 'asset-0', () => ({ byteLength: 2_000_000_000 }));

    expect(listOmissions(await fixture.runExport('zip'))).toEqual([['a.jpg', 'too_large']]);
  });

  it('writes no entry for an original that fails after its first chunk', async () => {
    const fixture = await createExportFixture({ originalByteCount: MULTI_CHUNK_BYTE_COUNT });
    overrideReader(fixture, 'asset-1', ({ read }) => ({
      read: vi.fn().mockImplementationOnce(read).mockRejectedValue(new Error('EIO')),
    }));

    const { result, originalIndexes } = await exportAndExtract(fixture);

    expect(originalIndexes).toEqual([0, 2]);
    expect(listOmissions(result)).toEqual([['b.jpg', 'unreadable']]);
  });

  it('writes no entry for an original that ends early', async () => {
    const fixture = await createExportFixture();
    overrideReader(fixture, 'asset-2', () => ({ byteLength: 101 }));

    expect((await exportAndExtract(fixture)).names).toEqual(['a.jpg', 'b.jpg']);
  });

  it('closes the reader of a failed read', async () => {
    const fixture = await createExportFixture();
    let openReaderCount = 0;
    overrideReader(fixture, 'asset-0', () => {
      openReaderCount += 1;
      return {
        read: () => Promise.reject(new Error('EIO')),
        close: async () => void (openReaderCount -= 1),
      };
    });

    await fixture.runExport('zip');

    expect(openReaderCount).toBe(0);
  });

  it('returns no file when every read fails', async () => {
    const fixture = await createExportFixture({ filenames: ['a.jpg'] });
    overrideReader(fixture, 'asset-0', () => ({ read: () => Promise.reject(new Error('EIO')) }));

    expect(await fixture.runExport('zip')).toMatchObject({ files: [], exportedPhotoIds: [] });
  });

  it('rejects with the required size before writing when space is low', async () => {
    const fixture = await createExportFixture();
    fixture.platform.fileStore.getFreeByteCount = async () => 100_000_000;

    await expect(fixture.runExport('zip')).rejects.toMatchObject({
      name: 'OutOfSpaceError',
      requiredByteCount: 100_003_900,
    });
  });

  it('deletes the partial file when the disk fills up', async () => {
    const fixture = await createExportFixture();
    const { fileStore } = fixture.platform;
    const { openWriter } = fileStore;
    fileStore.openWriter = async (path) => ({
      ...(await openWriter(path)),
      async write() {
        fileStore.getFreeByteCount = async () => 0;
        throw new Error('ENOSPC');
      },
    });

    await expect(fixture.runExport('zip')).rejects.toMatchObject({ name: 'OutOfSpaceError' });
    expect(fixture.listOutputPaths()).toEqual([]);
  });

  it('deletes the partial file after a cancellation', async () => {
    const fixture = await createExportFixture();

    await expect(fixture.runCancelledExport('zip')).rejects.toThrow('signal was aborted');
    expect(fixture.listOutputPaths()).toEqual([]);
  });

  it('cancels without waiting for an iCloud download', async () => {
    const fixture = await createExportFixture();
    const controller = new AbortController();
    fixture.platform.photoLibrary.getOriginalUri = () => new Promise(() => controller.abort());

    await expect(fixture.runExport('zip', { signal: controller.signal })).rejects.toThrow(
      'signal was aborted',
    );
  });
});

describe('splitIntoParts', () => {
  it.each([
    [
      [900_000_000, 900_000_000, 900_000_000],
      [2, 1],
    ],
    [
      [1_000_000_000, 1_000_000_000],
      [1, 1],
    ],
    [[], []],
  ])('splits entries of %j bytes into parts of %j entries', (byteCounts, expected) => {
    const parts = splitIntoParts(byteCounts.map((byteCount) => ({ byteCount })));

    expect(parts.map((part) => part.length)).toEqual(expected);
  });
});
