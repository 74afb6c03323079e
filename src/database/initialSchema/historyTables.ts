export const HISTORY_TABLES = `
CREATE TABLE history_events (
  id INTEGER PRIMARY KEY,
  project_id TEXT NOT NULL REFERENCES projects (id) ON DELETE CASCADE,
  type TEXT NOT NULL CHECK (type IN ('decision', 'vote', 'ai_run', 'export')),
  payload TEXT NOT NULL,
  at INTEGER NOT NULL
) STRICT;

CREATE INDEX history_events_by_time ON history_events (project_id, at);
`;
