import { describeInterval } from "../../rules/appointments.js";

export const getAppointmentTitle = (t, { type, cases = [] }) =>
  type === "inspection" && cases.length > 0 ? t("repairs.visit") : t(`appointmentTitles.${type}`);

export const describeTimes = ({ startTime, endTime }) => `${startTime} – ${endTime}`;

/** The start and end, over the name of their time zone. */
export const describeZonedInterval = (t, appointment) =>
  [
    describeInterval(t, appointment),
    t("appointments.cityTime", { city: appointment.projectCity }),
  ].join("\n");
