CREATE TABLE slots (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  projectId TEXT NOT NULL REFERENCES projects (id),
  type TEXT NOT NULL,
  startsAt TEXT NOT NULL,
  endsAt TEXT NOT NULL,
  capacity INTEGER NOT NULL,
  booked INTEGER NOT NULL DEFAULT 0 CHECK (booked BETWEEN 0 AND capacity),
  blocked INTEGER NOT NULL DEFAULT 0,
  UNIQUE (projectId, type, startsAt)
) STRICT;
CREATE INDEX slotsByProject ON slots (projectId, startsAt);

CREATE TABLE appointments (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  -- Null once the slot of a cancelled appointment is deleted.
  slotId TEXT REFERENCES slots (id) ON DELETE SET NULL,
  clientId TEXT NOT NULL REFERENCES users (id),
  unitId TEXT NOT NULL REFERENCES units (id),
  status TEXT NOT NULL DEFAULT 'booked',
  -- Copies from the slot and of users.repUserId, so that each tie is one index range.
  projectId TEXT NOT NULL REFERENCES projects (id),
  type TEXT NOT NULL,
  startsAt TEXT NOT NULL,
  endsAt TEXT NOT NULL,
  repUserId TEXT,
  -- The iCalendar SEQUENCE: it increases with every change of time or status.
  revision INTEGER NOT NULL DEFAULT 0,
  createdAt TEXT NOT NULL,
  note TEXT NOT NULL DEFAULT '',
  cancelReason TEXT
) STRICT;
CREATE UNIQUE INDEX bookingsBySlotAndClient ON appointments (slotId, clientId)
  WHERE status = 'booked';
CREATE INDEX appointmentsBySlot ON appointments (slotId);
CREATE INDEX appointmentsByStart ON appointments (startsAt, seq, status, endsAt);
CREATE INDEX closedAppointments ON appointments (startsAt, seq, status, endsAt)
  WHERE status <> 'booked';
CREATE INDEX appointmentsByClient ON appointments (clientId, startsAt);
CREATE INDEX appointmentsByUnit ON appointments (unitId, startsAt);
CREATE INDEX appointmentsByProject ON appointments (projectId, startsAt);
CREATE INDEX appointmentsByRepresentative ON appointments (repUserId, startsAt);

CREATE TRIGGER copyRepresentativeToAppointments AFTER UPDATE OF repUserId ON users BEGIN
  UPDATE appointments SET repUserId = new.repUserId WHERE clientId = new.id;
END;
