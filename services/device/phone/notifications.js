import * as Notifications from "expo-notifications";
import { AppState, Platform } from "react-native";

const CHANNEL_ID = "default";

const convertPermission = ({ granted, canAskAgain }) => {
  if (granted) return "granted";
  return canAskAgain ? "prompt" : "denied";
};

/** In the foreground a remote push is hidden, because the socket delivers the same banner. */
const getForegroundBehavior = async ({ request }) => {
  const isLocal = request.trigger?.type !== "push";
  return {
    shouldShowBanner: isLocal,
    shouldShowList: isLocal,
    // Android shows no heads-up banner for a silent notification.
    shouldPlaySound: isLocal,
    shouldSetBadge: false,
  };
};

const createChannel = async (name) => {
  if (Platform.OS !== "android") return;
  const importance = Notifications.AndroidImportance.HIGH;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, { name, importance });
};

const subscribeToPushToken = (listener) => {
  let isSubscribed = true;
  let subscription;
  const reportToken = ({ data, type }) => listener({ token: data, platform: type });
  Notifications.getDevicePushTokenAsync().then(
    (pushToken) => {
      if (!isSubscribed) return;
      reportToken(pushToken);
      subscription = Notifications.addPushTokenListener(reportToken);
    },
    // A build without APNs or FCM configuration has no token, and shows local banners only.
    () => {},
  );
  return () => {
    isSubscribed = false;
    subscription?.remove();
  };
};

const showBanner = async ({ id, userId, title, body, link, isPushed }) => {
  // In the background the system shows the remote push.
  if (isPushed && AppState.currentState === "background") return;
  // Without the permission, iOS can reject the request.
  if (!(await Notifications.getPermissionsAsync()).granted) return;
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: { id, userId, link } },
    trigger: { channelId: CHANNEL_ID },
  });
};

const dismissBanners = async (matchesData) => {
  for (const { request } of await Notifications.getPresentedNotificationsAsync()) {
    if (matchesData(request.content.data ?? {})) {
      await Notifications.dismissNotificationAsync(request.identifier);
    }
  }
};

const subscribeToBannerPress = (listener) => {
  const handleResponse = (response) => {
    Notifications.clearLastNotificationResponse();
    listener(response.notification.request.content.data ?? {});
  };
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
};

// Invalidating the token stops pushes even if the server never receives the sign-out.
const clearAll = () =>
  Promise.allSettled([
    Notifications.dismissAllNotificationsAsync(),
    Notifications.setBadgeCountAsync(0),
    Notifications.unregisterForNotificationsAsync(),
  ]);

/**
 * Banners, the app-icon badge and the push token. A permission is "granted", "prompt" or "denied".
 * A banner's data is `{id, userId, link}`.
 */
export const createNotifications = () => {
  Notifications.setNotificationHandler({ handleNotification: getForegroundBehavior });
  return {
    canPromptWithoutGesture: true,
    createChannel,
    getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),
    requestPermission: async () => convertPermission(await Notifications.requestPermissionsAsync()),
    subscribeToPushToken,
    showBanner,
    dismissBanners,
    subscribeToBannerPress,
    setBadgeCount: (count) => Notifications.setBadgeCountAsync(count),
    clearAll,
  };
};
