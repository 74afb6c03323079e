import { expect, it } from 'vitest';

import type { Photo } from '@/database/photoRepository';

import { groupPhotosByScene } from '../sceneSections';

it('starts a section at each change of sceneIndex', () => {
  const photos = [
    { id: 'a', sceneIndex: 0, takenAt: 1000 },
    { id: 'b', sceneIndex: 0, takenAt: 2000 },
    { id: 'c', sceneIndex: 2, takenAt: null },
  ] as Photo[];

  expect(groupPhotosByScene(photos)).toEqual([
    { key: '0', startedAt: 1000, photoIds: ['a', 'b'] },
    { key: '2', startedAt: null, photoIds: ['c'] },
  ]);
});
