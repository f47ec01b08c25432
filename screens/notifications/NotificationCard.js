import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Card from "../../components/common/Card.js";
import Tag from "../../components/common/Tag.js";
import Text from "../../components/common/Text.js";
import Icon from "../../components/icons/Icon.js";
import { useRouter } from "../../context/RouterContext.js";
import { useFormat } from "../../hooks/useFormat.js";
import { NOTIFICATION_EVENTS } from "../../rules/notifications.js";
import { useMarkNotificationRead } from "../../services/queries/notifications.js";
import { colors, layout } from "../../styles/index.js";

const NotificationCard = ({ notification }) => {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { menuItems, openLink } = useRouter();
  const markRead = useMarkNotificationRead();
  const isUnread = !notification.readAt;
  const badge = NOTIFICATION_EVENTS[notification.event]?.badge ?? "notifications";
  const icon = menuItems.find((item) => item.badge === badge)?.icon ?? "notifications-outline";

  const handlePress = () => {
    if (isUnread) markRead.mutate(notification.id);
    openLink(notification.link);
  };

  return (
    <Card variant={isUnread ? "raised" : "flat"} style={layout.row} onPress={handlePress}>
      <Icon name={icon} color={isUnread ? colors.teal : colors.muted} />
      <View style={layout.fill}>
        <Text variant="strong">{notification.title}</Text>
        <Text numberOfLines={2}>{notification.body}</Text>
        <View style={layout.row}>
          <Text variant="meta" style={layout.fill}>
            {formatDateTime(notification.createdAt)}
          </Text>
          {isUnread && <Tag label={t("notifications.unread")} tone="warning" />}
        </View>
      </View>
    </Card>
  );
};

export default NotificationCard;
