import type { VoteBatchRequest, VoteBatchResponse } from '@shortroll/contract';

import type { ShareReviewer } from '../access/callers';
import type { ServerDependencies } from '../dependencies';
import { createClosedError, createPhotoNotFoundError } from '../shares/shareErrors';
import { upsertVotes, type NewVote } from './voteRepository';

type SequencedVote = VoteBatchRequest['votes'][number];

interface VoteService {
  saveVote(reviewer: ShareReviewer, vote: NewVote): Promise<void>;
  saveVoteBatch(reviewer: ShareReviewer, votes: SequencedVote[]): Promise<VoteBatchResponse>;
}

function selectLatestPerPhoto(votes: SequencedVote[]): SequencedVote[] {
  const sortedVotes = votes.toSorted((left, right) => left.sequenceNumber - right.sequenceNumber);
  return [...new Map(sortedVotes.map((vote) => [vote.photoId, vote])).values()];
}

export function createVoteService({ database, getCurrentTime }: ServerDependencies): VoteService {
  async function saveVotes(reviewer: ShareReviewer, votes: NewVote[]): Promise<VoteBatchResponse> {
    const rejectedPhotoIds = await upsertVotes(database, reviewer, votes, getCurrentTime());
    if (rejectedPhotoIds === null) {
      throw createClosedError();
    }
    return { rejectedPhotoIds };
  }

  return {
    async saveVote(reviewer, vote) {
      const { rejectedPhotoIds } = await saveVotes(reviewer, [vote]);
      if (rejectedPhotoIds.length > 0) {
        throw createPhotoNotFoundError(vote.photoId);
      }
    },

    saveVoteBatch: (reviewer, votes) => saveVotes(reviewer, selectLatestPerPhoto(votes)),
  };
}
