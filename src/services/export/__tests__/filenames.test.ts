import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createEntryNameAllocator } from '../filenames';

describe('createEntryNameAllocator', () => {
  it.each([
    ['IMG_1.HEIC', 'IMG_1.HEIC'],
    ['../../photo.jpg', '__.._photo.jpg'],
    ['C:\\photos\\a.jpg', 'C__photos_a.jpg'],
    ['what?\n.jpg', 'what_.jpg'],
    ['.hidden.jpg', '_hidden.jpg'],
    ['con.jpg', '_con.jpg'],
    ['..', '_'],
    ['', '_'],
  ])('names %j as %j', (filename, expected) => {
    expect(createEntryNameAllocator()(filename)).toBe(expected);
  });

  it('truncates a long name and keeps its extension', () => {
    expect(createEntryNameAllocator()(`${'🎉'.repeat(300)}.jpg`)).toBe(`${'🎉'.repeat(55)}.jpg`);
  });

  it('treats composed and decomposed characters as equal', () => {
    expect(['Zo\u00eb.jpg', 'Zoe\u0308.jpg'].map(createEntryNameAllocator())).toEqual([
      'Zoë.jpg',
      'Zoë (2).jpg',
    ]);
  });

  it('never returns names that are equal ignoring case', () => {
    const filename = fc.string({
      unit: fc.constantFrom('a', 'A', '.', '/', '_', ' (2)', '.jpg'),
      maxLength: 3,
    });

    fc.assert(
      fc.property(fc.array(filename), (filenames) => {
        const names = filenames.map(createEntryNameAllocator());
        return new Set(names.map((name) => name.toLowerCase())).size === filenames.length;
      }),
      { seed: 1 },
    );
  });
});
