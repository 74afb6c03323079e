import { millisecondsInMinute } from 'date-fns/constants';

const MAX_RUN_GAP_MS = 30 * millisecondsInMinute;

const LATEST_RUN_ID = `(
  SELECT max(id) FROM history_runs WHERE project_id = NEW.project_id AND actor_key = NEW.actor_key)`;

/**
 * `history_events` is the append-only log. A trigger collapses it into runs, so that the cost of
 * reading a page of History does not depend on the number of events.
 */
export const HISTORY_TABLES = `
CREATE TABLE history_events (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  project_id TEXT NOT NULL REFERENCES projects (id) ON DELETE CASCADE,
  type TEXT NOT NULL CHECK (type IN ('decision', 'vote', 'ai_run', 'export')),
  payload TEXT NOT NULL,
  at INTEGER NOT NULL,
  actor_key TEXT AS (
    iif(type = 'vote', (payload ->> 'reviewerId') || ':' || (payload ->> 'roundNumber'), 'host'))
) STRICT;

CREATE INDEX history_events_by_project ON history_events (project_id);

CREATE TABLE history_runs (
  -- The id of the run's first event.
  id INTEGER PRIMARY KEY,
  project_id TEXT NOT NULL REFERENCES projects (id) ON DELETE CASCADE,
  actor_key TEXT NOT NULL,
  type TEXT NOT NULL,
  started_at INTEGER NOT NULL,
  ended_at INTEGER NOT NULL
) STRICT;

CREATE INDEX history_runs_by_actor ON history_runs (project_id, actor_key);
CREATE INDEX history_runs_by_time ON history_runs (project_id, started_at);

CREATE TABLE history_run_photos (
  run_id INTEGER NOT NULL REFERENCES history_runs (id) ON DELETE CASCADE,
  photo_id TEXT NOT NULL,
  last_event_id INTEGER NOT NULL,
  value TEXT,
  -- The number of the run's changes to this photo that no undo has reversed.
  change_count INTEGER NOT NULL,
  outcome TEXT AS (
    CASE WHEN change_count = 0 THEN 'undone' WHEN value IN ('keep', 'skip') THEN value
    ELSE 'withdrawn' END) STORED,
  PRIMARY KEY (run_id, photo_id)
) STRICT, WITHOUT ROWID;

CREATE INDEX history_run_photos_by_outcome ON history_run_photos (run_id, outcome, last_event_id);

CREATE TRIGGER add_event_to_run AFTER INSERT ON history_events BEGIN
  INSERT INTO history_runs (id, project_id, actor_key, type, started_at, ended_at)
  SELECT NEW.id, NEW.project_id, NEW.actor_key, NEW.type, NEW.at, NEW.at
  WHERE NEW.type IN ('ai_run', 'export') OR NOT EXISTS (
    SELECT 1 FROM history_runs WHERE id = ${LATEST_RUN_ID} AND type = NEW.type
      AND NEW.at BETWEEN started_at - ${MAX_RUN_GAP_MS} AND ended_at + ${MAX_RUN_GAP_MS});

  UPDATE history_runs SET started_at = min(started_at, NEW.at), ended_at = max(ended_at, NEW.at)
  WHERE id = ${LATEST_RUN_ID};

  INSERT INTO history_run_photos (run_id, photo_id, last_event_id, value, change_count)
  SELECT ${LATEST_RUN_ID}, NEW.payload ->> 'photoId', NEW.id,
    coalesce(NEW.payload ->> 'decision', NEW.payload ->> 'value'),
    iif(NEW.payload ->> 'isUndo', 0, 1)
  WHERE NEW.type IN ('decision', 'vote')
  ON CONFLICT DO UPDATE SET
    last_event_id = excluded.last_event_id, value = excluded.value,
    change_count = max(change_count + iif(NEW.payload ->> 'isUndo', -1, 1), 0);
END;
`;
