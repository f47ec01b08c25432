import { getDayEnd, getDayStart } from "../timeZones.js";

const MIN_INSTANT = "0000-01-01T00:00:00.000Z";
const MAX_INSTANT = "9999-12-31T23:59:59.999Z";

/** Converts inclusive, optional dates in `timeZone` to the instants `start <= instant < end`. */
export const getInstantRange = ({ from, to }, timeZone) => ({
  start: from ? getDayStart(from, timeZone) : MIN_INSTANT,
  end: to ? getDayEnd(to, timeZone) : MAX_INSTANT,
});
