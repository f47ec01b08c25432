import { StyleSheet } from "react-native";
import Card from "../../components/common/Card.js";
import Text from "../../components/common/Text.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { MAX_RATING } from "../../rules/cases.js";
import { colors } from "../../styles/index.js";
import { CardRow } from "./ReportCard.js";

const HeadlineFigures = ({ report, onOpenCases }) => {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const figures = [
    { name: "casesOpened", value: report.opened },
    {
      name: "averageResolution",
      subset: "resolved",
      value: report.averageResolutionDays,
      formatValue: (days) =>
        t("reports.days", { count: Number(days.toFixed(1)), value: formatNumber(days) }),
    },
    { name: "overdueNow", subset: "overdue", value: report.overdue, isWarning: report.overdue > 0 },
    {
      name: "clientRating",
      subset: "rated",
      value: report.averageRating,
      formatValue: (rating) => `${formatNumber(rating)} / ${MAX_RATING}`,
    },
    {
      name: "reopenRate",
      subset: "reopened",
      value: report.reopenRate,
      formatValue: (rate) => t("common.percent", { percent: formatNumber(rate * 100) }),
    },
  ];

  return (
    <CardRow>
      {figures.map(({ name, subset, value, formatValue = formatNumber, isWarning }) => (
        <Card key={name} style={styles.card} onPress={() => onOpenCases({ subset })}>
          <Text variant="meta">{t(`reports.${name}`)}</Text>
          <Text variant="headline" color={isWarning ? colors.red : colors.teal}>
            {value === null ? "–" : formatValue(value)}
          </Text>
        </Card>
      ))}
    </CardRow>
  );
};

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexBasis: 136, justifyContent: "space-between", gap: 0 },
});

export default HeadlineFigures;
