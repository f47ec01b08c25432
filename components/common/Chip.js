import { StyleSheet, View } from "react-native";
import { colors, layout, radii, sizes, spacing } from "../../styles/index.js";
import Text from "./Text.js";
import Touchable from "./Touchable.js";

/** A small pill for filters and choices. Its touch target is taller than the pill. */
const Chip = ({ label, isSelected, ...props }) => (
  <Touchable style={styles.target} {...props}>
    <View style={[layout.center, styles.pill, isSelected && styles.selected]}>
      <Text variant="metaStrong" color={isSelected ? colors.onInk : colors.teal}>
        {label}
      </Text>
    </View>
  </Touchable>
);

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touchTarget,
    maxWidth: "100%",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
  pill: {
    minHeight: 36,
    minWidth: sizes.touchTarget,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md + 2,
    borderWidth: 1,
    borderColor: colors.teal,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.teal },
});

export default Chip;
