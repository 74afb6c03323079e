import { launchImageLibraryAsync, type ImagePickerAsset } from 'expo-image-picker';
import { Asset } from 'expo-media-library';

import type { LibraryAsset, SystemPickerResult } from '@/platform';

import { convertToIosAssetId } from './assetIds';
import { deleteUri } from './filePaths';

async function findLibraryAsset(pickedAsset: ImagePickerAsset): Promise<LibraryAsset | null> {
  if (!pickedAsset.assetId) {
    return null;
  }
  const id = convertToIosAssetId(pickedAsset.assetId);
  const asset = new Asset(id);
  try {
    const filename = await asset.getFilename();
    const takenAt = await asset.getCreationTime();
    return { id, filename, takenAt, width: pickedAsset.width, height: pickedAsset.height };
  } catch {
    // Under limited access the picker also offers photos that the app may not read.
    return null;
  }
}

/** iOS only. The picker copies each photo into the cache; the app keeps only its id. */
export async function presentSystemPicker(selectionLimit: number): Promise<SystemPickerResult> {
  const result = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: true,
    selectionLimit,
    // A lower quality decodes and encodes each photo instead of copying its file.
    quality: 1,
  });
  const pickedAssets = result.assets ?? [];
  pickedAssets.forEach(({ uri }) => deleteUri(uri));

  const candidates = await Promise.all(pickedAssets.map(findLibraryAsset));
  const assets = candidates.filter((asset) => asset !== null);
  return { assets, unidentifiedCount: pickedAssets.length - assets.length };
}
