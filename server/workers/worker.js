import { openReadOnlyDatabase } from "../db/database.js";

const runTask = async ({ moduleUrl, exportName, input, source }) => {
  const taskModule = await import(moduleUrl);
  const db = openReadOnlyDatabase(source);
  try {
    // One read transaction gives every query of the task the same snapshot.
    db.run("BEGIN");
    return await taskModule[exportName](db, input);
  } finally {
    db.close();
  }
};

export default runTask;
