import { listDistinctTimeZones } from "./projectStore.js";

/** Evaluates `getInstant(timeZone)` per project time zone: as JSON by zone, and its extremes. */
export const computeProjectInstants = (db, getInstant) => {
  const entries = listDistinctTimeZones(db).map((timeZone) => [timeZone, getInstant(timeZone)]);
  const instants = entries.map(([, instant]) => instant).sort();
  const extremes = { min: instants[0], max: instants.at(-1) };
  return { json: JSON.stringify({ ...Object.fromEntries(entries), ...extremes }), ...extremes };
};

/**
 * SQL for whether `column` of the row `alias` is before the instant of the row's project.
 * `parameter` is bound to the `json` of `computeProjectInstants`. The project is read only for a
 * value between the extremes.
 */
export const buildIsBeforeSql = (alias, column, parameter) =>
  `CASE
     WHEN ${alias}.${column} < ${parameter} ->> 'min' THEN TRUE
     WHEN ${alias}.${column} >= ${parameter} ->> 'max' THEN FALSE
     ELSE ${alias}.${column} < (
       SELECT ${parameter} ->> timeZone FROM projects WHERE id = ${alias}.projectId)
   END`;
