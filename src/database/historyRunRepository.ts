import type { SqlValue } from '@/platform';

import type { SqlReader } from './database';
import type { HistoryEventType, HistoryPayloads } from './historyEventRepository';

/** The net effect of a run on a photo. `withdrawn` is a cleared decision or a retracted vote. */
export const RUN_OUTCOMES = ['keep', 'skip', 'undone', 'withdrawn'] as const;
export const RUN_THUMBNAIL_COUNT = 4;

export type RunOutcome = (typeof RUN_OUTCOMES)[number];

interface RunSummary {
  id: number;
  startedAt: number;
  photoCounts: Record<RunOutcome, number>;
  thumbnails: { assetId: string; outcome: RunOutcome }[];
}

/** `payload` is that of the run's first event. */
export type HistoryRun<Types extends HistoryEventType = HistoryEventType> = {
  [Type in Types]: RunSummary & { type: Type; payload: HistoryPayloads[Type] };
}[Types];

export interface HistoryScope {
  projectId: string;
  /** Null selects every type. */
  type: HistoryEventType | null;
}

export interface RunPhoto {
  photoId: string;
  outcome: RunOutcome;
  at: number;
  /** The photo's decision now or, in a run of votes, the reviewer's vote now. */
  currentValue: 'keep' | 'skip' | null;
}

const PHOTO_COUNT_FIELDS = RUN_OUTCOMES.map(
  (outcome) => `'${outcome}', (
    SELECT count(*) FROM history_run_photos WHERE run_id = runs.id AND outcome = '${outcome}')`,
).join(', ');

/** Kept photos come first, because `keep` is the first outcome alphabetically. */
const THUMBNAILS = `
  SELECT json_group_array(json_object('assetId', asset_id, 'outcome', outcome))
  FROM (
    SELECT asset_id, outcome FROM history_run_photos JOIN photos ON photos.id = photo_id
    WHERE run_id = runs.id ORDER BY outcome, last_event_id LIMIT ${RUN_THUMBNAIL_COUNT})`;

async function queryRuns(
  reader: SqlReader,
  clauses: string,
  parameters: SqlValue[],
): Promise<HistoryRun[]> {
  const rows = await reader.queryRows<{ run: string }>(
    `SELECT json_object(
       'id', runs.id, 'type', runs.type, 'startedAt', started_at,
       'payload', json(payload), 'photoCounts', json_object(${PHOTO_COUNT_FIELDS}),
       'thumbnails', json((${THUMBNAILS}))
     ) AS run
     FROM history_runs AS runs JOIN history_events USING (id)
     ${clauses}`,
    parameters,
  );
  return rows.map(({ run }) => JSON.parse(run) as HistoryRun);
}

/** Lists the runs that follow `previousRun`, newest first. */
export function listHistoryRuns(
  reader: SqlReader,
  { projectId, type }: HistoryScope,
  { limit, previousRun }: { limit: number; previousRun?: HistoryRun },
): Promise<HistoryRun[]> {
  const cursor = previousRun ?? { startedAt: Number.MAX_SAFE_INTEGER, id: 0 };
  return queryRuns(
    reader,
    `WHERE runs.project_id = ? AND runs.type = coalesce(?, runs.type)
       AND (started_at, runs.id) < (?, ?)
     ORDER BY started_at DESC, runs.id DESC LIMIT ?`,
    [projectId, type, cursor.startedAt, cursor.id, limit],
  );
}

export async function findHistoryRun(
  reader: SqlReader,
  projectId: string,
  runId: number,
): Promise<HistoryRun | null> {
  const [run] = await queryRuns(reader, 'WHERE runs.project_id = ? AND runs.id = ?', [
    projectId,
    runId,
  ]);
  return run ?? null;
}

export async function listRunPhotos(reader: SqlReader, runId: number): Promise<RunPhoto[]> {
  const [row] = await reader.queryRows<{ photos: string }>(
    `SELECT json_group_array(json_object(
       'photoId', photos.id, 'outcome', outcome, 'at', at,
       'currentValue', iif(type = 'vote', votes.value, nullif(decision, 'undecided'))
     ) ORDER BY last_event_id) AS photos
     FROM history_run_photos AS run_photos
     JOIN history_events ON history_events.id = last_event_id
     JOIN photos ON photos.id = run_photos.photo_id
     LEFT JOIN votes ON votes.photo_id = photos.id AND reviewer_id = payload ->> 'reviewerId'
     WHERE run_id = ?`,
    [runId],
  );
  return JSON.parse(row?.photos ?? '[]') as RunPhoto[];
}

/** Covers every project. Event ids are never reused, so the result changes with each insert. */
export async function findLatestEventId(reader: SqlReader): Promise<number | null> {
  const [row] = await reader.queryRows<{ id: number | null }>(
    'SELECT max(id) AS id FROM history_events',
  );
  return row?.id ?? null;
}
