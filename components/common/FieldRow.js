import { Children } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../styles/index.js";

/** Fields side by side, or stacked where a 12-hour time would not fit. */
const FieldRow = ({ children }) => (
  <View style={styles.row}>
    {Children.map(children, (child) => (
      <View style={styles.cell}>{child}</View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
  cell: { flexGrow: 1, flexBasis: 135 },
});

export default FieldRow;
