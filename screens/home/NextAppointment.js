import AppointmentRow from "../../components/appointments/AppointmentRow.js";
import SectionLabel from "../../components/common/SectionLabel.js";
import { useNow } from "../../hooks/useNow.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { isUpcoming } from "../../rules/appointments.js";
import { useAppointments } from "../../services/queries/appointments.js";

/** It renders nothing when the client has no upcoming appointment. */
const NextAppointment = () => {
  const { t } = useTranslation();
  const now = useNow();
  const appointment = useAppointments({ view: "upcoming" }).data?.find((item) =>
    isUpcoming(item, now),
  );
  if (!appointment) return null;
  return (
    <>
      <SectionLabel>{t("appointments.comingUp")}</SectionLabel>
      <AppointmentRow appointment={appointment} />
    </>
  );
};

export default NextAppointment;
