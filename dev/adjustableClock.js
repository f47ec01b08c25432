import { addDuration } from "../rules/time.js";
import { systemClock } from "../server/clock.js";

/** A clock that is frozen at `initialInstant`, or follows the system clock while that is null. */
export const createAdjustableClock = (initialInstant = null) => {
  let frozenInstant = initialInstant;
  const now = () => frozenInstant ?? systemClock.now();
  return {
    now,
    setInstant(instant) {
      frozenInstant = instant && new Date(instant).toISOString();
    },
    advanceBy(durationMs) {
      frozenInstant = addDuration(now(), durationMs);
    },
  };
};
