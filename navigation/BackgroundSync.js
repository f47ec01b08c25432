import { useAccountSync } from "../services/queries/account.js";
import { useLiveUpdates } from "../services/queries/liveUpdates.js";

/** Hosts the hooks that run for the whole session, so their updates re-render no screen. */
const BackgroundSync = () => {
  useAccountSync();
  useLiveUpdates();
  return null;
};

export default BackgroundSync;
