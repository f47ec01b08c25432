import { useApiMutation, useFullListQuery, usePagedQuery, useRecordQuery } from "./apiHooks.js";

const BOOKING_PATHS = ["/appointments", "/slots", "/cases"];

const useAppointmentAction = (id, action) =>
  useApiMutation((api, body) => api.post(`/appointments/${id}/${action}`, body), BOOKING_PATHS);

export const useAppointments = (filters, options) =>
  usePagedQuery("/appointments", filters, options);
export const useAppointment = (id) => useRecordQuery("/appointments", id);

/** A client's upcoming bookings in a project. It is empty until they load. */
export const useClientBookings = (projectId, clientId) =>
  useFullListQuery(
    "/appointments",
    { projectId, clientId, view: "upcoming" },
    { enabled: Boolean(clientId) },
  ).data ?? [];

/** A unit's upcoming bookings, by any of its owners. It is empty until they load. */
export const useUnitBookings = (unitId) =>
  useFullListQuery("/appointments", { unitId, view: "upcoming" }, { enabled: Boolean(unitId) })
    .data ?? [];

export const useSlotBookings = (slotId) =>
  useFullListQuery("/appointments", { slotId, cancelled: false });

export const useBookAppointment = () =>
  useApiMutation((api, booking) => api.post("/appointments", booking), BOOKING_PATHS);
export const useCancelAppointment = (id) => useAppointmentAction(id, "cancel");
export const useRescheduleAppointment = (id) => useAppointmentAction(id, "reschedule");
export const useRecordOutcome = (id) => useAppointmentAction(id, "status");
