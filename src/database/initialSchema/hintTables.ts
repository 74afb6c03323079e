export const HINT_TABLES = `
-- The outcome of analysing one photo with one source.
CREATE TABLE photo_analyses (
  photo_id TEXT NOT NULL REFERENCES photos (id) ON DELETE CASCADE,
  source TEXT NOT NULL CHECK (source IN ('device', 'cloud')),
  measurements TEXT,
  not_checked_cause TEXT,
  CHECK ((measurements IS NULL) != (not_checked_cause IS NULL)),
  PRIMARY KEY (photo_id, source)
) STRICT, WITHOUT ROWID;

-- Derived from photo_analyses: from the cloud's measurements where they exist, else the device's.
CREATE TABLE hints (
  photo_id TEXT PRIMARY KEY REFERENCES photos (id) ON DELETE CASCADE,
  source TEXT NOT NULL CHECK (source IN ('device', 'cloud')),
  blur_score REAL NOT NULL,
  face_count INTEGER NOT NULL,
  similar_group TEXT,
  similar_group_size INTEGER NOT NULL DEFAULT 0,
  rank_in_group INTEGER,
  suggestion TEXT NOT NULL CHECK (suggestion IN ('keep', 'skip', 'none')),
  reason TEXT,
  created_at INTEGER NOT NULL
) STRICT;

-- A row exists until its run ends or is stopped, so that a restart resumes the run.
CREATE TABLE analysis_runs (
  project_id TEXT NOT NULL REFERENCES projects (id) ON DELETE CASCADE,
  source TEXT NOT NULL CHECK (source IN ('device', 'cloud')),
  measured_count INTEGER NOT NULL DEFAULT 0,
  -- Launches since the run last stored an outcome.
  resume_count INTEGER NOT NULL DEFAULT 0,
  PRIMARY KEY (project_id, source)
) STRICT, WITHOUT ROWID;

-- The unfinished parts of a cloud analysis. Each is one run on the server, with the same id.
CREATE TABLE cloud_batches (
  id TEXT PRIMARY KEY,
  -- NULL after the project's deletion, which queues a cancellation as is_stopped does.
  project_id TEXT REFERENCES projects (id) ON DELETE SET NULL,
  photo_ids TEXT NOT NULL,
  -- Those of photo_ids whose upload the host consented to.
  upload_photo_ids TEXT NOT NULL,
  is_submitted INTEGER NOT NULL DEFAULT 0,
  is_stopped INTEGER NOT NULL DEFAULT 0
) STRICT;
`;
