import { Album, Asset, AssetField, MediaType, Query, type AssetMetadata } from 'expo-media-library';
import { Linking, Platform } from 'react-native';

import type { AssetAvailability, AssetQuery, LibraryAsset, PhotoLibrary } from '@/platform';

import { createPhotoAccess } from './photoAccess';
import { addAssetsToAlbum, createAlbum, listAlbums } from './photoAlbums';
import { presentSystemPicker } from './systemPhotoPicker';

const FALLBACK_FILENAME = 'photo.jpg';

function convertToLibraryAsset(metadata: AssetMetadata): LibraryAsset {
  return {
    id: metadata.id,
    filename: metadata.filename ?? FALLBACK_FILENAME,
    takenAt: metadata.creationTime ?? null,
    width: metadata.width ?? 0,
    height: metadata.height ?? 0,
  };
}

async function listAssets(assetQuery: AssetQuery): Promise<LibraryAsset[]> {
  const { albumId, takenFrom, takenBefore, offset, limit } = assetQuery;
  const query = new Query()
    .eq(AssetField.MEDIA_TYPE, MediaType.IMAGE)
    .orderBy({ key: AssetField.CREATION_TIME, ascending: false })
    // Android has no capture time for many received photos; this key orders them across pages.
    .orderBy({ key: AssetField.MODIFICATION_TIME, ascending: false })
    .offset(offset)
    .limit(limit);
  if (albumId !== undefined) {
    query.album(new Album(albumId));
  }
  if (takenFrom !== undefined) {
    query.gte(AssetField.CREATION_TIME, takenFrom);
  }
  if (takenBefore !== undefined) {
    query.lt(AssetField.CREATION_TIME, takenBefore);
  }
  return (await query.exeForMetadata()).map(convertToLibraryAsset);
}

async function getAvailability(assetId: string): Promise<AssetAvailability> {
  const asset = new Asset(assetId);
  try {
    // The cheapest getter. It throws when the asset is deleted or not accessible.
    await asset.getFilename();
  } catch {
    return 'missing';
  }
  return Platform.OS === 'ios' && (await asset.getIsInCloud()) ? 'in_cloud' : 'local';
}

export function createPhotoLibrary(): PhotoLibrary {
  return {
    ...createPhotoAccess(),
    // Android's photo picker returns no MediaStore ids.
    hasSystemPicker: Platform.OS === 'ios',
    presentSystemPicker,
    openSystemSettings: () => Linking.openSettings(),
    listAlbums,
    listAssets,
    getAvailability,
    // expo-image loads an asset id directly, at the size of its view.
    getDisplayUri: (assetId) => assetId,
    getOriginalUri: (assetId) => new Asset(assetId).getUri(),
    createAlbum,
    addAssetsToAlbum,
  };
}
