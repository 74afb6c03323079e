export const EXPORT_TABLES = `
CREATE TABLE export_albums (
  project_id TEXT PRIMARY KEY REFERENCES projects (id) ON DELETE CASCADE,
  album_id TEXT NOT NULL UNIQUE
) STRICT;

CREATE TABLE export_album_photos (
  photo_id TEXT PRIMARY KEY REFERENCES photos (id) ON DELETE CASCADE
) STRICT;
`;
