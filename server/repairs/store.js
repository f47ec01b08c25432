export const hasVisitRequest = (db, caseId) =>
  db.getValue("SELECT 1 FROM visitRequests WHERE caseId = @caseId", { caseId }) !== undefined;

/** Returns whether the request is new. */
export const insertVisitRequest = (db, caseId) =>
  db.run("INSERT OR IGNORE INTO visitRequests (caseId) VALUES (@caseId)", { caseId }).changes > 0;

/** Returns whether there was a request. */
export const deleteVisitRequest = (db, caseId) =>
  db.run("DELETE FROM visitRequests WHERE caseId = @caseId", { caseId }).changes > 0;

/** Returns whether the link is new. */
export const insertCaseVisit = (db, caseId, appointmentId) =>
  db.run(
    "INSERT OR IGNORE INTO caseVisits (caseId, appointmentId) VALUES (@caseId, @appointmentId)",
    {
      caseId,
      appointmentId,
    },
  ).changes > 0;

export const listVisitCases = (db, appointmentId) =>
  db.getRows(
    `SELECT c.id, c.number, c.title, c.status
     FROM caseVisits JOIN cases c ON c.id = caseVisits.caseId
     WHERE caseVisits.appointmentId = @appointmentId ORDER BY c.seq`,
    { appointmentId },
  );

export const listCaseAppointmentIds = (db, caseId) =>
  db.getValues(
    `SELECT a.id FROM caseVisits JOIN appointments a ON a.id = caseVisits.appointmentId
     WHERE caseVisits.caseId = @caseId ORDER BY a.startsAt`,
    { caseId },
  );
