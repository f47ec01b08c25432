import { StyleSheet, View } from "react-native";
import { spacing } from "../../styles/index.js";

const ChipRow = (props) => <View style={styles.row} {...props} />;

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
});

export default ChipRow;
