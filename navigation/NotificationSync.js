import {
  useAppIconBadge,
  useNotificationBanners,
  usePushRegistration,
} from "../services/queries/deviceNotifications.js";
import { buildLink } from "./links.js";
import { navigationRef } from "./router.js";

const getCurrentLink = () => buildLink(navigationRef.getRootState());

/** Mount it after the navigator, which has to be ready when a launching banner opens its link. */
const NotificationSync = () => {
  usePushRegistration();
  useAppIconBadge();
  useNotificationBanners(getCurrentLink);
  return null;
};

export default NotificationSync;
