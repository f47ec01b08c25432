import { buildCalendarEvent, isUpcoming } from "../rules/appointments.js";
import { createEmitter } from "./emitter.js";
import { createTaskQueue } from "./taskQueue.js";

/**
 * Keeps the device calendar's events in step with their appointments. An event id is valid only on
 * the phone that made it, so the links are stored there. They outlive a sign-out, as the events do.
 *
 * links: { [appointmentId]: { deviceEventId, startsAt, endsAt } }
 */
export const createCalendarSync = ({ api, device: { calendar, preferences }, userId, t }) => {
  const storageKey = `calendar-links-${userId}`;
  const emitter = createEmitter();
  const enqueueTask = createTaskQueue();
  let links = {};

  const setLinks = (nextLinks) => {
    links = nextLinks;
    emitter.notifyListeners();
  };

  const saveLinks = (nextLinks) => {
    setLinks(nextLinks);
    return preferences.setItem(storageKey, JSON.stringify(nextLinks));
  };

  const saveLink = ({ id, startsAt, endsAt }, deviceEventId) =>
    saveLinks({ ...links, [id]: { deviceEventId, startsAt, endsAt } });

  const deleteLink = (id) => {
    const { [id]: deletedLink, ...otherLinks } = links;
    return saveLinks(otherLinks);
  };

  /** Runs operations one at a time on the stored links, so that a double tap adds one event. */
  const enqueueOperation = (operation) =>
    enqueueTask(async () => {
      setLinks(JSON.parse(await preferences.getItem(storageKey)) ?? {});
      await operation();
    });

  /** Resolves to null for an appointment that has left the user's reach, as after a resale. */
  const fetchAppointment = (id) =>
    api.get(`/appointments/${id}`).catch((error) => {
      if (error.status === 404) return null;
      throw error;
    });

  const reconcileEvent = async (id, { deviceEventId, startsAt, endsAt }) => {
    if (!(await calendar.hasEvent(deviceEventId))) {
      await deleteLink(id);
      return;
    }
    const appointment = await fetchAppointment(id);
    const now = new Date().toISOString();
    const isCancelled = appointment ? appointment.status === "cancelled" : startsAt > now;
    if (isCancelled) await calendar.deleteEvent(deviceEventId);

    if (!appointment || !isUpcoming(appointment, now)) {
      await deleteLink(id);
    } else if (appointment.startsAt !== startsAt || appointment.endsAt !== endsAt) {
      await calendar.updateEvent(deviceEventId, buildCalendarEvent(t, appointment));
      await saveLink(appointment, deviceEventId);
    }
  };

  return {
    getLinks: () => links,

    subscribe: emitter.subscribe,

    addAppointment: (appointment) =>
      enqueueOperation(async () => {
        if (links[appointment.id]) return;
        await saveLink(appointment, await calendar.createEvent(buildCalendarEvent(t, appointment)));
      }),

    reconcileEvents: () =>
      enqueueOperation(async () => {
        for (const [id, link] of Object.entries(links)) await reconcileEvent(id, link);
      }),
  };
};
