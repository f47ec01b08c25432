import { openReadOnlyDatabase } from "../db/database.js";
import { ApiError } from "../http/errors.js";

const runTask = async ({ moduleUrl, exportName, input, source }) => {
  const taskModule = await import(moduleUrl);
  const db = openReadOnlyDatabase(source);
  try {
    // One read transaction gives every query of the task the same snapshot.
    db.run("BEGIN");
    return { result: await taskModule[exportName](db, input) };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    // Structured cloning drops an error's class and own properties.
    return { refusal: { ...error } };
  } finally {
    db.close();
  }
};

export default runTask;
