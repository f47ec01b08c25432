import { describeTimes } from "../../components/appointments/appointmentText.js";
import MonthCalendar from "../../components/appointments/MonthCalendar.js";
import TypeTabs, { parseTypeParam } from "../../components/appointments/TypeTabs.js";
import Button from "../../components/common/Button.js";
import EmptyState from "../../components/common/EmptyState.js";
import RowCard from "../../components/common/RowCard.js";
import SectionLabel from "../../components/common/SectionLabel.js";
import Tag from "../../components/common/Tag.js";
import ProjectSwitcher from "../../components/forms/ProjectSwitcher.js";
import Columns from "../../components/layout/Columns.js";
import QueryState from "../../components/layout/QueryState.js";
import ScrollScreen from "../../components/layout/ScrollScreen.js";
import { useRouter } from "../../context/RouterContext.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { appendQuery } from "../../utils/queryString.js";
import DayActions from "./DayActions.js";
import ProjectLoader from "./ProjectLoader.js";
import SlotModal from "./SlotModal.js";
import { useDayHeading } from "./useDayHeading.js";
import { useSlotMonth } from "./useSlotMonth.js";

const buildMarks = (t, slotsByDate) =>
  Object.fromEntries(
    Object.entries(slotsByDate).map(([date, slots]) => [
      date,
      slots.every((slot) => slot.blocked)
        ? { tone: "warning", label: t("availability.blocked"), isStruck: true }
        : { tone: "success", label: t("availability.slotCount", { count: slots.length }) },
    ]),
  );

const SlotRow = ({ slot, onPress }) => {
  const { t } = useTranslation();
  const { booked, capacity, blocked } = slot;
  return (
    <RowCard
      icon={blocked ? "lock-closed-outline" : "time-outline"}
      title={describeTimes(slot)}
      subtitle={t("availability.occupancy", { booked, capacity })}
      trailing={
        blocked ? (
          <Tag tone="warning" label={t("availability.blocked")} />
        ) : (
          booked === capacity && <Tag label={t("availability.full")} />
        )
      }
      onPress={onPress}
    />
  );
};

const DaySlots = ({ project, type, selection: { date, daySlots, selectSlot, calendarProps } }) => {
  const { t } = useTranslation();
  const heading = useDayHeading(date, project.city);
  if (daySlots.length === 0) {
    return (
      <EmptyState
        icon="time-outline"
        title={t(date ? "availability.emptyDay" : "availability.emptyMonth")}
        message={t("availability.emptyMessage")}
      />
    );
  }
  return (
    <>
      <SectionLabel>{heading}</SectionLabel>
      {daySlots.map((slot) => (
        <SlotRow key={slot.id} slot={slot} onPress={() => selectSlot(slot.id)} />
      ))}
      <DayActions
        project={project}
        type={type}
        date={date}
        slots={daySlots}
        onAction={() => calendarProps.onChangeDate(date)}
      />
    </>
  );
};

const ProjectAvailability = ({ projectSelection, type, onChangeType }) => {
  const { t } = useTranslation();
  const { openLink } = useRouter();
  const { project } = projectSelection;
  const selection = useSlotMonth({ projectId: project.id, type });
  const { query, date, slot, slotsByDate, calendarProps } = selection;
  const acceptsSlots = (day) => day >= calendarProps.today;

  const handleAdd = () => {
    const startDate = acceptsSlots(date) ? date : undefined;
    openLink(appendQuery("/availability/new", { projectId: project.id, type, date: startDate }));
  };

  return (
    <ScrollScreen
      isFullWidth
      title={t("availability.title")}
      isBusy={query.isRefetching}
      primaryAction={<Button title={t("availability.add")} icon="add" onPress={handleAdd} />}
    >
      <Columns>
        <>
          <ProjectSwitcher selection={projectSelection} />
          <TypeTabs value={type} onChange={onChangeType} />
          <MonthCalendar
            {...calendarProps}
            marks={buildMarks(t, slotsByDate)}
            isSelectable={(day) => day in slotsByDate || acceptsSlots(day)}
          />
        </>
        <QueryState query={query}>
          {() => <DaySlots project={project} type={type} selection={selection} />}
        </QueryState>
      </Columns>
      {slot && <SlotModal slot={slot} onClose={() => selection.selectSlot(undefined)} />}
    </ScrollScreen>
  );
};

const AvailabilityScreen = ({ params, setParams }) => {
  const { t } = useTranslation();
  return (
    <ProjectLoader title={t("availability.title")} params={params} setParams={setParams}>
      {(projectSelection) => (
        <ProjectAvailability
          projectSelection={projectSelection}
          type={parseTypeParam(params)}
          onChangeType={(type) => setParams({ type })}
        />
      )}
    </ProjectLoader>
  );
};

export default AvailabilityScreen;
