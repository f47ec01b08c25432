-- A project without a row uses the standard checklist.
CREATE TABLE handoverChecklists (
  projectId TEXT PRIMARY KEY REFERENCES projects (id),
  content TEXT NOT NULL
) STRICT;

CREATE TABLE handovers (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  unitId TEXT NOT NULL REFERENCES units (id),
  projectId TEXT NOT NULL REFERENCES projects (id),
  clientId TEXT NOT NULL REFERENCES users (id),
  authorId TEXT NOT NULL REFERENCES users (id),
  appointmentId TEXT,
  -- The signers' names at submission, which a later rename must not change.
  clientName TEXT NOT NULL,
  authorName TEXT NOT NULL,
  outcome TEXT NOT NULL,
  signedAt TEXT NOT NULL,
  -- The date of signedAt in the project's time zone.
  signedDate TEXT NOT NULL,
  createdAt TEXT NOT NULL,
  -- Null until the certificate job has rendered the PDF.
  certificateKey TEXT REFERENCES files (fileKey),
  refusalReason TEXT,
  -- JSON: rooms, meters, keys and both signatures.
  content TEXT NOT NULL
) STRICT;
CREATE INDEX handoversByUnit ON handovers (unitId);
CREATE INDEX handoversByProject ON handovers (projectId);
CREATE INDEX handoversByCertificate ON handovers (certificateKey);
CREATE UNIQUE INDEX acceptedHandoverByUnit ON handovers (unitId) WHERE outcome <> 'refused';

CREATE TRIGGER rejectHandoverUpdate BEFORE UPDATE OF
  unitId, clientId, authorId, clientName, authorName, outcome, signedAt, signedDate, refusalReason,
  content
ON handovers BEGIN
  SELECT RAISE(ABORT, 'A signed handover is immutable');
END;

CREATE TABLE handoverDefects (
  handoverId TEXT NOT NULL REFERENCES handovers (id),
  -- The defect's index in listDefects(content).
  defectIndex INTEGER NOT NULL,
  caseId TEXT NOT NULL REFERENCES cases (id),
  -- Set when an earlier walk opened the case: the comment that holds this walk's note and photos.
  commentId TEXT REFERENCES caseEvents (id),
  PRIMARY KEY (handoverId, defectIndex)
) STRICT, WITHOUT ROWID;
