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
  -- Triggers keep it equal to the rule in staleReassignmentFlags.
  needsReassigning INTEGER NOT NULL DEFAULT 0,
  unassigned INTEGER NOT NULL AS (assigneeId IS NULL OR needsReassigning) STORED,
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
CREATE INDEX caseFiltersByProject ON cases (projectId, seq, status, type, assigneeId);
CREATE INDEX casesByRepresentative ON cases (repUserId, seq, status, type, projectId);
CREATE INDEX casesByAssignee ON cases (assigneeId, seq, status, type, projectId);
CREATE INDEX casesByStatus ON cases (status, seq, type);
CREATE INDEX caseQueue ON cases (active, priority, dueAt, seq, unassigned, status, type);
CREATE INDEX caseQueueByProject
  ON cases (projectId, active, priority, dueAt, seq, unassigned, status, type, assigneeId);
CREATE INDEX caseQueueByRepresentative
  ON cases (repUserId, active, priority, dueAt, seq, unassigned, status, type);
CREATE INDEX caseQueueByAssignee ON cases (assigneeId, active, priority, dueAt, seq, unassigned);
CREATE INDEX caseQueueByUnit ON cases (unitId, active, priority, dueAt);

CREATE TRIGGER copyRepresentativeToCases AFTER UPDATE OF repUserId ON users BEGIN
  UPDATE cases SET repUserId = new.repUserId WHERE clientId = new.id;
END;

-- An active case needs reassigning when its assignee is inactive or has lost `case.manage`.
CREATE VIEW staleReassignmentFlags AS
  SELECT c.seq, c.assigneeId, c.active FROM cases c
  WHERE c.needsReassigning <> (c.active AND c.assigneeId IS NOT NULL AND NOT EXISTS (
    SELECT 1 FROM users assignee
    JOIN roles role ON role.id = assignee.roleId, json_each(role.permissions) held
    WHERE assignee.id = c.assigneeId AND assignee.active AND held.value = 'case.manage'));

CREATE TRIGGER flagInsertedCase AFTER INSERT ON cases WHEN new.active BEGIN
  UPDATE cases SET needsReassigning = NOT needsReassigning
  WHERE seq = (SELECT seq FROM staleReassignmentFlags WHERE seq = new.seq);
END;
CREATE TRIGGER flagUpdatedCase AFTER UPDATE OF status, assigneeId ON cases BEGIN
  UPDATE cases SET needsReassigning = NOT needsReassigning
  WHERE seq = (SELECT seq FROM staleReassignmentFlags WHERE seq = new.seq);
END;
CREATE TRIGGER flagCasesOfUpdatedUser AFTER UPDATE OF active, roleId ON users BEGIN
  UPDATE cases SET needsReassigning = NOT needsReassigning WHERE seq IN (
    SELECT seq FROM staleReassignmentFlags WHERE assigneeId = new.id AND active = 1);
END;
CREATE TRIGGER flagCasesOfUpdatedRole AFTER UPDATE OF permissions ON roles
WHEN new.permissions <> old.permissions BEGIN
  UPDATE cases SET needsReassigning = NOT needsReassigning WHERE seq IN (
    SELECT stale.seq FROM users CROSS JOIN staleReassignmentFlags stale
    WHERE users.roleId = new.id AND stale.assigneeId = users.id AND stale.active = 1);
END;

-- The active cases of each UTC due date, so that counting all of them reads one row per day.
CREATE TABLE activeCaseCounts (
  dueDate TEXT PRIMARY KEY,
  caseCount INTEGER NOT NULL,
  unassignedCount INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

CREATE TRIGGER countInsertedCase AFTER INSERT ON cases WHEN new.active BEGIN
  INSERT INTO activeCaseCounts VALUES (substr(new.dueAt, 1, 10), 1, new.unassigned)
  ON CONFLICT DO UPDATE
  SET caseCount = caseCount + 1, unassignedCount = unassignedCount + excluded.unassignedCount;
END;
CREATE TRIGGER countUpdatedCase AFTER UPDATE OF status, assigneeId, needsReassigning, dueAt ON cases
WHEN (new.active, new.unassigned, new.dueAt) <> (old.active, old.unassigned, old.dueAt) BEGIN
  INSERT INTO activeCaseCounts VALUES
    (substr(old.dueAt, 1, 10), -old.active, -old.active * old.unassigned),
    (substr(new.dueAt, 1, 10), new.active, new.active * new.unassigned)
  ON CONFLICT DO UPDATE SET caseCount = caseCount + excluded.caseCount,
    unassignedCount = unassignedCount + excluded.unassignedCount;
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

-- A search scans these words or looks them up in caseSearch. See server/db/search.js.
CREATE TABLE caseWords (seq INTEGER PRIMARY KEY, text TEXT NOT NULL) STRICT;
CREATE VIRTUAL TABLE caseSearch USING fts5 (
  text,
  content = '', contentless_delete = 1, tokenize = 'ascii'
);
CREATE TRIGGER indexCaseWords AFTER INSERT ON caseWords BEGIN
  REPLACE INTO caseSearch (rowid, text) VALUES (new.seq, new.text);
END;

-- CTG-2026-0042 is also indexed as "CTG 42".
CREATE VIEW caseSearchSource AS
  SELECT c.seq, c.unitId, c.clientId,
    formatStoredWords(concat_ws(' ', c.number, substr(c.number, 1, 3),
      ltrim(substr(c.number, 10), '0'), unit.code, client.fullName, c.title, c.description)) AS text
  FROM cases c
  JOIN units unit ON unit.id = c.unitId
  JOIN users client ON client.id = c.clientId;

CREATE TRIGGER indexInsertedCase AFTER INSERT ON cases BEGIN
  INSERT INTO caseWords SELECT seq, text FROM caseSearchSource WHERE seq = new.seq;
END;
CREATE TRIGGER indexCasesOfRenamedClient AFTER UPDATE OF fullName ON users
WHEN new.fullName <> old.fullName BEGIN
  REPLACE INTO caseWords SELECT seq, text FROM caseSearchSource WHERE clientId = new.id;
END;
CREATE TRIGGER indexCasesOfRenamedUnit AFTER UPDATE OF code ON units
WHEN new.code <> old.code BEGIN
  REPLACE INTO caseWords SELECT seq, text FROM caseSearchSource WHERE unitId = new.id;
END;
