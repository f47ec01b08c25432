CREATE TABLE manuals (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  projectId TEXT NOT NULL REFERENCES projects (id),
  title TEXT NOT NULL,
  sortKey TEXT NOT NULL,
  fileKey TEXT NOT NULL REFERENCES files (fileKey),
  uploadedAt TEXT NOT NULL
) STRICT;
CREATE INDEX manualsByProject ON manuals (projectId, sortKey);
CREATE INDEX manualsByFile ON manuals (fileKey);
