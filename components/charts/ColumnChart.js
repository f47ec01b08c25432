import { useRef } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Rect, Svg } from "react-native-svg";
import { useFormat } from "../../hooks/useFormat.js";
import { layout, spacing } from "../../styles/index.js";
import Text from "../common/Text.js";
import Touchable from "../common/Touchable.js";

const MAX_COLUMN_HEIGHT = 136;
const MIN_COLUMN_HEIGHT = 2;
const CORNER_RADIUS = 4;

const Column = ({ label, value, maxValue, color, onPress }) => {
  const { formatNumber } = useFormat();
  const height = Math.max(MIN_COLUMN_HEIGHT, Math.round((value / maxValue) * MAX_COLUMN_HEIGHT));
  return (
    <Touchable
      aria-label={`${label}: ${formatNumber(value)}`}
      onPress={onPress}
      style={styles.column}
    >
      <Text variant="meta" style={layout.centerText}>
        {formatNumber(value)}
      </Text>
      <View style={{ height }} aria-hidden>
        <Svg width="100%" height={height} style={StyleSheet.absoluteFill}>
          {/* The lower corners fall outside the viewport, which leaves the base square. */}
          <Rect width="100%" height={height + CORNER_RADIUS} rx={CORNER_RADIUS} fill={color} />
        </Svg>
      </View>
    </Touchable>
  );
};

/**
 * Grouped columns. `groups` are `{key, label, columns: [{key, label, value, color, onPress}]}`.
 * If they overflow, the chart scrolls and starts at the last group.
 */
const ColumnChart = ({ groups }) => {
  const scrollView = useRef(null);
  const maxValue = Math.max(
    1,
    ...groups.flatMap(({ columns }) => columns.map(({ value }) => value)),
  );
  return (
    <ScrollView
      ref={scrollView}
      horizontal
      contentContainerStyle={styles.content}
      onContentSizeChange={() => scrollView.current?.scrollToEnd({ animated: false })}
    >
      {groups.map((group) => (
        <View key={group.key} style={styles.group}>
          <View style={styles.columns}>
            {group.columns.map(({ key, ...column }) => (
              <Column key={key} maxValue={maxValue} {...column} />
            ))}
          </View>
          <Text variant="meta" style={layout.centerText}>
            {group.label}
          </Text>
        </View>
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.sm },
  group: { flexGrow: 1, gap: 2 },
  columns: { flexGrow: 1, flexDirection: "row", justifyContent: "center" },
  column: {
    flexGrow: 1,
    justifyContent: "flex-end",
    minWidth: 18,
    maxWidth: 44,
    paddingHorizontal: 1,
  },
});

export default ColumnChart;
