export const HINT_TABLES = `
-- The hint that screens show: the cloud's where there is one, otherwise the device's.
CREATE TABLE hints (
  photo_id TEXT PRIMARY KEY REFERENCES photos (id) ON DELETE CASCADE,
  source TEXT NOT NULL CHECK (source IN ('device', 'cloud')),
  blur_score REAL NOT NULL,
  face_count INTEGER NOT NULL,
  similar_group TEXT,
  similar_group_size INTEGER NOT NULL DEFAULT 0,
  suggestion TEXT NOT NULL CHECK (suggestion IN ('keep', 'skip', 'none')),
  reason TEXT,
  created_at INTEGER NOT NULL
) STRICT;
`;
