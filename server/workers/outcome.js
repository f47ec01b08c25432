import { openReadOnlyDatabase } from "../db/database.js";
import { ApiError } from "../http/errors.js";

/** On a worker thread, runs `task(db)` on a read-only database and resolves to its outcome. */
export const runReadOnlyTask = async (source, task) => {
  const db = openReadOnlyDatabase(source);
  try {
    // One read transaction gives every query of the task the same snapshot.
    db.run("BEGIN");
    return { result: await task(db) };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    // Structured cloning drops an error's class and own properties.
    return { refusal: { ...error } };
  } finally {
    db.close();
  }
};

/** On the main thread, returns the task's result or throws its ApiError. */
export const unwrapOutcome = ({ result, refusal }) => {
  if (refusal) throw new ApiError(refusal.status, refusal.code, refusal);
  return result;
};
