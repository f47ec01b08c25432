import { View } from "react-native";
import Button from "../../components/common/Button.js";
import EmptyState from "../../components/common/EmptyState.js";
import RowCard from "../../components/common/RowCard.js";
import SectionLabel from "../../components/common/SectionLabel.js";
import ListScreen from "../../components/layout/ListScreen.js";
import { useDevice } from "../../context/DeviceContext.js";
import { useNow } from "../../hooks/useNow.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { useBadges } from "../../services/queries/account.js";
import { useNotificationPermission } from "../../services/queries/deviceNotifications.js";
import {
  useMarkAllNotificationsRead,
  useMarkNotificationRead,
  useNotifications,
} from "../../services/queries/notifications.js";
import { layout } from "../../styles/index.js";
import { countCalendarDays } from "../../utils/format.js";
import NotificationCard from "./NotificationCard.js";

const getAgeGroup = ({ createdAt }, now) => {
  const ageInDays = countCalendarDays(createdAt, now);
  if (ageInDays <= 0) return "today";
  return ageInDays < 7 ? "thisWeek" : "older";
};

/** Returns the function that turns alerts on, unless they are on or the app has no means to. */
const useEnableAlerts = () => {
  const { openSettings } = useDevice();
  const { permission, requestPermission } = useNotificationPermission();
  if (permission === "prompt") return requestPermission;
  return permission === "denied" ? openSettings : undefined;
};

const NotificationsScreen = () => {
  const { t } = useTranslation();
  const now = useNow();
  const query = useNotifications();
  const markRead = useMarkNotificationRead();
  const markAllRead = useMarkAllNotificationsRead();
  const enableAlerts = useEnableAlerts();
  const hasUnread = useBadges().notifications > 0;

  const renderItem = (notification, index) => {
    const group = getAgeGroup(notification, now);
    const startsGroup = index === 0 || getAgeGroup(query.data[index - 1], now) !== group;
    return (
      <View style={layout.stack}>
        {startsGroup && <SectionLabel>{t(`notifications.groups.${group}`)}</SectionLabel>}
        <NotificationCard notification={notification} onRead={markRead.mutate} />
      </View>
    );
  };

  return (
    <ListScreen
      title={t("notifications.title")}
      query={query}
      header={
        enableAlerts && (
          <RowCard
            variant="flat"
            icon="notifications-off-outline"
            title={t("notifications.turnOnAlerts")}
            subtitle={t("notifications.alertsHint")}
            onPress={enableAlerts}
          />
        )
      }
      renderItem={renderItem}
      empty={
        <EmptyState
          icon="notifications-outline"
          title={t("notifications.emptyTitle")}
          message={t("notifications.emptyMessage")}
        />
      }
      primaryAction={
        hasUnread && (
          <Button
            title={t("notifications.markAllRead")}
            icon="checkmark-done-outline"
            variant="secondary"
            loading={markAllRead.isPending}
            onPress={() => markAllRead.mutate()}
          />
        )
      }
    />
  );
};

export default NotificationsScreen;
