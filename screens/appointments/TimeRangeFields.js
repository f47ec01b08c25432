import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import DateTimeField from "../../components/forms/DateTimeField.js";
import { layout, spacing } from "../../styles/index.js";

/** Fields side by side, aligned at the top so that an error under one does not move the other. */
export const FieldRow = ({ children }) => <View style={styles.row}>{children}</View>;

const TimeRangeFields = ({ form, dateHint }) => {
  const { t } = useTranslation();
  return (
    <>
      <DateTimeField label={t("appointments.date")} hint={dateHint} {...form.getField("date")} />
      <FieldRow>
        <DateTimeField
          mode="time"
          label={t("availability.startTime")}
          style={layout.fill}
          {...form.getField("startTime")}
        />
        <DateTimeField
          mode="time"
          label={t("availability.endTime")}
          style={layout.fill}
          {...form.getField("endTime")}
        />
      </FieldRow>
    </>
  );
};

const styles = StyleSheet.create({ row: { flexDirection: "row", gap: spacing.md } });

export default TimeRangeFields;
