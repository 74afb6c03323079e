import { MAX_PHOTOS_PER_PROJECT } from '@shortroll/contract';
import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LibraryAsset, PhotoLibrary } from '@/platform';

/** The assets that the user has picked. It is independent of the album and dates on screen. */
export interface AssetSelection {
  store: StoreApi<{ assetsById: ReadonlyMap<string, LibraryAsset> }>;
  /** The assets that the project already has. They cannot be selected. */
  projectAssetIds: ReadonlySet<string>;
  /** The largest selection that keeps the project within `MAX_PHOTOS_PER_PROJECT`. */
  capacity: number;
  /** Whether `selectAssets(assets)` would add to the selection. */
  canSelectAny(assets: readonly LibraryAsset[]): boolean;
  /** Selects `assets` in order, up to `capacity`. Returns false when some did not fit. */
  selectAssets(assets: readonly LibraryAsset[]): boolean;
  deselectAssets(assets: readonly LibraryAsset[]): void;
  listSelectedAssets(): LibraryAsset[];
  /** Deselects what the library no longer has. `existingAssets` need no check. */
  deselectMissingAssets(existingAssets: readonly LibraryAsset[]): Promise<void>;
}

const MAX_CONCURRENT_CHECKS = 8;

export function createAssetSelection(
  photoLibrary: PhotoLibrary,
  projectAssetIds: ReadonlySet<string>,
): AssetSelection {
  const store: AssetSelection['store'] = createStore(() => ({ assetsById: new Map() }));
  const capacity = MAX_PHOTOS_PER_PROJECT - projectAssetIds.size;

  function listSelectedAssets(): LibraryAsset[] {
    return [...store.getState().assetsById.values()];
  }

  function deselectAssets(assets: readonly LibraryAsset[]): void {
    const assetsById = new Map(store.getState().assetsById);
    assets.forEach((asset) => assetsById.delete(asset.id));
    store.setState({ assetsById });
  }

  return {
    store,
    projectAssetIds,
    capacity,
    listSelectedAssets,
    deselectAssets,

    canSelectAny(assets) {
      const { assetsById } = store.getState();
      return (
        assetsById.size < capacity &&
        assets.some(({ id }) => !assetsById.has(id) && !projectAssetIds.has(id))
      );
    },

    selectAssets(assets) {
      const assetsById = new Map(store.getState().assetsById);
      const selectableAssets = assets.filter((asset) => !projectAssetIds.has(asset.id));
      for (const asset of selectableAssets) {
        if (assetsById.size < capacity) {
          assetsById.set(asset.id, asset);
        }
      }
      store.setState({ assetsById });
      return selectableAssets.every((asset) => assetsById.has(asset.id));
    },

    async deselectMissingAssets(existingAssets) {
      const existingIds = new Set(existingAssets.map((asset) => asset.id));
      const uncheckedAssets = listSelectedAssets().filter((asset) => !existingIds.has(asset.id));
      const limitConcurrency = pLimit(MAX_CONCURRENT_CHECKS);
      const availabilities = await Promise.all(
        uncheckedAssets.map(({ id }) => limitConcurrency(() => photoLibrary.getAvailability(id))),
      );
      deselectAssets(uncheckedAssets.filter((_, index) => availabilities[index] === 'missing'));
    },
  };
}
