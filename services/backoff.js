import { SECOND_MS } from "../rules/time.js";

const MAX_DELAY_MS = 30 * SECOND_MS;

/** Exponential back-off with jitter, so that clients do not all retry at once after an outage. */
export const getBackoffDelayMs = (failureCount) =>
  Math.min(MAX_DELAY_MS, SECOND_MS * 2 ** failureCount) * (0.5 + Math.random() / 2);
