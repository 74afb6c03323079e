// expo-media-library's current API, which jest-expo does not mock.
import { Platform } from 'react-native';

interface StoredAsset {
  filename?: string;
  creationTime?: number;
  isInCloud?: boolean;
}

export const storedAssets = new Map<string, StoredAsset>();

export const AssetField = {
  CREATION_TIME: 'creationTime',
  MODIFICATION_TIME: 'modificationTime',
  MEDIA_TYPE: 'mediaType',
};
export const MediaType = { IMAGE: 'image' };

export const getPermissionsAsync = jest.fn();
export const requestPermissionsAsync = jest.fn();
export const presentPermissionsPicker = jest.fn();
export const removeSubscription = jest.fn();
export const addListener = jest.fn((_listener: () => void) => ({ remove: removeSubscription }));

/** Like the native builder, each method mutates the query and returns it. */
export const query = {
  album: jest.fn().mockReturnThis(),
  eq: jest.fn().mockReturnThis(),
  gte: jest.fn().mockReturnThis(),
  lt: jest.fn().mockReturnThis(),
  limit: jest.fn().mockReturnThis(),
  offset: jest.fn().mockReturnThis(),
  orderBy: jest.fn().mockReturnThis(),
  exeForMetadata: jest.fn().mockResolvedValue([]),
};
export const Query = jest.fn(() => query);

export class Album {
  constructor(readonly id: string) {}
}

function getStoredAsset(id: string): StoredAsset {
  const asset = storedAssets.get(id);
  if (!asset) {
    throw new Error(`Asset not found: ${id}`);
  }
  return asset;
}

/** Omits `getUri`, `getInfo` and `getExif`, which download iCloud originals. */
export class Asset {
  constructor(readonly id: string) {}

  async getFilename() {
    return getStoredAsset(this.id).filename;
  }

  async getCreationTime() {
    return getStoredAsset(this.id).creationTime;
  }

  async getIsInCloud() {
    if (Platform.OS !== 'ios') {
      throw new Error('getIsInCloud is only available on iOS');
    }
    return getStoredAsset(this.id).isInCloud ?? false;
  }
}
