import { and, between, eq, getTableColumns, type Column, type SQL } from 'drizzle-orm';

import type { Database } from '../database/database';
import { notes, type NoteRow } from '../notes/noteTables';
import { sharedPhotos, type PhotoRow } from '../photos/photoTables';
import { reviewers, type ReviewerRow } from '../reviewers/reviewerTables';
import { shares, type ShareRow } from '../shares/shareTables';
import { votes, type VoteRow } from '../votes/voteTables';

interface ChangeQuery {
  shareId: string;
  /** Restricts the votes and the reviewers to those of one reviewer. */
  reviewerId?: string;
  sinceVersion: number;
  untilVersion: number;
}

export interface Changes {
  share: ShareRow | null;
  photos: PhotoRow[];
  reviewers: ReviewerRow[];
  votes: VoteRow[];
  notes: (NoteRow & { authorName: string | null })[];
}

/**
 * Returns the oldest `rowLimit` changes of each table. The queries need no common snapshot: a row
 * that changes meanwhile moves above `untilVersion`, where the next poll finds it.
 */
export async function listChanges(
  database: Database,
  { shareId, reviewerId, sinceVersion, untilVersion }: ChangeQuery,
  rowLimit: number,
): Promise<Changes> {
  function isChanged(table: { shareId: Column; version: Column }): SQL | undefined {
    return and(eq(table.shareId, shareId), between(table.version, sinceVersion + 1, untilVersion));
  }

  const [shareRows, photoRows, reviewerRows, voteRows, noteRows] = await Promise.all([
    database
      .select()
      .from(shares)
      .where(isChanged({ shareId: shares.id, version: shares.detailsVersion })),
    database
      .select()
      .from(sharedPhotos)
      .where(isChanged(sharedPhotos))
      .orderBy(sharedPhotos.version)
      .limit(rowLimit),
    database
      .select()
      .from(reviewers)
      .where(and(isChanged(reviewers), reviewerId ? eq(reviewers.id, reviewerId) : undefined))
      .orderBy(reviewers.version)
      .limit(rowLimit),
    database
      .select()
      .from(votes)
      .where(and(isChanged(votes), reviewerId ? eq(votes.reviewerId, reviewerId) : undefined))
      .orderBy(votes.version)
      .limit(rowLimit),
    database
      .select({ ...getTableColumns(notes), authorName: reviewers.displayName })
      .from(notes)
      .leftJoin(reviewers, eq(reviewers.id, notes.authorId))
      .where(isChanged(notes))
      .orderBy(notes.version)
      .limit(rowLimit),
  ]);
  return {
    share: shareRows[0] ?? null,
    photos: photoRows,
    reviewers: reviewerRows,
    votes: voteRows,
    notes: noteRows,
  };
}
