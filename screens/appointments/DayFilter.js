import { useState } from "react";
import { StyleSheet } from "react-native";
import MonthCalendar from "../../components/appointments/MonthCalendar.js";
import Button from "../../components/common/Button.js";
import Chip from "../../components/common/Chip.js";
import SheetModal from "../../components/modals/SheetModal.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useModal } from "../../hooks/useModal.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { spacing } from "../../styles/index.js";
import { getMonth } from "../../utils/months.js";

const DayModal = ({ date, today, onChange, onClose }) => {
  const { t } = useTranslation();
  const [month, setMonth] = useState(getMonth(date ?? today));

  const handleChange = (nextDate) => {
    onChange(nextDate);
    onClose();
  };

  return (
    <SheetModal visible title={t("agenda.singleDay")} onClose={onClose}>
      <MonthCalendar
        month={month}
        date={date}
        today={today}
        isSelectable={() => true}
        onChangeMonth={setMonth}
        onChangeDate={handleChange}
        variant="flat"
        style={styles.calendar}
      />
      {date && (
        <Button
          title={t("agenda.allDays")}
          variant="secondary"
          onPress={() => handleChange(undefined)}
        />
      )}
    </SheetModal>
  );
};

/** A list filter that picks a `date` (YYYY-MM-DD). An undefined `date` means no filter. */
const DayFilter = ({ date, today, onChange }) => {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const modal = useModal();
  return (
    <>
      <Chip
        label={date ? formatDate(date) : t("agenda.singleDay")}
        isSelected={Boolean(date)}
        onPress={modal.open}
      />
      {modal.visible && (
        <DayModal date={date} today={today} onChange={onChange} onClose={modal.close} />
      )}
    </>
  );
};

const styles = StyleSheet.create({ calendar: { marginHorizontal: -spacing.xl, borderWidth: 0 } });

export default DayFilter;
