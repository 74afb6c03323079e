import type { FilePath } from '@/platform';

import { createFileStore } from '../fileStore';
import { files, resetFileSystem } from './support/fakeExpoFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('./support/fakeExpoFileSystem'));

const ORIGINAL_URI = 'file:///DCIM/IMG_1.jpg';
const fileStore = createFileStore();

async function writeFile(path: FilePath, bytes = Uint8Array.of(1)) {
  const writer = await fileStore.openWriter(path);
  await writer.write(bytes);
  await writer.close();
}

beforeEach(resetFileSystem);

it('reads a read-only original in chunks, then returns an empty array', async () => {
  files.set(ORIGINAL_URI, Uint8Array.of(1, 2, 3));
  const reader = await fileStore.openReader(ORIGINAL_URI);

  const chunks = [await reader.read(2), await reader.read(2), await reader.read(2)];

  expect(chunks.map((chunk) => [...chunk])).toEqual([[1, 2], [3], []]);
});

it('lets pending tasks run before a read', async () => {
  files.set(ORIGINAL_URI, Uint8Array.of(1));
  const reader = await fileStore.openReader(ORIGINAL_URI);
  const pendingTask = jest.fn();
  setTimeout(pendingTask, 0);

  await reader.read(1);

  expect(pendingTask).toHaveBeenCalled();
});

it('creates the file and its parent directories before writing', async () => {
  await writeFile('documents/a/b/list.csv', Uint8Array.of(7));

  expect(files.get('file:///app/Documents/a/b/list.csv')).toEqual(Uint8Array.of(7));
});

it('truncates an existing file', async () => {
  await writeFile('cache/list.csv', Uint8Array.of(1, 2, 3));

  await writeFile('cache/list.csv', Uint8Array.of(4));

  expect(files.get('file:///app/Caches/list.csv')).toEqual(Uint8Array.of(4));
});

it('escapes the characters that a file URI cannot contain', async () => {
  await writeFile('cache/Trip [1] 100%.csv');

  expect(await fileStore.getDisplayUri('cache/Trip [1] 100%.csv')).toBe(
    'file:///app/Caches/Trip%20%5B1%5D%20100%25.csv',
  );
});

it('returns no display URI for a missing file', async () => {
  expect(await fileStore.getDisplayUri('cache/missing.jpg')).toBeNull();
});

it('lists unescaped names', async () => {
  await writeFile('cache/exports/결혼식 1.zip');

  expect(await fileStore.listDirectory('cache/exports')).toEqual(['결혼식 1.zip']);
});

it('lists nothing for a missing directory', async () => {
  expect(await fileStore.listDirectory('cache/missing')).toEqual([]);
});

it.each(['cache/exports', 'cache/exports/a.zip'] as const)('deletes %s', async (path) => {
  await writeFile('cache/exports/a.zip');

  await fileStore.deletePath(path);

  expect(files.size).toBe(0);
});

it('ignores the deletion of a missing path', async () => {
  await expect(fileStore.deletePath('cache/missing')).resolves.toBeUndefined();
});
