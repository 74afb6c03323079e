import type { LibraryAlbum, LibraryAsset } from '@/platform';

import type { CatalogQuery } from '../../photoLibrary/catalog';
import type { DevSettings } from '../../devSettings';
import type { SettingsStore } from '../settingsStore';
import { fetchResponse } from './fetchResponse';

/** Reads from the server in dev/photoLibrary, which stands in for the phone's own storage. */
export interface LibraryClient {
  listAlbums(): Promise<LibraryAlbum[]>;
  listAssets(query: Omit<CatalogQuery, 'assetCount'>): Promise<LibraryAsset[]>;
  getAssetUrl(assetId: string, size: 'thumbnail' | 'full'): string;
  /** Holds the originals in memory, so that they stay readable while the browser is offline. */
  preloadAssets(assetIds: string[]): Promise<void>;
}

const MAX_PRELOADED_BYTE_COUNT = 500e6;

function getVisibleAssetCount(settings: DevSettings): number | null {
  if (settings.permission === 'granted') {
    return settings.libraryAssetCount;
  }
  return settings.permission === 'limited'
    ? Math.min(settings.limitedAssetCount, settings.libraryAssetCount ?? Infinity)
    : 0;
}

export function createLibraryClient({ getSettings }: SettingsStore): LibraryClient {
  const preloadedUrls = new Map<string, string>();
  let preloadedByteCount = 0;

  function getServerUrl(assetId: string, size: 'thumbnail' | 'full'): string {
    return `${getSettings().libraryUrl}/${size}/${encodeURIComponent(assetId)}`;
  }

  return {
    listAlbums: async () => (await fetchResponse(`${getSettings().libraryUrl}/albums`)).json(),
    async listAssets(query) {
      const response = await fetchResponse(`${getSettings().libraryUrl}/assets/query`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ ...query, assetCount: getVisibleAssetCount(getSettings()) }),
      });
      return response.json();
    },
    getAssetUrl(assetId, size) {
      // While online the URL stays the same after a preload, so that no image loads twice.
      const preloadedUrl = navigator.onLine ? undefined : preloadedUrls.get(assetId);
      return preloadedUrl ?? getServerUrl(assetId, size);
    },
    async preloadAssets(assetIds) {
      for (const assetId of assetIds) {
        if (preloadedUrls.has(assetId) || preloadedByteCount > MAX_PRELOADED_BYTE_COUNT) {
          continue;
        }
        const response = await fetch(getServerUrl(assetId, 'full'), { priority: 'low' });
        if (response.ok) {
          const blob = await response.blob();
          preloadedUrls.set(assetId, URL.createObjectURL(blob));
          preloadedByteCount += blob.size;
        }
      }
    },
  };
}
