export const JOINED_REVIEW_TABLES = `
CREATE TABLE joined_reviews (
  share_id TEXT PRIMARY KEY,
  reviewer_id TEXT NOT NULL,
  display_name TEXT NOT NULL,
  updated_at INTEGER NOT NULL,
  last_sequence_number INTEGER NOT NULL,
  -- The ReviewerShare of the contract, as JSON.
  share TEXT NOT NULL,
  is_closed INTEGER NOT NULL DEFAULT 0,
  has_loaded INTEGER NOT NULL DEFAULT 0,
  state_version INTEGER NOT NULL DEFAULT 0,
  content_revision INTEGER NOT NULL DEFAULT 0,
  finished_round_number INTEGER NOT NULL DEFAULT 0,
  last_photo_id TEXT
) STRICT;

CREATE TABLE joined_photos (
  share_id TEXT NOT NULL REFERENCES joined_reviews (share_id) ON DELETE CASCADE,
  photo_id TEXT NOT NULL,
  order_index INTEGER NOT NULL,
  width INTEGER NOT NULL,
  height INTEGER NOT NULL,
  host_hint TEXT NOT NULL,
  ai_suggestion TEXT,
  ai_reason TEXT,
  PRIMARY KEY (share_id, photo_id)
) STRICT, WITHOUT ROWID;

CREATE INDEX joined_photos_by_order ON joined_photos (share_id, order_index);

-- Votes and notes do not reference joined_photos: they can arrive before their photo and outlive it.
CREATE TABLE joined_votes (
  share_id TEXT NOT NULL REFERENCES joined_reviews (share_id) ON DELETE CASCADE,
  photo_id TEXT NOT NULL,
  -- NULL for a retracted vote.
  value TEXT CHECK (value IN ('keep', 'skip')),
  round_number INTEGER NOT NULL,
  sequence_number INTEGER NOT NULL,
  PRIMARY KEY (share_id, photo_id)
) STRICT, WITHOUT ROWID;

CREATE TABLE joined_notes (
  share_id TEXT NOT NULL REFERENCES joined_reviews (share_id) ON DELETE CASCADE,
  note_id TEXT NOT NULL,
  photo_id TEXT NOT NULL,
  -- Both are NULL for the host's notes.
  author_id TEXT,
  author_name TEXT,
  -- NULL for a deleted note.
  text TEXT,
  created_at INTEGER NOT NULL,
  PRIMARY KEY (share_id, note_id)
) STRICT;

CREATE TABLE reviewer_outbox (
  -- Never reused, so that a late acknowledgement cannot delete the row that replaced its own.
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  share_id TEXT NOT NULL REFERENCES joined_reviews (share_id) ON DELETE CASCADE,
  operation TEXT NOT NULL CHECK (operation IN ('vote', 'create_note', 'delete_note', 'finish')),
  -- The id of the photo (vote), the note, or the share (finish).
  subject_id TEXT NOT NULL,
  is_rejected INTEGER NOT NULL DEFAULT 0,
  UNIQUE (share_id, subject_id)
) STRICT;
`;
