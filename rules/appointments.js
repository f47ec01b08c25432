import { getISODay } from "date-fns/getISODay";
import { parseISO } from "date-fns/parseISO";
import { addDuration, HOUR_MS } from "./time.js";

export const APPOINTMENT_TYPES = ["visit", "delivery", "inspection"];
export const APPOINTMENT_OUTCOMES = ["done", "no_show"];
export const APPOINTMENT_STATUSES = ["booked", "cancelled", ...APPOINTMENT_OUTCOMES];
export const MISSED_STATUSES = ["cancelled", "no_show"];
export const MAX_FUTURE_BOOKINGS = 2;

const CUTOFF_MS = 2 * HOUR_MS;

/** Booking needs a start after this instant. A client's cancellation needs one at or after it. */
export const getCutoffInstant = (now) => addDuration(now, CUTOFF_MS);

export const isSlotOpen = ({ booked, capacity, blocked, startsAt }, now) =>
  booked < capacity && !blocked && startsAt > getCutoffInstant(now);

export const canClientChange = ({ status, startsAt }, now) =>
  status === "booked" && startsAt >= getCutoffInstant(now);

export const isFutureBooking = ({ status, startsAt }, now) => status === "booked" && startsAt > now;

/** Unlike a future booking, an upcoming one includes a booking that is in progress. */
export const isUpcoming = ({ status, endsAt }, now) => status === "booked" && endsAt > now;

export const canRecordOutcome = ({ status, startsAt }, now) =>
  status !== "cancelled" && startsAt <= now;

/** A project-local start, such as "Thu 14 Jan, 10:00". */
export const describeStart = (t, { date, startTime }, { includesYear = false } = {}) => {
  const parsedDate = parseISO(date);
  return t(includesYear ? "appointments.startWithYear" : "appointments.start", {
    weekday: t(`shortWeekdays.${getISODay(parsedDate)}`),
    day: parsedDate.getDate(),
    month: t(`shortMonths.${parsedDate.getMonth() + 1}`),
    year: parsedDate.getFullYear(),
    time: startTime,
  });
};

/** The content of an appointment's event, in a device calendar or an iCalendar file. */
export const buildCalendarEvent = (t, appointment) => ({
  title: `${t(`appointmentTitles.${appointment.type}`)} · ${appointment.projectName}`,
  location: `${appointment.projectName} ${appointment.unitCode}, ${appointment.projectCity}`,
  notes: appointment.note,
  startsAt: appointment.startsAt,
  endsAt: appointment.endsAt,
  timeZone: appointment.timeZone,
  // One hour before the cut-off, so that the client can still cancel.
  alarmMinutes: 180,
});
