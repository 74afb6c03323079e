import type { HostShare } from '@shortroll/contract';
import { millisecondsInDay } from 'date-fns/constants';

import { upsertReviewers } from '@/database/reviewerRepository';
import { insertSharedPhotos, updateSharedPhotoStatus } from '@/database/sharedPhotoRepository';
import { saveShareDraft } from '@/database/shareRepository';
import type { CoreServices } from '@/services/core/coreServices';
import type { Services } from '@/services/createServices';
import { writeServerShare } from '@/services/sharing/sharingContext';

export type TestShareOptions = Partial<HostShare> & { reviewerNames?: string[] };

const TEST_ACCOUNT = { userId: 'host-user-id', email: 'host@example.com' };

/** Marks the host as signed in, for screen tests that have no server. */
export async function createTestSession({ session, platform }: Services) {
  await platform.tokenStore.setToken('host-token', 'test-token');
  session.store.setState({ account: TEST_ACCOUNT });
}

/** Stores a share of the test account without a server. `reviewerId` is its first reviewer. */
export async function createTestShare(
  { database, platform, getTime }: CoreServices,
  { projectId, photoIds }: { projectId: string; photoIds: string[] },
  { reviewerNames = ['Zoë'], ...overrides }: TestShareOptions = {},
) {
  const share: HostShare = {
    id: platform.createUuid(),
    projectId,
    title: 'Lakeside wedding',
    status: 'active',
    code: 'K7M4QX',
    link: 'https://shortroll.example/r/token',
    showAi: false,
    expiresAt: getTime() + 6 * millisecondsInDay,
    roundNumber: 1,
    roundPhotoIds: [],
    shortlistPhotoIds: null,
    ...overrides,
  };
  const reviewers = reviewerNames.map((displayName) => ({
    id: platform.createUuid(),
    displayName,
    joinedAt: 0,
    finishedRoundNumber: null,
  }));
  await database.runTransaction(async (transaction) => {
    const { userId: hostUserId, email: hostEmail } = TEST_ACCOUNT;
    await saveShareDraft(transaction, { ...share, hostUserId, hostEmail });
    await insertSharedPhotos(transaction, projectId, photoIds);
    await writeServerShare(transaction, share);
    if (share.status !== 'uploading') {
      await updateSharedPhotoStatus(transaction, photoIds, 'uploaded');
      await upsertReviewers(transaction, projectId, reviewers);
    }
  });
  return { share, reviewerId: reviewers[0]?.id };
}
