import { getCutoffInstant } from "../../rules/appointments.js";
import {
  countMinutes,
  countRangeDays,
  listRangeDates,
  listStartTimes,
  MAX_RANGE_DAYS,
} from "../../rules/slotRanges.js";
import { addCalendarDays } from "../../rules/time.js";
import { createMessage, END_BEFORE_START } from "../../rules/validation.js";
import { assertInReach } from "../access/reach.js";
import { createId } from "../db/ids.js";
import { ApiError, createFieldConflict, createFieldError } from "../http/errors.js";
import { publishProjectEvent } from "../projects/audience.js";
import { getProject } from "../projects/projects.js";
import { publishRecord } from "../realtime/publish.js";
import { getDayEnd, getDayStart, getZonedDate } from "../timeZones.js";
import { buildInterval } from "./localTimes.js";
import {
  addToBookedCount,
  deleteSlot,
  findFirstSlotStart,
  findSlot,
  hasOverlappingSlot,
  insertSlot,
  listSlots,
  SLOT_REACH,
  updateSlot,
} from "./slotStore.js";

const DEFAULT_RANGE_DAYS = 31;

const publishSlot = (context, id) => {
  const slot = findSlot(context.db, id);
  publishRecord(context, SLOT_REACH, "slot.updated", slot);
  return slot;
};

/** One event for any number of created, deleted or blocked slots. */
const publishSlotsChange = (context, projectId) =>
  publishProjectEvent(context, projectId, {
    event: "slots.changed",
    permission: SLOT_REACH.permission,
  });

const listSlotsByDate = (db, project, { type, from, to }) =>
  listSlots(db, {
    projectId: project.id,
    type,
    startsFrom: getDayStart(from, project.timeZone),
    startsBefore: getDayEnd(to, project.timeZone),
  });

const listDaySlots = (db, actor, { projectId, type, date }) =>
  listSlotsByDate(db, getProject(db, actor, projectId), { type, from: date, to: date });

export const getSlot = (db, actor, id) => {
  assertInReach(db, actor, SLOT_REACH, id);
  return findSlot(db, id);
};

export const changeBookedCount = (context, id, delta) => {
  addToBookedCount(context.db, id, delta);
  publishSlot(context, id);
};

export const searchSlots = ({ db, clock }, actor, { projectId, type, ...dates }) => {
  const project = getProject(db, actor, projectId);
  const today = getZonedDate(clock.now(), project.timeZone);
  const { from = today, to = addCalendarDays(from, DEFAULT_RANGE_DAYS - 1) } = dates;
  if (to < from) throw createFieldError("to", END_BEFORE_START);
  if (countRangeDays(from, to) > MAX_RANGE_DAYS) {
    throw createFieldError("to", createMessage("tooManyDays", { max: MAX_RANGE_DAYS }));
  }
  const openAfter = getCutoffInstant(clock.now());
  const firstOpenStart = findFirstSlotStart(db, { projectId, type, openAfter });
  return {
    items: listSlotsByDate(db, project, { type, from, to }),
    next: null,
    today,
    firstOpenDate: firstOpenStart ? getZonedDate(firstOpenStart, project.timeZone) : null,
  };
};

/** Skips each slot that would overlap an existing one, which makes a repeated range harmless. */
export const createSlotRange = (context, actor, range) => {
  const { db, clock } = context;
  const { projectId, type, minutes, capacity } = range;
  const { timeZone } = getProject(db, actor, projectId);
  if (range.date < getZonedDate(clock.now(), timeZone)) {
    throw createFieldError("date", createMessage("slotInPast"));
  }

  const dates = listRangeDates(range);
  const startTimes = listStartTimes(range);
  const items = [];
  for (const date of dates) {
    for (const startTime of startTimes) {
      const interval = buildInterval({ date, startTime, minutes, timeZone });
      const slot = { id: createId(), projectId, type, capacity, ...interval };
      if (!interval || hasOverlappingSlot(db, slot)) continue;
      insertSlot(db, slot);
      items.push(findSlot(db, slot.id));
    }
  }
  publishSlotsChange(context, projectId);
  return { items, next: null, skippedCount: dates.length * startTimes.length - items.length };
};

const buildMovedInterval = ({ db, clock }, slot) => {
  if (slot.booked > 0) throw new ApiError(409, "slot_has_bookings");
  if (slot.date < getZonedDate(clock.now(), slot.timeZone)) {
    throw createFieldError("date", createMessage("slotInPast"));
  }
  const minutes = countMinutes(slot.startTime, slot.endTime);
  if (minutes <= 0) throw createFieldError("endTime", createMessage("endAfterStart"));
  const interval = buildInterval({ ...slot, minutes });
  if (!interval) throw createFieldError("startTime", createMessage("time"));
  if (hasOverlappingSlot(db, { ...slot, ...interval })) {
    throw createFieldConflict("startTime", "slot_overlap");
  }
  return interval;
};

export const editSlot = (context, actor, id, changes) => {
  const previous = getSlot(context.db, actor, id);
  const slot = { ...previous, ...changes };
  if (slot.capacity < slot.booked) {
    throw createFieldError("capacity", createMessage("belowBooked", { min: slot.booked }));
  }
  const isMoved = ["date", "startTime", "endTime"].some((field) => slot[field] !== previous[field]);
  updateSlot(context.db, isMoved ? { ...slot, ...buildMovedInterval(context, slot) } : slot);
  return publishSlot(context, id);
};

export const removeSlot = (context, actor, id) => {
  const slot = getSlot(context.db, actor, id);
  if (slot.booked > 0) throw new ApiError(409, "slot_has_bookings");
  deleteSlot(context.db, id);
  publishSlotsChange(context, slot.projectId);
};

export const setDayBlocked = (context, actor, { blocked, ...day }) => {
  const items = listDaySlots(context.db, actor, day).map((slot) => ({ ...slot, blocked }));
  for (const slot of items) updateSlot(context.db, slot);
  publishSlotsChange(context, day.projectId);
  return { items, next: null };
};

export const removeUnbookedSlots = (context, actor, day) => {
  for (const slot of listDaySlots(context.db, actor, day)) {
    if (slot.booked === 0) deleteSlot(context.db, slot.id);
  }
  publishSlotsChange(context, day.projectId);
};
