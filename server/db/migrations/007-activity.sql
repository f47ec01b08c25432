-- Append-only. Names are copied in, so that an entry survives a rename or a deletion.
CREATE TABLE activityLog (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  -- Null for a change made with `npm run admin`.
  actorId TEXT REFERENCES users (id),
  category TEXT NOT NULL,
  action TEXT NOT NULL,
  subjectId TEXT,
  subjectName TEXT,
  at TEXT NOT NULL,
  details TEXT NOT NULL CHECK (json_valid(details))
) STRICT;
CREATE INDEX activityByTime ON activityLog (at);
CREATE INDEX activityByActor ON activityLog (actorId, at);
CREATE INDEX activityByCategory ON activityLog (category, at);
CREATE INDEX activityBySubject ON activityLog (subjectId, at);
