import type { Decision, Photo } from '@/database/photoRepository';

export type VoteCounts = Pick<Photo, 'keepVoteCount' | 'skipVoteCount'>;

export type VoteClass = 'favorites' | 'split' | 'mostlySkipped' | 'needsVotes';

export function countVotes({ keepVoteCount, skipVoteCount }: VoteCounts): number {
  return keepVoteCount + skipVoteCount;
}

export function computeTally({ keepVoteCount, skipVoteCount }: VoteCounts): number {
  return keepVoteCount - skipVoteCount;
}

/** `reviewerCount` includes the reviewers who have joined and not voted. */
export function classifyVotes(counts: VoteCounts, reviewerCount: number): VoteClass {
  const voteCount = countVotes(counts);
  const requiredVoteCount = reviewerCount === 1 ? 1 : 2;
  if (voteCount < requiredVoteCount) {
    return 'needsVotes';
  }
  // Multiplication keeps the comparisons with two thirds and one third exact.
  if (3 * counts.keepVoteCount >= 2 * voteCount) {
    return 'favorites';
  }
  return 3 * counts.keepVoteCount <= voteCount ? 'mostlySkipped' : 'split';
}

export function isDisagreement(hostDecision: Decision, voteClass: VoteClass): boolean {
  return (
    (hostDecision === 'skip' && voteClass === 'favorites') ||
    (hostDecision === 'keep' && voteClass === 'mostlySkipped')
  );
}
