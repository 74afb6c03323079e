import type { Invitation } from '@shortroll/contract';

import { listJoinedReviews } from '@/database/joinedReviewRepository';

import type { CoreServices } from '../core/coreServices';
import { createFlushLoop } from '../sync/flushLoop';
import { createPoller } from '../sync/poller';
import { startAccessChecks } from './accessChecks';
import type { OfflineDownloads } from './offlineDownloads';
import type { PreviewCache } from './previewCache';
import { createReviewerContext } from './reviewerContext';
import { createReviewerEdits, type ReviewerEdits } from './reviewerEdits';
import { flushReviewerOutbox } from './reviewerOutbox';
import { joinShare, removeReview } from './reviewMembership';
import { pollReview } from './reviewPolling';

export interface JoinedReviewService extends ReviewerEdits {
  previewCache: PreviewCache;
  offlineDownloads: OfflineDownloads;
  /** Returns the share's id. A retry or a rejoin from this phone is the same reviewer. */
  joinReview(invitation: Invitation, displayName: string): Promise<string>;
  /** Removes the review and its unsent changes from this phone only. */
  removeReview(shareId: string): Promise<void>;
  /** Resolves when the review is current or known to be closed, and rejects otherwise. */
  refreshReview(shareId: string): Promise<void>;
  /** Never rejects, and sends no request while offline. */
  refreshAllReviews(): Promise<void>;
  /** Returns the function that stops polling. */
  startPolling(shareId: string): () => void;
  /** Never rejects. */
  flushOutbox(): Promise<void>;
  startBackgroundWork(): () => void;
}

export function createJoinedReviewService(core: CoreServices): JoinedReviewService {
  const context = createReviewerContext(core);
  const flushLoop = createFlushLoop(core.deviceStatus, () => flushReviewerOutbox(context));
  const poller = createPoller(core.deviceStatus, (shareId) =>
    pollReview(context, shareId, flushLoop.requestFlush),
  );

  async function attemptRefresh(shareId: string): Promise<boolean> {
    if (!core.deviceStatus.getState().isOnline) {
      return false;
    }
    try {
      await poller.pollOnce(shareId);
      return true;
    } catch {
      return false;
    }
  }

  return {
    ...createReviewerEdits(core, flushLoop.requestFlush),
    previewCache: context.previewCache,
    offlineDownloads: context.offlineDownloads,
    removeReview: (shareId) => removeReview(context, shareId),
    refreshReview: poller.pollOnce,
    startPolling: poller.startPolling,
    flushOutbox: flushLoop.requestFlush,

    async joinReview(invitation, displayName) {
      const shareId = await joinShare(context, invitation, displayName);
      await attemptRefresh(shareId);
      void flushLoop.requestFlush();
      return shareId;
    },

    async refreshAllReviews() {
      const reviews = await listJoinedReviews(core.database).catch(() => []);
      await Promise.all(reviews.map((review) => attemptRefresh(review.id)));
    },

    startBackgroundWork() {
      const stopFlushLoop = flushLoop.startLoop();
      const stopAccessChecks = startAccessChecks(context, attemptRefresh);
      return () => {
        stopFlushLoop();
        stopAccessChecks();
      };
    },
  };
}
