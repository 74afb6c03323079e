import { createAppLink } from '@shortroll/contract';

import type { ServerDependencies } from '../dependencies';
import { countManifestPhotos } from '../photos/photoRepository';
import { findShareByLink } from '../reviewers/invitationLookup';
import { isShareOpen } from '../shares/shareStatus';

export interface OpenLink {
  status: 'open';
  title: string;
  code: string;
  appLink: string;
  photoCount: number;
  remainingMs: number;
}

export type LinkState = OpenLink | { status: 'closed' | 'unknown' };

export async function getLinkState(
  { database, getCurrentTime }: ServerDependencies,
  linkToken: string,
): Promise<LinkState> {
  const share = await findShareByLink(database, createAppLink(linkToken));
  if (!share) {
    return { status: 'unknown' };
  }
  const currentTime = getCurrentTime();
  if (!isShareOpen(share, currentTime)) {
    return { status: 'closed' };
  }
  return {
    status: 'open',
    title: share.title,
    code: share.code,
    appLink: createAppLink(share.linkToken),
    photoCount: await countManifestPhotos(database, share.id),
    remainingMs: share.expiresAt.getTime() - currentTime.getTime(),
  };
}
