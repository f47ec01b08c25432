import { Platform } from "react-native";

/*
 * A fake of the native ExpoCalendar module, under the library's real JavaScript. Import it before
 * the app. Its errors and platform differences follow the module's Swift and Kotlin sources.
 */

const isIos = Platform.OS === "ios";

const CALENDARS = [
  { id: "reminders", entityType: "reminder", allowsModifications: isIos },
  { id: "holidays", entityType: "event", allowsModifications: false },
  { id: "shared", entityType: "event", allowsModifications: true },
  {
    id: "personal",
    entityType: "event",
    allowsModifications: true,
    ...(!isIos && { isPrimary: true }),
  },
];

export const deviceCalendar = {};
let lastEventId = 0;

export const resetDeviceCalendar = () =>
  Object.assign(deviceCalendar, {
    isGranted: true,
    isWritable: true,
    calendars: CALENDARS,
    events: new Map(),
  });

const createCodedError = (code) => Object.assign(new Error(code), { code });

const assertGranted = () => {
  if (!deviceCalendar.isGranted) throw createCodedError("ERR_MISSING_PERMISSIONS");
};

const getEvent = (id) => {
  assertGranted();
  const event = deviceCalendar.events.get(id);
  if (!event) throw createCodedError(isIos ? "ERR_EVENT_NOT_FOUND" : "E_EVENT_NOT_FOUND");
  return event;
};

globalThis.expo.modules.ExpoCalendar = {
  ...(isIos && { getDefaultCalendarAsync: async () => CALENDARS.at(-1) }),

  requestCalendarPermissionsAsync: async () => ({ granted: deviceCalendar.isGranted }),

  getCalendarsAsync: async (entityType) => {
    assertGranted();
    return deviceCalendar.calendars.filter(
      (calendar) => !entityType || calendar.entityType === entityType,
    );
  },

  getEventByIdAsync: async (id) => getEvent(id),

  saveEventAsync: async (details) => {
    assertGranted();
    if (!deviceCalendar.isWritable) throw createCodedError("E_EVENT_NOT_SAVED");
    lastEventId += 1;
    const previous = details.id ? getEvent(details.id) : { id: String(lastEventId) };
    const clearedFields = isIos && { title: "", location: null, notes: "", alarms: [] };
    deviceCalendar.events.set(previous.id, { ...previous, ...clearedFields, ...details });
    return previous.id;
  },

  deleteEventAsync: async ({ id }) => {
    assertGranted();
    const wasPresent = deviceCalendar.events.delete(id);
    if (!wasPresent && !isIos) throw createCodedError("E_EVENT_NOT_DELETED");
  },
};
