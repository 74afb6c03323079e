import { createFakePhotoLibrary, createTestAssets } from '@test/fakes/fakePhotoLibrary';
import { describe, expect, it, vi } from 'vitest';

import type { LibraryAsset } from '@/platform';

import { groupAssetsByDay } from '../libraryDays';
import { createLibraryLoader } from '../libraryLoader';

/** The first 720 test assets are from this day, and the next 1,440 from the day after. */
const FIRST_DAY = new Date(2026, 5, 13).getTime();

async function createFixture(assetCount: number) {
  const library = createFakePhotoLibrary();
  library.assets = createTestAssets(assetCount);
  const listAssets = vi.spyOn(library, 'listAssets');
  const loader = createLibraryLoader(library);
  await loader.reloadPages();
  return { library, listAssets, loader, getState: loader.store.getState };
}

describe('reloadPages', () => {
  it.each([500, 50_000])('requests only 60 of %i assets at first', async (assetCount) => {
    const { listAssets } = await createFixture(assetCount);

    expect(listAssets.mock.calls).toEqual([[{ offset: 0, limit: 60 }]]);
  });

  it('drops a deleted asset and keeps the later pages', async () => {
    const { library, loader, getState } = await createFixture(100);
    await loader.loadNextPage();
    library.assets.pop();

    await loader.reloadPages();

    expect(getState().assets).toHaveLength(99);
  });
});

describe('loadNextPage', () => {
  it('ignores a call while a page is loading', async () => {
    const { loader, listAssets } = await createFixture(2000);

    await Promise.all([loader.loadNextPage(), loader.loadNextPage()]);

    expect(listAssets).toHaveBeenCalledTimes(2);
  });

  it('lists an asset once when a new photo shifts the offsets', async () => {
    const { library, loader, getState } = await createFixture(100);
    library.assets = createTestAssets(101);

    await loader.loadNextPage();

    expect(getState().assets.filter(({ id }) => id === 'asset-40')).toHaveLength(1);
  });

  it('keeps the loaded pages when the request fails', async () => {
    const { loader, listAssets, getState } = await createFixture(100);
    listAssets.mockRejectedValueOnce(new Error('Query failed'));

    await loader.loadNextPage();

    expect(getState()).toMatchObject({ status: 'failed', assets: { length: 60 } });
  });
});

describe('updateFilter', () => {
  it('includes the whole last day of a range', async () => {
    const { loader, getState } = await createFixture(800);

    await loader.updateFilter({ dayRange: { firstDay: FIRST_DAY, lastDay: FIRST_DAY } });

    expect(getState().assets[0].id).toBe('asset-719');
  });

  it('discards a page of the previous filter that arrives late', async () => {
    const { library, loader, listAssets, getState } = await createFixture(100);
    library.albums = [{ id: 'album', title: 'Trip', assetIds: ['asset-3'] }];
    let resolvePage!: (assets: LibraryAsset[]) => void;
    listAssets.mockReturnValueOnce(new Promise((resolve) => (resolvePage = resolve)));
    const pendingLoad = loader.loadNextPage();

    await loader.updateFilter({ album: library.albums[0] });
    resolvePage(createTestAssets(40));
    await pendingLoad;

    expect(getState().assets.map(({ id }) => id)).toEqual(['asset-3']);
  });
});

describe('listMatchingAssets', () => {
  it('reads at most 1,000 assets beyond the loaded pages', async () => {
    const { loader } = await createFixture(5000);

    expect(await loader.listMatchingAssets()).toHaveLength(1060);
  });
});

describe('listDayAssets', () => {
  it('includes the assets of the day that are not loaded yet', async () => {
    const { loader, getState } = await createFixture(920);
    const [latestDay] = groupAssetsByDay(getState().assets, getState().hasNextPage);

    expect(await loader.listDayAssets(latestDay)).toHaveLength(200);
  });

  it('treats the assets without a capture time as one day', async () => {
    const { library, loader, getState } = await createFixture(100);
    library.assets.slice(0, 90).forEach((asset) => (asset.takenAt = null));
    await loader.reloadPages();
    const [, undatedDay] = groupAssetsByDay(getState().assets, getState().hasNextPage);

    expect(await loader.listDayAssets(undatedDay)).toHaveLength(90);
  });
});
