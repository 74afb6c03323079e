export const JOINED_REVIEW_TABLES = `
CREATE TABLE joined_reviews (
  share_id TEXT PRIMARY KEY,
  title TEXT NOT NULL
) STRICT;
`;
