import { createFakePlatform } from '@test/fakes/fakePlatform';
import { createTestProject } from '@test/support/testProject';
import { createTestShare } from '@test/support/testShare';
import { describe, expect, it } from 'vitest';

import { createCoreServices } from '@/services/core/coreServices';

import type { Decision } from '../photoRepository';
import { listProjectSummaries } from '../projectSummaryRepository';
import { saveShareDraft } from '../shareRepository';

const CURRENT_TIME = 5000;

async function createFixture(decisions: Decision[] = []) {
  const core = await createCoreServices(createFakePlatform());
  const { projectId, photoIds, store } = await createTestProject(core, { photoCount: 4 });
  await core.decisions.applyDecisions(
    store,
    decisions.map((decision, index) => ({ photoId: photoIds[index], decision })),
  );
  const loadSummary = async () => (await listProjectSummaries(core.database, CURRENT_TIME))[0];
  return { core, projectId, photoIds, loadSummary };
}

describe('listProjectSummaries', () => {
  it('counts the photos and decisions', async () => {
    const { loadSummary } = await createFixture(['keep', 'skip', 'keep']);

    expect(await loadSummary()).toMatchObject({ photoCount: 4, keepCount: 2, skipCount: 1 });
  });

  it.each<[Decision[], string]>([
    [['skip', 'undecided', 'keep', 'keep'], 'asset-2'],
    [['skip', 'undecided'], 'asset-1'],
    [['skip', 'skip', 'skip', 'skip'], 'asset-0'],
  ])('given the decisions %j, uses %s as the cover', async (decisions, expectedAssetId) => {
    const { loadSummary } = await createFixture(decisions);

    expect((await loadSummary()).coverAssetId).toBe(expectedAssetId);
  });

  it.each([
    [CURRENT_TIME + 1, 'active'],
    [CURRENT_TIME, 'expired'],
  ])('reports an active share that expires at %i as %s', async (expiresAt, expectedStatus) => {
    const { core, loadSummary, ...project } = await createFixture();
    await createTestShare(core, project, { expiresAt });

    expect((await loadSummary()).shareStatus).toBe(expectedStatus);
  });

  it('ignores a share that the server has not confirmed', async () => {
    const { core, projectId, loadSummary } = await createFixture();
    const draft = { id: 'share-id', projectId, hostUserId: 'user-id', hostEmail: '' };
    await core.database.runTransaction((transaction) => saveShareDraft(transaction, draft));

    expect((await loadSummary()).shareStatus).toBeNull();
  });
});
