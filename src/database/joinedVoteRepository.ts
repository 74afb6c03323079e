import type { Vote } from '@shortroll/contract';

import type { SqlReader, SqlTransaction } from './database';

/** The reviewer's own vote. A null `value` is a retraction. */
export type OwnVote = Pick<Vote, 'photoId' | 'value' | 'roundNumber'>;

export type SequencedVote = OwnVote & Pick<Vote, 'sequenceNumber'>;

export function listOwnVotes(reader: SqlReader, shareId: string): Promise<OwnVote[]> {
  return reader.queryRows<OwnVote>(
    `SELECT photo_id AS photoId, value, round_number AS roundNumber
     FROM joined_votes WHERE share_id = ?`,
    [shareId],
  );
}

/** Only a higher `sequenceNumber` replaces a vote. Returns the number of changed rows. */
export function upsertOwnVotes(
  transaction: SqlTransaction,
  shareId: string,
  votes: readonly SequencedVote[],
): Promise<number> {
  return transaction.runStatement(
    // Without a WHERE clause, SQLite parses ON CONFLICT as a join constraint.
    `INSERT INTO joined_votes (share_id, photo_id, value, round_number, sequence_number)
     SELECT ?, value ->> 'photoId', value ->> 'value', value ->> 'roundNumber',
       value ->> 'sequenceNumber'
     FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET value = excluded.value, round_number = excluded.round_number,
       sequence_number = excluded.sequence_number
     WHERE excluded.sequence_number > sequence_number`,
    [shareId, JSON.stringify(votes)],
  );
}
