import { StyleSheet, View } from "react-native";
import { Rect, Svg } from "react-native-svg";
import { useFormat } from "../../hooks/useFormat.js";
import { useIsWide } from "../../hooks/useIsWide.js";
import { colors, layout, sizes } from "../../styles/index.js";
import { joinDetails } from "../../utils/format.js";
import Text from "../common/Text.js";
import Touchable from "../common/Touchable.js";

const BAR_HEIGHT = 10;
const MIN_BAR_PERCENT = 3;
const DIGIT_WIDTH = 9;

const Bar = ({ fraction }) => {
  const shape = { height: BAR_HEIGHT, rx: BAR_HEIGHT / 2 };
  return (
    <View style={layout.fill} aria-hidden>
      <Svg width="100%" height={BAR_HEIGHT}>
        <Rect {...shape} width="100%" fill={colors.line} />
        {fraction > 0 && (
          <Rect
            {...shape}
            width={`${Math.max(MIN_BAR_PERCENT, fraction * 100)}%`}
            fill={colors.teal}
          />
        )}
      </Svg>
    </View>
  );
};

/** Horizontal bars. `rows` are `{key, label, value, warning?, onPress?}`. */
const BarChart = ({ rows }) => {
  const { formatNumber } = useFormat();
  const isWide = useIsWide();
  const maxValue = Math.max(1, ...rows.map((row) => row.value));
  const valueStyle = [styles.value, { minWidth: formatNumber(maxValue).length * DIGIT_WIDTH }];

  return (
    <View>
      {rows.map(({ key, label, value, warning, onPress }) => {
        const Row = onPress ? Touchable : View;
        return (
          <Row
            key={key}
            accessible
            role={onPress ? "button" : "img"}
            aria-label={joinDetails(`${label}: ${formatNumber(value)}`, warning)}
            onPress={onPress}
            style={[layout.row, isWide ? styles.denseRow : styles.row]}
          >
            <View style={styles.label}>
              <Text>{label}</Text>
              {Boolean(warning) && (
                <Text variant="meta" color={colors.red}>
                  {warning}
                </Text>
              )}
            </View>
            <Bar fraction={value / maxValue} />
            <Text variant="strong" style={valueStyle}>
              {formatNumber(value)}
            </Text>
          </Row>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget },
  denseRow: { minHeight: 30, paddingVertical: 2 },
  label: { width: "48%", maxWidth: 140 },
  value: { textAlign: "right" },
});

export default BarChart;
