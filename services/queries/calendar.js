import { useEffect, useSyncExternalStore } from "react";
import { useCalendarSync } from "../../context/CalendarContext.js";
import { useDevice } from "../../context/DeviceContext.js";
import { useServices } from "../../context/ServicesContext.js";
import { useAppointments } from "./appointments.js";

/** The events that this phone has added, by appointment id. */
export const useCalendarLinks = () => {
  const calendarSync = useCalendarSync();
  return useSyncExternalStore(calendarSync.subscribe, calendarSync.getLinks);
};

/** Returns `(appointment)`, which adds the event, or downloads it where there is no calendar. */
export const useAddToCalendar = () => {
  const device = useDevice();
  const { api } = useServices();
  const calendarSync = useCalendarSync();
  if (device.calendar) return calendarSync.addAppointment;
  return ({ id, date }) =>
    device.shareDownload(api.getSource(`/appointments/${id}/calendar.ics`), {
      name: `lintel-${date}.ics`,
      mime: "text/calendar",
    });
};

/** Reconciles the device calendar after each fetch of the appointments, whatever caused it. */
export const useCalendarReconciliation = () => {
  const calendarSync = useCalendarSync();
  const hasLinks = Object.keys(useCalendarLinks()).length > 0;
  const { dataUpdatedAt } = useAppointments({ view: "upcoming", limit: 1 }, { enabled: hasLinks });
  useEffect(() => {
    // Links survive a failure, such as revoked access, and the next fetch tries again.
    calendarSync.reconcileEvents().catch(() => {});
  }, [calendarSync, dataUpdatedAt]);
};
