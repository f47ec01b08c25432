import { useTranslation } from "react-i18next";
import AppointmentRow from "../../components/appointments/AppointmentRow.js";
import RowCard from "../../components/common/RowCard.js";
import SectionLabel from "../../components/common/SectionLabel.js";
import { useRouter } from "../../context/RouterContext.js";
import { useNow } from "../../hooks/useNow.js";
import { isUpcoming } from "../../rules/appointments.js";
import { useAppointments } from "../../services/queries/appointments.js";

const TODAY_PREVIEW_COUNT = 3;

/** It renders nothing when the client has no upcoming appointment. */
export const NextAppointment = () => {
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

export const TodaysVisits = () => {
  const { t } = useTranslation();
  const { openLink } = useRouter();
  const { data: appointments, hasNextPage } = useAppointments({
    view: "today",
    cancelled: false,
    limit: TODAY_PREVIEW_COUNT,
  });
  if (!appointments) return null;
  return (
    <>
      <SectionLabel>{t("agenda.todaysVisits")}</SectionLabel>
      {appointments.map((appointment) => (
        <AppointmentRow key={appointment.id} appointment={appointment} />
      ))}
      {(hasNextPage || appointments.length === 0) && (
        <RowCard
          variant="flat"
          icon="today-outline"
          title={t(hasNextPage ? "agenda.moreToday" : "agenda.noneToday")}
          onPress={() => openLink("/agenda")}
        />
      )}
    </>
  );
};
