import assert from "node:assert/strict";
import { test } from "node:test";
import { seedDemoData } from "../../dev/demo/index.js";
import { addDuration, DAY_MS } from "../../rules/time.js";
import { startTestServer } from "../support/testServer.js";

// Ten minutes after midnight in the demo's time zone.
const MONDAY = "2027-01-04T05:10:00.000Z";

for (let dayOffset = 0; dayOffset < 7; dayOffset += 1) {
  const now = addDuration(MONDAY, dayOffset * DAY_MS);
  test(`demo data seeded at ${now} has no notification in the future`, async (t) => {
    const server = await startTestServer({ now });
    t.after(() => server.close());
    const { clock } = server.context;
    const { setInstant } = clock;
    t.mock.method(clock, "setInstant", (instant) => setInstant(instant ?? now));

    await seedDemoData(server.context, server.url);

    const sql = "SELECT title FROM notifications WHERE createdAt > @now";
    assert.deepEqual(server.db.getValues(sql, { now }), []);
  });
}

test("demo cases are numbered in the order of their dates", async (t) => {
  const server = await startTestServer({ now: null });
  t.after(() => server.close());

  await seedDemoData(server.context, server.url);

  const instants = server.db.getValues("SELECT createdAt FROM cases ORDER BY seq");
  assert.deepEqual(instants, instants.toSorted());
});
