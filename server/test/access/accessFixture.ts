import { extractLinkToken } from '@shortroll/contract';

import { requireSuccess } from '../support/apiClient';
import { createTestRedeemer } from '../support/testEntitlements';
import type { TestServer } from '../support/testServer';
import { createShareWithReviewer, joinTestShare } from '../support/testShares';

export type AccessFixture = Awaited<ReturnType<typeof createAccessFixture>>;

/**
 * Two hosts with a share and a reviewer each, and a redeemer. `params` identifies the first share's
 * resources.
 */
export async function createAccessFixture(server: TestServer) {
  const [{ share, reviewer, photoId }, other, redeemer] = await Promise.all([
    createShareWithReviewer(server, { photoCount: 1 }),
    createShareWithReviewer(server, { photoCount: 1 }),
    createTestRedeemer(server),
  ]);
  const removedReviewer = await joinTestShare(server, share);
  await requireSuccess(share.sendRequest('DELETE', `/reviewers/${removedReviewer.reviewerId}`));
  const note = await requireSuccess(
    reviewer.sendRequest('POST', '/notes', { photoId, text: 'Lovely' }),
  );
  const params: Record<string, string> = {
    shareId: share.id,
    photoId,
    reviewerId: reviewer.reviewerId,
    noteId: note.id,
    linkToken: extractLinkToken(share.link)!,
  };
  return {
    server,
    params,
    share,
    reviewer,
    removedReviewer,
    redeemer,
    otherShare: other.share,
    otherReviewer: other.reviewer,
  };
}
