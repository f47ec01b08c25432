/**
 * Returns `enqueueTask(task)`, which runs tasks one at a time and settles as its `task` does.
 * A rejected task does not stop the later ones.
 */
export const createTaskQueue = () => {
  let lastTask = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    lastTask = result.catch(() => {});
    return result;
  };
};
