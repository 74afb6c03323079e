import { createFakePlatform } from '@test/fakes/fakePlatform';
import { createTestProject } from '@test/support/testProject';
import { describe, expect, it } from 'vitest';

import { insertPhotos, type Decision } from '@/database/photoRepository';
import { createCoreServices } from '@/services/core/coreServices';
import { getPhoto } from '@/store/projectStore';

import { createReviewSession } from '../reviewSession';

async function createFixture() {
  const core = await createCoreServices(createFakePlatform());
  const project = await createTestProject(core, { photoCount: 4 });
  const session = createReviewSession(core.database, project.store);
  session.subscribeToProject();
  function decidePhoto(index: number, decision: Decision) {
    const photoId = project.photoIds[index];
    return core.decisions.applyDecisions(project.store, [{ photoId, decision }]);
  }
  return { ...core, ...project, session, getReview: session.store.getState, decidePhoto };
}

describe('createReviewSession', () => {
  it('starts at the first photo of a new project', async () => {
    const { getReview, photoIds } = await createFixture();

    expect(getReview().currentPhotoId).toBe(photoIds[0]);
  });

  it('starts at the last viewed photo after the project is loaded again', async () => {
    const { session, photoIds, projectStores, projectId, database } = await createFixture();
    session.showPhoto(photoIds[2]);
    projectStores.evictStore(projectId);

    const { store } = createReviewSession(database, (await projectStores.openStore(projectId))!);

    expect(store.getState().currentPhotoId).toBe(photoIds[2]);
  });
});

describe('selectFilter', () => {
  it('shows the first match when the last viewed photo does not match', async () => {
    const { session, getReview, photoIds, decidePhoto } = await createFixture();
    await decidePhoto(1, 'keep');
    session.showPhoto(photoIds[3]);

    session.selectFilter('kept');

    expect(getReview().currentPhotoId).toBe(photoIds[1]);
  });

  it('returns to the last viewed photo after a filter that excluded it', async () => {
    const { session, getReview, photoIds, decidePhoto } = await createFixture();
    await decidePhoto(1, 'keep');
    session.showPhoto(photoIds[3]);
    session.selectFilter('kept');

    session.selectFilter('all');

    expect(getReview().currentPhotoId).toBe(photoIds[3]);
  });

  it('drops photos that stopped matching when the filter is selected again', async () => {
    const { session, getReview, photoIds, decidePhoto } = await createFixture();
    session.selectFilter('undecided');
    await decidePhoto(0, 'keep');

    session.selectFilter('undecided');

    expect(getReview().photoIds).toEqual(photoIds.slice(1));
  });
});

describe('showPhoto', () => {
  it('selects all when the photo is not listed', async () => {
    const { session, getReview, photoIds } = await createFixture();
    session.selectFilter('kept');

    session.showPhoto(photoIds[2]);

    expect(getReview()).toMatchObject({ filter: 'all', currentPhotoId: photoIds[2] });
  });
});

describe('subscribeToProject', () => {
  it('keeps the list when a photo stops matching, even across a reload', async () => {
    const { session, getReview, decidePhoto, projectStores, projectId } = await createFixture();
    session.selectFilter('undecided');
    const initialReview = getReview();

    await decidePhoto(0, 'keep');
    await projectStores.refreshProject(projectId);

    expect(getReview()).toBe(initialReview);
  });

  it('lists a new match in project order and keeps the current photo', async () => {
    const { session, getReview, photoIds, decidePhoto } = await createFixture();
    await decidePhoto(2, 'keep');
    session.selectFilter('kept');

    await decidePhoto(0, 'keep');

    expect(getReview()).toMatchObject({
      photoIds: [photoIds[0], photoIds[2]],
      currentPhotoId: photoIds[2],
    });
  });

  it('shows a photo that is added after the last one was passed', async () => {
    const { session, getReview, photoIds, store, database, projectStores, projectId } =
      await createFixture();
    session.showPhoto(null);
    const photo = { ...getPhoto(store.getState(), photoIds[3]), id: 'added', assetId: 'added' };
    await database.runTransaction((transaction) => insertPhotos(transaction, projectId, [photo]));

    await projectStores.refreshProject(projectId);

    expect(getReview().currentPhotoId).toBe('added');
  });
});
