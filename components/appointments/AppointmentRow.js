import { useTranslation } from "react-i18next";
import { useRouter } from "../../context/RouterContext.js";
import { useSession } from "../../context/SessionContext.js";
import { describeInterval } from "../../rules/appointments.js";
import { joinDetails } from "../../utils/format.js";
import RowCard from "../common/RowCard.js";
import AppointmentStatusTag from "./AppointmentStatusTag.js";

export const getAppointmentTitle = (t, { type, cases = [] }) =>
  type === "inspection" && cases.length > 0 ? t("repairs.visit") : t(`appointmentTitles.${type}`);

/** The start and end, over the name of their time zone. */
export const describeZonedInterval = (t, appointment) =>
  [
    describeInterval(t, appointment),
    t("appointments.cityTime", { city: appointment.projectCity }),
  ].join("\n");

/** An appointment in one row. It opens the appointment's own screen. */
const AppointmentRow = ({ appointment, ...rowProps }) => {
  const { t } = useTranslation();
  const { isStaff } = useSession();
  const { openLink } = useRouter();
  const title = getAppointmentTitle(t, appointment);
  return (
    <RowCard
      icon="calendar-outline"
      variant={appointment.status === "booked" ? "raised" : "flat"}
      title={isStaff ? joinDetails(title, appointment.clientName, appointment.unitCode) : title}
      subtitle={describeZonedInterval(t, appointment)}
      trailing={<AppointmentStatusTag status={appointment.status} />}
      onPress={() => openLink(`/appointments/${appointment.id}`)}
      {...rowProps}
    />
  );
};

export default AppointmentRow;
