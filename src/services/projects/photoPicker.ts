import type { LibraryAsset, Platform } from '@/platform';

import { createAssetSelection, type AssetSelection } from './assetSelection';
import type { LibraryDay } from './libraryDays';
import { createLibraryLoader, type LibraryLoader } from './libraryLoader';

/** The state and the commands of one visit to the photo picker. */
export interface PhotoPicker {
  loader: LibraryLoader;
  selection: AssetSelection;
  /** Loads the first page and follows library changes. Returns the function that stops that. */
  watchLibrary(): () => void;
  toggleAsset(asset: LibraryAsset): void;
  /** Returns the command that a day's header offers, or null when neither has an effect. */
  getDayCommand(day: LibraryDay): 'selectDay' | 'deselectDay' | null;
  selectDay(day: LibraryDay): Promise<void>;
  deselectDay(day: LibraryDay): Promise<void>;
  /** Selects the assets that match the filter, newest first. */
  selectMatchingAssets(): Promise<void>;
  /** Returns the number of picked photos that have no asset id and so cannot be selected. */
  selectWithSystemPicker(): Promise<number>;
}

export function createPhotoPicker(
  { photoLibrary, haptics }: Platform,
  projectAssetIds: readonly string[],
): PhotoPicker {
  const loader = createLibraryLoader(photoLibrary);
  const selection = createAssetSelection(photoLibrary, new Set(projectAssetIds));

  function isSelected(asset: LibraryAsset): boolean {
    return selection.store.getState().assetsById.has(asset.id);
  }

  function selectAssets(assets: readonly LibraryAsset[]): void {
    const isWithinLimit = selection.selectAssets(assets);
    haptics.playEffect(isWithinLimit ? 'selection' : 'error');
  }

  function deselectAssets(assets: readonly LibraryAsset[]): void {
    selection.deselectAssets(assets);
    haptics.playEffect('selection');
  }

  async function handleLibraryChange(): Promise<void> {
    await loader.reloadPages();
    await selection.deselectMissingAssets(loader.store.getState().assets);
  }

  return {
    loader,
    selection,

    watchLibrary() {
      void loader.reloadPages();
      return photoLibrary.addChangeListener(handleLibraryChange);
    },

    toggleAsset(asset) {
      if (isSelected(asset)) {
        deselectAssets([asset]);
      } else {
        selectAssets([asset]);
      }
    },

    getDayCommand(day) {
      if (selection.canSelectAny(day.assets)) {
        return 'selectDay';
      }
      return day.assets.some(isSelected) ? 'deselectDay' : null;
    },

    selectDay: async (day) => selectAssets(await loader.listDayAssets(day)),
    deselectDay: async (day) => deselectAssets(await loader.listDayAssets(day)),
    selectMatchingAssets: async () => selectAssets(await loader.listMatchingAssets()),

    async selectWithSystemPicker() {
      const remainingCount = selection.capacity - selection.store.getState().assetsById.size;
      // The system picker treats a limit of 0 as unlimited.
      const result = await photoLibrary.presentSystemPicker(Math.max(remainingCount, 1));
      selectAssets(result.assets);
      return result.unidentifiedCount;
    },
  };
}
