import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { useServices } from "../../context/ServicesContext.js";
import { useSession } from "../../context/SessionContext.js";
import { useBadges } from "./account.js";
import { useApiMutation, useApiQuery, usePagedQuery } from "./apiHooks.js";

export const NOTIFICATION_PATHS = ["/notifications", "/me"];
const RULES_PATH = "/admin/notification-rules";

export const useNotifications = () => usePagedQuery("/notifications");

/** Unread counts by case type. A type with nothing unread is absent. */
export const useUnreadCaseCounts = () => {
  const enabled = useSession().hasPermission("notification.view");
  return useApiQuery("/notifications/case-counts", undefined, { enabled }).data ?? {};
};

export const useMarkNotificationRead = () =>
  useApiMutation((api, id) => api.post(`/notifications/${id}/read`), NOTIFICATION_PATHS);

export const useMarkAllNotificationsRead = () =>
  useApiMutation((api) => api.post("/notifications/read-all"), NOTIFICATION_PATHS);

export const useNotificationRules = () => useApiQuery(RULES_PATH);

export const useSaveNotificationRule = (event) =>
  useApiMutation((api, changes) => api.patch(`${RULES_PATH}/${event}`, changes), ["/admin"]);

/** On failure the notifications stay unread, and the next visit tries again. */
export const markLinkRead = (api, link) =>
  api.post("/notifications/read-link", { link }).catch(() => {});

/** Marks the notifications that lead to `link` as read while its screen is focused. */
export const useMarkLinkRead = (link) => {
  const { api } = useServices();
  const unreadCount = useBadges().notifications;
  useFocusEffect(
    useCallback(() => {
      if (unreadCount) markLinkRead(api, link);
    }, [api, link, unreadCount]),
  );
};
