/* Each query aggregates one scope from scopeStore.js over one covering index. */

// The unary plus keeps the planner on the index instead of one rowid lookup per key.
const buildScopeCondition = ({ rowKeys }) =>
  `projectId = @projectId ${rowKeys ? "AND +seq IN (SELECT value FROM json_each(@rowKeys))" : ""}`;

const selectOpenedCases = (scope, indexName) =>
  `FROM cases INDEXED BY ${indexName}
   WHERE ${buildScopeCondition(scope)} AND createdAt >= @start AND createdAt < @end`;

/** A report reads each page once, so recycling a few buffers is faster than growing the cache. */
export const shrinkPageCache = (db) => db.run("PRAGMA cache_size = 100");

export const listOutcomeGroups = (db, scope) =>
  db.getRows(
    `SELECT projectId, type, status, category, reopened, count(*) AS count,
       count(resolutionDays) AS resolvedCount, total(resolutionDays) AS resolutionDaysSum,
       count(rating) AS ratingCount, total(rating) AS ratingSum
     ${selectOpenedCases(scope, "caseOutcomes")}
     GROUP BY type, status, category, reopened`,
    scope,
  );

export const listRepeatingDefects = (db, scope, minUnitCount) =>
  db.getRows(
    `SELECT projectId, @projectName AS projectName, category, location,
       count(DISTINCT unitId) AS unitCount, count(*) AS caseCount
     ${selectOpenedCases(scope, "caseDefects")} AND category IS NOT NULL AND location IS NOT NULL
     GROUP BY category, location HAVING unitCount >= @minUnitCount`,
    { ...scope, minUnitCount },
  );

export const listWorkloadGroups = (db, scope, now) =>
  db.getRows(
    `SELECT assigneeId, (SELECT fullName FROM users WHERE id = assigneeId) AS assigneeName,
       count(*) AS active, sum(dueAt < @now) AS overdue
     ${selectOpenedCases(scope, "caseWorkload")} AND active
     GROUP BY assigneeId`,
    { ...scope, now },
  );

export const listMostOverdueCases = (db, scope, { now, rowLimit }) =>
  db.getRows(
    `SELECT id, dueAt FROM cases WHERE seq IN (
       SELECT seq ${selectOpenedCases(scope, "caseWorkload")} AND active AND dueAt < @now
       ORDER BY dueAt LIMIT +@rowLimit)`,
    { ...scope, now, rowLimit },
  );

export const findFirstOpening = (db, scope) =>
  db.getValue(`SELECT min(createdAt) ${selectOpenedCases(scope, "casesByOpening")}`, scope);

/** Returns `{month, opened, resolved}` for each of `months`, which are `{month, start, end}`. */
export const countCasesByMonth = (db, scope, months) => {
  const buildCountSql = (column, indexName) =>
    `SELECT count(*) FROM cases INDEXED BY ${indexName} WHERE ${buildScopeCondition(scope)}
       AND ${column} >= period.value ->> 'start' AND ${column} < period.value ->> 'end'`;
  return db.getRows(
    `SELECT period.value ->> 'month' AS month,
       (${buildCountSql("createdAt", "casesByOpening")}) AS opened,
       (${buildCountSql("resolvedAt", "casesByResolution")}) AS resolved
     FROM json_each(@months) period`,
    { ...scope, months: JSON.stringify(months) },
  );
};

export const listAppointmentGroups = (db, scope) =>
  db.getRows(
    `SELECT status, count(*) AS count FROM appointments INDEXED BY appointmentOutcomes
     WHERE ${buildScopeCondition(scope)} AND startsAt >= @start AND startsAt < @end
     GROUP BY status`,
    scope,
  );
