// The root import throws on these functions, and its replacement API is a stub in Expo Go.
import * as Calendar from "expo-calendar/legacy";
import { Platform } from "react-native";
import { AppError } from "../../../utils/errors.js";

// The codes on Android and on iOS.
const NOT_FOUND_CODES = ["E_EVENT_NOT_FOUND", "ERR_EVENT_NOT_FOUND"];

// Always the whole event: an update on iOS clears the fields that it is not given.
const convertEvent = ({ startsAt, endsAt, alarmMinutes, ...details }) => ({
  ...details,
  startDate: new Date(startsAt),
  endDate: new Date(endsAt),
  alarms: [{ relativeOffset: -alarmMinutes }],
});

/** iOS can have a default calendar. Android marks one calendar per account as primary instead. */
const findWritableCalendar = async () => {
  const calendars = await Calendar.getCalendarsAsync(Calendar.EntityTypes.EVENT);
  const candidates = calendars.filter((calendar) => calendar.allowsModifications);
  const visibleCandidates = candidates.filter((calendar) => calendar.isVisible !== false);
  const defaultCalendar =
    Platform.OS === "ios" ? await Calendar.getDefaultCalendarAsync().catch(() => null) : null;
  const isPreferred = (calendar) => calendar.isPrimary || calendar.id === defaultCalendar?.id;
  return visibleCandidates.find(isPreferred) ?? visibleCandidates[0] ?? candidates[0];
};

/** Each `event` comes from `buildCalendarEvent`. */
export const calendar = {
  /** Asks for calendar access, and resolves to the event's id. */
  async createEvent(event) {
    const { granted } = await Calendar.requestCalendarPermissionsAsync();
    if (!granted) throw new AppError("calendar_denied");
    const target = await findWritableCalendar();
    if (!target) throw new AppError("calendar_missing");
    return Calendar.createEventAsync(target.id, convertEvent(event));
  },

  async hasEvent(id) {
    try {
      await Calendar.getEventAsync(id);
      return true;
    } catch (error) {
      if (NOT_FOUND_CODES.includes(error.code)) return false;
      throw error;
    }
  },

  updateEvent: (id, event) => Calendar.updateEventAsync(id, convertEvent(event)),
  deleteEvent: (id) => Calendar.deleteEventAsync(id),
};
