import { SECOND_MS } from "../rules/time.js";
import { REQUEST_TIMEOUT_MS } from "./ApiService.js";
import { getBackoffDelayMs } from "./backoff.js";

// A request has just failed, possibly after its full timeout, so the confirmation is short.
const CONFIRMATION_TIMEOUT_MS = 3 * SECOND_MS;

/**
 * Decides whether the app is online: the device has a network and the server responds. A weak
 * signal, a captive portal and a server outage all leave the device "connected".
 *
 * @param options.probeServer `(timeoutMs)`, resolves to whether the server responded
 * @param options.onChange receives `isOnline`, possibly the same value twice
 */
export const createConnectivity = ({ subscribeToNetwork, probeServer, onChange }) => {
  let isRunning = false;
  let hasNetwork = true;
  let isReachable = true;
  let isProbing = false;
  let responseCount = 0;
  let failureCount = 0;
  let probeTimer = null;
  let unsubscribeFromNetwork;

  const publishState = () => {
    if (isRunning) onChange(hasNetwork && isReachable);
  };

  const markReachable = () => {
    clearTimeout(probeTimer);
    responseCount += 1;
    failureCount = 0;
    isReachable = true;
    publishState();
  };

  const markUnreachable = () => {
    probeTimer = setTimeout(checkServer, getBackoffDelayMs(failureCount));
    failureCount += 1;
    isReachable = false;
    publishState();
  };

  /** Probes the server, and keeps probing with back-off for as long as that fails. */
  const checkServer = async () => {
    if (!isRunning || !hasNetwork || isProbing) return;
    clearTimeout(probeTimer);
    const initialResponseCount = responseCount;
    isProbing = true;
    const hasResponded = await probeServer(
      isReachable ? CONFIRMATION_TIMEOUT_MS : REQUEST_TIMEOUT_MS,
    );
    isProbing = false;
    if (hasResponded) markReachable();
    else if (isRunning && responseCount === initialResponseCount) markUnreachable();
  };

  return {
    markReachable,
    checkServer,

    start() {
      isRunning = true;
      publishState();
      unsubscribeFromNetwork = subscribeToNetwork((isConnected) => {
        hasNetwork = isConnected;
        publishState();
        if (!isReachable) checkServer();
      });
    },

    stop() {
      isRunning = false;
      clearTimeout(probeTimer);
      unsubscribeFromNetwork?.();
    },
  };
};
