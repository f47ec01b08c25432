import { StyleSheet } from "react-native";
import { spacing } from "../../styles/index.js";
import Text from "./Text.js";

const SectionLabel = ({ children }) => (
  <Text variant="label" role="heading" aria-level={2} style={styles.label}>
    {children}
  </Text>
);

const styles = StyleSheet.create({ label: { marginTop: spacing.xs } });

export default SectionLabel;
