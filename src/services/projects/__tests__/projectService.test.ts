import { createTestAssets } from '@test/fakes/fakePhotoLibrary';
import { createFakePlatform } from '@test/fakes/fakePlatform';
import { createTestShare } from '@test/support/testShare';
import { describe, expect, it, vi } from 'vitest';

import { listProjectPhotos } from '@/database/photoRepository';
import { listShareDeletions } from '@/database/shareDeletionRepository';
import { createServices } from '@/services/createServices';
import { listPhotos } from '@/store/projectStore';

async function createFixture(assets = createTestAssets(2)) {
  const services = await createServices(createFakePlatform());
  const projectId = await services.projects.createProject('Wedding', assets);
  const store = (await services.projectStores.openStore(projectId))!;
  return { ...services, projectId, store };
}

describe('createProject', () => {
  it('stores asset references in capture order', async () => {
    const { database, projectId } = await createFixture(createTestAssets(2).reverse());

    expect(await listProjectPhotos(database, projectId)).toMatchObject([
      { assetId: 'asset-0', filename: 'IMG_0.jpg', sortIndex: 0, decision: 'undecided' },
      { assetId: 'asset-1', filename: 'IMG_1.jpg', sortIndex: 1, decision: 'undecided' },
    ]);
  });

  it('stores a repeated asset once', async () => {
    const { store } = await createFixture([...createTestAssets(2), ...createTestAssets(1)]);

    expect(store.getState().photoIds).toHaveLength(2);
  });

  it('accepts 1,000 assets', async () => {
    const { store } = await createFixture(createTestAssets(1000));

    expect(store.getState().photoIds).toHaveLength(1000);
  });

  it.each([0, 1001])('rejects %i assets and stores no project', async (assetCount) => {
    const { projects, database } = await createServices(createFakePlatform());

    await expect(projects.createProject('Trip', createTestAssets(assetCount))).rejects.toThrow(
      `photoCount must be an integer between 1 and 1000, received ${assetCount}`,
    );

    expect(await database.queryRows('SELECT id FROM projects')).toEqual([]);
  });

  it('rejects a blank title', async () => {
    const { projects } = await createServices(createFakePlatform());

    await expect(projects.createProject('  ', createTestAssets(1))).rejects.toThrow();
  });
});

describe('addPhotos', () => {
  it('counts only the assets that the project lacks', async () => {
    const { projects, projectId } = await createFixture();

    expect(await projects.addPhotos(projectId, createTestAssets(5))).toBe(3);
  });

  it('shifts the indexes of later photos and scenes', async () => {
    const { projects, projectId, store } = await createFixture();
    const earlierAsset = { ...createTestAssets(1)[0], id: 'earlier', takenAt: 0 };

    await projects.addPhotos(projectId, [earlierAsset]);

    expect(listPhotos(store.getState())).toMatchObject([
      { assetId: 'earlier', sortIndex: 0, sceneIndex: 0 },
      { assetId: 'asset-0', sortIndex: 1, sceneIndex: 1 },
      { assetId: 'asset-1', sortIndex: 2, sceneIndex: 1 },
    ]);
  });

  it('keeps the decision of a photo that is added again', async () => {
    const { projects, projectId, store, decisions, database } = await createFixture();
    const [photoId] = store.getState().photoIds;
    await decisions.applyDecisions(store, [{ photoId, decision: 'keep' }]);

    await projects.addPhotos(projectId, createTestAssets(3));

    const [firstPhoto] = await listProjectPhotos(database, projectId);
    expect(firstPhoto).toMatchObject({ id: photoId, decision: 'keep' });
  });

  it('adds nothing when the total would exceed 1,000', async () => {
    const { projects, projectId, database } = await createFixture();

    await expect(projects.addPhotos(projectId, createTestAssets(1001))).rejects.toThrow(RangeError);

    expect(await listProjectPhotos(database, projectId)).toHaveLength(2);
  });
});

describe('renameProject', () => {
  it('updates the open store with the trimmed title', async () => {
    const { projects, projectId, store } = await createFixture();

    await projects.renameProject(projectId, ' Mia turns five ');

    expect(store.getState().project.title).toBe('Mia turns five');
  });
});

describe('setTargetCount', () => {
  it('sets the target', async () => {
    const { projects, projectId, store } = await createFixture();

    await projects.setTargetCount(projectId, 80);

    expect(store.getState().project.targetCount).toBe(80);
  });

  it('clears the target', async () => {
    const { projects, projectId, store } = await createFixture();
    await projects.setTargetCount(projectId, 80);

    await projects.setTargetCount(projectId, null);

    expect(store.getState().project.targetCount).toBeNull();
  });

  it.each([0, 1.5, 1001])('rejects %d', async (targetCount) => {
    const { projects, projectId } = await createFixture();

    await expect(projects.setTargetCount(projectId, targetCount)).rejects.toThrow(RangeError);
  });
});

describe('deleteProject', () => {
  it('deletes the photo rows', async () => {
    const { projects, projectId, database } = await createFixture();

    await projects.deleteProject(projectId);

    expect(await database.queryRows('SELECT id FROM photos')).toEqual([]);
  });

  it('queues the deletion of the share', async () => {
    const fixture = await createFixture();
    const { projects, projectId, database } = fixture;
    await createTestShare(fixture, { projectId, photoIds: [] });

    await projects.deleteProject(projectId);

    expect(await listShareDeletions(database, null)).toHaveLength(1);
  });

  it('notifies the sharing service, which stops a running upload', async () => {
    const { projects, projectId, sharing } = await createFixture();
    const handleProjectDeleted = vi.spyOn(sharing, 'handleProjectDeleted');

    await projects.deleteProject(projectId);

    expect(handleProjectDeleted).toHaveBeenCalledWith(projectId);
  });

  it('evicts the open store', async () => {
    const { projects, projectId, projectStores } = await createFixture();

    await projects.deleteProject(projectId);

    expect(await projectStores.openStore(projectId)).toBeNull();
  });
});
