import type { HostState } from '@shortroll/contract';
import isDeepEqual from 'fast-deep-equal';
import pLimit from 'p-limit';

import { hasErrorCode } from '@/api/apiError';
import { purgeShare } from '@/database/shareDeletionRepository';
import { findShare, listOpenShares, type Share } from '@/database/shareRepository';

import { createPoller } from '../sync/poller';
import type { SharingContext } from './sharingContext';
import { hasUnknownReviewer, writeStatePages } from './statePages';

/** These methods make no request unless the signed-in account owns the project's share. */
export interface SharePolling {
  /** Returns the function that stops polling. */
  startPolling(projectId: string): () => void;
  refreshShare(projectId: string): Promise<void>;
  /** Refreshes every open share, unless the phone is offline. Never rejects for a failed request. */
  refreshAllShares(): Promise<void>;
}

const MAX_CONCURRENT_REFRESHES = 3;

export function createSharePolling(context: SharingContext): SharePolling {
  const { database, deviceStatus, getTime, projectStores, session, shareApi } = context;

  /** Fetches one page, and further ones until the reviewer of every vote and note is known. */
  async function fetchPages(share: Share): Promise<{ pages: HostState[]; lastPage: HostState }> {
    let lastPage = await shareApi.fetchState(share.id, share.stateVersion);
    const pages = [lastPage];
    while (lastPage.hasMore && (await hasUnknownReviewer(database, share.projectId, pages))) {
      lastPage = await shareApi.fetchState(share.id, lastPage.version);
      pages.push(lastPage);
    }
    return { pages, lastPage };
  }

  async function savePages(share: Share, pages: readonly HostState[]): Promise<void> {
    const { projectId } = share;
    const changedPhotos = await database.runTransaction(async (transaction) => {
      // After a revoke or rotation during the request, the pages would restore the earlier state.
      const isCurrent = isDeepEqual(await findShare(transaction, projectId), share);
      return isCurrent ? writeStatePages(transaction, projectId, pages, getTime()) : [];
    });
    if (changedPhotos === 'all') {
      await projectStores.refreshProject(projectId);
    } else {
      await projectStores.refreshPhotos(projectId, changedPhotos);
    }
  }

  /** Returns true when the server has more pages. */
  async function pollNextPages(projectId: string): Promise<boolean> {
    const share = await findShare(database, projectId);
    if (!share || share.hostUserId !== session.store.getState().account?.userId) {
      return false;
    }
    try {
      const { pages, lastPage } = await fetchPages(share);
      if (lastPage.version !== share.stateVersion || lastPage.status !== share.status) {
        await savePages(share, pages);
      }
      return lastPage.hasMore;
    } catch (error) {
      if (!hasErrorCode(error, 'not_found')) {
        throw error;
      }
      await database.runTransaction((transaction) => purgeShare(transaction, share.id));
      return false;
    }
  }

  const poller = createPoller(deviceStatus, async (projectId) => {
    let hasMorePages = true;
    while (hasMorePages) {
      hasMorePages = await pollNextPages(projectId);
    }
  });

  return {
    startPolling: poller.startPolling,
    refreshShare: poller.pollOnce,

    async refreshAllShares() {
      const { account } = session.store.getState();
      if (!account || !deviceStatus.getState().isOnline) {
        return;
      }
      const limitRefreshes = pLimit(MAX_CONCURRENT_REFRESHES);
      const shares = await listOpenShares(database, account.userId);
      await Promise.allSettled(
        shares.map((share) => limitRefreshes(() => poller.pollOnce(share.projectId))),
      );
    },
  };
}
