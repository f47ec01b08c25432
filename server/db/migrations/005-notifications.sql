-- An event without a row uses its default rule. Exclusions are stored instead of recipients, so
-- that a role created later is a recipient by default.
CREATE TABLE notificationRules (
  event TEXT PRIMARY KEY,
  enabled INTEGER NOT NULL,
  push INTEGER NOT NULL,
  inApp INTEGER NOT NULL,
  email INTEGER NOT NULL,
  includesAdministrators INTEGER NOT NULL,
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
  -- With the in-app channel off, an unlisted row records that a burst has had its e-mail.
  isListed INTEGER NOT NULL DEFAULT 1,
  readAt TEXT,
  createdAt TEXT NOT NULL
) STRICT;
CREATE INDEX notificationsByUser ON notifications (userId, isListed, createdAt);
CREATE INDEX unreadNotifications ON notifications (userId, link, event, isListed)
  WHERE readAt IS NULL;

-- The undelivered parts of a notice to a large audience.
CREATE TABLE notificationBatches (
  seq INTEGER PRIMARY KEY,
  notice TEXT NOT NULL CHECK (json_valid(notice)),
  userIds TEXT NOT NULL CHECK (json_valid(userIds))
) STRICT;

CREATE TABLE deviceTokens (
  token TEXT PRIMARY KEY,
  userId TEXT NOT NULL REFERENCES users (id),
  platform TEXT NOT NULL,
  -- Null marks a token that the push gateway has yet to unregister.
  sessionHash TEXT REFERENCES sessions (tokenHash) ON DELETE SET NULL,
  isRegistered INTEGER NOT NULL DEFAULT 0
) STRICT;
CREATE INDEX deviceTokensByUser ON deviceTokens (userId);
CREATE INDEX deviceTokensBySession ON deviceTokens (sessionHash);
CREATE INDEX unregisteredDeviceTokens ON deviceTokens (isRegistered) WHERE isRegistered = 0;

-- The deadline is part of the key, so a record whose date changes gets a new reminder.
CREATE TABLE sentReminders (
  deadline TEXT NOT NULL,
  event TEXT NOT NULL,
  recordId TEXT NOT NULL,
  PRIMARY KEY (deadline, event, recordId)
) STRICT, WITHOUT ROWID;
