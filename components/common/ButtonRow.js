import { Children } from "react";
import { StyleSheet, View } from "react-native";
import { layout } from "../../styles/index.js";

/** Buttons that share a row, and wrap when their titles do not fit. */
const ButtonRow = ({ children }) => (
  <View style={layout.wrapRow}>
    {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
  </View>
);

const styles = StyleSheet.create({ cell: { flexGrow: 1, maxWidth: "100%" } });

export default ButtonRow;
