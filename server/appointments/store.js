import { APPOINTMENT_PERMISSIONS } from "../../rules/permissions.js";
import { createHouseholdTie, createManagerTie } from "../access/ties.js";
import { selectItem, selectPage } from "../db/paging.js";
import { buildFilter } from "../db/sql.js";
import { buildIsBeforeSql } from "../projects/projectInstants.js";
import { getLocalTimes } from "./localTimes.js";

export const APPOINTMENT_REACH = {
  table: "appointments",
  alias: "a",
  permission: APPOINTMENT_PERMISSIONS,
  ties: [
    createHouseholdTie("a.unitId", "a.clientId"),
    createManagerTie("a.projectId"),
    { isStaffTie: true, userColumn: "a.repUserId" },
  ],
};

const APPOINTMENT_VIEW = {
  reach: APPOINTMENT_REACH,
  columns: `a.id, a.slotId, a.clientId, a.unitId, a.projectId, a.type, a.status, a.startsAt,
    a.endsAt, a.note, a.cancelReason, a.revision, a.createdAt, unit.code AS unitCode,
    project.name AS projectName, project.city AS projectCity, project.timeZone,
    client.fullName AS clientName, slot.blocked AS isSlotBlocked`,
  joins: `JOIN units unit ON unit.id = a.unitId
    JOIN projects project ON project.id = a.projectId
    JOIN users client ON client.id = a.clientId
    LEFT JOIN slots slot ON slot.id = a.slotId`,
  parseRow: (row) => ({ ...row, ...getLocalTimes(row), isSlotBlocked: Boolean(row.isSlotBlocked) }),
};

const APPOINTMENT_FILTERS = {
  projectId: "a.projectId = @projectId",
  unitId: "a.unitId = @unitId",
  clientId: "a.clientId = @clientId",
  slotId: "a.slotId = @slotId",
  type: "a.type = @type",
  status: "a.status = @status",
  cancelled: "(a.status = 'cancelled') = @cancelled",
  upcomingAt: "a.status = 'booked' AND a.endsAt > @upcomingAt",
  unrecordedAt: "a.status = 'booked' AND a.endsAt <= @unrecordedAt",
  pastAt: "a.status <> 'booked' OR a.endsAt <= @pastAt",
  startsFrom: "a.startsAt >= @startsFrom",
  startsBefore: "a.startsAt < @startsBefore",
  dayStarts: `NOT ${buildIsBeforeSql("a", "startsAt", "@dayStarts")}`,
  dayEnds: buildIsBeforeSql("a", "startsAt", "@dayEnds"),
};

// As one range, the past would be read by skipping every future booking.
const PAST_RANGES = ["a.startsAt <= @pastAt", "a.startsAt > @pastAt AND a.status <> 'booked'"];

export const listAppointments = (db, actor, query) =>
  selectPage(db, actor, {
    view: APPOINTMENT_VIEW,
    filter: { ...buildFilter(APPOINTMENT_FILTERS, query), ranges: query.pastAt && PAST_RANGES },
    order: { columns: ["a.startsAt", "a.seq"], direction: query.view === "past" ? "DESC" : "ASC" },
    query,
  });

export const findAppointment = (db, id) => selectItem(db, APPOINTMENT_VIEW, id);

export const findBookingId = (db, slotId, clientId) =>
  db.getValue(
    `SELECT id FROM appointments
     WHERE slotId = @slotId AND clientId = @clientId AND status = 'booked'`,
    { slotId, clientId },
  );

export const listFutureBookings = (db, clientId, now) =>
  db.getRows(
    `SELECT id, slotId, unitId, projectId FROM appointments
     WHERE clientId = @clientId AND startsAt > @now AND status = 'booked'`,
    { clientId, now },
  );

export const insertAppointment = (db, appointment) =>
  db.run(
    `INSERT INTO appointments
       (id, slotId, clientId, unitId, note, createdAt, projectId, type, startsAt, endsAt, repUserId)
     SELECT @id, @slotId, @clientId, @unitId, @note, @createdAt, projectId, type, startsAt, endsAt,
       (SELECT repUserId FROM users WHERE id = @clientId)
     FROM slots WHERE id = @slotId`,
    appointment,
  );

export const updateAppointmentSlot = (db, id, { id: slotId, startsAt, endsAt }) =>
  db.run(
    `UPDATE appointments
     SET slotId = @slotId, startsAt = @startsAt, endsAt = @endsAt, revision = revision + 1
     WHERE id = @id`,
    { id, slotId, startsAt, endsAt },
  );

export const updateAppointmentStatus = (db, { id, status, cancelReason = null }) =>
  db.run(
    `UPDATE appointments SET status = @status, cancelReason = @cancelReason, revision = revision + 1
     WHERE id = @id`,
    { id, status, cancelReason },
  );
