CREATE TABLE caseCounters (
  prefix TEXT NOT NULL,
  year INTEGER NOT NULL,
  lastSequence INTEGER NOT NULL,
  PRIMARY KEY (prefix, year)
) STRICT, WITHOUT ROWID;

CREATE TABLE cases (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  number TEXT NOT NULL UNIQUE,
  type TEXT NOT NULL,
  status TEXT NOT NULL DEFAULT 'open',
  active INTEGER NOT NULL AS (status IN ('open', 'in_review', 'in_progress')) STORED,
  unitId TEXT NOT NULL REFERENCES units (id),
  clientId TEXT NOT NULL REFERENCES users (id),
  authorId TEXT NOT NULL REFERENCES users (id),
  assigneeId TEXT REFERENCES users (id),
  -- Copies of units.projectId and users.repUserId, so that each tie is one index range.
  projectId TEXT NOT NULL REFERENCES projects (id),
  repUserId TEXT,
  dueAt TEXT NOT NULL,
  createdAt TEXT NOT NULL,
  resolvedAt TEXT,
  resolutionDays REAL AS (julianday(resolvedAt) - julianday(createdAt)) STORED,
  reopened INTEGER NOT NULL DEFAULT 0,
  rating INTEGER CHECK (rating BETWEEN 1 AND 5),
  urgent INTEGER NOT NULL DEFAULT 0,
  -- Ascends like dueAt, because a keyset cursor compares all its columns in one direction.
  priority INTEGER NOT NULL AS (NOT urgent) STORED,
  location TEXT,
  category TEXT,
  warrantyItemId TEXT REFERENCES warrantyItems (id) ON DELETE SET NULL,
  -- The warranty item as it was when the case was opened.
  warrantyComponent TEXT,
  warrantyEndDate TEXT,
  warrantyStanding TEXT,
  title TEXT NOT NULL,
  description TEXT NOT NULL
) STRICT;
CREATE INDEX casesByUnit ON cases (unitId);
CREATE INDEX casesByClient ON cases (clientId);
-- In a join the planner takes the narrowest index on projectId, whatever the ORDER BY.
CREATE INDEX casesByProject ON cases (projectId);
CREATE INDEX assignedUnits ON cases (assigneeId, unitId);
CREATE INDEX assignedClients ON cases (assigneeId, clientId);
CREATE INDEX casesByDueAt ON cases (active, dueAt);
-- The columns after seq let a filter skip a case without reading its row.
CREATE INDEX casesByRepresentative ON cases (repUserId, seq, status, type);
CREATE INDEX casesByAssignee ON cases (assigneeId, seq, status, type);
CREATE INDEX caseQueue ON cases (active, priority, dueAt, seq, assigneeId);
CREATE INDEX caseQueueByProject ON cases (projectId, active, priority, dueAt, seq, assigneeId);
CREATE INDEX caseQueueByRepresentative
  ON cases (repUserId, active, priority, dueAt, seq, assigneeId);
CREATE INDEX caseQueueByAssignee ON cases (assigneeId, active, priority, dueAt);
CREATE INDEX caseQueueByUnit ON cases (unitId, active, priority, dueAt);

CREATE TRIGGER copyRepresentativeToCases AFTER UPDATE OF repUserId ON users BEGIN
  UPDATE cases SET repUserId = new.repUserId WHERE clientId = new.id;
END;

CREATE TABLE caseEvents (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  caseId TEXT NOT NULL REFERENCES cases (id),
  authorId TEXT NOT NULL REFERENCES users (id),
  kind TEXT NOT NULL,
  internal INTEGER NOT NULL,
  fromStatus TEXT,
  toStatus TEXT,
  assigneeId TEXT REFERENCES users (id),
  -- The project-local start (YYYY-MM-DDTHH:mm) of the visit that the event is about.
  visitStart TEXT,
  at TEXT NOT NULL,
  text TEXT NOT NULL
) STRICT;
CREATE INDEX caseEventsByCase ON caseEvents (caseId);

CREATE VIRTUAL TABLE caseSearch USING fts5 (
  text,
  content = '', contentless_delete = 1, tokenize = 'unicode61 remove_diacritics 2'
);
-- CTG-2026-0042 is also indexed as "CTG 42".
CREATE VIEW caseSearchSource AS
  SELECT c.seq, c.unitId, c.clientId,
    concat_ws(' ', c.number, substr(c.number, 1, 3), ltrim(substr(c.number, 10), '0'),
      unit.code, client.fullName, c.title, c.description) AS text
  FROM cases c
  JOIN units unit ON unit.id = c.unitId
  JOIN users client ON client.id = c.clientId;

CREATE TRIGGER indexInsertedCase AFTER INSERT ON cases BEGIN
  INSERT INTO caseSearch (rowid, text) SELECT seq, text FROM caseSearchSource WHERE seq = new.seq;
END;
CREATE TRIGGER indexCasesOfRenamedClient AFTER UPDATE OF fullName ON users
WHEN new.fullName <> old.fullName BEGIN
  REPLACE INTO caseSearch (rowid, text)
  SELECT seq, text FROM caseSearchSource WHERE clientId = new.id;
END;
CREATE TRIGGER indexCasesOfRenamedUnit AFTER UPDATE OF code ON units
WHEN new.code <> old.code BEGIN
  REPLACE INTO caseSearch (rowid, text)
  SELECT seq, text FROM caseSearchSource WHERE unitId = new.id;
END;
