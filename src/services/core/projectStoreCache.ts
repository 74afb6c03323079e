import isDeepEqual from 'fast-deep-equal';

import type { Database } from '@/database/database';
import { listPhotosById, listProjectPhotos, type Photo } from '@/database/photoRepository';
import { findProject } from '@/database/projectRepository';
import {
  createProjectStore,
  indexPhotos,
  replacePhotos,
  type ProjectStore,
} from '@/store/projectStore';

/**
 * Holds one store for each opened project. A service that changes a project's rows calls a refresh
 * method after its commit; these do nothing for a project that is not open.
 */
export interface ProjectStoreCache {
  /** Returns null when the project does not exist. */
  openStore(projectId: string): Promise<ProjectStore | null>;
  findOpenStore(projectId: string): ProjectStore | undefined;
  refreshPhotos(projectId: string, photoIds: readonly string[]): Promise<void>;
  /** Reloads the project row and every photo. */
  refreshProject(projectId: string): Promise<void>;
  evictStore(projectId: string): void;
}

/**
 * Keeps the store's decision, which is ahead of SQLite while its write is queued, and the store's
 * object when nothing differs, so that selectors see no change.
 */
function mergeStoredPhoto(store: ProjectStore, storedPhoto: Photo): Photo {
  const currentPhoto = store.getState().photosById.get(storedPhoto.id);
  if (!currentPhoto) {
    return storedPhoto;
  }
  const mergedPhoto = { ...storedPhoto, decision: currentPhoto.decision };
  return isDeepEqual(mergedPhoto, currentPhoto) ? currentPhoto : mergedPhoto;
}

export function createProjectStoreCache(database: Database): ProjectStoreCache {
  const storesByProjectId = new Map<string, ProjectStore>();

  async function loadProject(projectId: string): Promise<ProjectStore | null> {
    const project = await findProject(database, projectId);
    if (!project) {
      return null;
    }
    const photos = await listProjectPhotos(database, projectId);
    const openStore = storesByProjectId.get(projectId);
    if (openStore) {
      const mergedPhotos = photos.map((photo) => mergeStoredPhoto(openStore, photo));
      openStore.setState(({ revision }) => ({
        project,
        ...indexPhotos(mergedPhotos),
        revision: revision + 1,
      }));
      return openStore;
    }
    const store = createProjectStore(project, photos);
    storesByProjectId.set(projectId, store);
    return store;
  }

  return {
    openStore: async (projectId) => storesByProjectId.get(projectId) ?? loadProject(projectId),

    findOpenStore: (projectId) => storesByProjectId.get(projectId),

    async refreshPhotos(projectId, photoIds) {
      const store = storesByProjectId.get(projectId);
      if (!store || photoIds.length === 0) {
        return;
      }
      const storedPhotos = await listPhotosById(database, photoIds);
      const { photosById } = store.getState();
      const changedPhotos = storedPhotos
        .filter((photo) => photosById.has(photo.id))
        .map((photo) => mergeStoredPhoto(store, photo))
        .filter((photo) => photo !== photosById.get(photo.id));
      if (changedPhotos.length > 0) {
        replacePhotos(store, changedPhotos);
      }
    },

    async refreshProject(projectId) {
      if (storesByProjectId.has(projectId)) {
        await loadProject(projectId);
      }
    },

    evictStore(projectId) {
      storesByProjectId.delete(projectId);
    },
  };
}
