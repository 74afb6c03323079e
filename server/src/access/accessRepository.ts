import { and, eq, sql } from 'drizzle-orm';

import { sessions } from '../auth/authTables';
import type { Database } from '../database/database';
import { sharedPhotos } from '../photos/photoTables';
import { reviewers, type ReviewerRow } from '../reviewers/reviewerTables';
import { shares } from '../shares/shareTables';
import type { ShareSnapshot } from './callers';

/** The ids in the request's path. Each is null when it is absent or not a UUID. */
export interface PathIds {
  shareId: string | null;
  photoId: string | null;
}

export interface SessionAccess {
  userId: string;
  /** Null unless `shareId` belongs to the session's user. */
  share: ShareSnapshot | null;
  previewId: string | null;
}

interface ReviewerAccess {
  reviewerId: string;
  status: ReviewerRow['status'];
  share: ShareSnapshot;
  previewId: string | null;
}

interface AccessRepository {
  findSession(tokenHash: string, pathIds: PathIds): Promise<SessionAccess | undefined>;
  findReviewer(tokenHash: string, pathIds: PathIds): Promise<ReviewerAccess | undefined>;
}

/**
 * Every authenticated request runs one of these prepared queries. They also load the share and the
 * preview id, so that an unchanged poll or a preview download needs no other query.
 */
export function createAccessRepository(database: Database): AccessRepository {
  const { id, status, expiresAt, version } = shares;
  const columns = { share: { id, status, expiresAt, version }, previewId: sharedPhotos.previewId };
  const isPathPhoto = and(
    eq(sharedPhotos.shareId, shares.id),
    eq(sharedPhotos.photoId, sql.placeholder('photoId')),
  );
  const sessionQuery = database
    .select({ userId: sessions.userId, ...columns })
    .from(sessions)
    .leftJoin(
      shares,
      and(eq(shares.id, sql.placeholder('shareId')), eq(shares.hostUserId, sessions.userId)),
    )
    .leftJoin(sharedPhotos, isPathPhoto)
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('find_session');
  const reviewerQuery = database
    .select({ reviewerId: reviewers.id, status: reviewers.status, ...columns })
    .from(reviewers)
    .innerJoin(shares, eq(shares.id, reviewers.shareId))
    .leftJoin(sharedPhotos, isPathPhoto)
    .where(eq(reviewers.tokenHash, sql.placeholder('tokenHash')))
    .prepare('find_reviewer');

  return {
    async findSession(tokenHash, pathIds) {
      const [session] = await sessionQuery.execute({ tokenHash, ...pathIds });
      return session;
    },
    async findReviewer(tokenHash, pathIds) {
      const [reviewer] = await reviewerQuery.execute({ tokenHash, ...pathIds });
      return reviewer;
    },
  };
}
