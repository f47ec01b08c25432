-- A completed request stays, as the mark of an anonymized user.
CREATE TABLE deletionRequests (
  userId TEXT PRIMARY KEY REFERENCES users (id),
  requestedAt TEXT NOT NULL,
  completedAt TEXT
) STRICT, WITHOUT ROWID;
