import { randomUUID } from 'node:crypto';

import type { JoinResponse, ReviewerState, VoteValue } from '@shortroll/contract';

export type ApiReviewer = Awaited<ReturnType<typeof joinAsReviewer>>;

/** A reviewer without an app, who calls the API directly. A refused request throws its error code. */
export async function joinAsReviewer(
  apiUrl: string,
  code: string,
  { displayName = 'Zoë', joinSecret = String(randomUUID()) } = {},
) {
  async function sendRequest(method: string, path: string, body?: unknown, token?: string) {
    const response = await fetch(`${apiUrl}${path}`, {
      method,
      headers: {
        ...(body === undefined ? {} : { 'Content-Type': 'application/json' }),
        ...(token === undefined ? {} : { Authorization: `Bearer ${token}` }),
      },
      body: JSON.stringify(body),
    });
    const responseBody = response.status === 204 ? null : await response.json();
    if (!response.ok) {
      throw new Error(`${method} ${path} failed with code ${responseBody.code}`);
    }
    return responseBody;
  }

  const joinBody = { code, displayName, joinSecret };
  const membership: JoinResponse = await sendRequest('POST', '/shares/join', joinBody);
  let sequenceNumber = membership.lastSequenceNumber;

  function sendShareRequest(method: string, path: string, body?: unknown) {
    return sendRequest(
      method,
      `/shares/${membership.shareId}${path}`,
      body,
      membership.deviceToken,
    );
  }

  return {
    id: membership.reviewerId,
    joinSecret,
    /** Takes at most `MAX_VOTES_PER_BATCH` photos. A null `value` retracts the votes. */
    async castVotes(photoIds: readonly string[], value: VoteValue | null) {
      const votes = photoIds.map((photoId) => ({
        photoId,
        value,
        sequenceNumber: ++sequenceNumber,
      }));
      await sendShareRequest('POST', '/votes', { votes });
    },
    async addNote(photoId: string, text: string): Promise<string> {
      return (await sendShareRequest('POST', '/notes', { photoId, text })).id;
    },
    deleteNote: (noteId: string) =>
      sendRequest('DELETE', `/notes/${noteId}`, undefined, membership.deviceToken),
    finishRound: (roundNumber = 1) => sendShareRequest('POST', '/finish', { roundNumber }),
    fetchState: (): Promise<ReviewerState> => sendShareRequest('GET', '/state'),
  };
}
