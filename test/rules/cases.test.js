import assert from "node:assert/strict";
import { test } from "node:test";
import {
  calculateDueAt,
  CASE_STATUSES,
  CASE_TYPES,
  formatCaseNumber,
  getNumberPrefix,
  isCaseOverdue,
} from "../../rules/cases.js";

test("only technical issues get the CTG prefix", () => {
  assert.deepEqual(CASE_TYPES.map(getNumberPrefix), ["PQR", "PQR", "PQR", "CTG"]);
});

test("a sequence is padded to four digits and continues past 9999", () => {
  assert.deepEqual(
    [42, 10_000].map((sequence) => formatCaseNumber("PQR", 2026, sequence)),
    ["PQR-2026-0042", "PQR-2026-10000"],
  );
});

test("a technical issue is due in 5 days and the other types in 15", () => {
  const dueDates = CASE_TYPES.map((type) =>
    calculateDueAt(type, "2026-12-30T10:00:00.000Z").slice(0, 10),
  );
  assert.deepEqual(dueDates, ["2027-01-14", "2027-01-14", "2027-01-14", "2027-01-04"]);
});

test("resolved, closed and rejected cases are never overdue", () => {
  const overdueStatuses = CASE_STATUSES.filter((status) =>
    isCaseOverdue({ status, dueAt: "2027-01-01T00:00:00.000Z" }, "2027-01-01T00:00:00.001Z"),
  );
  assert.deepEqual(overdueStatuses, ["open", "in_review", "in_progress"]);
});
