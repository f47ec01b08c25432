-- An event without a row uses its default rule. Exclusions are stored instead of recipients, so
-- that a role created later is a recipient by default.
CREATE TABLE notificationRules (
  event TEXT PRIMARY KEY,
  enabled INTEGER NOT NULL,
  push INTEGER NOT NULL,
  inApp INTEGER NOT NULL,
  email INTEGER NOT NULL,
  excludedRoleIds TEXT NOT NULL CHECK (json_valid(excludedRoleIds))
) STRICT, WITHOUT ROWID;

CREATE TABLE notifications (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  userId TEXT NOT NULL REFERENCES users (id),
  event TEXT NOT NULL,
  title TEXT NOT NULL,
  body TEXT NOT NULL,
  link TEXT NOT NULL,
  readAt TEXT,
  createdAt TEXT NOT NULL
) STRICT;
CREATE INDEX notificationsByUser ON notifications (userId);
CREATE INDEX unreadNotifications ON notifications (userId, event, link) WHERE readAt IS NULL;
