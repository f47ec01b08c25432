import { APPOINTMENT_PERMISSIONS } from "../../rules/permissions.js";
import AgendaScreen from "../../screens/appointments/AgendaScreen.js";
import AppointmentScreen from "../../screens/appointments/AppointmentScreen.js";
import AppointmentsScreen from "../../screens/appointments/AppointmentsScreen.js";
import AvailabilityScreen from "../../screens/appointments/AvailabilityScreen.js";
import BookingScreen from "../../screens/appointments/BookingScreen.js";
import RescheduleScreen from "../../screens/appointments/RescheduleScreen.js";
import SlotRangeScreen from "../../screens/appointments/SlotRangeScreen.js";
import RepairVisitScreen from "../../screens/repairs/RepairVisitScreen.js";

export default [
  {
    name: "Agenda",
    path: "/agenda",
    getComponent: () => AgendaScreen,
    permission: "appointment.manage",
    menu: {
      section: "work",
      order: 20,
      icon: "today-outline",
      labelKey: "agenda.title",
      badge: "appointments",
      tabFor: ["staff"],
    },
  },
  {
    name: "Availability",
    path: "/availability",
    getComponent: () => AvailabilityScreen,
    permission: "slot.manage",
    menu: { section: "work", order: 30, icon: "time-outline", labelKey: "availability.title" },
  },
  {
    name: "NewSlots",
    path: "/availability/new",
    getComponent: () => SlotRangeScreen,
    permission: "slot.manage",
  },
  {
    name: "Appointments",
    path: "/appointments",
    getComponent: () => AppointmentsScreen,
    permission: "appointment.book",
    menu: {
      section: "home",
      order: 50,
      icon: "calendar-outline",
      labelKey: "appointments.title",
      badge: "appointments",
    },
  },
  {
    name: "Booking",
    path: "/appointments/book",
    getComponent: () => BookingScreen,
    permission: APPOINTMENT_PERMISSIONS,
  },
  {
    name: "Appointment",
    path: "/appointments/:appointmentId",
    getComponent: () => AppointmentScreen,
    permission: APPOINTMENT_PERMISSIONS,
  },
  {
    name: "Reschedule",
    path: "/appointments/:appointmentId/reschedule",
    getComponent: () => RescheduleScreen,
    permission: APPOINTMENT_PERMISSIONS,
  },
  {
    name: "RepairVisit",
    path: "/cases/:caseId/visit",
    getComponent: () => RepairVisitScreen,
    permission: APPOINTMENT_PERMISSIONS,
  },
];
