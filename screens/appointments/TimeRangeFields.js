import { Children } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import DateTimeField from "../../components/forms/DateTimeField.js";
import { spacing } from "../../styles/index.js";

/** Fields side by side, or stacked where a 12-hour time would not fit. */
export const FieldRow = ({ children }) => (
  <View style={styles.row}>
    {Children.map(children, (child) => (
      <View style={styles.cell}>{child}</View>
    ))}
  </View>
);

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

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
  cell: { flexGrow: 1, flexBasis: 135 },
});

export default TimeRangeFields;
