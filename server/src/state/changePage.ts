import { MAX_CHANGES_PER_PAGE } from '@shortroll/contract';

import type { ShareMember } from '../access/callers';
import type { Database } from '../database/database';
import { listChanges, type Changes } from './stateRepository';

export interface ChangePage extends Changes {
  version: number;
  hasMore: boolean;
}

const NO_CHANGES: Changes = { share: null, photos: [], reviewers: [], votes: [], notes: [] };

/** Versions are unique within a share, so a page can end after any row. */
function truncateToPage(changes: Changes, latestVersion: number): ChangePage {
  const { share, photos, reviewers, votes, notes } = changes;
  const firstOmittedVersion = [...photos, ...reviewers, ...votes, ...notes]
    .map((row) => row.version)
    .sort((left, right) => left - right)[MAX_CHANGES_PER_PAGE];
  if (firstOmittedVersion === undefined) {
    return { ...changes, version: latestVersion, hasMore: false };
  }
  const version = firstOmittedVersion - 1;
  const isOnPage = (row: { version: number }): boolean => row.version <= version;
  return {
    version,
    hasMore: true,
    // Sent even ahead of its version, so that a first page always describes the share.
    share,
    photos: photos.filter(isOnPage),
    reviewers: reviewers.filter(isOnPage),
    votes: votes.filter(isOnPage),
    notes: notes.filter(isOnPage),
  };
}

/** Loads the rows that `member` may see. Without a change, it runs no query. */
export async function loadChangePage(
  database: Database,
  member: ShareMember,
  sinceVersion: number,
): Promise<ChangePage> {
  const latestVersion = member.share.version;
  if (sinceVersion === latestVersion) {
    return { ...NO_CHANGES, version: latestVersion, hasMore: false };
  }
  const changes = await listChanges(database, {
    shareId: member.share.id,
    reviewerId: member.role === 'reviewer' ? member.reviewerId : undefined,
    // A phone is ahead of the server after a restore from backup, and then starts again.
    sinceVersion: sinceVersion > latestVersion ? 0 : sinceVersion,
    untilVersion: latestVersion,
    rowLimit: MAX_CHANGES_PER_PAGE + 1,
  });
  return truncateToPage(changes, latestVersion);
}
