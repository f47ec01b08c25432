/*
 * Each list function returns up to `@limit` rows of `{recordId, deadline}` whose deadline is in the
 * range (`@after`, `@until`] and for which no reminder of `@event` has been sent.
 */

const buildPendingCondition = (idColumn, deadlineColumn) =>
  `${deadlineColumn} > @after AND ${deadlineColumn} <= @until AND NOT EXISTS (
     SELECT 1 FROM sentReminders sent
     WHERE sent.deadline = ${deadlineColumn} AND sent.event = @event AND sent.recordId = ${idColumn})`;

export const listAppointmentsToRemind = (db, params) =>
  db.getRows(
    `SELECT a.id AS recordId, a.startsAt AS deadline FROM appointments a
     WHERE a.status = 'booked' AND ${buildPendingCondition("a.id", "a.startsAt")} LIMIT +@limit`,
    params,
  );

export const listCasesToRemind = (db, params) =>
  db.getRows(
    `SELECT c.id AS recordId, c.dueAt AS deadline FROM cases c INDEXED BY casesByDueAt
     WHERE c.active = 1 AND ${buildPendingCondition("c.id", "c.dueAt")} LIMIT +@limit`,
    params,
  );

/** The record is a unit in `@timeZone`, so its items that end on one date share a reminder. */
export const listUnitsToRemind = (db, params) =>
  db.getRows(
    `SELECT DISTINCT w.unitId AS recordId, w.endDate AS deadline
     FROM warrantyItems w INDEXED BY warrantyItemsByEndDate
     CROSS JOIN projects project ON project.id = w.projectId
     WHERE project.timeZone = @timeZone AND ${buildPendingCondition("w.unitId", "w.endDate")}
     LIMIT +@limit`,
    params,
  );

export const listEndingWarrantyItems = (db, unitId, endDate) =>
  db.getRows(
    `SELECT w.component, unit.code AS unitCode
     FROM units unit JOIN warrantyItems w INDEXED BY warrantyItemsByUnit ON w.unitId = unit.id
     WHERE unit.id = @unitId AND w.endDate = @endDate ORDER BY w.seq`,
    { unitId, endDate },
  );

export const insertSentReminder = (db, reminder) =>
  db.run(
    "INSERT INTO sentReminders (deadline, event, recordId) VALUES (@deadline, @event, @recordId)",
    reminder,
  );

export const deleteSentRemindersBefore = (db, cutoff) =>
  db.run("DELETE FROM sentReminders WHERE deadline < @cutoff", { cutoff });
