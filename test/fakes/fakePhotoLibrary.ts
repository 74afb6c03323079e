import type { LibraryAsset, LibraryPermission, PhotoLibrary } from '@/platform';

export interface FakePhotoLibrary extends PhotoLibrary {
  permission: LibraryPermission;
  assets: LibraryAsset[];
  albums: { id: string; title: string; assetIds: string[] }[];
  cloudAssetIds: Set<string>;
  notifyChange(): void;
}

const FIRST_CAPTURE_TIME = new Date(2026, 5, 13, 12).getTime();

/** Returns `asset-0`, `asset-1` and so on, captured one minute apart. */
export function createTestAssets(assetCount: number): LibraryAsset[] {
  return Array.from({ length: assetCount }, (_, index) => ({
    id: `asset-${index}`,
    filename: `IMG_${index}.jpg`,
    takenAt: FIRST_CAPTURE_TIME + index * 60_000,
    width: 4000,
    height: 3000,
  }));
}

export function createFakePhotoLibrary(): FakePhotoLibrary {
  const listeners = new Set<() => void>();

  function findAlbum(albumId: string) {
    return library.albums.find((album) => album.id === albumId);
  }

  const library: FakePhotoLibrary = {
    permission: 'granted',
    assets: [],
    albums: [],
    cloudAssetIds: new Set(),
    notifyChange: () => listeners.forEach((listener) => listener()),
    hasSystemPicker: false,
    getPermission: async () => library.permission,
    async requestPermission() {
      if (library.permission === 'undetermined') {
        library.permission = 'granted';
      }
      return library.permission;
    },
    presentLimitedAccessPicker: async () => {},
    presentSystemPicker: async () => ({ assets: [], unidentifiedCount: 0 }),
    openSystemSettings: async () => {},
    addChangeListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    listAlbums: async () => library.albums.map(({ id, title }) => ({ id, title })),
    listAssets: async ({ albumId, takenFrom = -Infinity, takenBefore = Infinity, offset, limit }) =>
      library.assets
        .filter(({ id }) => !albumId || findAlbum(albumId)?.assetIds.includes(id))
        .filter(({ takenAt }) => (takenAt ?? 0) >= takenFrom && (takenAt ?? 0) < takenBefore)
        .sort((left, right) => (right.takenAt ?? 0) - (left.takenAt ?? 0))
        .slice(offset, offset + limit),
    async getAvailability(assetId) {
      if (!library.assets.some(({ id }) => id === assetId)) {
        return 'missing';
      }
      return library.cloudAssetIds.has(assetId) ? 'in_cloud' : 'local';
    },
    getDisplayUri: (assetId) => `ph://${assetId}`,
    getOriginalUri: async (assetId) => `file:///originals/${assetId}`,
    async createAlbum(title, firstAssetId) {
      const id = `album-${library.albums.length}`;
      library.albums.push({ id, title, assetIds: [firstAssetId] });
      return { id, title };
    },
    async addAssetsToAlbum(albumId, assetIds) {
      findAlbum(albumId)?.assetIds.push(...assetIds);
    },
  };
  return library;
}
