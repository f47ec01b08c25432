import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { createAdjustableClock } from "../../dev/adjustableClock.js";
import { createApp } from "../../server/app.js";
import { getDataPaths } from "../../server/settings.js";
import { openStorage } from "../../server/storage.js";

/**
 * Simulates a restart after a crash: creates a second app on a snapshot of the database of
 * `server`, taken synchronously. Resolves to its context. Its jobs run only through `runJob`.
 */
export const startRestoredApp = async (testContext, { db, clock, mailer, logger, settings }) => {
  const snapshot = db.connection.serialize();
  const dataDirectory = await mkdtemp(path.join(tmpdir(), "lintel-test-"));
  await writeFile(getDataPaths(dataDirectory).databaseFile, snapshot);
  const { context } = await createApp({
    ...openStorage(dataDirectory),
    clock: createAdjustableClock(clock.now()),
    mailer,
    logger,
    settings,
  });
  testContext.after(async () => {
    context.sockets.close();
    await context.scheduler.stop();
    await context.workers.close();
    context.db.close();
    await rm(dataDirectory, { recursive: true });
  });
  return context;
};
