import { MAX_PHOTOS_PER_PROJECT } from '@shortroll/contract';
import { addDays } from 'date-fns/addDays';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LibraryAlbum, LibraryAsset, PhotoLibrary } from '@/platform';

import type { DayRange } from './dayRange';
import { getDayStartTime, type LibraryDay } from './libraryDays';

export interface LibraryFilter {
  album: LibraryAlbum | null;
  dayRange: DayRange | null;
}

interface LibraryState {
  filter: LibraryFilter;
  /** The loaded pages, newest first. */
  assets: readonly LibraryAsset[];
  hasNextPage: boolean;
  /** The state of the latest request. Earlier pages stay in `assets` when it fails. */
  status: 'loading' | 'failed' | 'loaded';
}

/** Pages through the photo library. No request's size depends on the size of the library. */
export interface LibraryLoader {
  store: StoreApi<LibraryState>;
  /** Reads every loaded page again, or the first page when there is none. */
  reloadPages(): Promise<void>;
  loadNextPage(): Promise<void>;
  updateFilter(changes: Partial<LibraryFilter>): Promise<void>;
  /** Returns the loaded assets, and enough further ones to exceed a project's photo limit. */
  listMatchingAssets(): Promise<readonly LibraryAsset[]>;
  /** Like `listMatchingAssets`, for one day. */
  listDayAssets(day: LibraryDay): Promise<readonly LibraryAsset[]>;
}

const FIRST_PAGE_SIZE = 60;
const PAGE_SIZE = 500;

export function createLibraryLoader(photoLibrary: PhotoLibrary): LibraryLoader {
  const store = createStore<LibraryState>(() => ({
    filter: { album: null, dayRange: null },
    assets: [],
    hasNextPage: false,
    status: 'loading',
  }));
  let nextOffset = 0;
  let latestRequestId = 0;

  function queryAssets(offset: number, limit: number): Promise<LibraryAsset[]> {
    const { album, dayRange } = store.getState().filter;
    return photoLibrary.listAssets({
      albumId: album?.id,
      takenFrom: dayRange?.firstDay,
      takenBefore: dayRange ? addDays(dayRange.lastDay, 1).getTime() : undefined,
      offset,
      limit,
    });
  }

  async function loadPage(offset: number, limit: number): Promise<void> {
    const requestId = ++latestRequestId;
    store.setState({ status: 'loading' });
    const page = await queryAssets(offset, limit).catch(() => null);
    if (requestId !== latestRequestId) {
      return;
    }
    if (!page) {
      store.setState({ status: 'failed' });
      return;
    }
    // A photo taken between two requests shifts the offsets, so a page can repeat an asset.
    const previousAssets = offset === 0 ? [] : store.getState().assets;
    const assetsById = new Map([...previousAssets, ...page].map((asset) => [asset.id, asset]));
    nextOffset = offset + page.length;
    store.setState({
      assets: [...assetsById.values()],
      hasNextPage: page.length === limit,
      status: 'loaded',
    });
  }

  async function listMatchingAssets(): Promise<readonly LibraryAsset[]> {
    const { assets, hasNextPage } = store.getState();
    return hasNextPage
      ? [...assets, ...(await queryAssets(nextOffset, MAX_PHOTOS_PER_PROJECT))]
      : assets;
  }

  return {
    store,
    listMatchingAssets,

    // One asset more than is loaded, so that a fully loaded list is still known to be complete.
    reloadPages: () => loadPage(0, Math.max(nextOffset + 1, FIRST_PAGE_SIZE)),

    async loadNextPage() {
      const { hasNextPage, status } = store.getState();
      if (hasNextPage && status !== 'loading') {
        await loadPage(nextOffset, PAGE_SIZE);
      }
    },

    updateFilter(changes) {
      const filter = { ...store.getState().filter, ...changes };
      nextOffset = 0;
      store.setState({ filter, assets: [], hasNextPage: false, status: 'loading' });
      return loadPage(0, FIRST_PAGE_SIZE);
    },

    async listDayAssets(day) {
      if (day.isComplete) {
        return day.assets;
      }
      const assets = await listMatchingAssets();
      return assets.filter((asset) => getDayStartTime(asset) === day.startTime);
    },
  };
}
