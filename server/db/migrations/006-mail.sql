-- A row is deleted when the SMTP server accepts its mail.
CREATE TABLE mailQueue (
  -- Never reused, because anonymizing can delete a row while its mail is being sent.
  seq INTEGER PRIMARY KEY AUTOINCREMENT,
  content TEXT NOT NULL CHECK (json_valid(content)),
  attemptCount INTEGER NOT NULL DEFAULT 0,
  nextAttemptAt TEXT NOT NULL,
  createdAt TEXT NOT NULL
) STRICT;
CREATE INDEX mailQueueByNextAttempt ON mailQueue (nextAttemptAt);
