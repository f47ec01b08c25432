import { execFileSync } from "node:child_process";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

/** Seeds the demo data once. Each test file's server starts from a copy of it. */
const createDemoSnapshot = () => {
  const snapshotDirectory = mkdtempSync(path.join(tmpdir(), "lintel-demo-"));
  process.once("exit", () => rmSync(snapshotDirectory, { recursive: true }));
  process.env.DEMO_SNAPSHOT_DIRECTORY = snapshotDirectory;
  execFileSync(process.execPath, [require.resolve("../../support/demoSnapshotProcess.js")]);
};

export default createDemoSnapshot;
