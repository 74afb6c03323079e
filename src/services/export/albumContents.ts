import type { LibraryAsset, PhotoLibrary } from '@/platform';

import type { ExportPhoto } from './exportJob';
import { splitFilename } from './filenames';

const ASSET_PAGE_SIZE = 1000;

export async function listAlbumAssets(
  photoLibrary: PhotoLibrary,
  albumId: string,
): Promise<LibraryAsset[]> {
  const assets: LibraryAsset[] = [];
  let page: LibraryAsset[];
  do {
    page = await photoLibrary.listAssets({
      albumId,
      offset: assets.length,
      limit: ASSET_PAGE_SIZE,
    });
    assets.push(...page);
  } while (page.length === ASSET_PAGE_SIZE);
  return assets;
}

/** Android names a copy `name_0.jpg`, `name_1.jpg` and so on when `name.jpg` is taken. */
function removeCopySuffix(filename: string): string {
  const { stem, extension } = splitFilename(filename);
  return stem.replace(/_\d+$/, '') + extension;
}

/**
 * Returns those of `photos` that the album lacks. An iOS album holds the assets themselves. An
 * Android album holds copies with new ids, so each of `previousPhotos`, which earlier exports
 * added, is paired with one copy by filename.
 */
export function listAbsentPhotos(
  photos: readonly ExportPhoto[],
  previousPhotos: readonly ExportPhoto[],
  albumAssets: readonly LibraryAsset[],
): ExportPhoto[] {
  const presentAssetIds = new Set(albumAssets.map(({ id }) => id));
  const originalAssetIds = new Set([...photos, ...previousPhotos].map(({ assetId }) => assetId));
  const unpairedCopies = new Set(albumAssets.filter(({ id }) => !originalAssetIds.has(id)));

  function pairCopies(getOriginalFilename: (copy: LibraryAsset) => string): void {
    for (const copy of unpairedCopies) {
      const originalFilename = getOriginalFilename(copy);
      const original = previousPhotos.find(
        ({ filename, assetId }) => filename === originalFilename && !presentAssetIds.has(assetId),
      );
      if (original) {
        presentAssetIds.add(original.assetId);
        unpairedCopies.delete(copy);
      }
    }
  }

  pairCopies((copy) => copy.filename);
  pairCopies((copy) => removeCopySuffix(copy.filename));
  return photos.filter(({ assetId }) => !presentAssetIds.has(assetId));
}
