/**
 * Group commit: operations queued in one event-loop turn share a transaction and its fsync.
 * Each runs in its own savepoint, so an operation that throws rolls back only itself.
 */
export const createWriteQueue = (connection) => {
  let pendingJobs = [];
  let currentJob = null;
  let suspension = null;

  // Inside runJobs this transaction is a savepoint.
  const runJob = connection.transaction((job) => {
    currentJob = job;
    try {
      return job.operation();
    } finally {
      currentJob = null;
    }
  });

  const runJobs = connection.transaction((jobs) => {
    for (const job of jobs) {
      try {
        job.result = runJob(job);
      } catch (error) {
        // SQLITE_FULL and SQLITE_IOERR roll back the whole transaction.
        if (!connection.inTransaction) throw error;
        job.error = error;
      }
    }
  });

  const commitPendingJobs = () => {
    if (suspension || pendingJobs.length === 0) return;
    const jobs = pendingJobs;
    pendingJobs = [];
    try {
      // A savepoint copies every page that it changes, and a single job needs none.
      if (jobs.length === 1) jobs[0].result = runJob.immediate(jobs[0]);
      else runJobs.immediate(jobs);
    } catch (error) {
      for (const job of jobs) job.error = error;
    }
    for (const job of jobs) job.onSettled();
  };

  return {
    /**
     * Runs the synchronous `operation` atomically and resolves to its result once it is durable.
     * Every check that the write depends on belongs inside `operation`.
     */
    async write(operation) {
      const job = { operation, commitCallbacks: [] };
      await new Promise((resolve) => {
        job.onSettled = resolve;
        pendingJobs.push(job);
        if (pendingJobs.length === 1) setImmediate(commitPendingJobs);
      });
      if (job.error) throw job.error;
      for (const callback of job.commitCallbacks) callback();
      return job.result;
    },

    /**
     * Holds queued writes while `task` writes through another connection. Waiting on SQLite's own
     * lock instead would block this thread, and with it every read.
     */
    async suspendWrites(task) {
      while (suspension) await suspension;
      const taskResult = task();
      suspension = Promise.allSettled([taskResult]).then(() => {
        suspension = null;
        commitPendingJobs();
      });
      return taskResult;
    },

    /** Calls `callback` if the current write commits. */
    onCommit(callback) {
      if (!currentJob) throw new Error("db.onCommit was called outside db.write");
      currentJob.commitCallbacks.push(callback);
    },
  };
};
