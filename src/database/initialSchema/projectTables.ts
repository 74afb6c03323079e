export const PROJECT_TABLES = `
CREATE TABLE projects (
  id TEXT PRIMARY KEY,
  title TEXT NOT NULL,
  created_at INTEGER NOT NULL,
  updated_at INTEGER NOT NULL,
  -- An id and not an index, because adding photos shifts the indexes.
  last_photo_id TEXT,
  target_count INTEGER
) STRICT;

CREATE TABLE photos (
  id TEXT PRIMARY KEY,
  project_id TEXT NOT NULL REFERENCES projects (id) ON DELETE CASCADE,
  asset_id TEXT NOT NULL,
  filename TEXT NOT NULL,
  taken_at INTEGER,
  width INTEGER NOT NULL,
  height INTEGER NOT NULL,
  sort_index INTEGER NOT NULL,
  scene_index INTEGER NOT NULL,
  decision TEXT NOT NULL DEFAULT 'undecided' CHECK (decision IN ('undecided', 'keep', 'skip')),
  decided_at INTEGER,
  host_hint TEXT NOT NULL DEFAULT '',
  -- Maintained by the triggers on votes and notes.
  keep_vote_count INTEGER NOT NULL DEFAULT 0,
  skip_vote_count INTEGER NOT NULL DEFAULT 0,
  note_count INTEGER NOT NULL DEFAULT 0,
  UNIQUE (project_id, asset_id)
) STRICT;

CREATE INDEX photos_by_order ON photos (project_id, sort_index);
CREATE INDEX photos_by_decision ON photos (project_id, decision, sort_index);
`;
