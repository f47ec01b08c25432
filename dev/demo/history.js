import { foldText } from "../../rules/text.js";
import { addDuration, DAY_MS, MINUTE_MS } from "../../rules/time.js";
import { findSystemRoleId } from "../../server/admin/roleStore.js";
import { insertUser } from "../../server/admin/userStore.js";
import { addToBookedCount, insertSlot } from "../../server/appointments/slotStore.js";
import { insertAppointment, updateAppointmentStatus } from "../../server/appointments/store.js";
import { openCase } from "../../server/cases/creation.js";
import { findCase, updateCaseRating } from "../../server/cases/store.js";
import { recordStatusChange } from "../../server/cases/workflow.js";
import { createId } from "../../server/db/ids.js";
import {
  insertOwnership,
  insertUnit,
  updateUnitDeliveryDate,
} from "../../server/projects/unitStore.js";
import { getZonedInstant } from "../../server/timeZones.js";
import {
  DEFECT_TEMPLATES,
  ENQUIRY_TEMPLATES,
  FIRST_NAMES,
  LAST_NAMES,
} from "./historyTemplates.js";

const HISTORY_DAYS = 330;
const PAST_CASE_COUNT = 350;
const OFFICE_MINUTES = 9 * 60;
const TOWERS = [
  {
    projectKey: "delivered",
    name: "T1",
    unitCount: 48,
    templates: [...DEFECT_TEMPLATES, ...ENQUIRY_TEMPLATES],
    appointmentType: "inspection",
  },
  {
    projectKey: "building",
    name: "T2",
    unitCount: 12,
    templates: ENQUIRY_TEMPLATES,
    appointmentType: "visit",
  },
];

const RESOLUTION = ["in_review", "in_progress", "resolved"];
const CASE_OUTCOMES = [
  { weight: 26, statuses: [...RESOLUTION, "closed"], ratings: [5, 5, 5, 4, 4, 3, null] },
  { weight: 2, statuses: [...RESOLUTION, "in_progress", "resolved", "closed"], ratings: [4, 3, 2] },
  { weight: 1, statuses: ["rejected"] },
];
const APPOINTMENT_OUTCOMES = [
  { weight: 16, status: "done" },
  { weight: 3, status: "cancelled" },
  { weight: 1, status: "no_show" },
];

/** A Lehmer generator, so that every start produces the same history. */
const createRandom = (seed) => {
  let state = seed;
  const getInteger = (limit) => {
    state = (state * 48271) % 2147483647;
    return state % limit;
  };
  const pickItem = (items) => items[getInteger(items.length)];
  const pickWeighted = (items) => pickItem(items.flatMap((item) => Array(item.weight).fill(item)));
  return { getInteger, pickItem, pickWeighted };
};

/** The instant of 08:00 on each weekday before today, oldest first. */
const listWorkdayStarts = (demo) =>
  Array.from({ length: HISTORY_DAYS }, (_value, index) => demo.getDate(index - HISTORY_DAYS))
    .filter((date) => ![0, 6].includes(new Date(date).getUTCDay()))
    .map((date) => getZonedInstant(date, "08:00", demo.timeZone));

const insertHomes = ({ context: { db }, users, projects, units }, createdAt) => {
  const roleId = findSystemRoleId(db, "client");
  const staff = [
    users.representative,
    users.secondRepresentative,
    users.secondRepresentative,
    users.manager,
  ];
  const homes = [];
  for (const tower of TOWERS) {
    for (let index = 0; index < tower.unitCount; index += 1) {
      const projectId = projects[tower.projectKey].id;
      const names = [FIRST_NAMES, LAST_NAMES].map((list) => list[homes.length % list.length]);
      const email = `${foldText(names.join("."))}@example.com`;
      const clientId = insertUser(db, { fullName: names.join(" "), email, roleId, createdAt });
      db.run(
        "UPDATE users SET repUserId = @repUserId, invitedAt = @invitedAt WHERE id = @clientId",
        {
          clientId,
          invitedAt: tower.projectKey === "delivered" ? createdAt : null,
          repUserId: staff[index % staff.length].id,
        },
      );
      const unitId = insertUnit(db, {
        projectId,
        code: `${tower.name}-${1 + (index % 8)}${10 + Math.floor(index / 8)}`,
      });
      insertOwnership(db, { unitId, userId: clientId });
      if (tower.projectKey === "delivered")
        updateUnitDeliveryDate(db, unitId, units["T1-101"].deliveredAt);
      homes.push({ tower, projectId, unitId, clientId });
    }
  }
  return homes;
};

