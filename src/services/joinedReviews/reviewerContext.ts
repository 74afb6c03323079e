import { createReviewerApi, type ReviewerApi } from '@/api/reviewerApi';

import type { CoreServices } from '../core/coreServices';
import { createOfflineDownloads, type OfflineDownloads } from './offlineDownloads';
import { createPreviewCache, type PreviewCache } from './previewCache';
import { createReviewerCredentials, type ReviewerCredentials } from './reviewerCredentials';

/** The dependencies that the modules of this directory share. */
export interface ReviewerContext extends CoreServices {
  api: ReviewerApi;
  credentials: ReviewerCredentials;
  previewCache: PreviewCache;
  offlineDownloads: OfflineDownloads;
}

export function createReviewerContext(core: CoreServices): ReviewerContext {
  const credentials = createReviewerCredentials(core.platform);
  const previewCache = createPreviewCache(core, credentials);
  return {
    ...core,
    credentials,
    previewCache,
    api: createReviewerApi(core.apiClient, credentials.getDeviceToken),
    offlineDownloads: createOfflineDownloads(core, previewCache),
  };
}
