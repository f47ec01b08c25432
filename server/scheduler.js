/** Runs each job at start and then every `intervalMs`. Runs of one job never overlap. */
export const createScheduler = (context, jobs) => {
  const latestRuns = new Map();
  const queuedJobNames = new Set();
  const timers = [];
  const abortController = new AbortController();

  const executeJob = async (job) => {
    queuedJobNames.delete(job.name);
    if (abortController.signal.aborted) return;
    try {
      await job.run(context, abortController.signal);
    } catch (error) {
      context.logger.error({ err: error, job: job.name }, "Job failed");
    }
  };

  /** Resolves after a run of the job that starts later than this call. */
  const runJob = (name) => {
    if (!queuedJobNames.has(name)) {
      queuedJobNames.add(name);
      const job = jobs.find((candidate) => candidate.name === name);
      const previousRun = latestRuns.get(name) ?? Promise.resolve();
      latestRuns.set(
        name,
        previousRun.then(() => executeJob(job)),
      );
    }
    return latestRuns.get(name);
  };

  return {
    runJob,
    start() {
      for (const { name, intervalMs } of jobs) {
        runJob(name);
        timers.push(setInterval(runJob, intervalMs, name));
      }
    },
    async stop() {
      abortController.abort();
      timers.forEach(clearInterval);
      await Promise.all(latestRuns.values());
    },
  };
};
