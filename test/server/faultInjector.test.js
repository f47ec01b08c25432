import assert from "node:assert/strict";
import { test } from "node:test";
import { createFaultInjector } from "../support/faultInjector.js";
import { buildCaseInput, startScenario } from "../support/scenario.js";

// The outbox's property test would still pass if these faults stopped taking effect.
for (const [fault, expectedStatus] of [
  ["lostResponse", null],
  ["gatewayTimeout", 504],
]) {
  test(`${fault} hides a write that the server committed`, async (t) => {
    const faults = createFaultInjector();
    const { client, unit } = await startScenario(t, {
      adapters: { middleware: [faults.middleware] },
    });
    faults.selectFault = ({ method }) => method === "POST" && fault;
    const status = await client.post("/cases", buildCaseInput(unit)).then(
      (response) => response.status,
      () => null,
    );
    assert.equal(status, expectedStatus);
    assert.equal((await client.getItems("/cases")).length, 1);
  });
}
