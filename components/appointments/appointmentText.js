import { describeStart } from "../../rules/appointments.js";
import { capitalizeText } from "../../utils/format.js";

export const getAppointmentTitle = (t, { type, cases = [] }) =>
  type === "inspection" && cases.length > 0 ? t("repairs.visit") : t(`appointmentTitles.${type}`);

export const describeTimes = ({ startTime, endTime }) => `${startTime} – ${endTime}`;

export const getStartTitle = (t, slot) => capitalizeText(describeStart(t, slot));

/** An appointment that is no longer booked can be of any age, so its year is included. */
export const describeInterval = (t, appointment) => {
  const start = describeStart(t, appointment, { includesYear: appointment.status !== "booked" });
  return `${capitalizeText(start)} – ${appointment.endTime}`;
};

/** The start and end, over the name of their time zone. */
export const describeZonedInterval = (t, appointment) =>
  [
    describeInterval(t, appointment),
    capitalizeText(t("appointments.cityTime", { city: appointment.projectCity })),
  ].join("\n");
