import { listProjectTimeZones } from "./projectStore.js";

/** Evaluates `getInstant(timeZone)` per project: as JSON by project id, and as a sorted list. */
export const computeProjectInstants = (db, getInstant) => {
  const entries = listProjectTimeZones(db).map(({ id, timeZone }) => [id, getInstant(timeZone)]);
  return {
    json: JSON.stringify(Object.fromEntries(entries)),
    sorted: entries.map(([, instant]) => instant).sort(),
  };
};
