import type { ShareStatus } from '@shortroll/contract';

import type { ShareRow } from './shareTables';

type StatusColumns = Pick<ShareRow, 'status' | 'expiresAt'>;

export function getShareStatus(share: StatusColumns, currentTime: Date): ShareStatus {
  return share.status === 'active' && share.expiresAt <= currentTime ? 'expired' : share.status;
}

export function isShareOpen(share: StatusColumns, currentTime: Date): boolean {
  return getShareStatus(share, currentTime) === 'active';
}
