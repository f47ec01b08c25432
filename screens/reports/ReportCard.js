import { StyleSheet, View } from "react-native";
import Card from "../../components/common/Card.js";
import Text from "../../components/common/Text.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { colors, layout, spacing } from "../../styles/index.js";

/** Cards that share a line, and wrap when it is too narrow. */
export const CardRow = (props) => <View style={styles.row} {...props} />;

/** A titled card in a CardRow. `accessory` is shown beside the title. */
const ReportCard = ({ title, accessory, isEmpty, emptyMessage, isFullWidth, children }) => {
  const { t } = useTranslation();
  return (
    <Card style={[styles.card, isFullWidth && styles.fullWidth]}>
      <View style={[layout.wrapRow, styles.header]}>
        <Text variant="cardTitle" role="heading" aria-level={2} style={layout.shrink}>
          {title}
        </Text>
        {!isEmpty && accessory}
      </View>
      {isEmpty ? <Text color={colors.muted}>{emptyMessage ?? t("reports.noData")}</Text> : children}
    </Card>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
  card: { flexGrow: 1, flexShrink: 1, flexBasis: 288 },
  fullWidth: { flexBasis: "100%" },
  header: { justifyContent: "space-between" },
});

export default ReportCard;