/** The instant `officeMinute` working minutes into the history, or undefined past its end. */
const getOfficeInstant = (workdayStarts, officeMinute) => {
  const dayStart = workdayStarts[Math.floor(officeMinute / OFFICE_MINUTES)];
  return dayStart && addDuration(dayStart, (officeMinute % OFFICE_MINUTES) * MINUTE_MS);
};

/** The office minutes at which the past cases were opened, in ascending order. */
const listOpeningMinutes = (random, workdayCount) =>
  Array.from({ length: PAST_CASE_COUNT }, () =>
    random.getInteger(workdayCount * OFFICE_MINUTES),
  ).sort((first, second) => first - second);

/** Opens a case at `openingMinute`, and advances it until it is finished or the history ends. */
const insertPastCase = (context, { random, homes, workdayStarts }, openingMinute) => {
  const { db, clock } = context;
  const { tower, ...home } = random.pickItem(homes);
  const client = { id: home.clientId };
  const { fields, reply } = random.pickWeighted(tower.templates);
  const { statuses, ratings } = random.pickWeighted(CASE_OUTCOMES);
  const texts = { resolved: reply, rejected: "This repeats a case that we are already handling." };
  let officeMinute = openingMinute;
  const advanceClock = (maxDays) => {
    officeMinute += random.getInteger(maxDays * OFFICE_MINUTES);
    const instant = getOfficeInstant(workdayStarts, officeMinute);
    if (instant) clock.setInstant(instant);
    return Boolean(instant);
  };

  clock.setInstant(getOfficeInstant(workdayStarts, openingMinute));
  const { id, assigneeId } = openCase(context, client, { ...fields, ...home, fileKeys: [] });
  for (const status of statuses) {
    const previous = findCase(db, id);
    const isClientMove = previous.status === "resolved";
    if (!advanceClock(isClientMove ? 6 : 2)) return;
    const actor = isClientMove ? client : { id: assigneeId };
    recordStatusChange(context, actor, previous, { status, text: texts[status] });
    if (status === "closed") updateCaseRating(db, id, random.pickItem(ratings));
  }
};

const insertPastAppointment = (db, random, { tower, ...home }, workdayStart) => {
  const [id, slotId] = [createId(), createId()];
  const { status } = random.pickWeighted(APPOINTMENT_OUTCOMES);
  // At 08:15, before the slots of the appointment demo begin.
  const startsAt = addDuration(workdayStart, 15 * MINUTE_MS);
  insertSlot(db, {
    id: slotId,
    projectId: home.projectId,
    type: tower.appointmentType,
    startsAt,
    endsAt: addDuration(startsAt, 45 * MINUTE_MS),
    capacity: 1,
  });
  insertAppointment(db, {
    ...home,
    id,
    slotId,
    note: "",
    createdAt: addDuration(startsAt, -DAY_MS),
  });
  updateAppointmentStatus(db, { id, status });
  if (status !== "cancelled") addToBookedCount(db, slotId, 1);
};

/**
 * Adds the neighbours and their past appointments, and plans their past cases, which fill the
 * reports. It writes through the stores, because the API would take seconds and notify everyone.
 */
export const seedHistory = (demo) => {
  const { db } = demo.context;
  const random = createRandom(11);
  const workdayStarts = listWorkdayStarts(demo);
  const openingMinutes = listOpeningMinutes(random, workdayStarts.length);
  return db.write(() => {
    const homes = insertHomes(demo, workdayStarts[0]);
    for (const workdayStart of workdayStarts) {
      insertPastAppointment(db, random, random.pickItem(homes), workdayStart);
    }
    demo.history = { random, homes, workdayStarts, openingMinutes };
  });
};

/** Adds the planned cases opened before `instant`, so that case numbers follow their dates. */
export const seedPastCases = ({ context, history }, instant) => {
  const { workdayStarts, openingMinutes } = history;
  return context.db.write(() => {
    while (
      openingMinutes.length > 0 &&
      getOfficeInstant(workdayStarts, openingMinutes[0]) < instant
    ) {
      insertPastCase(context, history, openingMinutes.shift());
    }
  });
};
