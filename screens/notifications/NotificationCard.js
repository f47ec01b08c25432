import { StyleSheet, View } from "react-native";
import Card from "../../components/common/Card.js";
import Text from "../../components/common/Text.js";
import Icon from "../../components/icons/Icon.js";
import { useRouter } from "../../context/RouterContext.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { NOTIFICATION_EVENTS } from "../../rules/notifications.js";
import { colors, layout, radii, spacing, tones } from "../../styles/index.js";

const NotificationCard = ({ notification, onRead }) => {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { menuItems, openLink } = useRouter();
  const isUnread = !notification.readAt;
  const tone = isUnread ? tones.warning : tones.neutral;
  const badge = NOTIFICATION_EVENTS[notification.event]?.badge ?? "notifications";
  const icon = menuItems.find((item) => item.badge === badge)?.icon ?? "notifications-outline";

  const handlePress = () => {
    if (isUnread) onRead(notification.id);
    openLink(notification.link);
  };

  return (
    <Card variant={isUnread ? "raised" : "flat"} style={styles.card} onPress={handlePress}>
      <View style={[layout.center, styles.disc, { backgroundColor: tone.background }]}>
        <Icon name={icon} size={20} color={tone.text} />
      </View>
      <View style={styles.content}>
        <Text variant={isUnread ? "strong" : "body"}>{notification.title}</Text>
        <Text color={isUnread ? colors.ink : colors.muted} numberOfLines={2}>
          {notification.body}
        </Text>
        <View style={layout.row}>
          <Text variant="meta" style={layout.fill}>
            {formatDateTime(notification.createdAt)}
          </Text>
          {isUnread && (
            <Text variant="metaStrong" color={tone.text}>
              {t("notifications.unread")}
            </Text>
          )}
        </View>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: "row", gap: spacing.md, paddingVertical: spacing.md },
  disc: { width: 36, height: 36, borderRadius: radii.pill },
  content: { flex: 1, gap: 2 },
});

export default NotificationCard;
