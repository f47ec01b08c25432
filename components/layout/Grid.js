import { Children } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../styles/index.js";

/** Wraps its children into rows of `columnCount` equal cells. */
const Grid = ({ columnCount, children, ...props }) => (
  <View style={styles.grid} {...props}>
    {Children.map(children, (child) => (
      <View style={[styles.cell, { width: `${100 / columnCount}%` }]}>{child}</View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -spacing.md / 2 },
  cell: { padding: spacing.md / 2 },
});

export default Grid;
