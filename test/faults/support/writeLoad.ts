import { randomUUID } from 'node:crypto';

import { expect } from 'vitest';

import { runInParallel } from '../../../server/test/support/apiClient';
import {
  createTestShare,
  joinTestShare,
  type TestReviewer,
} from '../../../server/test/support/testShares';
import type { Cluster } from './cluster';

const REVIEWER_COUNT = 8;
const PHOTO_COUNT = 12;
/** A quarter of the writes, so that the fault occurs while every reviewer is writing. */
const WRITE_COUNT_BEFORE_FAULT = (REVIEWER_COUNT * PHOTO_COUNT * 2) / 4;

/**
 * Each reviewer writes a vote and a note on each photo through both API processes, and
 * `injectFault` runs in the middle. Like the app, a reviewer repeats a write until it is
 * acknowledged and never afterwards.
 */
export async function runWriteLoad(cluster: Cluster, injectFault: () => Promise<unknown>) {
  const share = await createTestShare(cluster, { photoCount: PHOTO_COUNT });
  const reviewers = await runInParallel(REVIEWER_COUNT, () => joinTestShare(cluster, share));
  const acknowledgedWrites: string[] = [];
  const failureOutcomes = new Set<string>();
  let fault: Promise<unknown> | undefined;

  async function tryWrite(token: string, method: string, path: string, body: object) {
    const response = await cluster
      .sendBalancedRequest(method, `/shares/${share.id}${path}`, { token, body })
      .catch(() => null);
    if (response && response.status < 300) {
      return true;
    }
    failureOutcomes.add(response?.outcome ?? 'network error');
    return false;
  }

  function recordWrite(description: string) {
    acknowledgedWrites.push(description);
    if (acknowledgedWrites.length === WRITE_COUNT_BEFORE_FAULT) {
      fault = injectFault();
    }
  }

  async function reviewPhotos({ token, reviewerId }: TestReviewer) {
    for (const [photoIndex, photoId] of share.photoIds.entries()) {
      const vote = { value: 'keep', sequenceNumber: photoIndex + 1 };
      await expect.poll(() => tryWrite(token, 'PUT', `/votes/${photoId}`, vote)).toBe(true);
      recordWrite(`vote ${reviewerId} ${photoId}`);

      const note = { id: randomUUID(), photoId, text: 'Lovely' };
      await expect.poll(() => tryWrite(token, 'POST', '/notes', note)).toBe(true);
      recordWrite(`note ${note.id}`);
    }
  }

  await Promise.all(reviewers.map(reviewPhotos));
  await fault;
  const { votes, notes } = await share.getState();
  const storedWrites = [
    ...votes.map((vote) => `vote ${vote.reviewerId} ${vote.photoId}`),
    ...notes.map((note) => `note ${note.id}`),
  ];
  return {
    acknowledgedWrites: acknowledgedWrites.sort(),
    storedWrites: storedWrites.sort(),
    failureOutcomes: [...failureOutcomes],
  };
}
