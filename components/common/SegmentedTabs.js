import { StyleSheet, View } from "react-native";
import { colors, layout, sizes, spacing } from "../../styles/index.js";
import Text from "./Text.js";
import Touchable from "./Touchable.js";

const TRACK_INSET = 2;

/** Tabs in one pill. `options` are `{value, label}`. With `columnCount` they wrap into a grid. */
const SegmentedTabs = ({ options, value, onChange, columnCount }) => (
  <View role="tablist" style={styles.track}>
    {options.map((option) => {
      const isSelected = option.value === value;
      return (
        <Touchable
          key={option.value}
          role="tab"
          aria-selected={isSelected}
          hitSlop={TRACK_INSET}
          onPress={() => onChange(option.value)}
          style={[
            layout.center,
            styles.tab,
            columnCount && { width: `${100 / columnCount}%` },
            isSelected && styles.selected,
          ]}
        >
          <Text
            variant="metaStrong"
            color={isSelected ? colors.onInk : colors.teal}
            style={layout.centerText}
          >
            {option.label}
          </Text>
        </Touchable>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    padding: TRACK_INSET,
    borderWidth: 1,
    borderColor: colors.teal,
    borderRadius: spacing.xl,
    backgroundColor: colors.card,
  },
  tab: {
    flexGrow: 1,
    minHeight: sizes.touchTarget - 2 * TRACK_INSET,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: spacing.xl - TRACK_INSET,
  },
  selected: { backgroundColor: colors.teal },
});

export default SegmentedTabs;
