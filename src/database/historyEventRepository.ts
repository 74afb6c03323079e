import type { SqlTransaction } from './database';
import type { Decision } from './photoRepository';

export interface HistoryPayloads {
  decision: { photoId: string; decision: Decision; isUndo: boolean };
  vote: {
    photoId: string;
    reviewerId: string;
    reviewerName: string;
    /** Null for a retraction. */
    value: 'keep' | 'skip' | null;
    roundNumber: number;
  };
  ai_run: {
    source: 'device' | 'cloud';
    photoCount: number;
    blurryCount: number;
    similarGroupCount: number;
  };
  export: { format: 'album' | 'csv' | 'zip'; photoCount: number; omittedCount: number };
}

export type HistoryEventType = keyof HistoryPayloads;

export type HistoryEvent = {
  [Type in HistoryEventType]: { type: Type; payload: HistoryPayloads[Type]; at: number };
}[HistoryEventType];

/** Inserts in time order, because an event can only extend the latest run of its actor. */
export async function insertHistoryEvents(
  transaction: SqlTransaction,
  projectId: string,
  events: readonly HistoryEvent[],
): Promise<void> {
  await transaction.runStatement(
    `INSERT INTO history_events (project_id, type, payload, at)
     SELECT ?, value ->> 'type', value -> 'payload', value ->> 'at' FROM json_each(?)
     ORDER BY value ->> 'at', key`,
    [projectId, JSON.stringify(events)],
  );
}
