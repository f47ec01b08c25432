-- A completed request stays, as the mark of an anonymized user.
CREATE TABLE deletionRequests (
  userId TEXT PRIMARY KEY REFERENCES users (id),
  requestedAt TEXT NOT NULL,
  completedAt TEXT,
  -- 1 once the search indexes have been merged, which drops the user's former terms.
  isPurged INTEGER NOT NULL DEFAULT 0
) STRICT, WITHOUT ROWID;
