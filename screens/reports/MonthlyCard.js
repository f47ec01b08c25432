import { StyleSheet, View } from "react-native";
import ColumnChart from "../../components/charts/ColumnChart.js";
import Text from "../../components/common/Text.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { colors, layout, radii, spacing } from "../../styles/index.js";
import ReportCard from "./ReportCard.js";

const MAX_COMPACT_MONTHS = 6;
const SERIES = [
  { key: "opened", color: colors.teal, textColor: colors.onInk },
  { key: "resolved", color: colors.amber, textColor: colors.ink, subset: "resolvedInRange" },
];

const MonthlyCard = ({ months, onOpenCases }) => {
  const { t } = useTranslation();
  const { formatPattern } = useFormat();
  const isCompact = months.length <= MAX_COMPACT_MONTHS;
  const groups = months.map(({ month, from, to, ...counts }) => ({
    key: month,
    label: formatPattern(from, isCompact ? "MMM" : "MMM ’yy"),
    columns: SERIES.map(({ key, color, subset }) => ({
      key,
      color,
      value: counts[key],
      label: `${t(`reports.series.${key}`)}, ${formatPattern(from, "MMMM yyyy")}`,
      onPress: () => onOpenCases({ from, to, subset }),
    })),
  }));

  const legend = (
    <View style={layout.tightRow}>
      {SERIES.map(({ key, color, textColor }) => (
        <View key={key} style={[styles.legendItem, { backgroundColor: color }]}>
          <Text variant="metaStrong" color={textColor}>
            {t(`reports.series.${key}`)}
          </Text>
        </View>
      ))}
    </View>
  );

  return (
    <ReportCard
      title={t("reports.byMonth")}
      accessory={legend}
      isFullWidth={!isCompact}
      isEmpty={months.every(({ opened, resolved }) => opened + resolved === 0)}
    >
      <ColumnChart groups={groups} />
    </ReportCard>
  );
};

const styles = StyleSheet.create({
  legendItem: { paddingVertical: 3, paddingHorizontal: spacing.sm, borderRadius: radii.tag },
});

export default MonthlyCard;
