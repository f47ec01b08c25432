-- A row exists while the case waits for its owner to pick a time.
CREATE TABLE visitRequests (
  caseId TEXT PRIMARY KEY REFERENCES cases (id)
) STRICT, WITHOUT ROWID;

CREATE TABLE caseVisits (
  caseId TEXT NOT NULL REFERENCES cases (id),
  appointmentId TEXT NOT NULL REFERENCES appointments (id),
  PRIMARY KEY (caseId, appointmentId)
) STRICT, WITHOUT ROWID;
CREATE INDEX caseVisitsByAppointment ON caseVisits (appointmentId);
