import { StyleSheet, View } from "react-native";
import { colors, layout, sizes, spacing } from "../../styles/index.js";
import Badge, { useBadgeLabel } from "./Badge.js";
import Text from "./Text.js";
import Touchable from "./Touchable.js";

const TRACK_INSET = 2;

const Tab = ({ option: { label, badgeCount }, isSelected, onPress, style }) => (
  <Touchable
    role="tab"
    aria-label={useBadgeLabel(label, badgeCount)}
    aria-selected={isSelected}
    hitSlop={TRACK_INSET}
    onPress={onPress}
    style={[layout.center, styles.tab, style, isSelected && styles.selected]}
  >
    <Text variant="metaStrong" color={isSelected ? colors.onInk : colors.teal} style={styles.label}>
      {label}
    </Text>
    <Badge count={badgeCount} />
  </Touchable>
);

/**
 * Tabs in one pill. `options` are `{value, label, badgeCount?}`. With `columnCount` they wrap into
 * a grid.
 */
const SegmentedTabs = ({ options, value, onChange, columnCount }) => (
  <View role="tablist" style={styles.track}>
    {options.map((option) => (
      <Tab
        key={option.value}
        option={option}
        isSelected={option.value === value}
        onPress={() => onChange(option.value)}
        style={columnCount && { width: `${100 / columnCount}%` }}
      />
    ))}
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
    flexDirection: "row",
    gap: spacing.xs,
    flexGrow: 1,
    minHeight: sizes.touchTarget - 2 * TRACK_INSET,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: spacing.xl - TRACK_INSET,
  },
  label: { flexShrink: 1, textAlign: "center" },
  selected: { backgroundColor: colors.teal },
});

export default SegmentedTabs;
