import { StyleSheet } from "react-native";
import { useFormat } from "../../hooks/useFormat.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { QUEUE_VIEWS } from "../../rules/cases.js";
import { useQueueSummary } from "../../services/queries/cases.js";
import { colors, layout, radii, spacing } from "../../styles/index.js";
import Card from "../common/Card.js";
import Text from "../common/Text.js";
import Touchable from "../common/Touchable.js";

/** The count of each queue view, as a button that calls `onSelect(view)`. */
const QueueSummary = ({ selectedView, onSelect }) => {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { data: counts } = useQueueSummary();
  return (
    <Card style={styles.card}>
      {QUEUE_VIEWS.map((view) => (
        <Touchable
          key={view}
          onPress={() => onSelect(view)}
          style={[styles.figure, view === selectedView && styles.selected]}
        >
          <Text
            variant="headline"
            color={view === "overdue" && counts?.overdue > 0 ? colors.red : colors.teal}
          >
            {counts ? formatNumber(counts[view]) : "–"}
          </Text>
          <Text variant={view === selectedView ? "metaStrong" : "meta"} style={layout.centerText}>
            {t(`caseQueue.views.${view}`)}
          </Text>
        </Touchable>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: "row", gap: 0, padding: spacing.sm },
  figure: { flex: 1, alignItems: "center", paddingVertical: spacing.sm, borderRadius: radii.input },
  selected: { backgroundColor: colors.tealTint },
});

export default QueueSummary;
