import type { Vote } from '@shortroll/contract';

import type { SqlReader, SqlTransaction } from './database';

export interface VoteChange extends Vote {
  reviewerName: string;
}

/** Returns those of `votes` that differ from the stored ones and whose photo and reviewer exist. */
export async function listVoteChanges(
  reader: SqlReader,
  votes: readonly Vote[],
): Promise<VoteChange[]> {
  const [row] = await reader.queryRows<{ changes: string }>(
    `SELECT json_group_array(json_set(incoming.value, '$.reviewerName', display_name)) AS changes
     FROM json_each(?) AS incoming
     CROSS JOIN reviewers ON reviewers.id = incoming.value ->> 'reviewerId'
     CROSS JOIN photos ON photos.id = incoming.value ->> 'photoId'
     LEFT JOIN votes ON votes.photo_id = photos.id AND votes.reviewer_id = reviewers.id
     WHERE votes.value IS NOT incoming.value ->> 'value'
       OR votes.round_number != incoming.value ->> 'roundNumber'`,
    [JSON.stringify(votes)],
  );
  return JSON.parse(row?.changes ?? '[]') as VoteChange[];
}

/** A vote whose `value` is null deletes the stored one. */
export async function saveVotes(
  transaction: SqlTransaction,
  votes: readonly Vote[],
): Promise<void> {
  await transaction.runStatement(
    `INSERT INTO votes (photo_id, reviewer_id, value, round_number, updated_at)
     SELECT value ->> 'photoId', value ->> 'reviewerId', value ->> 'value',
       value ->> 'roundNumber', value ->> 'updatedAt'
     FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET
       value = excluded.value, round_number = excluded.round_number,
       updated_at = excluded.updated_at`,
    [JSON.stringify(votes.filter((vote) => vote.value !== null))],
  );
  await transaction.runStatement(
    `DELETE FROM votes WHERE (photo_id, reviewer_id) IN (
       SELECT retraction.value ->> 'photoId', retraction.value ->> 'reviewerId'
       FROM json_each(?) AS retraction)`,
    [JSON.stringify(votes.filter((vote) => vote.value === null))],
  );
}
