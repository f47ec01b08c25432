import { describeStart } from "../../rules/appointments.js";
import { capitalizeText } from "../../utils/format.js";

export const getAppointmentTitle = (t, { type, cases = [] }) =>
  type === "inspection" && cases.length > 0 ? t("repairs.visit") : t(`appointmentTitles.${type}`);

export const describeTimes = ({ startTime, endTime }) => `${startTime} – ${endTime}`;

export const getStartTitle = (t, slot) => capitalizeText(describeStart(t, slot));

export const describeInterval = (t, slot) => `${getStartTitle(t, slot)} – ${slot.endTime}`;

/** The start and end, over the name of their time zone. */
export const describeZonedInterval = (t, appointment) =>
  [
    describeInterval(t, appointment),
    t("appointments.cityTime", { city: appointment.projectCity }),
  ].join("\n");
