import type { ReviewerShare, ReviewerState } from '@shortroll/contract';

import type { SqlReader, SqlTransaction } from './database';

export interface JoinedReview extends ReviewerShare {
  reviewerId: string;
  displayName: string;
  /** When the reviewer last joined or voted. */
  updatedAt: number;
  isClosed: boolean;
  /** False until the last page of the first state has been stored. */
  hasLoaded: boolean;
  stateVersion: number;
  /** Increases when photos or notes change, and when a poll changes votes. */
  contentRevision: number;
  /** 0 until the reviewer finishes a round. */
  finishedRoundNumber: number;
  lastPhotoId: string | null;
  unsentVoteCount: number;
  unsentNoteCount: number;
  /** Also counts note deletions and Finish. */
  outboxRowCount: number;
}

type JoinedReviewRow = Omit<JoinedReview, keyof ReviewerShare | 'isClosed' | 'hasLoaded'> & {
  share: string;
  isClosed: number;
  hasLoaded: number;
};

interface Membership extends Pick<JoinedReview, 'reviewerId' | 'displayName' | 'updatedAt'> {
  share: ReviewerShare;
  lastSequenceNumber: number;
}

const COUNT_OUTBOX_ROWS = `SELECT count(*) FROM reviewer_outbox
  WHERE share_id = joined_reviews.share_id AND NOT is_rejected`;

const SELECT_REVIEWS = `SELECT share, reviewer_id AS reviewerId, display_name AS displayName,
    updated_at AS updatedAt, is_closed AS isClosed, has_loaded AS hasLoaded,
    state_version AS stateVersion, content_revision AS contentRevision,
    finished_round_number AS finishedRoundNumber, last_photo_id AS lastPhotoId,
    (${COUNT_OUTBOX_ROWS} AND operation = 'vote') AS unsentVoteCount,
    (${COUNT_OUTBOX_ROWS} AND operation = 'create_note') AS unsentNoteCount,
    (${COUNT_OUTBOX_ROWS}) AS outboxRowCount
  FROM joined_reviews`;

function mapReviewRow({ share, isClosed, hasLoaded, ...row }: JoinedReviewRow): JoinedReview {
  return {
    ...row,
    ...(JSON.parse(share) as ReviewerShare),
    isClosed: isClosed === 1,
    hasLoaded: hasLoaded === 1,
  };
}

export async function listJoinedReviews(reader: SqlReader): Promise<JoinedReview[]> {
  return (await reader.queryRows<JoinedReviewRow>(SELECT_REVIEWS)).map(mapReviewRow);
}

export async function findJoinedReview(
  reader: SqlReader,
  shareId: string,
): Promise<JoinedReview | null> {
  const [row] = await reader.queryRows<JoinedReviewRow>(`${SELECT_REVIEWS} WHERE share_id = ?`, [
    shareId,
  ]);
  return row ? mapReviewRow(row) : null;
}

/** A rejoin keeps the votes and the outbox, unless they belong to another `reviewerId`. */
export async function saveMembership(
  transaction: SqlTransaction,
  { share, reviewerId, displayName, updatedAt, lastSequenceNumber }: Membership,
): Promise<void> {
  await transaction.runStatement(
    'DELETE FROM joined_reviews WHERE share_id = ? AND reviewer_id <> ?',
    [share.id, reviewerId],
  );
  await transaction.runStatement(
    `INSERT INTO joined_reviews
       (share_id, share, reviewer_id, display_name, updated_at, last_sequence_number)
     VALUES (?, ?, ?, ?, ?, ?)
     ON CONFLICT DO UPDATE SET share = excluded.share, display_name = excluded.display_name,
       updated_at = excluded.updated_at, is_closed = 0,
       last_sequence_number = max(last_sequence_number, excluded.last_sequence_number)`,
    [share.id, JSON.stringify(share), reviewerId, displayName, updatedAt, lastSequenceNumber],
  );
}

/** Returns false when the review is not on this phone. */
export async function updateReviewFromPage(
  transaction: SqlTransaction,
  shareId: string,
  { share, version, hasMore, reviewer, votes }: ReviewerState,
): Promise<boolean> {
  const changedRowCount = await transaction.runStatement(
    `UPDATE joined_reviews SET share = coalesce(?, share), state_version = ?,
       has_loaded = max(has_loaded, ?), finished_round_number = max(finished_round_number, ?),
       last_sequence_number = max(last_sequence_number, ?)
     WHERE share_id = ?`,
    [
      share && JSON.stringify(share),
      version,
      Number(!hasMore),
      reviewer?.finishedRoundNumber ?? 0,
      Math.max(0, ...votes.map((vote) => vote.sequenceNumber)),
      shareId,
    ],
  );
  return changedRowCount > 0;
}

export async function allocateSequenceNumber(
  transaction: SqlTransaction,
  shareId: string,
  updatedAt: number,
): Promise<number> {
  const [row] = await transaction.queryRows<{ sequenceNumber: number }>(
    `UPDATE joined_reviews SET last_sequence_number = last_sequence_number + 1, updated_at = ?
     WHERE share_id = ? RETURNING last_sequence_number AS sequenceNumber`,
    [updatedAt, shareId],
  );
  if (!row) {
    throw new Error(`No joined review has shareId ${shareId}`);
  }
  return row.sequenceNumber;
}

export async function incrementContentRevision(
  transaction: SqlTransaction,
  shareId: string,
): Promise<void> {
  await transaction.runStatement(
    'UPDATE joined_reviews SET content_revision = content_revision + 1 WHERE share_id = ?',
    [shareId],
  );
}

export async function markRoundFinished(
  transaction: SqlTransaction,
  shareId: string,
  roundNumber: number,
): Promise<void> {
  await transaction.runStatement(
    `UPDATE joined_reviews SET finished_round_number = max(finished_round_number, ?)
     WHERE share_id = ?`,
    [roundNumber, shareId],
  );
}

export async function updateClosedFlag(
  transaction: SqlTransaction,
  shareId: string,
  isClosed: boolean,
): Promise<void> {
  await transaction.runStatement('UPDATE joined_reviews SET is_closed = ? WHERE share_id = ?', [
    Number(isClosed),
    shareId,
  ]);
}

export async function updateLastJoinedPhotoId(
  transaction: SqlTransaction,
  shareId: string,
  photoId: string,
): Promise<void> {
  await transaction.runStatement('UPDATE joined_reviews SET last_photo_id = ? WHERE share_id = ?', [
    photoId,
    shareId,
  ]);
}

export async function deleteJoinedReview(
  transaction: SqlTransaction,
  shareId: string,
): Promise<void> {
  await transaction.runStatement('DELETE FROM joined_reviews WHERE share_id = ?', [shareId]);
}
