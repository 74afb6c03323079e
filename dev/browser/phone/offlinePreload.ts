import type { Services } from '@/services/createServices';

import type { LibraryClient } from '../adapters/libraryClient';

const PRELOAD_DELAY_MS = 500;

/**
 * Loads the imported photos and the face model into memory. A phone has both in its own storage,
 * so they must stay usable when the browser itself goes offline.
 */
export async function preloadForOffline(
  { database, platform }: Services,
  libraryClient: LibraryClient,
): Promise<void> {
  const rows = await database.queryRows<{ assetId: string }>(
    'SELECT DISTINCT asset_id AS assetId FROM photos',
  );
  if (rows.length > 0) {
    await Promise.all([
      libraryClient.preloadAssets(rows.map(({ assetId }) => assetId)),
      platform.modelRunner.loadFaceModel(),
    ]);
  }
}

/** Preloads shortly after launch and after each commit. Returns the function that stops it. */
export function startIdlePreload(services: Services, libraryClient: LibraryClient): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let lastPreload = Promise.resolve();

  function enqueuePreload(): void {
    lastPreload = lastPreload
      .then(() => (navigator.onLine ? preloadForOffline(services, libraryClient) : undefined))
      .catch((error: unknown) => console.warn('Preloading for offline use failed', error));
  }

  function schedulePreload(): void {
    clearTimeout(timer);
    timer = setTimeout(enqueuePreload, PRELOAD_DELAY_MS);
  }

  schedulePreload();
  const removeListener = services.database.addCommitListener(schedulePreload);
  return () => {
    removeListener();
    clearTimeout(timer);
  };
}
