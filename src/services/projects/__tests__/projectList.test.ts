import { createFakePlatform } from '@test/fakes/fakePlatform';
import { createTestJoinedReview } from '@test/support/testJoinedReview';
import { createTestProject } from '@test/support/testProject';
import { createTestShare } from '@test/support/testShare';
import { describe, expect, it, vi } from 'vitest';

import { updateClosedFlag } from '@/database/joinedReviewRepository';
import { createServices } from '@/services/createServices';

import { countSendableChanges, getProjectStatus, listProjectItems } from '../projectList';

async function createFixture() {
  let time = 0;
  const services = await createServices(createFakePlatform(), () => ++time);
  return { services, loadItems: () => listProjectItems(services.database, time) };
}

describe('listProjectItems', () => {
  it('orders projects and joined reviews by their last change', async () => {
    const { services, loadItems } = await createFixture();
    await createTestProject(services, { title: 'Oldest' });
    await createTestJoinedReview(services);
    await createTestProject(services, { title: 'Newest' });

    const items = await loadItems();

    expect(items.map((item) => item.title)).toEqual(['Newest', 'Mia turns five', 'Oldest']);
  });

  it.each([1, 100])('runs three queries for %i projects', async (projectCount) => {
    const { services, loadItems } = await createFixture();
    for (let index = 0; index < projectCount; index++) {
      await createTestProject(services);
    }
    const queryRows = vi.spyOn(services.database, 'queryRows');

    await loadItems();

    expect(queryRows).toHaveBeenCalledTimes(3);
  });
});

describe('getProjectStatus', () => {
  it.each([
    [{ status: 'running' }, 'uploading'],
    [{ status: 'failed', error: null }, 'interrupted'],
    [undefined, 'interrupted'],
  ] as const)('reports the upload state %j as %s', async (upload, expectedStatus) => {
    const { services, loadItems } = await createFixture();
    await createTestShare(services, await createTestProject(services), { status: 'uploading' });
    const [item] = await loadItems();

    expect(getProjectStatus(item, upload)).toBe(expectedStatus);
  });
});

describe('countSendableChanges', () => {
  it.each([
    [1, false],
    [0, true],
  ])('returns %i for one unsent vote when isClosed is %s', async (expectedCount, isClosed) => {
    const { services, loadItems } = await createFixture();
    const { shareId, photoIds } = await createTestJoinedReview(services);
    await services.joinedReviews.saveVote(shareId, {
      photoId: photoIds[0],
      value: 'keep',
      roundNumber: 1,
    });
    await services.database.runTransaction((transaction) =>
      updateClosedFlag(transaction, shareId, isClosed),
    );

    expect(countSendableChanges(await loadItems())).toBe(expectedCount);
  });
});
