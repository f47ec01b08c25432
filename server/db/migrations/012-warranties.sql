CREATE TABLE warrantyTemplateItems (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  projectId TEXT NOT NULL REFERENCES projects (id),
  component TEXT NOT NULL COLLATE NOCASE,
  months INTEGER NOT NULL,
  UNIQUE (projectId, component)
) STRICT;

CREATE TABLE warrantyItems (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  unitId TEXT NOT NULL REFERENCES units (id),
  -- A copy of units.projectId, so that the manager tie is one index range.
  projectId TEXT NOT NULL REFERENCES projects (id),
  component TEXT NOT NULL COLLATE NOCASE,
  months INTEGER NOT NULL,
  startDate TEXT NOT NULL,
  -- The first day without cover. It is stored because SQLite's month arithmetic does not clamp.
  endDate TEXT NOT NULL,
  -- Not a foreign key: the item outlives its template item until the template is applied again.
  templateItemId TEXT,
  -- 1 for an item made from the template that nobody has edited.
  followsTemplate INTEGER NOT NULL
) STRICT;
CREATE INDEX warrantyItemsByUnit ON warrantyItems (unitId);
CREATE INDEX warrantyItemsByProject ON warrantyItems (projectId, unitId);
CREATE INDEX warrantyItemsByEndDate ON warrantyItems (endDate);

-- Template items that staff deleted from one unit, and that must not be created there again.
CREATE TABLE warrantyExclusions (
  templateItemId TEXT NOT NULL REFERENCES warrantyTemplateItems (id) ON DELETE CASCADE,
  unitId TEXT NOT NULL REFERENCES units (id),
  PRIMARY KEY (templateItemId, unitId)
) STRICT, WITHOUT ROWID;

CREATE INDEX casesByWarrantyItem ON cases (warrantyItemId) WHERE warrantyItemId IS NOT NULL;
