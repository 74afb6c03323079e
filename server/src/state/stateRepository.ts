import { and, between, eq, getTableColumns, type Column, type SQL } from 'drizzle-orm';

import { executeStatement, getOnlyRow, type Database } from '../database/database';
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
  rowLimit: number;
}

export interface Changes {
  share: ShareRow | null;
  photos: PhotoRow[];
  reviewers: ReviewerRow[];
  votes: VoteRow[];
  notes: (NoteRow & { authorName: string | null })[];
}

/** Most polls find only new votes, and this one statement spares them the other four queries. */
const FIND_CHANGED_TABLES = {
  name: 'find_changed_tables',
  text: `
    SELECT
      $2 < (SELECT details_version FROM shares WHERE id = $1) AS share,
      $2 < (SELECT max(version) FROM shared_photos WHERE share_id = $1) AS photos,
      $2 < (SELECT max(version) FROM reviewers WHERE share_id = $1) AS reviewers,
      $2 < (SELECT max(version) FROM votes WHERE share_id = $1) AS votes,
      $2 < (SELECT max(version) FROM notes WHERE share_id = $1) AS notes`,
};

function isChanged(
  table: { shareId: Column; version: Column },
  { shareId, sinceVersion, untilVersion }: ChangeQuery,
): SQL | undefined {
  return and(eq(table.shareId, shareId), between(table.version, sinceVersion + 1, untilVersion));
}

async function findChangedShare(database: Database, query: ChangeQuery): Promise<ShareRow | null> {
  const [share] = await database
    .select()
    .from(shares)
    .where(isChanged({ shareId: shares.id, version: shares.detailsVersion }, query));
  return share ?? null;
}

function listChangedPhotos(database: Database, query: ChangeQuery): Promise<PhotoRow[]> {
  return database
    .select()
    .from(sharedPhotos)
    .where(isChanged(sharedPhotos, query))
    .orderBy(sharedPhotos.version)
    .limit(query.rowLimit);
}

function listChangedReviewers(database: Database, query: ChangeQuery): Promise<ReviewerRow[]> {
  const isVisible = query.reviewerId ? eq(reviewers.id, query.reviewerId) : undefined;
  return database
    .select()
    .from(reviewers)
    .where(and(isChanged(reviewers, query), isVisible))
    .orderBy(reviewers.version)
    .limit(query.rowLimit);
}

function listChangedVotes(database: Database, query: ChangeQuery): Promise<VoteRow[]> {
  const isVisible = query.reviewerId ? eq(votes.reviewerId, query.reviewerId) : undefined;
  return database
    .select()
    .from(votes)
    .where(and(isChanged(votes, query), isVisible))
    .orderBy(votes.version)
    .limit(query.rowLimit);
}

function listChangedNotes(database: Database, query: ChangeQuery): Promise<Changes['notes']> {
  return database
    .select({ ...getTableColumns(notes), authorName: reviewers.displayName })
    .from(notes)
    .leftJoin(reviewers, eq(reviewers.id, notes.authorId))
    .where(isChanged(notes, query))
    .orderBy(notes.version)
    .limit(query.rowLimit);
}

/**
 * Returns the oldest `rowLimit` changes of each table. The queries need no common snapshot: a row
 * that changes meanwhile moves above `untilVersion`, where the next poll finds it.
 */
export async function listChanges(database: Database, query: ChangeQuery): Promise<Changes> {
  const values = [query.shareId, query.sinceVersion];
  const hasChanged = getOnlyRow(
    await executeStatement<Record<keyof Changes, boolean | null>>(
      database,
      FIND_CHANGED_TABLES,
      values,
    ),
  );
  return {
    share: hasChanged.share ? await findChangedShare(database, query) : null,
    photos: hasChanged.photos ? await listChangedPhotos(database, query) : [],
    reviewers: hasChanged.reviewers ? await listChangedReviewers(database, query) : [],
    votes: hasChanged.votes ? await listChangedVotes(database, query) : [],
    notes: hasChanged.notes ? await listChangedNotes(database, query) : [],
  };
}
