import type { CoreServices } from '../core/coreServices';

export interface JoinedReviewService {
  startBackgroundWork(): () => void;
}

export async function createJoinedReviewService(core: CoreServices): Promise<JoinedReviewService> {
  return { startBackgroundWork: () => () => {} };
}
