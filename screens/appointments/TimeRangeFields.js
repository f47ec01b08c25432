import FieldRow from "../../components/common/FieldRow.js";
import DateTimeField from "../../components/forms/DateTimeField.js";
import { useTranslation } from "../../hooks/useTranslation.js";

const TimeRangeFields = ({ form, dateHint }) => {
  const { t } = useTranslation();
  return (
    <>
      <DateTimeField label={t("appointments.date")} hint={dateHint} {...form.getField("date")} />
      <FieldRow>
        <DateTimeField
          mode="time"
          label={t("availability.startTime")}
          {...form.getField("startTime")}
        />
        <DateTimeField
          mode="time"
          label={t("availability.endTime")}
          {...form.getField("endTime")}
        />
      </FieldRow>
    </>
  );
};

export default TimeRangeFields;
