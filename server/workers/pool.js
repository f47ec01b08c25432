import { Piscina } from "piscina";
import { MINUTE_MS } from "../../rules/time.js";
import { unwrapOutcome } from "./outcome.js";

const MAX_THREADS = 2;

/** Runs CPU-heavy work (reports, PDFs, videos) off the thread that serves requests. */
export const createWorkerPool = (db) => {
  const pool = new Piscina({
    filename: new URL("./worker.js", import.meta.url).href,
    minThreads: 0,
    maxThreads: MAX_THREADS,
    idleTimeout: 5 * MINUTE_MS,
  });

  return {
    /** Calls the export `exportName` of `moduleUrl` as `(db, input)` with a read-only database. */
    async runTask(moduleUrl, exportName, input) {
      const task = { moduleUrl: String(moduleUrl), exportName, input, source: db.getSource() };
      return unwrapOutcome(await pool.run(task));
    },
    close: () => pool.destroy(),
  };
};
