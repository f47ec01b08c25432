import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { useServices } from "../../context/ServicesContext.js";
import { useBadges } from "./account.js";
import { useApiMutation, usePagedQuery } from "./apiHooks.js";

const NOTIFICATION_PATHS = ["/notifications", "/me"];

export const useNotifications = () => usePagedQuery("/notifications");

export const useMarkNotificationRead = () =>
  useApiMutation((api, id) => api.post(`/notifications/${id}/read`), NOTIFICATION_PATHS);

export const useMarkAllNotificationsRead = () =>
  useApiMutation((api) => api.post("/notifications/read-all"), NOTIFICATION_PATHS);

/** Marks the notifications that lead to `link` as read while its screen is focused. */
export const useMarkLinkRead = (link) => {
  const { api } = useServices();
  const isFocused = useIsFocused();
  const unreadCount = useBadges().notifications;
  useEffect(() => {
    if (!isFocused || !unreadCount) return;
    // On failure the notifications stay unread, and the next visit tries again.
    api.post("/notifications/read-link", { link }).catch(() => {});
  }, [api, link, isFocused, unreadCount]);
};
