import AppointmentRow from "../../components/appointments/AppointmentRow.js";
import RowCard from "../../components/common/RowCard.js";
import SectionLabel from "../../components/common/SectionLabel.js";
import QueryState from "../../components/layout/QueryState.js";
import { useRouter } from "../../context/RouterContext.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { useAppointments } from "../../services/queries/appointments.js";

const PREVIEW_COUNT = 3;

const TodaysVisits = () => {
  const { t } = useTranslation();
  const { openLink } = useRouter();
  const query = useAppointments({ view: "today", cancelled: false, limit: PREVIEW_COUNT });

  const renderVisits = (appointments) => (
    <>
      {appointments.map((appointment) => (
        <AppointmentRow key={appointment.id} appointment={appointment} />
      ))}
      {(query.hasNextPage || appointments.length === 0) && (
        <RowCard
          variant="flat"
          icon="today-outline"
          title={t(query.hasNextPage ? "agenda.moreToday" : "agenda.noneToday")}
          onPress={() => openLink("/agenda")}
        />
      )}
    </>
  );

  return (
    <>
      <SectionLabel>{t("agenda.todaysVisits")}</SectionLabel>
      <QueryState query={query}>{renderVisits}</QueryState>
    </>
  );
};

export default TodaysVisits;
