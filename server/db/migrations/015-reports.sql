-- Covering indexes for reports. Those that are grouped list their GROUP BY columns first, so that
-- a project's figures stream in index order with no sort and no table lookup.
CREATE INDEX casesByOpening ON cases (projectId, createdAt);
CREATE INDEX casesByResolution ON cases (projectId, resolvedAt) WHERE resolvedAt IS NOT NULL;
CREATE INDEX caseOutcomes
  ON cases (projectId, type, status, category, reopened, createdAt, resolutionDays, rating);
CREATE INDEX caseDefects ON cases (projectId, category, location, unitId, createdAt)
  WHERE category IS NOT NULL AND location IS NOT NULL;
CREATE INDEX caseWorkload ON cases (projectId, assigneeId, createdAt, dueAt) WHERE active;
CREATE INDEX appointmentOutcomes ON appointments (projectId, status, startsAt);

-- The cases behind a figure, across all projects.
CREATE INDEX allCasesByOpening ON cases (createdAt);
CREATE INDEX allCasesByResolution ON cases (resolvedAt) WHERE resolvedAt IS NOT NULL;
