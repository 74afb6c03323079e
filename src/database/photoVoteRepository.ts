import type { VoteValue } from '@shortroll/contract';

import type { SqlReader } from './database';

/** `value` and `roundNumber` are null when the reviewer has no vote on the photo. */
export interface ReviewerVote {
  reviewerId: string;
  displayName: string;
  value: VoteValue | null;
  roundNumber: number | null;
}

/** Returns one row for each reviewer of the photo's project, in the order in which they joined. */
export function listPhotoVotes(reader: SqlReader, photoId: string): Promise<ReviewerVote[]> {
  return reader.queryRows<ReviewerVote>(
    `SELECT reviewers.id AS reviewerId, display_name AS displayName, value,
       round_number AS roundNumber
     FROM photos JOIN reviewers USING (project_id)
     LEFT JOIN votes ON photo_id = photos.id AND reviewer_id = reviewers.id
     WHERE photos.id = ? ORDER BY joined_at, reviewers.id`,
    [photoId],
  );
}
