import { StyleSheet, View } from "react-native";
import { useRouter } from "../../context/RouterContext.js";
import { useSession } from "../../context/SessionContext.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useNow } from "../../hooks/useNow.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { CASE_READ_PERMISSIONS } from "../../rules/permissions.js";
import { getWarrantyState } from "../../rules/warranties.js";
import { colors, layout, spacing } from "../../styles/index.js";
import { joinDetails } from "../../utils/format.js";
import Button from "../common/Button.js";
import Card from "../common/Card.js";
import IconButton from "../common/IconButton.js";
import ProgressBar from "../common/ProgressBar.js";
import Tag from "../common/Tag.js";
import Text from "../common/Text.js";

const STATUS_TONES = {
  upcoming: "info",
  active: "success",
  endingSoon: "warning",
  expired: "neutral",
};

/** With `onEdit` the card has an edit button. */
const WarrantyCard = ({ item, onEdit }) => {
  const { t } = useTranslation();
  const { formatDate, formatDateRange, formatNumber } = useFormat();
  const { hasPermission } = useSession();
  const { openLink } = useRouter();
  const { status, remainingDays, remainingPercent } = getWarrantyState(item, useNow());

  const handleReport = () =>
    openLink(`/cases/new?type=technical&unitId=${item.unitId}&warrantyItemId=${item.id}`);

  return (
    <Card
      role="group"
      aria-label={item.component}
      variant={status === "expired" ? "flat" : "raised"}
      style={styles.card}
    >
      <View style={layout.tightStack}>
        <View style={[layout.wrapRow, styles.spread]}>
          <Text variant="cardTitle" style={layout.shrink}>
            {item.component}
          </Text>
          <Tag
            label={t(`warranties.statuses.${status}`, { date: formatDate(item.startDate) })}
            tone={STATUS_TONES[status]}
          />
        </View>
        <Text variant="meta">
          {joinDetails(
            t("warranties.monthCount", { count: item.months }),
            formatDateRange(item.startDate, item.endDate),
          )}
        </Text>
      </View>
      <ProgressBar
        percent={remainingPercent}
        label={t("warranties.coverLeft")}
        color={status === "endingSoon" ? colors.amber : colors.teal}
      />
      <View style={layout.tightRow}>
        <Text variant="strong" style={layout.fill}>
          {t("warranties.daysLeft", { count: remainingDays, days: formatNumber(remainingDays) })}
        </Text>
        {onEdit && (
          <IconButton
            icon="create-outline"
            label={t("common.editItem", { name: item.component })}
            onPress={onEdit}
          />
        )}
        {hasPermission(CASE_READ_PERMISSIONS) && (
          <Button
            title={t("warranties.reportIssue")}
            variant="secondary"
            onPress={handleReport}
            style={layout.shrink}
          />
        )}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  // A flat card keeps the padding of a raised one, so that the two align in a grid.
  card: { paddingVertical: spacing.lg - 1 },
  spread: { justifyContent: "space-between" },
});

export default WarrantyCard;
