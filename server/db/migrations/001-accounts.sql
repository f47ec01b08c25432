CREATE TABLE roles (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL UNIQUE COLLATE NOCASE,
  systemKey TEXT UNIQUE,
  permissions TEXT NOT NULL CHECK (json_valid(permissions)),
  isStaff INTEGER NOT NULL
) STRICT;

CREATE TABLE departments (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL UNIQUE COLLATE NOCASE
) STRICT;

CREATE TABLE positions (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL COLLATE NOCASE,
  departmentId TEXT NOT NULL REFERENCES departments (id),
  UNIQUE (departmentId, name)
) STRICT;

CREATE TABLE users (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  -- Null until the first sign-in.
  authSubject TEXT,
  email TEXT NOT NULL UNIQUE,
  fullName TEXT NOT NULL,
  sortKey TEXT NOT NULL,
  roleId TEXT NOT NULL REFERENCES roles (id),
  departmentId TEXT REFERENCES departments (id),
  positionId TEXT REFERENCES positions (id),
  repUserId TEXT REFERENCES users (id),
  active INTEGER NOT NULL DEFAULT 1,
  language TEXT,
  invitedAt TEXT,
  createdAt TEXT NOT NULL
) STRICT;
CREATE INDEX usersByName ON users (sortKey);
CREATE INDEX usersByRole ON users (roleId, sortKey);
CREATE INDEX usersByRepresentative ON users (repUserId, sortKey);

-- A search scans these words or looks them up in userSearch. See server/db/search.js.
CREATE TABLE userWords (
  seq INTEGER PRIMARY KEY,
  fullName TEXT NOT NULL,
  email TEXT NOT NULL
) STRICT;
CREATE VIRTUAL TABLE userSearch USING fts5 (
  fullName, email,
  content = '', contentless_delete = 1, tokenize = 'ascii'
);
CREATE TRIGGER indexUserWords AFTER INSERT ON userWords BEGIN
  REPLACE INTO userSearch (rowid, fullName, email) VALUES (new.seq, new.fullName, new.email);
END;
CREATE TRIGGER indexInsertedUser AFTER INSERT ON users BEGIN
  INSERT INTO userWords
  VALUES (new.seq, formatStoredWords(new.fullName), formatStoredWords(new.email));
END;
CREATE TRIGGER indexUpdatedUser AFTER UPDATE OF fullName, email ON users
WHEN new.fullName <> old.fullName OR new.email <> old.email BEGIN
  REPLACE INTO userWords
  VALUES (new.seq, formatStoredWords(new.fullName), formatStoredWords(new.email));
END;

CREATE TABLE sessions (
  tokenHash TEXT PRIMARY KEY,
  userId TEXT NOT NULL REFERENCES users (id),
  lastUsedAt TEXT NOT NULL
) STRICT, WITHOUT ROWID;
CREATE INDEX sessionsByUser ON sessions (userId);

-- One row per mailed code. Rows outlive their code by a day, because the rate limits count them.
CREATE TABLE signIns (
  seq INTEGER PRIMARY KEY,
  codeChallenge TEXT NOT NULL,
  email TEXT NOT NULL,
  networkAddress TEXT NOT NULL,
  codeHash TEXT,
  failedAttempts INTEGER NOT NULL DEFAULT 0,
  grantHash TEXT UNIQUE,
  grantedAt TEXT,
  createdAt TEXT NOT NULL
) STRICT;
CREATE INDEX signInsByChallenge ON signIns (codeChallenge);
CREATE INDEX signInsByEmail ON signIns (email, createdAt);
CREATE INDEX signInsByNetworkAddress ON signIns (networkAddress, createdAt);
