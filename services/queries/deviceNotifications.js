import { focusManager, useQuery } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";
import { useDevice } from "../../context/DeviceContext.js";
import { useRouter } from "../../context/RouterContext.js";
import { useServices } from "../../context/ServicesContext.js";
import { useSession } from "../../context/SessionContext.js";
import { useIsOnline, useSocketEvents } from "../../context/SyncContext.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { useBadges } from "./account.js";
import { markLinkRead } from "./notifications.js";

const PERMISSION_QUERY_KEY = ["device", "notificationPermission"];
const PROMPT_SHOWN_KEY = "notification-prompt-shown";

/** Resolves to the permission. Where it can, it shows the system prompt once per installation. */
const resolvePermission = async ({ notifications, preferences }, channelName) => {
  // Android 13 shows the prompt only once a channel exists.
  await notifications.createChannel?.(channelName);
  if (!notifications.canPromptWithoutGesture || (await preferences.getItem(PROMPT_SHOWN_KEY))) {
    return notifications.getPermission();
  }
  await preferences.setItem(PROMPT_SHOWN_KEY, "true");
  return notifications.requestPermission();
};

/** `permission` is read again when the app returns to the foreground, such as from Settings. */
export const useNotificationPermission = () => {
  const { t } = useTranslation();
  const device = useDevice();
  const { data: permission, refetch } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => resolvePermission(device, t("notifications.title")),
    networkMode: "always",
    staleTime: 0,
  });
  const requestPermission = async () => {
    await device.notifications.requestPermission();
    await refetch();
  };
  return { permission, requestPermission };
};

/** Sends the device's push token to the server. Ending the session unregisters it there. */
export const usePushRegistration = () => {
  const { notifications } = useDevice();
  const { api } = useServices();
  const isOnline = useIsOnline();
  const { permission } = useNotificationPermission();
  useEffect(() => {
    if (!isOnline || permission !== "granted") return undefined;
    // A failed registration is repeated at the next start or reconnection.
    return notifications.subscribeToPushToken?.((pushToken) =>
      api.post("/devices", pushToken).catch(() => {}),
    );
  }, [notifications, api, isOnline, permission]);
};

export const useAppIconBadge = () => {
  const { notifications } = useDevice();
  const unreadCount = useBadges().notifications;
  // iOS ignores a count that is set before the permission is granted.
  const { permission } = useNotificationPermission();
  useEffect(() => {
    if (unreadCount !== undefined) notifications.setBadgeCount(unreadCount);
  }, [notifications, unreadCount, permission]);
};

/** `selection` is the data of a `notification.read` event: `{id}`, `{link}`, or `{}` for all. */
const createSelectionMatcher = (selection) => (bannerData) =>
  Object.entries(selection).every(([key, value]) => bannerData[key] === value);

/** Shows and dismisses banners, and opens the link of a pressed one, also after a cold start. */
export const useNotificationBanners = () => {
  const { notifications } = useDevice();
  const { api } = useServices();
  const { user } = useSession();
  const { openLink, getCurrentLink } = useRouter();

  useSocketEvents((event, data) => {
    if (event === "notification.read") notifications.dismissBanners(createSelectionMatcher(data));
    if (event !== "notification.banner") return;
    const isRecordVisible = focusManager.isFocused() && data.link === getCurrentLink();
    if (!isRecordVisible) notifications.showBanner(data);
  });

  const handlePress = useEffectEvent(({ userId, link }) => {
    if (userId !== user.id) return;
    if (link !== getCurrentLink()) openLink(link);
    markLinkRead(api, link);
  });
  useEffect(
    () => notifications.subscribeToBannerPress((data) => handlePress(data)),
    [notifications],
  );
};
