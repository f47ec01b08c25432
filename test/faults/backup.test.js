import assert from "node:assert/strict";
import { cp, readdir, readFile, rm } from "node:fs/promises";
import path from "node:path";
import { test } from "node:test";
import { readSiteVideo } from "../../dev/demo/chat.js";
import { createBackup } from "../../server/backup.js";
import { createFileStore } from "../../server/files/fileStore.js";
import { getDataPaths } from "../../server/settings.js";
import { runScript } from "../support/productionServer.js";
import { createJpeg, createPdf } from "../support/sampleFiles.js";
import { buildCaseInput, startScenario } from "../support/scenario.js";
import { assertDataIntact } from "./invariants.js";
import { createProcessScenario } from "./processScenario.js";
import { createAcknowledgements, runUnderWriteLoad } from "./writeLoad.js";

test("a backup taken under write load restores to a working server", async (t) => {
  const scenario = await createProcessScenario(t);
  const { rootDirectory, dataDirectory } = scenario;
  const backupDirectory = path.join(rootDirectory, "backup");
  const server = await scenario.startServer();
  const acknowledged = createAcknowledgements();
  let acknowledgedBeforeBackup;
  await runUnderWriteLoad(server, scenario, acknowledged, async () => {
    acknowledgedBeforeBackup = structuredClone(acknowledged);
    await runScript("backup", [backupDirectory], { DATA_DIR: dataDirectory });
  });
  assert.ok(acknowledged.files.size > acknowledgedBeforeBackup.files.size);

  await server.stop();
  await rm(dataDirectory, { recursive: true });
  await cp(backupDirectory, dataDirectory, { recursive: true });
  const restoredServer = await scenario.startServer();
  await restoredServer.client.postBody("/cases", buildCaseInput(scenario.unit));
  await assertDataIntact(restoredServer, acknowledgedBeforeBackup);
});

test("a backup includes a video's poster", async (t) => {
  const { server, client } = await startScenario(t, { onDisk: true });
  const preview = { poster: (await createJpeg()).toString("base64"), durationSeconds: 4 };
  const fileKey = await client.uploadFile(await readSiteVideo(), "site.mp4", preview);
  const backupDirectory = path.join(server.dataDirectory, "backup");
  await createBackup(server.dataDirectory, backupDirectory);
  const backupStore = createFileStore(getDataPaths(backupDirectory).filesDirectory);
  assert.deepEqual(
    await readFile(backupStore.getPath(fileKey, "thumbnail")),
    await client.getBody(`/files/${fileKey}?variant=thumbnail`),
  );
});

test("a backup refuses a directory that is not empty", async (t) => {
  const { dataDirectory } = (await startScenario(t, { onDisk: true })).server;
  await assert.rejects(createBackup(dataDirectory, dataDirectory), /is not empty/);
});

test("a backup that cannot copy a file names it and leaves no partial copy", async (t) => {
  const { server, client } = await startScenario(t, { onDisk: true });
  const fileKey = await client.uploadFile(await createPdf(), "plan.pdf");
  await server.fileStore.deleteFile(fileKey);
  const backupDirectory = path.join(server.dataDirectory, "backup");
  await assert.rejects(createBackup(server.dataDirectory, backupDirectory), new RegExp(fileKey));
  assert.deepEqual(await readdir(backupDirectory), []);
});
