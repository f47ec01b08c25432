import assert from "node:assert/strict";
import { existsSync } from "node:fs";
import { readdir, utimes, writeFile } from "node:fs/promises";
import path from "node:path";
import { test } from "node:test";
import { FILE_VARIANTS } from "../../server/files/fileStore.js";
import { SWEEP_GRACE_PERIOD_MS } from "../../server/files/sweep.js";
import { createJpeg } from "../support/sampleFiles.js";
import { buildCaseInput, startScenario } from "../support/scenario.js";

const EXPIRED_AGE_MS = 2 * SWEEP_GRACE_PERIOD_MS;

const backdateFile = (filePath) => {
  const modifiedAt = new Date(Date.now() - EXPIRED_AGE_MS);
  return utimes(filePath, modifiedAt, modifiedAt);
};

const startWithUpload = async (t) => {
  const { server, client, unit } = await startScenario(t);
  const fileKey = await client.uploadFile(await createJpeg(), "leak.jpg");
  const filePaths = FILE_VARIANTS.map((variant) => server.fileStore.getPath(fileKey, variant));
  return {
    server,
    attachFile: () => client.postBody("/cases", buildCaseInput(unit, { fileKeys: [fileKey] })),
    getDownloadStatus: async () => (await client.get(`/files/${fileKey}`)).status,
    countStoredVariants: () => filePaths.filter(existsSync).length,
    runSweep: () => server.scheduler.runJob("sweepFiles"),
    async expireGracePeriod() {
      server.clock.advanceBy(EXPIRED_AGE_MS);
      await Promise.all(filePaths.map(backdateFile));
    },
  };
};

test("a recent upload is kept", async (t) => {
  const { runSweep, getDownloadStatus } = await startWithUpload(t);
  await runSweep();
  assert.equal(await getDownloadStatus(), 200);
});

test("an attached file is kept", async (t) => {
  const { attachFile, expireGracePeriod, runSweep, getDownloadStatus } = await startWithUpload(t);
  await attachFile();
  await expireGracePeriod();
  await runSweep();
  assert.equal(await getDownloadStatus(), 200);
});

test("a file that is attached after the sweep has listed it is kept", async (t) => {
  const upload = await startWithUpload(t);
  const touchFile = t.mock.method(upload.server.fileStore, "touchFile", upload.attachFile);
  await upload.expireGracePeriod();
  await upload.runSweep();
  assert.equal(touchFile.mock.callCount(), 1);
  assert.equal(await upload.getDownloadStatus(), 200);
});

test("the bytes of a swept file stay on disk for a running backup", async (t) => {
  const upload = await startWithUpload(t);
  await upload.expireGracePeriod();
  await upload.runSweep();
  await upload.runSweep();
  assert.equal(await upload.getDownloadStatus(), 404);
  assert.equal(upload.countStoredVariants(), 2);
});

test("bytes without a row are deleted after the grace period", async (t) => {
  const { expireGracePeriod, runSweep, countStoredVariants } = await startWithUpload(t);
  await expireGracePeriod();
  await runSweep();
  await expireGracePeriod();
  await runSweep();
  assert.equal(countStoredVariants(), 0);
});

test("only stale temporary files are deleted", async (t) => {
  const { server, runSweep } = await startWithUpload(t);
  const { temporaryDirectory } = server.fileStore;
  await writeFile(path.join(temporaryDirectory, "recent"), "");
  await writeFile(path.join(temporaryDirectory, "stale"), "");
  await backdateFile(path.join(temporaryDirectory, "stale"));
  await runSweep();
  assert.deepEqual(await readdir(temporaryDirectory), ["recent"]);
});
