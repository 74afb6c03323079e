import type { PhotoLibrary } from '@/platform';

/** `notAllowed`: under limited access, a deleted asset and a deselected one look the same. */
export type AssetProblem = 'missing' | 'inCloud' | 'unreadable' | 'noAccess' | 'notAllowed';

async function findAssetProblem(library: PhotoLibrary, assetId: string): Promise<AssetProblem> {
  const permission = await library.getPermission();
  if (permission === 'denied' || permission === 'undetermined') {
    return 'noAccess';
  }
  switch (await library.getAvailability(assetId)) {
    case 'missing':
      return permission === 'limited' ? 'notAllowed' : 'missing';
    case 'in_cloud':
      return 'inCloud';
    case 'local':
      return 'unreadable';
  }
}

/** Returns the reason why the image of `assetId` failed to load. Never rejects. */
export function diagnoseAsset(library: PhotoLibrary, assetId: string): Promise<AssetProblem> {
  return findAssetProblem(library, assetId).catch(() => 'unreadable');
}

/** The system shows its prompt only while the permission is undetermined. */
export async function restoreLibraryAccess(library: PhotoLibrary): Promise<void> {
  if ((await library.getPermission()) === 'undetermined') {
    await library.requestPermission();
  } else {
    await library.openSystemSettings();
  }
}
