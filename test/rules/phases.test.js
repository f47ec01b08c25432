import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import {
  calculateProjectPercent,
  PHASE_STATUSES,
  resolvePhaseProgress,
} from "../../rules/phases.js";

const TODAY = "2027-01-11";
const NEW_PHASE = { percent: 0, status: "not_started", actualEnd: null };
const DONE_PHASE = { percent: 100, status: "done", actualEnd: "2026-12-01" };

test("choosing done sets 100 percent and actualEnd", () => {
  assert.deepEqual(resolvePhaseProgress(NEW_PHASE, { status: "done" }, TODAY), {
    ...DONE_PHASE,
    actualEnd: TODAY,
  });
});

test("going below 100 clears done and actualEnd", () => {
  assert.deepEqual(resolvePhaseProgress(DONE_PHASE, { percent: 90 }, TODAY), {
    percent: 90,
    status: "in_progress",
    actualEnd: null,
  });
});

test("a phase at 0 can be marked in progress", () => {
  assert.equal(
    resolvePhaseProgress(NEW_PHASE, { status: "in_progress" }, TODAY).status,
    "in_progress",
  );
});

test("after any changes, percent, status and actualEnd agree", () => {
  const change = fc.record(
    { percent: fc.constantFrom(0, 1, 50, 99, 100), status: fc.constantFrom(...PHASE_STATUSES) },
    { requiredKeys: [] },
  );
  const property = fc.property(fc.array(change), (changes) => {
    const { percent, status, actualEnd } = changes.reduce(
      (phase, next) => resolvePhaseProgress(phase, next, TODAY),
      NEW_PHASE,
    );
    assert.equal(status === "done", percent === 100);
    assert.equal(actualEnd !== null, percent === 100);
    assert.ok(status !== "not_started" || percent === 0);
  });
  fc.assert(property, { seed: 1 });
});

for (const [percents, expected] of [
  [[], 0],
  [[100, 50, 0], 50],
  [[100, 100, 99], 99],
  [[100, 100], 100],
]) {
  test(`phases at [${percents}] make the project ${expected} percent`, () =>
    assert.equal(calculateProjectPercent(percents), expected));
}
