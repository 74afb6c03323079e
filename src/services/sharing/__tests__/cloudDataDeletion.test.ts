import { createTestReview, startServerForTests } from '@test/support/testHost';
import { describe, expect, it } from 'vitest';

import { findProject } from '@/database/projectRepository';
import { listShareDeletions } from '@/database/shareDeletionRepository';

const server = await startServerForTests();

describe.each(['deleteCloudData', 'deleteAccount'] as const)('%s', (methodName) => {
  it('deletes the previews and leaves no deletion pending', async () => {
    const { sharing, database, listStoredFiles } = await createTestReview(server);

    await sharing[methodName]();

    expect(await listStoredFiles()).toEqual([]);
    expect(await listShareDeletions(database, null)).toEqual([]);
  });

  it('keeps the project as a local one', async () => {
    const { sharing, database, projectId, findShare } = await createTestReview(server);

    await sharing[methodName]();

    expect(await findProject(database, projectId)).not.toBeNull();
    expect(await findShare()).toBeNull();
  });

  it('keeps the share when the request fails', async () => {
    const { sharing, findShare } = await createTestReview(server);
    server.addFault({ effect: 'fail' });

    await expect(sharing[methodName]()).rejects.toMatchObject({ status: 500 });

    expect(await findShare()).not.toBeNull();
  });
});

it('signs out after deleteAccount', async () => {
  const { sharing, session } = await createTestReview(server);

  await sharing.deleteAccount();

  expect(session.store.getState()).toEqual({ account: null, expiredEmail: null });
});
