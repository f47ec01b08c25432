import { APPOINTMENT_PERMISSIONS } from "../../rules/permissions.js";
import { createProjectTies } from "../access/ties.js";
import { selectItem } from "../db/paging.js";
import { buildFilter, joinConditions } from "../db/sql.js";
import { getLocalTimes } from "./localTimes.js";

export const SLOT_REACH = {
  table: "slots",
  alias: "s",
  permission: [...APPOINTMENT_PERMISSIONS, "slot.manage"],
  ties: createProjectTies("s.projectId"),
};

const SLOT_VIEW = {
  reach: SLOT_REACH,
  columns: `s.id, s.projectId, s.type, s.startsAt, s.endsAt, s.capacity, s.booked, s.blocked,
    project.timeZone`,
  joins: "JOIN projects project ON project.id = s.projectId",
  parseRow: (row) => ({ ...row, ...getLocalTimes(row), blocked: Boolean(row.blocked) }),
};

const SLOT_FILTERS = {
  projectId: "s.projectId = @projectId",
  type: "s.type = @type",
  startsFrom: "s.startsAt >= @startsFrom",
  startsBefore: "s.startsAt < @startsBefore",
  openAfter: "s.startsAt > @openAfter AND s.booked < s.capacity AND NOT s.blocked",
};

export const listSlots = (db, filters) => {
  const { conditions, params } = buildFilter(SLOT_FILTERS, filters);
  return db
    .getRows(
      `SELECT ${SLOT_VIEW.columns} FROM slots s ${SLOT_VIEW.joins}
       WHERE ${joinConditions(conditions)} ORDER BY s.startsAt`,
      params,
    )
    .map(SLOT_VIEW.parseRow);
};

export const findFirstSlotStart = (db, filters) => {
  const { conditions, params } = buildFilter(SLOT_FILTERS, filters);
  return db.getValue(
    `SELECT s.startsAt FROM slots s WHERE ${joinConditions(conditions)} ORDER BY s.startsAt LIMIT 1`,
    params,
  );
};

export const findSlot = (db, id) => selectItem(db, SLOT_VIEW, id);

/** Slots of one project and type never overlap, so only the latest earlier start can conflict. */
export const hasOverlappingSlot = (db, slot) =>
  Boolean(
    db.getValue(
      `SELECT endsAt > @startsAt FROM slots
       WHERE projectId = @projectId AND type = @type AND startsAt < @endsAt AND id <> @id
       ORDER BY startsAt DESC LIMIT 1`,
      slot,
    ),
  );

export const insertSlot = (db, slot) =>
  db.run(
    `INSERT INTO slots (id, projectId, type, startsAt, endsAt, capacity)
     VALUES (@id, @projectId, @type, @startsAt, @endsAt, @capacity)`,
    slot,
  );

export const updateSlot = (db, slot) =>
  db.run(
    `UPDATE slots
     SET startsAt = @startsAt, endsAt = @endsAt, capacity = @capacity, blocked = @blocked
     WHERE id = @id`,
    { ...slot, blocked: Number(slot.blocked) },
  );

export const addToBookedCount = (db, id, delta) =>
  db.run("UPDATE slots SET booked = booked + @delta WHERE id = @id", { id, delta });

export const deleteSlot = (db, id) => db.run("DELETE FROM slots WHERE id = @id", { id });
