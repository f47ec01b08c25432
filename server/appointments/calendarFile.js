import { createEvent } from "ics";
import { buildCalendarEvent } from "../../rules/appointments.js";

/** The library escapes LF but not a lone CR, which some calendars read as the end of a property. */
const normalizeLineBreaks = (text) => text.replace(/\r\n?|[\v\f\u0085\u2028\u2029]/g, "\n");

/** An iCalendar document. Its stable UID lets a later download update the imported event. */
export const buildCalendarFile = (t, appointment) => {
  const event = buildCalendarEvent(t, appointment);
  const title = normalizeLineBreaks(event.title);
  const { error, value } = createEvent({
    productId: "Lintel",
    uid: `${appointment.id}@lintel`,
    sequence: appointment.revision,
    status: appointment.status === "cancelled" ? "CANCELLED" : "CONFIRMED",
    title,
    location: normalizeLineBreaks(event.location),
    description: normalizeLineBreaks(event.notes),
    start: Date.parse(event.startsAt),
    end: Date.parse(event.endsAt),
    alarms: [
      {
        action: "display",
        description: title,
        trigger: { minutes: event.alarmMinutes, before: true },
      },
    ],
  });
  if (error) throw error;
  return value;
};
