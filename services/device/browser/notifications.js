import { showBannerToast } from "../../../utils/toasts.js";
import { createEmitter } from "../../emitter.js";

const getPermission = async () => {
  const permission = window.Notification?.permission ?? "denied";
  return permission === "default" ? "prompt" : permission;
};

const requestPermission = async () => {
  await window.Notification?.requestPermission();
  return getPermission();
};

/** Returns null where the constructor is unsupported, as in Chrome on Android. */
const createSystemBanner = ({ title, body }, data) => {
  try {
    return new Notification(title, { body, data, tag: data.id });
  } catch {
    return null;
  }
};

/**
 * The browser counterpart of phone/notifications.js. A focused window shows banners in the page,
 * and any other uses the Notifications API. Browsers have no channel and no push token.
 */
export const createNotifications = () => {
  const baseTitle = document.title;
  const pressEvents = createEmitter();
  const systemBanners = new Map();

  const showBanner = async (notification) => {
    const { id, userId, link } = notification;
    const data = { id, userId, link };
    const handlePress = () => {
      window.focus();
      pressEvents.notifyListeners(data);
    };
    const prefersSystemBanner = !document.hasFocus() && (await getPermission()) === "granted";
    const systemBanner = prefersSystemBanner && createSystemBanner(notification, data);
    if (!systemBanner) {
      showBannerToast(notification, handlePress);
      return;
    }
    systemBanner.addEventListener("click", handlePress);
    systemBanners.set(id, systemBanner);
  };

  const dismissBanners = async (matchesData) => {
    for (const [id, banner] of systemBanners) {
      if (!matchesData(banner.data)) continue;
      banner.close();
      systemBanners.delete(id);
    }
  };

  const setBadgeCount = async (count) => {
    document.title = count > 0 ? `(${count}) ${baseTitle}` : baseTitle;
    // Only an installed web app has an icon, and Safari rejects without notification permission.
    await navigator.setAppBadge?.(count).catch(() => {});
  };

  return {
    canPromptWithoutGesture: false,
    getPermission,
    requestPermission,
    showBanner,
    dismissBanners,
    subscribeToBannerPress: pressEvents.subscribe,
    setBadgeCount,
    clearAll: () => Promise.all([dismissBanners(() => true), setBadgeCount(0)]),
  };
};
