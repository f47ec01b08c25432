import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { seedDemoData } from "../../dev/demo/index.js";
import { createHttpClient } from "../../dev/httpClient.js";
import { createBackup } from "../../server/backup.js";
import { startTestServer } from "./testServer.js";

const RECORDS_FILENAME = "demo.json";

/** Seeds the demo data into the empty `snapshotDirectory`. Copying it is much faster than seeding. */
export const saveDemoSnapshot = async (snapshotDirectory) => {
  const server = await startTestServer({ now: null, onDisk: true });
  const { context, ...demo } = await seedDemoData(server.context, server.url);
  await createBackup(server.dataDirectory, snapshotDirectory);
  await writeFile(path.join(snapshotDirectory, RECORDS_FILENAME), JSON.stringify(demo));
  await server.close();
};

/** Resolves to the users and records of `seedDemoData`, for a `server` started from a snapshot. */
export const readDemoRecords = async ({ dataDirectory, url }) => {
  const demo = JSON.parse(await readFile(path.join(dataDirectory, RECORDS_FILENAME), "utf8"));
  for (const user of Object.values(demo.users)) {
    Object.assign(user, createHttpClient(url, user.token));
  }
  return { ...demo, url };
};
