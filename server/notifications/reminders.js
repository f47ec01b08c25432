import { addCalendarDays, addDuration, DAY_MS, HOUR_MS } from "../../rules/time.js";
import { listTiedUserIds } from "../access/reach.js";
import { APPOINTMENT_REACH, findAppointment } from "../appointments/store.js";
import { CASE_REACH, findCase } from "../cases/store.js";
import { getDateFormatters } from "../dateFormats.js";
import { listDistinctTimeZones } from "../projects/projectStore.js";
import { listOwnerIds } from "../projects/unitStore.js";
import { getZonedDate } from "../timeZones.js";
import {
  listAppointmentsToRemind,
  listCasesToRemind,
  listEndingWarrantyItems,
  listUnitsToRemind,
} from "./reminderStore.js";

/** How long after a deadline a missed reminder is still sent. It bounds the index range read. */
export const MAX_REMINDER_DELAY_MS = 30 * DAY_MS;

const WARRANTY_NOTICE_DAYS = 30;
// Warranty reminders become due at this local hour instead of at midnight.
const WARRANTY_REMINDER_HOUR = 9;

const getNextDayRange = (now) => ({ after: now, until: addDuration(now, DAY_MS) });

const getOverdueRange = (now) => ({
  after: addDuration(now, -MAX_REMINDER_DELAY_MS),
  until: addDuration(now, -1),
});

const getWarrantyRange = (now, timeZone) => {
  const reminderDate = getZonedDate(addDuration(now, -WARRANTY_REMINDER_HOUR * HOUR_MS), timeZone);
  return {
    timeZone,
    after: getZonedDate(now, timeZone),
    until: addCalendarDays(reminderDate, WARRANTY_NOTICE_DAYS),
  };
};

const appointmentReminder = {
  event: "appointment.upcoming",
  listPending: (db, now, params) =>
    listAppointmentsToRemind(db, { ...params, ...getNextDayRange(now) }),
  buildNotice(db, { recordId }, now) {
    const appointment = findAppointment(db, recordId);
    const day = appointment.date === getZonedDate(now, appointment.timeZone) ? "today" : "tomorrow";
    return {
      tiedUserIds: listTiedUserIds(db, APPOINTMENT_REACH, recordId),
      link: `/appointments/${recordId}`,
      composeText: (t) => ({
        title: t(`reminders.appointment.${day}`, {
          type: t(`appointmentTitles.${appointment.type}`),
          time: appointment.startTime,
        }),
        body: [appointment.clientName, appointment.unitCode, appointment.projectName].join(" · "),
      }),
    };
  },
};

const createCaseReminder = (event, getRange) => ({
  event,
  listPending: (db, now, params) => listCasesToRemind(db, { ...params, ...getRange(now) }),
  buildNotice(db, { recordId }) {
    const { number, title } = findCase(db, recordId);
    return {
      tiedUserIds: listTiedUserIds(db, CASE_REACH, recordId),
      link: `/cases/${recordId}`,
      composeText: (t) => ({ title: t(`reminders.${event}`, { number }), body: title }),
    };
  },
});

const warrantyReminder = {
  event: "warranty.ending",
  listPending: (db, now, params) =>
    listDistinctTimeZones(db).flatMap((timeZone) =>
      listUnitsToRemind(db, { ...params, ...getWarrantyRange(now, timeZone) }),
    ),
  buildNotice(db, { recordId: unitId, deadline: endDate }) {
    const items = listEndingWarrantyItems(db, unitId, endDate);
    const [{ unitCode }] = items;
    return {
      // Owners only: a tower's warranties end together, and staff would get one reminder per unit.
      tiedUserIds: listOwnerIds(db, unitId),
      link: `/warranties?unitId=${unitId}`,
      composeText: (t, language) => ({
        title: t("reminders.warranty.title", {
          unitCode,
          date: getDateFormatters(language).formatCalendarDate(endDate),
        }),
        body: t("reminders.warranty.body", {
          components: items.map((item) => item.component).join(", "),
        }),
      }),
    };
  },
};

/**
 * reminder: { event, listPending, buildNotice }
 *   listPending  `(db, now, {event, limit}) => [{recordId, deadline}]`
 *   buildNotice  `(db, {recordId, deadline}, now) => notice`, for `sendNotification`
 */
export const REMINDERS = [
  appointmentReminder,
  createCaseReminder("case.due_soon", getNextDayRange),
  createCaseReminder("case.overdue", getOverdueRange),
  warrantyReminder,
];
