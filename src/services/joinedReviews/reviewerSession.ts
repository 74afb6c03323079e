import type { VoteValue } from '@shortroll/contract';

import type { Database, SqlReader } from '@/database/database';
import { listJoinedNotes } from '@/database/joinedNoteRepository';
import { listJoinedPhotos } from '@/database/joinedPhotoRepository';
import { updateLastJoinedPhotoId, type JoinedReview } from '@/database/joinedReviewRepository';
import { listOwnVotes, type OwnVote } from '@/database/joinedVoteRepository';
import {
  createPagerPosition,
  createReviewerStore,
  mergeStoredReview,
  type ReviewContent,
  type ReviewerStore,
} from '@/store/reviewerStore';

import type { ReviewerEdits } from './reviewerEdits';

/** The state that the screens of one open review share. */
export interface ReviewerSession {
  shareId: string;
  store: ReviewerStore;
  /** This and `undoLastVote` update `store` at once. A failed write is reverted, and rejects. */
  castVote: (photoId: string, value: VoteValue) => Promise<void>;
  undoLastVote: () => Promise<void>;
  showPhoto: (photoId: string | null) => void;
  showRound: (roundNumber: number) => void;
  /** Finishes the listed round and shows the overview. */
  finishRound: () => Promise<void>;
  /** Applies a newer row, and reloads the content when its `contentRevision` has changed. */
  updateReview: (review: JoinedReview) => Promise<void>;
}

export interface SessionDependencies {
  database: Database;
  joinedReviews: ReviewerEdits;
}

async function loadContent(reader: SqlReader, shareId: string): Promise<ReviewContent> {
  const photos = await listJoinedPhotos(reader, shareId);
  const votes = await listOwnVotes(reader, shareId);
  return {
    photosById: new Map(photos.map((photo) => [photo.photoId, photo])),
    votesByPhotoId: new Map(votes.map((vote) => [vote.photoId, vote])),
    notes: await listJoinedNotes(reader, shareId),
  };
}

export async function createReviewerSession(
  { database, joinedReviews }: SessionDependencies,
  initialReview: JoinedReview,
): Promise<ReviewerSession> {
  const shareId = initialReview.id;
  const store = createReviewerStore({
    ...(await loadContent(database, shareId)),
    review: initialReview,
  });
  // These take precedence over a reload, which may have read SQLite before their writes.
  const sessionVotes = new Map<string, OwnVote>();

  async function reloadContent(review: JoinedReview): Promise<void> {
    const content = await loadContent(database, shareId);
    const votesByPhotoId = new Map([...content.votesByPhotoId, ...sessionVotes]);
    store.setState((state) => mergeStoredReview(state, { ...content, votesByPhotoId, review }));
  }

  async function saveVote(vote: OwnVote): Promise<void> {
    const votesByPhotoId = new Map(store.getState().votesByPhotoId).set(vote.photoId, vote);
    store.setState({ votesByPhotoId });
    sessionVotes.set(vote.photoId, vote);
    try {
      await joinedReviews.saveVote(shareId, vote);
    } catch (error) {
      if (sessionVotes.get(vote.photoId) === vote) {
        sessionVotes.delete(vote.photoId);
        await reloadContent(store.getState().review);
      }
      throw error;
    }
  }

  function showPhoto(photoId: string | null): void {
    store.setState({ currentPhotoId: photoId, isOverviewShown: false });
    if (photoId !== null) {
      database
        .runTransaction((transaction) => updateLastJoinedPhotoId(transaction, shareId, photoId))
        // The next move writes the position again, and a failed vote is reported separately.
        .catch(() => undefined);
    }
  }

  return {
    shareId,
    store,
    showPhoto,

    castVote(photoId, value) {
      const { review, votesByPhotoId, undoStack } = store.getState();
      const { roundNumber } = review;
      const previousVote = votesByPhotoId.get(photoId) ?? { photoId, value: null, roundNumber };
      store.setState({ undoStack: [...undoStack, previousVote] });
      return saveVote({ photoId, value, roundNumber });
    },

    async undoLastVote() {
      const { undoStack } = store.getState();
      const previousVote = undoStack.at(-1);
      if (previousVote) {
        store.setState({ undoStack: undoStack.slice(0, -1) });
        showPhoto(previousVote.photoId);
        await saveVote(previousVote);
      }
    },

    showRound(roundNumber) {
      const position = createPagerPosition(store.getState(), roundNumber);
      store.setState({ ...position, isOverviewShown: false, undoStack: [] });
    },

    async finishRound() {
      const { listedRoundNumber } = store.getState();
      await joinedReviews.finishRound(shareId, listedRoundNumber);
      const { review } = store.getState();
      const finishedRoundNumber = Math.max(review.finishedRoundNumber, listedRoundNumber);
      store.setState({ review: { ...review, finishedRoundNumber }, isOverviewShown: true });
    },

    async updateReview(review) {
      if (review.contentRevision === store.getState().review.contentRevision) {
        store.setState({ review });
      } else {
        await reloadContent(review);
      }
    },
  };
}
