import { usePickRecovery } from "../hooks/usePendingPick.js";
import { useAccountSync } from "../services/queries/account.js";
import { useCalendarReconciliation } from "../services/queries/calendar.js";
import {
  useAppIconBadge,
  useNotificationBanners,
  usePushRegistration,
} from "../services/queries/deviceNotifications.js";
import { useWalkPrefetch } from "../services/queries/handover.js";
import { useLiveUpdates } from "../services/queries/liveUpdates.js";

/**
 * Hosts the hooks that run for the whole session, so their updates re-render no screen.
 * Mount it after the navigator, which has to be ready when a launching banner opens its link.
 */
const BackgroundSync = () => {
  useAccountSync();
  useCalendarReconciliation();
  useLiveUpdates();
  usePickRecovery();
  useWalkPrefetch();
  usePushRegistration();
  useAppIconBadge();
  useNotificationBanners();
  return null;
};

export default BackgroundSync;
