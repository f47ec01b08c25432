const EVENT_NAMES = ["online", "offline"];

/**
 * Calls `listener(isOnline)` with the current state and on every change. NetInfo is not used here,
 * because in Chromium it does not listen to the online and offline events.
 */
export const subscribeToNetwork = (listener) => {
  const reportState = () => listener(navigator.onLine);
  reportState();
  for (const name of EVENT_NAMES) window.addEventListener(name, reportState);
  return () => EVENT_NAMES.forEach((name) => window.removeEventListener(name, reportState));
};
