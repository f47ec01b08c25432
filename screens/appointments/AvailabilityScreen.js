import { useTranslation } from "react-i18next";
import MonthCalendar from "../../components/appointments/MonthCalendar.js";
import TypeTabs, { parseTypeParam } from "../../components/appointments/TypeTabs.js";
import Button from "../../components/common/Button.js";
import EmptyState from "../../components/common/EmptyState.js";
import RowCard from "../../components/common/RowCard.js";
import Tag from "../../components/common/Tag.js";
import ProjectSwitcher from "../../components/forms/ProjectSwitcher.js";
import ListScreen from "../../components/layout/ListScreen.js";
import { useRouter } from "../../context/RouterContext.js";
import DayActions from "./DayActions.js";
import ProjectLoader from "./ProjectLoader.js";
import SlotModal from "./SlotModal.js";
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

const SlotRow = ({ slot: { startTime, endTime, booked, capacity, blocked }, onPress }) => {
  const { t } = useTranslation();
  return (
    <RowCard
      icon={blocked ? "lock-closed-outline" : "time-outline"}
      title={`${startTime} – ${endTime}`}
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

const ProjectAvailability = ({ projectSelection, type, onChangeType }) => {
  const { t } = useTranslation();
  const { openLink } = useRouter();
  const { project } = projectSelection;
  const selection = useSlotMonth({ projectId: project.id, type });
  const { date, daySlots, slot, selectSlot, calendarProps } = selection;

  const header = (
    <>
      <ProjectSwitcher selection={projectSelection} />
      <TypeTabs value={type} onChange={onChangeType} />
      <MonthCalendar {...calendarProps} marks={buildMarks(t, selection.slotsByDate)} />
      {daySlots.length > 0 && (
        <DayActions
          project={project}
          type={type}
          date={date}
          slots={daySlots}
          onAction={() => calendarProps.onChangeDate(date)}
        />
      )}
    </>
  );

  return (
    <>
      <ListScreen
        title={t("availability.title")}
        query={selection.query}
        items={daySlots}
        header={header}
        renderItem={(item) => <SlotRow slot={item} onPress={() => selectSlot(item.id)} />}
        empty={
          <EmptyState
            icon="time-outline"
            title={t("availability.emptyTitle")}
            message={t("availability.emptyMessage")}
          />
        }
        primaryAction={
          <Button
            title={t("availability.add")}
            icon="add"
            onPress={() => openLink(`/availability/new?projectId=${project.id}&type=${type}`)}
          />
        }
      />
      {slot && <SlotModal slot={slot} onClose={() => selectSlot(undefined)} />}
    </>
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
