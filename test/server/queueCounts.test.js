import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { ACTIVE_STATUSES } from "../../rules/cases.js";
import { addDuration, HOUR_MS } from "../../rules/time.js";
import { findActor } from "../../server/access/store.js";
import { getQueueSummary } from "../../server/cases/queue.js";
import { findCase, insertCase, listCasesAsJson } from "../../server/cases/store.js";
import { createId } from "../../server/db/ids.js";
import { findProjectTimeZone } from "../../server/projects/projectStore.js";
import { getZonedDate } from "../../server/timeZones.js";
import { collectItems, createSeededDatabase } from "../support/seededDatabase.js";

const NOW = "2027-03-10T15:00:00.000Z";
const STATUSES = [...ACTIVE_STATUSES, "resolved", "rejected"];
const TIME_ZONES = ["America/Bogota", "Asia/Kathmandu", "Pacific/Kiritimati", "UTC"];

const pickItem = (items, index) => items[index % items.length];

const countOneByOne = (db, actor, now) => {
  const cases = collectItems((cursor) =>
    JSON.parse(listCasesAsJson(db, actor, { active: true, cursor })),
  );
  const isDueToday = ({ dueAt, projectId }) => {
    const timeZone = findProjectTimeZone(db, projectId);
    return dueAt >= now && getZonedDate(dueAt, timeZone) === getZonedDate(now, timeZone);
  };
  const isUnassigned = ({ assigneeId }) => {
    const assignee = findActor(db, assigneeId);
    return !assignee?.active || !assignee.permissions.includes("case.manage");
  };
  return {
    overdue: cases.filter(({ dueAt }) => dueAt < now).length,
    dueToday: cases.filter(isDueToday).length,
    unassigned: cases.filter(isUnassigned).length,
  };
};

test("the queue counts equal a case-by-case count after any change", () => {
  const { db, actors, projects } = createSeededDatabase({ unitCounts: [40, 40], now: NOW });
  const staff = [actors.administrator, actors.manager, actors.representative];
  const staffIds = staff.map(({ id }) => id);
  const caseIds = db.getValues("SELECT id FROM cases ORDER BY seq DESC LIMIT 40");
  const roleIds = db.getValues("SELECT id FROM roles WHERE isStaff ORDER BY name");
  const createUpdate = (table, column, ids, values) => (rowIndex, valueIndex) =>
    db.run(`UPDATE ${table} SET ${column} = @value WHERE id = @id`, {
      id: pickItem(ids, rowIndex),
      value: pickItem(values, valueIndex),
    });
  const changes = [
    createUpdate("cases", "status", caseIds, STATUSES),
    createUpdate("cases", "assigneeId", caseIds, [null, ...staffIds]),
    createUpdate("users", "active", staffIds, [0, 1, 1]),
    createUpdate("users", "roleId", staffIds, roleIds),
    createUpdate("roles", "permissions", roleIds, ["[]", '["case.manage"]', '["case.manage"]']),
    createUpdate("projects", "timeZone", [projects[0].id, projects[1].id], TIME_ZONES),
    (rowIndex, valueIndex) =>
      insertCase(db, {
        ...findCase(db, pickItem(caseIds, rowIndex)),
        id: createId(),
        number: createId(),
        repUserId: null,
        assigneeId: pickItem([null, ...staffIds], valueIndex),
      }),
  ];

  const property = fc.property(
    fc.constantFrom(...changes),
    fc.nat(),
    fc.nat(),
    fc.integer({ min: -240, max: 240 }),
    (applyChange, rowIndex, valueIndex, hourOffset) => {
      const now = addDuration(NOW, hourOffset * HOUR_MS);
      applyChange(rowIndex, valueIndex);

      for (const actor of staff) {
        assert.deepEqual(
          getQueueSummary({ db, clock: { now: () => now } }, actor),
          countOneByOne(db, actor, now),
        );
      }
    },
  );
  // The changes accumulate, so a failure cannot be shrunk.
  fc.assert(property, { seed: 1, numRuns: 200, endOnFailure: true });
});
