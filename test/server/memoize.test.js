import assert from "node:assert/strict";
import { test } from "node:test";
import { memoize } from "../../server/memoize.js";

test("memoize computes each argument list once", (t) => {
  const subtract = t.mock.fn((first, second) => first - second);
  const memoized = memoize(subtract);

  assert.deepEqual([memoized(3, 3), memoized(3, 1), memoized(3, 3)], [0, 2, 0]);
  assert.equal(subtract.mock.callCount(), 2);
});

test("memoize drops old results instead of growing without bound", () => {
  const memoized = memoize((value) => ({ value }));
  const firstResult = memoized(0);
  for (let value = 1; value < 10_000; value += 1) memoized(value);

  assert.notEqual(memoized(0), firstResult);
});
