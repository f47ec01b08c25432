import { Children, useContext } from "react";
import { StyleSheet, View } from "react-native";
import { layout } from "../../styles/index.js";
import { CompactButtonsContext } from "./CompactButtonsContext.js";

const renderCell = (child) => child && <View style={styles.cell}>{child}</View>;

/** Buttons that share a row, and wrap when their titles do not fit. */
const ButtonRow = ({ children }) => {
  const isCompact = useContext(CompactButtonsContext);
  return (
    <View style={layout.wrapRow}>{isCompact ? children : Children.map(children, renderCell)}</View>
  );
};

const styles = StyleSheet.create({ cell: { flexGrow: 1, maxWidth: "100%" } });

export default ButtonRow;
