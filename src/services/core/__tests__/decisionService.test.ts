import { createFakePlatform } from '@test/fakes/fakePlatform';
import { createTestProject } from '@test/support/testProject';
import { describe, expect, it, vi } from 'vitest';

import { listProjectPhotos } from '@/database/photoRepository';
import { getPhoto } from '@/store/projectStore';

import { createCoreServices } from '../coreServices';

async function createFixture() {
  const core = await createCoreServices(createFakePlatform());
  const project = await createTestProject(core, { photoCount: 3 });
  const changes = [
    { photoId: project.photoIds[0], decision: 'keep' },
    { photoId: project.photoIds[1], decision: 'skip' },
  ] as const;
  async function listStoredDecisions() {
    const photos = await listProjectPhotos(core.database, project.projectId);
    return photos.map((photo) => photo.decision);
  }
  return { ...core, ...project, changes, listStoredDecisions };
}

describe('applyDecisions', () => {
  it('stores the decisions', async () => {
    const { decisions, store, changes, listStoredDecisions } = await createFixture();

    await decisions.applyDecisions(store, changes);

    expect(await listStoredDecisions()).toEqual(['keep', 'skip', 'undecided']);
  });

  it('updates the filter counts before the write completes', async () => {
    const { decisions, store, changes } = await createFixture();

    void decisions.applyDecisions(store, changes);

    expect(store.getState().filterCounts).toMatchObject({ kept: 1, skipped: 1, undecided: 1 });
  });

  it('records no history event for an unchanged decision', async () => {
    const { decisions, store, changes, database } = await createFixture();
    await decisions.applyDecisions(store, changes);

    await decisions.applyDecisions(store, changes);

    expect(await database.queryRows('SELECT id FROM history_events')).toHaveLength(2);
  });

  it('restores the stored decisions when the write fails', async () => {
    const { decisions, store, changes, database } = await createFixture();
    vi.spyOn(database, 'runTransaction').mockRejectedValue(new Error('SQLITE_FULL'));

    await expect(decisions.applyDecisions(store, changes)).rejects.toThrow('SQLITE_FULL');

    expect(store.getState().filterCounts.undecided).toBe(3);
  });

  it('adds no undo step when the write fails', async () => {
    const { decisions, store, changes, database } = await createFixture();
    vi.spyOn(database, 'runTransaction').mockRejectedValue(new Error('SQLITE_FULL'));

    await expect(decisions.applyDecisions(store, changes)).rejects.toThrow('SQLITE_FULL');

    expect(store.getState().lastUndoStep).toBeNull();
  });

  it('is not reverted by a refresh that read the row first', async () => {
    const { decisions, store, changes, projectStores, projectId, photoIds } = await createFixture();

    await Promise.all([
      projectStores.refreshPhotos(projectId, photoIds),
      decisions.applyDecisions(store, changes),
    ]);

    expect(getPhoto(store.getState(), photoIds[0]).decision).toBe('keep');
  });
});

describe('undoLastStep', () => {
  it('reverts every change of one step', async () => {
    const { decisions, store, changes, listStoredDecisions } = await createFixture();
    await decisions.applyDecisions(store, changes);

    await decisions.undoLastStep(store);

    expect(await listStoredDecisions()).toEqual(['undecided', 'undecided', 'undecided']);
  });

  it('reverts the same step when it is retried after a failed write', async () => {
    const { decisions, store, changes, database, listStoredDecisions } = await createFixture();
    await decisions.applyDecisions(store, [changes[0]]);
    await decisions.applyDecisions(store, [changes[1]]);
    vi.spyOn(database, 'runTransaction').mockRejectedValueOnce(new Error('SQLITE_FULL'));
    await expect(decisions.undoLastStep(store)).rejects.toThrow('SQLITE_FULL');

    await decisions.undoLastStep(store);

    expect(await listStoredDecisions()).toEqual(['keep', 'undecided', 'undecided']);
  });

  it('restores the decision of the previous step', async () => {
    const { decisions, store, changes, photoIds, listStoredDecisions } = await createFixture();
    await decisions.applyDecisions(store, changes);
    await decisions.applyDecisions(store, [{ photoId: photoIds[0], decision: 'skip' }]);

    await decisions.undoLastStep(store);

    expect(await listStoredDecisions()).toEqual(['keep', 'skip', 'undecided']);
  });
});
