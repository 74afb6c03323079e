import { MAX_PHOTOS_PER_PROJECT, titleSchema } from '@shortroll/contract';

import type { SqlTransaction } from '@/database/database';
import { insertPhotos, listProjectPhotos, updatePhotoOrder } from '@/database/photoRepository';
import {
  deleteProjectRow,
  insertProject,
  updateProjectTimestamp,
  updateProjectTitle,
  updateTargetCount,
} from '@/database/projectRepository';
import type { LibraryAsset } from '@/platform';

import type { CloudAnalysisService } from '../cloudAnalysis/cloudAnalysisService';
import type { CoreServices } from '../core/coreServices';
import type { SharingService } from '../sharing/sharingService';
import { assignPhotoOrder } from './photoOrder';

/** Each method is one transaction, and updates the project's store if that is open. */
export interface ProjectService {
  /** Stores references to `assets`, never copies. Returns the project's id. */
  createProject(title: string, assets: readonly LibraryAsset[]): Promise<string>;
  /** Ignores assets that the project already has. Returns the number of added photos. */
  addPhotos(projectId: string, assets: readonly LibraryAsset[]): Promise<number>;
  renameProject(projectId: string, title: string): Promise<void>;
  /** A `targetCount` of null clears the target. */
  setTargetCount(projectId: string, targetCount: number | null): Promise<void>;
  /** Also stops a running upload and queues the deletion of the project's share. */
  deleteProject(projectId: string): Promise<void>;
}

function assertCountInRange(name: string, count: number): void {
  if (!Number.isInteger(count) || count < 1 || count > MAX_PHOTOS_PER_PROJECT) {
    throw new RangeError(
      `${name} must be an integer between 1 and ${MAX_PHOTOS_PER_PROJECT}, received ${count}`,
    );
  }
}

export function createProjectService(
  { platform, database, projectStores, getTime }: CoreServices,
  sharing: SharingService,
  cloudAnalysis: CloudAnalysisService,
): ProjectService {
  async function insertAssets(
    transaction: SqlTransaction,
    projectId: string,
    assets: readonly LibraryAsset[],
  ): Promise<number> {
    const storedPhotos = await listProjectPhotos(transaction, projectId);
    const newAssetsById = new Map(assets.map((asset) => [asset.id, asset]));
    storedPhotos.forEach((photo) => newAssetsById.delete(photo.assetId));
    assertCountInRange('photoCount', storedPhotos.length + newAssetsById.size);

    const newPhotos = [...newAssetsById.values()].map((asset) => ({
      ...asset,
      id: platform.createUuid(),
      assetId: asset.id,
    }));
    const photos = assignPhotoOrder([...storedPhotos, ...newPhotos]);
    const photosToUpdate = photos.filter((photo) => !newAssetsById.has(photo.assetId));
    const photosToInsert = photos.filter((photo) => newAssetsById.has(photo.assetId));
    await updatePhotoOrder(transaction, photosToUpdate);
    await insertPhotos(transaction, projectId, photosToInsert);
    return photosToInsert.length;
  }

  async function changeProject<Result>(
    projectId: string,
    writeChange: (transaction: SqlTransaction) => Promise<Result>,
  ): Promise<Result> {
    const result = await database.runTransaction(async (transaction) => {
      await updateProjectTimestamp(transaction, projectId, getTime());
      return writeChange(transaction);
    });
    await projectStores.refreshProject(projectId);
    void sharing.flushOutbox();
    return result;
  }

  return {
    async createProject(title, assets) {
      const project = {
        id: platform.createUuid(),
        title: titleSchema.parse(title),
        createdAt: getTime(),
      };
      await database.runTransaction(async (transaction) => {
        await insertProject(transaction, project);
        await insertAssets(transaction, project.id, assets);
      });
      return project.id;
    },

    addPhotos: (projectId, assets) =>
      changeProject(projectId, (transaction) => insertAssets(transaction, projectId, assets)),

    renameProject: (projectId, title) =>
      changeProject(projectId, (transaction) =>
        updateProjectTitle(transaction, projectId, titleSchema.parse(title)),
      ),

    async setTargetCount(projectId, targetCount) {
      if (targetCount !== null) {
        assertCountInRange('targetCount', targetCount);
      }
      await changeProject(projectId, (transaction) =>
        updateTargetCount(transaction, projectId, targetCount),
      );
    },

    async deleteProject(projectId) {
      // A trigger on the cascaded share row queues the cloud deletion in this transaction.
      await database.runTransaction((transaction) => deleteProjectRow(transaction, projectId));
      projectStores.evictStore(projectId);
      sharing.handleProjectDeleted(projectId);
      cloudAnalysis.handleProjectDeleted(projectId);
    },
  };
}
