import type { HostShare, ReviewerShare } from '@shortroll/contract';

import type { ServerDependencies } from '../dependencies';
import { getShareStatus } from './shareStatus';
import type { ShareRow } from './shareTables';

export function mapReviewerShare(share: ShareRow): ReviewerShare {
  return {
    id: share.id,
    title: share.title,
    showAi: share.showAi,
    expiresAt: share.expiresAt.getTime(),
    roundNumber: share.roundNumber,
    roundPhotoIds: share.roundPhotoIds,
    shortlistPhotoIds: share.shortlistPhotoIds,
  };
}

export function mapHostShare(share: ShareRow, dependencies: ServerDependencies): HostShare {
  return {
    ...mapReviewerShare(share),
    projectId: share.projectId,
    status: getShareStatus(share, dependencies.getCurrentTime()),
    code: share.code,
    link: `${dependencies.settings.PUBLIC_URL}/r/${share.linkToken}`,
  };
}
