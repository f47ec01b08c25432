import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { getAppointmentTitle } from "../../components/appointments/appointmentText.js";
import EmptyState from "../../components/common/EmptyState.js";
import SectionLabel from "../../components/common/SectionLabel.js";
import SegmentedTabs from "../../components/common/SegmentedTabs.js";
import Tag from "../../components/common/Tag.js";
import DateTimeField from "../../components/forms/DateTimeField.js";
import SelectField from "../../components/forms/SelectField.js";
import ListScreen from "../../components/layout/ListScreen.js";
import { useFormat } from "../../hooks/useFormat.js";
import { isCalendarDate } from "../../rules/validation.js";
import { useAppointments } from "../../services/queries/appointments.js";
import { useProjects } from "../../services/queries/projects.js";
import { layout } from "../../styles/index.js";
import { joinDetails } from "../../utils/format.js";
import { buildEnumOptions, buildRecordOptions } from "../../utils/lists.js";
import AppointmentCard from "./AppointmentCard.js";
import BookButton from "./BookButton.js";
import OutcomeActions from "./OutcomeActions.js";

const VIEWS = ["fromToday", "unrecorded", "past"];

const buildFilters = ({ view, date, projectId }) => {
  if (isCalendarDate(date)) return { projectId, from: date, to: date };
  if (view === "unrecorded" || view === "past") return { projectId, view };
  return { projectId, view: "fromToday", cancelled: false };
};

const AgendaItem = ({ appointment, isFirstOfDay }) => {
  const { t } = useTranslation();
  const { formatPattern } = useFormat();
  const { date, startTime, endTime, projectCity } = appointment;
  return (
    <View style={layout.stack}>
      {isFirstOfDay && <SectionLabel>{formatPattern(date, "EEEE d MMM yyyy")}</SectionLabel>}
      <AppointmentCard
        appointment={appointment}
        overline={joinDetails(`${startTime} – ${endTime}`, getAppointmentTitle(t, appointment))}
        title={joinDetails(appointment.clientName, appointment.unitCode)}
        subtitle={joinDetails(
          appointment.projectName,
          t("appointments.cityTime", { city: projectCity }),
        )}
      >
        {appointment.status === "booked" && appointment.isSlotBlocked && (
          <Tag tone="warning" label={t("agenda.slotBlockedHint")} />
        )}
        <OutcomeActions key={appointment.id} appointment={appointment} />
      </AppointmentCard>
    </View>
  );
};

const AgendaScreen = ({ params, setParams }) => {
  const { t } = useTranslation();
  const filters = buildFilters(params);
  const query = useAppointments(filters);
  const projectOptions = buildRecordOptions(useProjects().data);

  const header = (
    <>
      <SegmentedTabs
        options={buildEnumOptions(t, "agenda.views", VIEWS)}
        value={filters.view}
        onChange={(view) => setParams({ view, date: undefined })}
      />
      <View style={layout.wrapRow}>
        {projectOptions.length > 1 && (
          <SelectField
            label={t("projects.project")}
            options={[{ value: undefined, label: t("common.all") }, ...projectOptions]}
            value={params.projectId}
            onChange={(projectId) => setParams({ projectId })}
            style={styles.filter}
          />
        )}
        <DateTimeField
          isOptional
          label={t("agenda.singleDay")}
          value={params.date}
          onChange={(date) => setParams({ date: date ?? undefined })}
          style={styles.filter}
        />
      </View>
    </>
  );

  return (
    <ListScreen
      title={t("agenda.title")}
      query={query}
      header={header}
      renderItem={(appointment, index) => (
        <AgendaItem
          appointment={appointment}
          isFirstOfDay={query.data[index - 1]?.date !== appointment.date}
        />
      )}
      empty={
        <EmptyState
          icon="today-outline"
          title={t(`agenda.emptyTitles.${filters.view ?? "day"}`)}
          message={t("agenda.emptyMessage")}
        />
      }
      primaryAction={<BookButton title={t("agenda.bookForClient")} />}
    />
  );
};

const styles = StyleSheet.create({ filter: { flexGrow: 1, flexBasis: 170 } });

export default AgendaScreen;
