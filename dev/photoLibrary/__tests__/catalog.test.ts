import { describe, expect, it } from 'vitest';

import { createCatalog, type CatalogQuery } from '../catalog';

const HOUR_MS = 3_600_000;
const NOON = Date.UTC(2026, 5, 13, 12);

function createTestCatalog() {
  return createCatalog(
    [
      { id: 'scan.jpg', filename: 'scan.jpg', takenAt: null },
      { id: 'Trip/older.jpg', filename: 'older.jpg', takenAt: NOON - HOUR_MS },
      { id: 'Party/newer.jpg', filename: 'newer.jpg', takenAt: NOON },
    ].map((file) => ({ ...file, width: 4, height: 3 })),
  );
}

function listAssetIds(query: Partial<CatalogQuery> = {}) {
  return createTestCatalog()
    .listAssets({ assetCount: null, offset: 0, limit: 100, ...query })
    .map(({ id }) => id);
}

describe('listAssets', () => {
  it('lists the newest asset first and undated assets last', () => {
    expect(listAssetIds()).toEqual(['Party/newer.jpg', 'Trip/older.jpg', 'scan.jpg']);
  });

  it('returns the page at offset', () => {
    expect(listAssetIds({ offset: 1, limit: 1 })).toEqual(['Trip/older.jpg']);
  });

  it('filters by album', () => {
    expect(listAssetIds({ albumId: 'Trip' })).toEqual(['Trip/older.jpg']);
  });

  it('includes takenFrom and excludes takenBefore', () => {
    expect(listAssetIds({ takenFrom: NOON - HOUR_MS, takenBefore: NOON })).toEqual([
      'Trip/older.jpg',
    ]);
  });

  it('truncates the library to the newest assetCount assets', () => {
    expect(listAssetIds({ assetCount: 1 })).toEqual(['Party/newer.jpg']);
  });

  it('repeats the files under distinct ids up to assetCount', () => {
    expect(new Set(listAssetIds({ assetCount: 50_000, limit: 60_000 })).size).toBe(50_000);
  });

  it('returns no assets when an empty library is repeated', () => {
    expect(createCatalog([]).listAssets({ assetCount: 10, offset: 0, limit: 10 })).toEqual([]);
  });
});

describe('findRelativePath', () => {
  it('resolves a repeated asset to its file', () => {
    expect(createTestCatalog().findRelativePath('Trip/older.jpg~12')).toBe('Trip/older.jpg');
  });
});
