import { and, eq, sql } from 'drizzle-orm';

import { sessions } from '../auth/authTables';
import type { Database } from '../database/database';
import { reviewers, type ReviewerRow } from '../reviewers/reviewerTables';
import { shares } from '../shares/shareTables';
import type { ShareSnapshot } from './callers';

interface AccessRepository {
  /** `share` is null unless `shareId` belongs to the session's user. */
  findSession(
    tokenHash: string,
    shareId: string | null,
  ): Promise<{ userId: string; share: ShareSnapshot | null } | undefined>;
  findReviewer(
    tokenHash: string,
  ): Promise<(Pick<ReviewerRow, 'id' | 'status'> & { share: ShareSnapshot }) | undefined>;
}

/** Every authenticated request runs one of these queries, so both are prepared once. */
export function createAccessRepository(database: Database): AccessRepository {
  const share = {
    id: shares.id,
    status: shares.status,
    expiresAt: shares.expiresAt,
    version: shares.version,
  };
  const sessionQuery = database
    .select({ userId: sessions.userId, share })
    .from(sessions)
    .leftJoin(
      shares,
      and(eq(shares.id, sql.placeholder('shareId')), eq(shares.hostUserId, sessions.userId)),
    )
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('find_session');
  const reviewerQuery = database
    .select({ id: reviewers.id, status: reviewers.status, share })
    .from(reviewers)
    .innerJoin(shares, eq(shares.id, reviewers.shareId))
    .where(eq(reviewers.tokenHash, sql.placeholder('tokenHash')))
    .prepare('find_reviewer');

  return {
    async findSession(tokenHash, shareId) {
      const [session] = await sessionQuery.execute({ tokenHash, shareId });
      return session;
    },
    async findReviewer(tokenHash) {
      const [reviewer] = await reviewerQuery.execute({ tokenHash });
      return reviewer;
    },
  };
}
