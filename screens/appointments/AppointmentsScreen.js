import {
  describeInterval,
  getAppointmentTitle,
} from "../../components/appointments/appointmentText.js";
import EmptyState from "../../components/common/EmptyState.js";
import SegmentedTabs from "../../components/common/SegmentedTabs.js";
import ListScreen from "../../components/layout/ListScreen.js";
import { useSession } from "../../context/SessionContext.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { useAppointments } from "../../services/queries/appointments.js";
import { joinDetails } from "../../utils/format.js";
import { buildEnumOptions } from "../../utils/lists.js";
import AppointmentCard from "./AppointmentCard.js";
import BookButton from "./BookButton.js";
import ChangeActions from "./ChangeActions.js";

const VIEWS = ["upcoming", "past"];

const AppointmentsScreen = ({ params, setParams }) => {
  const { t } = useTranslation();
  const { user, isStaff } = useSession();
  const view = VIEWS.includes(params.view) ? params.view : VIEWS[0];
  const query = useAppointments({ view });

  const renderAppointment = (appointment) => (
    <AppointmentCard
      appointment={appointment}
      overline={getAppointmentTitle(t, appointment)}
      title={describeInterval(t, appointment)}
      subtitle={joinDetails(
        appointment.projectName,
        appointment.unitCode,
        appointment.clientId !== user.id && appointment.clientName,
        t("appointments.cityTime", { city: appointment.projectCity }),
      )}
    >
      {/* The key stops a recycled row from handing its open sheet to another appointment. */}
      <ChangeActions key={appointment.id} appointment={appointment} />
    </AppointmentCard>
  );

  return (
    <ListScreen
      title={t(isStaff ? "appointments.title" : "appointments.mine")}
      query={query}
      renderItem={renderAppointment}
      header={
        <SegmentedTabs
          options={buildEnumOptions(t, "appointments.views", VIEWS)}
          columnCount={VIEWS.length}
          value={view}
          onChange={(value) => setParams({ view: value })}
        />
      }
      empty={
        <EmptyState
          icon="calendar-outline"
          title={t(`appointments.emptyTitles.${view}`)}
          message={t("appointments.emptyMessage")}
        />
      }
      primaryAction={<BookButton title={t("appointments.book")} />}
    />
  );
};

export default AppointmentsScreen;
