// These functions use the legacy API, because `Album.add` moves the originals on Android.
import { addAssetsToAlbumAsync, createAlbumAsync, getAlbumsAsync } from 'expo-media-library/legacy';
import { Platform } from 'react-native';

import type { LibraryAlbum } from '@/platform';

import { convertToLegacyAssetId } from './assetIds';
import { getPermission } from './photoAccess';

const SHOULD_COPY_ASSETS = true;

/** At four UTF-8 bytes each, this stays below the file system's limit of 255 bytes. */
const MAX_DIRECTORY_NAME_CODE_POINTS = 60;

/** An Android album is a directory. The media scanner skips one whose name starts with a dot. */
function convertToDirectoryName(title: string): string {
  const name = title.replace(/^\.|[\\/:*?"<>|\x00-\x1f\x7f]/g, '_');
  return [...name].slice(0, MAX_DIRECTORY_NAME_CODE_POINTS).join('');
}

export async function listAlbums(): Promise<LibraryAlbum[]> {
  // iOS rejects album queries without full access.
  if (Platform.OS === 'ios' && (await getPermission()) !== 'granted') {
    return [];
  }
  const albums = await getAlbumsAsync();
  return albums.map(({ id, title }) => ({ id, title }));
}

export async function createAlbum(title: string, firstAssetId: string): Promise<LibraryAlbum> {
  const albumName = Platform.OS === 'android' ? convertToDirectoryName(title) : title;
  const album = await createAlbumAsync(
    albumName,
    convertToLegacyAssetId(firstAssetId),
    SHOULD_COPY_ASSETS,
  );
  return { id: album.id, title: album.title };
}

export async function addAssetsToAlbum(albumId: string, assetIds: string[]): Promise<void> {
  // Android waits for a media scanner callback, which never comes for an empty list.
  if (assetIds.length > 0) {
    await addAssetsToAlbumAsync(assetIds.map(convertToLegacyAssetId), albumId, SHOULD_COPY_ASSETS);
  }
}
