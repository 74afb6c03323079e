import {
  insertHistoryEvents,
  type HistoryEvent,
  type HistoryPayloads,
} from '@/database/historyEventRepository';
import type { CoreServices } from '@/services/core/coreServices';

export function createVoteEvent(
  photoId: string,
  at: number,
  changes: Partial<HistoryPayloads['vote']> = {},
): HistoryEvent {
  const reviewer = { reviewerId: 'zoe', reviewerName: 'Zoë' };
  return {
    type: 'vote',
    at,
    payload: { photoId, ...reviewer, value: 'keep', roundNumber: 1, ...changes },
  };
}

export function createExportEvent(at: number, photoCount = 4): HistoryEvent {
  return { type: 'export', at, payload: { format: 'csv', photoCount, omittedCount: 0 } };
}

export function recordEvents(
  { database }: CoreServices,
  projectId: string,
  events: HistoryEvent[],
) {
  return database.runTransaction((transaction) =>
    insertHistoryEvents(transaction, projectId, events),
  );
}
