import { addDuration, MINUTE_MS } from "../rules/time.js";
import { useNow } from "./useNow.js";

/** Today's date (YYYY-MM-DD) in whichever of `projects` is furthest ahead, or in UTC if none. */
export const useToday = (projects) => {
  const offsets = projects.map((project) => project.utcOffsetMinutes);
  const offsetMinutes = offsets.length > 0 ? Math.max(...offsets) : 0;
  return addDuration(useNow(), offsetMinutes * MINUTE_MS).slice(0, 10);
};
