import { View } from "react-native";
import MonthCalendar from "../../components/appointments/MonthCalendar.js";
import Button from "../../components/common/Button.js";
import EmptyState from "../../components/common/EmptyState.js";
import SectionLabel from "../../components/common/SectionLabel.js";
import Columns from "../../components/layout/Columns.js";
import MenuLinkButton from "../../components/layout/MenuLinkButton.js";
import QueryState from "../../components/layout/QueryState.js";
import { useSession } from "../../context/SessionContext.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { layout } from "../../styles/index.js";
import { joinDetails } from "../../utils/format.js";
import { useDayHeading } from "./useDayHeading.js";

const TimeOptions = ({ selection: { date, daySlots, slotId, selectSlot }, city }) => {
  const { t } = useTranslation();
  const heading = useDayHeading(date, city);
  const { isStaff } = useSession();
  if (daySlots.length === 0) {
    return (
      <EmptyState
        icon="calendar-outline"
        title={t(date ? "appointments.dayFull" : "appointments.monthFull")}
        message={t(date ? "appointments.dayFullHint" : "appointments.monthFullHint")}
      >
        {isStaff ? (
          <MenuLinkButton name="Availability" />
        ) : (
          <MenuLinkButton name="Chat" title={t("chat.start")} />
        )}
      </EmptyState>
    );
  }
  return (
    <>
      <SectionLabel>{heading}</SectionLabel>
      <View role="radiogroup" aria-label={heading} style={layout.wrapRow}>
        {daySlots.map(({ id, startTime, capacity, booked }) => (
          <Button
            key={id}
            role="radio"
            aria-checked={id === slotId}
            variant={id === slotId ? "primary" : "secondary"}
            title={joinDetails(
              startTime,
              booked > 0 && t("appointments.placesLeft", { count: capacity - booked }),
            )}
            onPress={() => selectSlot(id)}
          />
        ))}
      </View>
    </>
  );
};

/** The month and one day's times. `selection` comes from `useOpenSlots`. */
const SlotPicker = ({ selection, city }) => {
  const { t } = useTranslation();
  const marks = Object.fromEntries(
    Object.entries(selection.slotsByDate).map(([date, slots]) => [
      date,
      { tone: "success", label: t("appointments.openCount", { count: slots.length }) },
    ]),
  );
  return (
    <Columns>
      <MonthCalendar {...selection.calendarProps} minMonth={selection.minMonth} marks={marks} />
      <QueryState query={selection.query}>
        {() => <TimeOptions selection={selection} city={city} />}
      </QueryState>
    </Columns>
  );
};

export default SlotPicker;
