import type { Decision, Photo } from '@/database/photoRepository';
import type { LibraryAsset } from '@/platform';

import type { Device } from './device';

export interface ProjectSeed {
  title?: string;
  /** Selects the photos whose filename starts with this, or any photo when there is none. */
  filenamePrefix?: string;
  /** For more photos than the library has, open the device with a larger `libraryAssetCount`. */
  photoCount?: number;
  /** The first `keepCount` photos are kept, and the next `skipCount` are skipped. */
  keepCount?: number;
  skipCount?: number;
  hasSeenSwipeTutorial?: boolean;
}

export interface SeededProject {
  projectId: string;
  /** In review order. */
  photos: Photo[];
}

async function selectAssets(
  { page }: Device,
  filenamePrefix: string,
  photoCount: number,
): Promise<LibraryAsset[]> {
  const assets = await page.evaluate(() =>
    window.services.platform.photoLibrary.listAssets({ offset: 0, limit: 5000 }),
  );
  const matchingAssets = assets.filter(({ filename }) => filename.startsWith(filenamePrefix));
  const candidates = matchingAssets.length > 0 ? matchingAssets : assets;
  if (candidates.length < photoCount) {
    throw new Error(
      `photoCount must be at most ${candidates.length} for filenamePrefix "${filenamePrefix}", received ${photoCount}`,
    );
  }
  return candidates.toReversed().slice(0, photoCount);
}

/** Creates a project from the oldest matching photos through the app's services, without the UI. */
export async function seedProject(device: Device, seed: ProjectSeed = {}): Promise<SeededProject> {
  const { title = 'Lakeside wedding', filenamePrefix = 'wedding', photoCount = 12 } = seed;
  const { keepCount = 0, skipCount = 0, hasSeenSwipeTutorial = true } = seed;
  const assets = await selectAssets(device, filenamePrefix, photoCount);
  const decisions = [
    ...Array<Decision>(keepCount).fill('keep'),
    ...Array<Decision>(skipCount).fill('skip'),
  ];

  return device.page.evaluate(
    async (input) => {
      const { services } = window;
      await services.preferences.updatePreferences(input.preferences);
      const projectId = await services.projects.createProject(input.title, input.assets);
      const store = (await services.projectStores.openStore(projectId))!;
      const { photoIds } = store.getState();
      if (input.decisions.length > 0) {
        await services.decisions.applyDecisions(
          store,
          input.decisions.map((decision, index) => ({ photoId: photoIds[index]!, decision })),
        );
      }
      return { projectId, photos: photoIds.map((id) => store.getState().photosById.get(id)!) };
    },
    { title, assets, decisions, preferences: { hasSeenSwipeTutorial } },
  );
}
