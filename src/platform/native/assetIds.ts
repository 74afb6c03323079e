// An asset id is `ph://<local identifier>` on iOS and `content://media/.../<row id>` on Android.
// expo-image-picker and expo-media-library's legacy functions use only the last part.

const IOS_PREFIX = 'ph://';

export function convertToIosAssetId(localIdentifier: string): string {
  return `${IOS_PREFIX}${localIdentifier}`;
}

export function convertToLegacyAssetId(assetId: string): string {
  return assetId.startsWith(IOS_PREFIX)
    ? assetId.slice(IOS_PREFIX.length)
    : assetId.slice(assetId.lastIndexOf('/') + 1);
}
