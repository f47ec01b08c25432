import { StyleSheet, View } from "react-native";
import { colors, layout } from "../../styles/index.js";
import Text from "./Text.js";

const DetailRow = ({ label, value }) => (
  <View style={layout.row}>
    <Text color={colors.muted}>{label}</Text>
    <Text variant="strong" style={styles.value}>
      {value}
    </Text>
  </View>
);

const styles = StyleSheet.create({ value: { flex: 1, textAlign: "right" } });

export default DetailRow;
