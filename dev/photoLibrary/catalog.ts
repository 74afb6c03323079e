import type { AssetQuery, LibraryAlbum, LibraryAsset } from '@/platform';

export interface CatalogQuery extends AssetQuery {
  /** Truncates or repeats the library to this size before filtering. Null lists each file once. */
  assetCount: number | null;
  assetIds?: string[];
  excludedAssetIds?: string[];
  filenames?: string[];
}

/** An asset's id is its file's relative path. A repeated asset has `~<repetitionIndex>` appended. */
export interface Catalog {
  listAlbums(): LibraryAlbum[];
  /** Lists the newest asset first, and files without a capture time last. */
  listAssets(query: CatalogQuery): LibraryAsset[];
  findRelativePath(assetId: string): string | null;
}

/** Keeps bursts and scenes in the repeated assets, while 50,000 of them span only a few years. */
const MAX_REPEATED_GAP_MS = 3 * 3_600_000;

function getAlbumId({ id }: LibraryAsset): string {
  return id.split('/').slice(0, -1).join('/');
}

function compareNewestFirst(left: LibraryAsset, right: LibraryAsset): number {
  return (right.takenAt ?? 0) - (left.takenAt ?? 0) || right.id.localeCompare(left.id, 'en');
}

/** Extends `files`, which are sorted newest first, into the past until there are `assetCount`. */
function repeatAssets(files: LibraryAsset[], assetCount: number): LibraryAsset[] {
  const assets = [...files];
  let takenAt = files.flatMap((file) => file.takenAt ?? []).at(-1) ?? 0;
  for (let repetitionIndex = 1; files.length > 0 && assets.length < assetCount; repetitionIndex++) {
    for (const [fileIndex, file] of files.entries()) {
      const gapMs = (files[fileIndex - 1]?.takenAt ?? Infinity) - (file.takenAt ?? 0);
      takenAt -= Math.min(gapMs, MAX_REPEATED_GAP_MS);
      assets.push({
        ...file,
        id: `${file.id}~${repetitionIndex}`,
        filename: file.filename.replace(/\.\w+$/, `_${repetitionIndex}$&`),
        takenAt: file.takenAt === null ? null : takenAt,
      });
    }
  }
  return assets.slice(0, assetCount);
}

function matchesQuery(asset: LibraryAsset, query: CatalogQuery): boolean {
  const { albumId, takenFrom, takenBefore, assetIds, excludedAssetIds, filenames } = query;
  return (
    (assetIds === undefined || assetIds.includes(asset.id)) &&
    (filenames === undefined || filenames.includes(asset.filename)) &&
    (albumId === undefined || getAlbumId(asset) === albumId) &&
    (takenFrom === undefined || (asset.takenAt !== null && asset.takenAt >= takenFrom)) &&
    (takenBefore === undefined || (asset.takenAt !== null && asset.takenAt < takenBefore)) &&
    !excludedAssetIds?.includes(asset.id)
  );
}

/** Stops at the end of the page, so that the first page costs the same at any library size. */
function selectPage(assets: LibraryAsset[], query: CatalogQuery): LibraryAsset[] {
  const matches: LibraryAsset[] = [];
  for (const asset of assets) {
    if (matches.length === query.offset + query.limit) {
      break;
    }
    if (matchesQuery(asset, query)) {
      matches.push(asset);
    }
  }
  return matches.slice(query.offset);
}

export function createCatalog(files: LibraryAsset[]): Catalog {
  const sortedFiles = [...files].sort(compareNewestFirst);
  const relativePaths = new Set(files.map(({ id }) => id));
  const assetsByCount = new Map<number, LibraryAsset[]>();

  return {
    listAlbums() {
      const albumIds = new Set(sortedFiles.map(getAlbumId).filter(Boolean));
      return Array.from(albumIds, (id) => ({ id, title: id }));
    },
    listAssets(query) {
      const assetCount = query.assetCount ?? files.length;
      const assets = assetsByCount.get(assetCount) ?? repeatAssets(sortedFiles, assetCount);
      assetsByCount.set(assetCount, assets);
      return selectPage(assets, query);
    },
    findRelativePath(assetId) {
      const relativePath = assetId.replace(/~\d+$/, '');
      return relativePaths.has(relativePath) ? relativePath : null;
    },
  };
}
