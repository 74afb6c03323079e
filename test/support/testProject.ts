import { insertPhotos } from '@/database/photoRepository';
import { insertProject } from '@/database/projectRepository';
import type { CoreServices } from '@/services/core/coreServices';

import { createTestAssets, type FakePhotoLibrary } from '../fakes/fakePhotoLibrary';

/** Stores a one-scene project, puts its assets in the fake library and opens its store. */
export async function createTestProject(
  { platform, database, projectStores, getTime }: CoreServices,
  { title = 'Lakeside wedding', photoCount = 5, assets = createTestAssets(photoCount) } = {},
) {
  (platform.photoLibrary as FakePhotoLibrary).assets = assets;
  const projectId = platform.createUuid();
  const photos = assets.map((asset, sortIndex) => ({
    ...asset,
    id: platform.createUuid(),
    assetId: asset.id,
    sortIndex,
    sceneIndex: 0,
  }));
  await database.runTransaction(async (transaction) => {
    await insertProject(transaction, { id: projectId, title, createdAt: getTime() });
    await insertPhotos(transaction, projectId, photos);
  });
  const store = (await projectStores.openStore(projectId))!;
  return { projectId, photoIds: photos.map((photo) => photo.id), store };
}
