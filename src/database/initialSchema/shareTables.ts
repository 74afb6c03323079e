export const SHARE_TABLES = `
CREATE TABLE shares (
  id TEXT PRIMARY KEY,
  project_id TEXT NOT NULL UNIQUE REFERENCES projects (id) ON DELETE CASCADE,
  host_user_id TEXT NOT NULL,
  status TEXT NOT NULL CHECK (status IN ('uploading', 'active', 'revoked', 'expired')),
  expires_at INTEGER NOT NULL,
  host_email TEXT NOT NULL DEFAULT '',
  -- Both are NULL until the server has confirmed the share.
  code TEXT,
  link TEXT,
  show_ai INTEGER NOT NULL DEFAULT 0,
  was_activated INTEGER NOT NULL DEFAULT 0,
  round_number INTEGER NOT NULL DEFAULT 1,
  round_photo_ids TEXT NOT NULL DEFAULT '[]',
  shortlist_photo_ids TEXT NOT NULL DEFAULT 'null',
  state_version INTEGER NOT NULL DEFAULT 0,
  -- The server's title, showAi and manifest are stale while these two differ.
  manifest_revision INTEGER NOT NULL DEFAULT 0,
  synced_manifest_revision INTEGER NOT NULL DEFAULT 0
) STRICT;

CREATE TABLE shared_photos (
  photo_id TEXT PRIMARY KEY REFERENCES photos (id) ON DELETE CASCADE,
  project_id TEXT NOT NULL REFERENCES shares (project_id) ON DELETE CASCADE,
  status TEXT NOT NULL CHECK (status IN ('pending', 'uploaded', 'unreadable'))
) STRICT, WITHOUT ROWID;

CREATE INDEX shared_photos_by_status ON shared_photos (project_id, status);

CREATE TABLE share_deletions (
  share_id TEXT PRIMARY KEY,
  host_user_id TEXT NOT NULL,
  expires_at INTEGER NOT NULL
) STRICT;

CREATE TABLE host_note_outbox (
  note_id TEXT PRIMARY KEY,
  project_id TEXT NOT NULL REFERENCES shares (project_id) ON DELETE CASCADE,
  operation TEXT NOT NULL CHECK (operation IN ('create', 'delete')),
  is_rejected INTEGER NOT NULL DEFAULT 0
) STRICT;

CREATE TABLE reviewers (
  id TEXT PRIMARY KEY,
  project_id TEXT NOT NULL REFERENCES projects (id) ON DELETE CASCADE,
  display_name TEXT NOT NULL,
  joined_at INTEGER NOT NULL,
  finished_round_number INTEGER,
  -- NULL unless the reviewer has finished the current round.
  finished_at INTEGER
) STRICT;

CREATE INDEX reviewers_by_project ON reviewers (project_id);

CREATE TABLE votes (
  photo_id TEXT NOT NULL REFERENCES photos (id) ON DELETE CASCADE,
  reviewer_id TEXT NOT NULL REFERENCES reviewers (id) ON DELETE CASCADE,
  value TEXT NOT NULL CHECK (value IN ('keep', 'skip')),
  round_number INTEGER NOT NULL,
  updated_at INTEGER NOT NULL,
  PRIMARY KEY (photo_id, reviewer_id)
) STRICT, WITHOUT ROWID;

CREATE INDEX votes_by_reviewer ON votes (reviewer_id);

CREATE TABLE notes (
  id TEXT PRIMARY KEY,
  photo_id TEXT NOT NULL REFERENCES photos (id) ON DELETE CASCADE,
  -- NULL for the host's own notes.
  reviewer_id TEXT REFERENCES reviewers (id) ON DELETE CASCADE,
  text TEXT NOT NULL,
  created_at INTEGER NOT NULL
) STRICT;

CREATE INDEX notes_by_photo ON notes (photo_id, created_at);

-- Also fires for the cascade from projects, so the deletion is queued in the same transaction.
CREATE TRIGGER queue_share_deletion AFTER DELETE ON shares BEGIN
  INSERT INTO share_deletions (share_id, host_user_id, expires_at)
  VALUES (OLD.id, OLD.host_user_id, OLD.expires_at);
END;

CREATE TRIGGER revise_manifest_for_title AFTER UPDATE OF title ON projects BEGIN
  UPDATE shares SET manifest_revision = manifest_revision + 1 WHERE project_id = NEW.id;
END;

CREATE TRIGGER revise_manifest_for_photo
AFTER UPDATE OF sort_index, scene_index, host_hint ON photos BEGIN
  UPDATE shares SET manifest_revision = manifest_revision + 1 WHERE project_id = NEW.project_id;
END;

CREATE TRIGGER revise_manifest_for_inserted_hint AFTER INSERT ON hints BEGIN
  UPDATE shares SET manifest_revision = manifest_revision + 1
  WHERE show_ai AND project_id = (SELECT project_id FROM photos WHERE id = NEW.photo_id);
END;

CREATE TRIGGER revise_manifest_for_updated_hint AFTER UPDATE OF suggestion, reason ON hints BEGIN
  UPDATE shares SET manifest_revision = manifest_revision + 1
  WHERE show_ai AND project_id = (SELECT project_id FROM photos WHERE id = NEW.photo_id);
END;

CREATE TRIGGER count_inserted_vote AFTER INSERT ON votes BEGIN
  UPDATE photos SET
    keep_vote_count = keep_vote_count + (NEW.value = 'keep'),
    skip_vote_count = skip_vote_count + (NEW.value = 'skip')
  WHERE id = NEW.photo_id;
END;

CREATE TRIGGER count_updated_vote AFTER UPDATE OF value ON votes BEGIN
  UPDATE photos SET
    keep_vote_count = keep_vote_count + (NEW.value = 'keep') - (OLD.value = 'keep'),
    skip_vote_count = skip_vote_count + (NEW.value = 'skip') - (OLD.value = 'skip')
  WHERE id = NEW.photo_id;
END;

CREATE TRIGGER count_deleted_vote AFTER DELETE ON votes BEGIN
  UPDATE photos SET
    keep_vote_count = keep_vote_count - (OLD.value = 'keep'),
    skip_vote_count = skip_vote_count - (OLD.value = 'skip')
  WHERE id = OLD.photo_id;
END;

CREATE TRIGGER count_inserted_note AFTER INSERT ON notes BEGIN
  UPDATE photos SET note_count = note_count + 1 WHERE id = NEW.photo_id;
END;

CREATE TRIGGER count_deleted_note AFTER DELETE ON notes BEGIN
  UPDATE photos SET note_count = note_count - 1 WHERE id = OLD.photo_id;
END;
`;
