import { StyleSheet, View } from "react-native";
import { useTranslation } from "../../hooks/useTranslation.js";
import { colors, layout, radii, spacing } from "../../styles/index.js";
import Text from "./Text.js";

const MAX_COUNT = 99;

/** The accessibility label of a control that carries a Badge. */
export const useBadgeLabel = (label, count) => {
  const { t } = useTranslation();
  return count ? t("common.unreadLabel", { label, total: count }) : label;
};

/** An unread count. It renders nothing for zero. */
const Badge = ({ count, style }) =>
  count > 0 && (
    <View style={[layout.center, styles.badge, style]} aria-hidden>
      <Text variant="metaStrong" maxFontSizeMultiplier={1.3} numberOfLines={1}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );

const styles = StyleSheet.create({
  badge: {
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.amber,
  },
});

export default Badge;
