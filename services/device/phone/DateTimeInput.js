import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { useState } from "react";
import { Platform } from "react-native";
import Button from "../../../components/common/Button.js";
import InputButton from "../../../components/common/InputButton.js";
import SheetModal from "../../../components/modals/SheetModal.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useTranslation } from "../../../hooks/useTranslation.js";

const VALUE_PATTERNS = { date: "yyyy-MM-dd", time: "HH:mm" };
// The picker needs a full Date for a time. No time zone changed its clocks on this day.
const TIME_REFERENCE_DATE = "2020-01-15";

const parseValue = (mode, value) => {
  if (!value) return new Date();
  return parseISO(mode === "date" ? value : `${TIME_REFERENCE_DATE}T${value}`);
};

/** The system picker for `mode` "date" (YYYY-MM-DD) or "time" (HH:mm). */
const DateTimeInput = ({ mode, label, value, onChange, isInvalid }) => {
  const { t, i18n } = useTranslation();
  const { formatDate } = useFormat();
  const [draft, setDraft] = useState(null);

  const commitDate = (date) => onChange(lightFormat(date, VALUE_PATTERNS[mode]));

  const handleOpen = () => {
    if (Platform.OS === "ios") {
      setDraft(parseValue(mode, value));
      return;
    }
    DateTimePickerAndroid.open({
      mode,
      value: parseValue(mode, value),
      is24Hour: true,
      onValueChange: (_event, date) => commitDate(date),
    });
  };

  const handleDone = () => {
    commitDate(draft);
    setDraft(null);
  };

  return (
    <>
      <InputButton
        label={label}
        text={mode === "date" && value ? formatDate(value) : value}
        icon={mode === "date" ? "calendar-outline" : "time-outline"}
        isInvalid={isInvalid}
        onPress={handleOpen}
      />
      {draft && (
        <SheetModal visible title={label} onClose={() => setDraft(null)}>
          <DateTimePicker
            mode={mode}
            display="spinner"
            themeVariant="light"
            locale={i18n.language}
            value={draft}
            onValueChange={(_event, date) => setDraft(date)}
          />
          <Button title={t("common.done")} onPress={handleDone} />
        </SheetModal>
      )}
    </>
  );
};

export default DateTimeInput;
