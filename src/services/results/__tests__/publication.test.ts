import { describe, expect, it } from 'vitest';

import { getPublicationStatus } from '../publication';

describe('getPublicationStatus', () => {
  it.each([
    [null, ['a'], 'unpublished'],
    [['a', 'b'], ['b', 'a'], 'published'],
    [['a', 'b'], ['a'], 'outdated'],
    [['a', 'b'], ['a', 'c'], 'outdated'],
  ])(
    'for publishedIds %j and publishableIds %j is %s',
    (publishedIds, publishableIds, expected) => {
      expect(getPublicationStatus(publishedIds, publishableIds)).toBe(expected);
    },
  );
});
