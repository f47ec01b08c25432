import assert from "node:assert/strict";
import { randomInt } from "node:crypto";
import { test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import { parseArgs } from "node:util";
import { assertDataIntact } from "./invariants.js";
import { createProcessScenario } from "./processScenario.js";
import { createAcknowledgements, runUnderWriteLoad } from "./writeLoad.js";

const { values } = parseArgs({ options: { kills: { type: "string", default: "3" } } });
const KILL_COUNT = Number(values.kills);
const MAX_KILL_DELAY_MS = 400;

test(`every acknowledged write survives ${KILL_COUNT} kills at random moments`, async (t) => {
  const scenario = await createProcessScenario(t);
  const acknowledged = createAcknowledgements();
  let server = await scenario.startServer();

  for (let count = 0; count < KILL_COUNT; count += 1) {
    const startedAt = new Date().toISOString();
    await runUnderWriteLoad(server, scenario, acknowledged, async () => {
      await sleep(randomInt(MAX_KILL_DELAY_MS));
      assert.deepEqual(await server.stop("SIGKILL"), [null, "SIGKILL"]);
    });
    server = await scenario.startServer();
    await assertDataIntact(server, acknowledged, { filesSince: startedAt });
  }

  const { files, ...records } = acknowledged;
  const counts = Object.entries(records).map(([name, list]) => `${list.length} ${name}`);
  t.diagnostic(`Acknowledged: ${counts.join(", ")}, ${files.size} files`);
});
