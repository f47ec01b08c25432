CREATE TABLE files (
  fileKey TEXT PRIMARY KEY,
  uploaderId TEXT NOT NULL REFERENCES users (id),
  name TEXT NOT NULL,
  mime TEXT NOT NULL,
  bytes INTEGER NOT NULL,
  -- Set only for a video with a poster, which is stored as its thumbnail.
  durationSeconds INTEGER,
  createdAt TEXT NOT NULL
) STRICT;
CREATE INDEX filesByUploader ON files (uploaderId, createdAt);

-- Every use of a file has a row here. Read access to a file follows from these rows.
CREATE TABLE attachments (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL,
  ownerType TEXT NOT NULL,
  ownerId TEXT NOT NULL,
  fileKey TEXT NOT NULL REFERENCES files (fileKey)
) STRICT;
CREATE INDEX attachmentsByOwner ON attachments (ownerId, ownerType);
CREATE INDEX attachmentsByFile ON attachments (fileKey);
