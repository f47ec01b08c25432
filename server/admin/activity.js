import { isDeepStrictEqual } from "node:util";
import { ACTIVITY_ACTIONS } from "../../rules/activity.js";
import { insertActivity } from "./activityStore.js";

/**
 * Appends an entry to the activity log, inside the write that makes the change.
 *
 * @param actor null for a change made from the command line
 * @param entry `{action, subjectId?, subjectName?, details?}`; `action` is a key of ACTIVITY_ACTIONS
 */
export const logActivity = ({ db, clock }, actor, entry) => {
  const { action, subjectId = null, subjectName = null, details = {} } = entry;
  const category = ACTIVITY_ACTIONS[action];
  if (!category) throw new Error(`action "${action}" is not a key of ACTIVITY_ACTIONS`);
  const actorId = actor?.id ?? null;
  insertActivity(db, {
    actorId,
    category,
    action,
    subjectId,
    subjectName,
    details,
    at: clock.now(),
  });
};

/** Logs each field whose value differs between two snapshots, or nothing if they are equal. */
export const logChanges = (context, actor, { previous, current, ...entry }) => {
  const changes = Object.keys(current)
    .filter((field) => !isDeepStrictEqual(previous[field], current[field]))
    .map((field) => ({ field, from: previous[field], to: current[field] }));
  if (changes.length > 0)
    logActivity(context, actor, { ...entry, details: { ...entry.details, changes } });
};
