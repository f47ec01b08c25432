import { View } from "react-native";
import {
  describeTimes,
  getAppointmentTitle,
} from "../../components/appointments/appointmentText.js";
import ChipRow from "../../components/common/ChipRow.js";
import EmptyState from "../../components/common/EmptyState.js";
import SectionLabel from "../../components/common/SectionLabel.js";
import SegmentedTabs from "../../components/common/SegmentedTabs.js";
import Tag from "../../components/common/Tag.js";
import ProjectFilter from "../../components/forms/ProjectFilter.js";
import HeaderButton from "../../components/layout/HeaderButton.js";
import ListScreen from "../../components/layout/ListScreen.js";
import SplitView from "../../components/layout/SplitView.js";
import { useRouter } from "../../context/RouterContext.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useSplitSelection } from "../../hooks/useSplitSelection.js";
import { useToday } from "../../hooks/useToday.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { isCalendarDate } from "../../rules/validation.js";
import { useAppointments } from "../../services/queries/appointments.js";
import { useProjects } from "../../services/queries/projects.js";
import { layout } from "../../styles/index.js";
import { joinDetails } from "../../utils/format.js";
import { buildEnumOptions } from "../../utils/lists.js";
import { appendQuery } from "../../utils/queryString.js";
import AppointmentCard from "./AppointmentCard.js";
import AppointmentScreen from "./AppointmentScreen.js";
import DayFilter from "./DayFilter.js";
import OutcomeActions from "./OutcomeActions.js";

const VIEWS = ["fromToday", "unrecorded", "past"];

const buildFilters = ({ view, date, projectId }) => {
  if (isCalendarDate(date)) return { projectId, from: date, to: date };
  if (view === "unrecorded" || view === "past") return { projectId, view };
  return { projectId, view: "fromToday", cancelled: false };
};

const DayLabel = ({ date, today }) => {
  const { t } = useTranslation();
  const { formatPattern } = useFormat();
  return (
    <SectionLabel>
      {joinDetails(date === today && t("agenda.today"), formatPattern(date, "EEEE d MMM yyyy"))}
    </SectionLabel>
  );
};

const AgendaCard = ({ appointment, ...cardProps }) => {
  const { t } = useTranslation();
  const isBooked = appointment.status === "booked";
  const location = joinDetails(
    appointment.projectName,
    t("appointments.cityTime", { city: appointment.projectCity }),
  );
  return (
    <AppointmentCard
      appointment={appointment}
      overline={describeTimes(appointment)}
      title={joinDetails(appointment.clientName, appointment.unitCode)}
      subtitle={`${getAppointmentTitle(t, appointment)}\n${location}`}
      {...cardProps}
    >
      {isBooked && appointment.isSlotBlocked && (
        <Tag tone="warning" label={t("agenda.slotBlockedHint")} />
      )}
      {isBooked && <OutcomeActions key={appointment.id} appointment={appointment} />}
    </AppointmentCard>
  );
};

const AgendaScreen = ({ params, setParams }) => {
  const { t } = useTranslation();
  const { openLink } = useRouter();
  const { appointmentId, projectId } = params;
  const today = useToday(useProjects().data ?? []);
  const filters = buildFilters(params);
  const query = useAppointments(filters);
  const getRowProps = useSplitSelection(query, appointmentId, (id) =>
    setParams({ appointmentId: id }),
  );

  const changeFilters = (changes) => setParams({ ...changes, appointmentId: undefined });

  const header = (
    <>
      <SegmentedTabs
        options={buildEnumOptions(t, "agenda.views", VIEWS)}
        value={filters.view}
        onChange={(view) => changeFilters({ view, date: undefined })}
      />
      <ChipRow>
        <DayFilter date={filters.from} today={today} onChange={(date) => changeFilters({ date })} />
        <ProjectFilter params={params} setParams={changeFilters} />
      </ChipRow>
    </>
  );

  const renderItem = (appointment, index) => (
    <View style={layout.stack}>
      {query.data[index - 1]?.date !== appointment.date && (
        <DayLabel date={appointment.date} today={today} />
      )}
      <AgendaCard appointment={appointment} {...getRowProps(appointment)} />
    </View>
  );

  return (
    <SplitView
      detail={appointmentId && <AppointmentScreen key={appointmentId} params={{ appointmentId }} />}
    >
      <ListScreen
        title={t("agenda.title")}
        actions={
          <HeaderButton
            isIconOnly
            icon="add-circle-outline"
            label={t("agenda.bookForClient")}
            onPress={() => openLink(appendQuery("/appointments/book", { projectId }))}
          />
        }
        query={query}
        header={header}
        renderItem={renderItem}
        empty={
          <EmptyState
            icon="today-outline"
            title={t(`agenda.emptyTitles.${filters.view ?? "day"}`)}
            message={t("agenda.emptyMessage")}
          />
        }
      />
    </SplitView>
  );
};

export default AgendaScreen;
