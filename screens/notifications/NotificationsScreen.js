import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Button from "../../components/common/Button.js";
import EmptyState from "../../components/common/EmptyState.js";
import SectionLabel from "../../components/common/SectionLabel.js";
import ListScreen from "../../components/layout/ListScreen.js";
import { useDevice } from "../../context/DeviceContext.js";
import { useNow } from "../../hooks/useNow.js";
import { useBadges } from "../../services/queries/account.js";
import { useNotificationPermission } from "../../services/queries/deviceNotifications.js";
import {
  useMarkAllNotificationsRead,
  useNotifications,
} from "../../services/queries/notifications.js";
import { layout } from "../../styles/index.js";
import { countCalendarDays } from "../../utils/format.js";
import NotificationCard from "./NotificationCard.js";
import PermissionBanner from "./PermissionBanner.js";

const getAgeGroup = ({ createdAt }, now) => {
  const ageInDays = countCalendarDays(createdAt, now);
  if (ageInDays <= 0) return "today";
  return ageInDays < 7 ? "thisWeek" : "older";
};

/** The way to turn alerts on, or null if they are on or the app cannot help. */
const usePermissionAction = () => {
  const { t } = useTranslation();
  const { openSettings } = useDevice();
  const { permission, requestPermission } = useNotificationPermission();
  if (permission === "prompt") {
    return { actionTitle: t("notifications.turnOnAlerts"), onPress: requestPermission };
  }
  if (permission === "denied" && openSettings) {
    return { actionTitle: t("common.openSettings"), onPress: openSettings };
  }
  return null;
};

const NotificationsScreen = () => {
  const { t } = useTranslation();
  const now = useNow();
  const query = useNotifications();
  const markAllRead = useMarkAllNotificationsRead();
  const permissionAction = usePermissionAction();
  const hasUnread = useBadges().notifications > 0;

  const renderItem = (notification, index) => {
    const group = getAgeGroup(notification, now);
    const startsGroup = index === 0 || getAgeGroup(query.data[index - 1], now) !== group;
    return (
      <View style={layout.stack}>
        {startsGroup && <SectionLabel>{t(`notifications.groups.${group}`)}</SectionLabel>}
        <NotificationCard notification={notification} />
      </View>
    );
  };

  return (
    <ListScreen
      title={t("notifications.title")}
      query={query}
      header={permissionAction && <PermissionBanner {...permissionAction} />}
      renderItem={renderItem}
      empty={
        <EmptyState
          icon="notifications-outline"
          title={t("notifications.emptyTitle")}
          message={t("notifications.emptyMessage")}
        />
      }
      footer={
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
