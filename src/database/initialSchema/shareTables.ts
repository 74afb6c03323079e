export const SHARE_TABLES = `
CREATE TABLE shares (
  id TEXT PRIMARY KEY,
  project_id TEXT NOT NULL UNIQUE REFERENCES projects (id) ON DELETE CASCADE,
  host_user_id TEXT NOT NULL,
  status TEXT NOT NULL CHECK (status IN ('uploading', 'active', 'revoked', 'expired')),
  expires_at INTEGER NOT NULL
) STRICT;

CREATE TABLE reviewers (
  id TEXT PRIMARY KEY,
  project_id TEXT NOT NULL REFERENCES projects (id) ON DELETE CASCADE,
  display_name TEXT NOT NULL,
  joined_at INTEGER NOT NULL,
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
