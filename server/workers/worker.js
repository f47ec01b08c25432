import { runReadOnlyTask } from "./outcome.js";

const runTask = async ({ moduleUrl, exportName, input, source }) => {
  const taskModule = await import(moduleUrl);
  return runReadOnlyTask(source, (db) => taskModule[exportName](db, input));
};

export default runTask;
