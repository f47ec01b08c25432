import { StyleSheet, View } from "react-native";
import { useIsOnline, useOutboxItems } from "../../context/SyncContext.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { colors, layout, spacing } from "../../styles/index.js";
import Text from "../common/Text.js";
import Icon from "../icons/Icon.js";

const OfflineStrip = () => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const count = useOutboxItems().filter((item) => item.status === "pending").length;
  if (isOnline) return null;
  return (
    <View role="status" style={[layout.tightRow, styles.strip]}>
      <Icon name="cloud-offline-outline" size={16} color={colors.amberText} />
      <Text variant="meta" color={colors.amberText} style={layout.shrink}>
        {count > 0 ? t("sync.offlineWithItems", { count }) : t("sync.offline")}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  strip: {
    justifyContent: "center",
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.amberTint,
  },
});

export default OfflineStrip;
