import { createEvent } from "ics";
import { buildCalendarEvent } from "../../rules/appointments.js";

/** An iCalendar document. Its stable UID lets a later download update the imported event. */
export const buildCalendarFile = (t, appointment) => {
  const event = buildCalendarEvent(t, appointment);
  const { error, value } = createEvent({
    productId: "Lintel",
    uid: `${appointment.id}@lintel`,
    sequence: appointment.revision,
    status: appointment.status === "cancelled" ? "CANCELLED" : "CONFIRMED",
    title: event.title,
    location: event.location,
    description: event.notes,
    start: Date.parse(event.startsAt),
    end: Date.parse(event.endsAt),
    alarms: [
      {
        action: "display",
        description: event.title,
        trigger: { minutes: event.alarmMinutes, before: true },
      },
    ],
  });
  if (error) throw error;
  return value;
};
