import { usePickRecovery } from "../hooks/usePendingPick.js";
import { useAccountSync } from "../services/queries/account.js";
import { useCalendarReconciliation } from "../services/queries/calendar.js";
import { useWalkPrefetch } from "../services/queries/handover.js";
import { useLiveUpdates } from "../services/queries/liveUpdates.js";

/** Hosts the hooks that run for the whole session, so their updates re-render no screen. */
const BackgroundSync = () => {
  useAccountSync();
  useCalendarReconciliation();
  useLiveUpdates();
  usePickRecovery();
  useWalkPrefetch();
  return null;
};

export default BackgroundSync;
