import { describe, expect, it } from 'vitest';

import { assignPhotoOrder } from '../photoOrder';

function createPhoto(filename: string, minute: number | null) {
  return { filename, takenAt: minute === null ? null : minute * 60_000 };
}

describe('assignPhotoOrder', () => {
  it('sorts by capture time', () => {
    const photos = assignPhotoOrder([createPhoto('a', 5), createPhoto('b', 0)]);

    expect(photos).toMatchObject([
      { filename: 'b', sortIndex: 0 },
      { filename: 'a', sortIndex: 1 },
    ]);
  });

  it('sorts equal capture times by filename', () => {
    const photos = assignPhotoOrder([createPhoto('IMG_0002', 1), createPhoto('IMG_0001', 1)]);

    expect(photos.map((photo) => photo.filename)).toEqual(['IMG_0001', 'IMG_0002']);
  });

  it('starts a scene after a gap of more than 15 minutes', () => {
    const photos = assignPhotoOrder([0, 15, 31, 32].map((minute) => createPhoto('a', minute)));

    expect(photos.map((photo) => photo.sceneIndex)).toEqual([0, 0, 1, 1]);
  });

  it('puts the photos without a capture time in one last scene', () => {
    const photos = assignPhotoOrder([
      createPhoto('a', null),
      createPhoto('c', 1),
      createPhoto('b', null),
    ]);

    expect(photos).toMatchObject([
      { filename: 'c', sceneIndex: 0 },
      { filename: 'a', sceneIndex: 1 },
      { filename: 'b', sceneIndex: 1 },
    ]);
  });
});
