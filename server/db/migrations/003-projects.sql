CREATE TABLE projects (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  sortKey TEXT NOT NULL UNIQUE,
  city TEXT NOT NULL,
  emergencyPhone TEXT,
  timeZone TEXT NOT NULL
) STRICT;
CREATE INDEX projectsByTimeZone ON projects (timeZone);

CREATE TABLE projectManagers (
  projectId TEXT NOT NULL REFERENCES projects (id),
  userId TEXT NOT NULL REFERENCES users (id),
  PRIMARY KEY (projectId, userId)
) STRICT, WITHOUT ROWID;
CREATE INDEX projectManagersByUser ON projectManagers (userId);

CREATE TABLE units (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  projectId TEXT NOT NULL REFERENCES projects (id),
  code TEXT NOT NULL COLLATE NOCASE,
  sortKey TEXT NOT NULL,
  deliveredAt TEXT,
  UNIQUE (projectId, code)
) STRICT;
CREATE INDEX unitsByProject ON units (projectId, sortKey);
-- These let a list sort, and a search skip, a unit without reading its row.
CREATE INDEX unitsById ON units (id, sortKey, code);
CREATE INDEX unitsByCode ON units (sortKey, seq, code);

CREATE TABLE unitOwners (
  unitId TEXT NOT NULL REFERENCES units (id),
  userId TEXT NOT NULL REFERENCES users (id),
  -- Copies of units.projectId and users.repUserId, so that each tie is one index range.
  projectId TEXT NOT NULL,
  repUserId TEXT,
  -- A copy of users.sortKey, so that a project's owners are read in order.
  ownerSortKey TEXT NOT NULL,
  PRIMARY KEY (unitId, userId)
) STRICT, WITHOUT ROWID;
CREATE INDEX unitOwnersByUser ON unitOwners (userId, projectId);
CREATE INDEX unitOwnersByProject ON unitOwners (projectId, repUserId);
CREATE INDEX unitOwnersByRepresentative ON unitOwners (repUserId, projectId);
CREATE INDEX unitOwnersByName ON unitOwners (projectId, ownerSortKey);

CREATE TRIGGER copyRepresentativeToUnitOwners AFTER UPDATE OF repUserId ON users BEGIN
  UPDATE unitOwners SET repUserId = new.repUserId WHERE userId = new.id;
END;
CREATE TRIGGER copySortKeyToUnitOwners AFTER UPDATE OF sortKey ON users BEGIN
  UPDATE unitOwners SET ownerSortKey = new.sortKey WHERE userId = new.id;
END;

CREATE TABLE phases (
  id TEXT PRIMARY KEY,
  projectId TEXT NOT NULL REFERENCES projects (id),
  "order" INTEGER NOT NULL,
  name TEXT NOT NULL,
  percent INTEGER NOT NULL DEFAULT 0 CHECK (percent BETWEEN 0 AND 100),
  status TEXT NOT NULL DEFAULT 'not_started',
  plannedStart TEXT NOT NULL,
  plannedEnd TEXT NOT NULL,
  actualEnd TEXT,
  notes TEXT NOT NULL DEFAULT '',
  updatedAt TEXT NOT NULL
) STRICT;
CREATE INDEX phasesByProject ON phases (projectId, "order");

CREATE TABLE phasePhotos (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  phaseId TEXT NOT NULL REFERENCES phases (id) ON DELETE CASCADE,
  fileKey TEXT NOT NULL REFERENCES files (fileKey),
  caption TEXT NOT NULL,
  takenAt TEXT NOT NULL
) STRICT;
CREATE INDEX phasePhotosByPhase ON phasePhotos (phaseId);
