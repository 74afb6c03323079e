import type { VoteRequest } from '@shortroll/contract';
import { eq } from 'drizzle-orm';

import type { ShareReviewer } from '../access/callers';
import { executeStatement, type Database, type Transaction } from '../database/database';
import { votes } from './voteTables';

export type NewVote = VoteRequest & { photoId: string };

/**
 * One statement, so that the share's row lock is never held across a round trip. After waiting for
 * a lock, PostgreSQL evaluates an UPDATE's condition against the latest row, so a concurrent revoke
 * or removal leaves `reviewer` empty and nothing is stored.
 */
const UPSERT_VOTES = {
  name: 'upsert_votes',
  text: `
    WITH input AS (
      SELECT * FROM jsonb_to_recordset($4) AS input (
        index integer, "photoId" uuid, value vote_value, "sequenceNumber" bigint, "roundNumber" integer
      )
    ), share AS (
      UPDATE shares SET version = version + jsonb_array_length($4)
      WHERE id = $1 AND status = 'active' AND expires_at > $3
      RETURNING version - jsonb_array_length($4) + 1 AS first_version, round_number
    ), reviewer AS (
      UPDATE reviewers SET last_sequence_number = greatest(
        last_sequence_number,
        coalesce((SELECT max("sequenceNumber") FROM input), last_sequence_number + 1)
      )
      FROM share WHERE id = $2 AND status = 'active'
      RETURNING last_sequence_number, first_version, round_number
    ), accepted AS (
      SELECT * FROM input
      WHERE (SELECT NOT is_removed FROM shared_photos WHERE share_id = $1 AND photo_id = "photoId")
    ), upserted AS (
      INSERT INTO votes
        (share_id, photo_id, reviewer_id, value, sequence_number, round_number, updated_at, version)
      SELECT $1, "photoId", $2, value, coalesce("sequenceNumber", last_sequence_number),
        least("roundNumber", round_number), $3, first_version + index
      FROM accepted, reviewer
      ON CONFLICT (photo_id, reviewer_id) DO UPDATE SET
        value = excluded.value,
        sequence_number = excluded.sequence_number,
        round_number = excluded.round_number,
        updated_at = excluded.updated_at,
        version = excluded.version
      WHERE excluded.sequence_number > votes.sequence_number
    )
    SELECT array(SELECT "photoId" FROM input EXCEPT SELECT "photoId" FROM accepted) AS "photoIds"
    FROM reviewer`,
};

/**
 * Stores at most one vote per photo. Returns the ids of the photos that are not in the share, or
 * null when the share is closed to the reviewer.
 */
export async function upsertVotes(
  database: Database,
  { share, reviewerId }: ShareReviewer,
  newVotes: NewVote[],
  currentTime: Date,
): Promise<string[] | null> {
  const input = JSON.stringify(newVotes.map((vote, index) => ({ ...vote, index })));
  const values = [share.id, reviewerId, currentTime, input];
  const [rejected] = await executeStatement<{ photoIds: string[] }>(database, UPSERT_VOTES, values);
  return rejected?.photoIds ?? null;
}

export async function deleteVotesOfReviewer(
  transaction: Transaction,
  reviewerId: string,
): Promise<void> {
  await transaction.delete(votes).where(eq(votes.reviewerId, reviewerId));
}
