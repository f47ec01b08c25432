CREATE TABLE newsItems (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  projectId TEXT NOT NULL REFERENCES projects (id),
  authorId TEXT NOT NULL REFERENCES users (id),
  imageKey TEXT REFERENCES files (fileKey),
  publishedAt TEXT NOT NULL,
  title TEXT NOT NULL,
  body TEXT NOT NULL
) STRICT;
CREATE INDEX newsItemsByProject ON newsItems (projectId);
