import assert from "node:assert/strict";
import { test } from "node:test";
import { inferDateOrder, parseDateCell } from "../../server/imports/dates.js";

const SPELLINGS = [
  "2026-03-05",
  "2026/3/5",
  "2026-03-05T00:00:00",
  "5/3/26",
  "05.03.2026",
  "5/3/2026 0:00",
  "5-Mar-26",
  "March 5th, 2026",
  "Thursday, 5 March 2026",
  "jueves, 5 de marzo de 2026",
  "20260305",
  "46086",
];

for (const spelling of SPELLINGS) {
  test(`${spelling} is 5 March 2026`, () =>
    assert.equal(parseDateCell(spelling, "dmy"), "2026-03-05"));
}

for (const text of ["30/2/2026", "March 2026", "pending", "5/3"]) {
  test(`${text} is not a date`, () => assert.equal(parseDateCell(text, "dmy"), null));
}

test("one day above 12 settles the order of the column", () => {
  assert.deepEqual(inferDateOrder(["3/4/2026", "3/24/2026"]), { dateOrder: "mdy" });
});

test("a column that mixes both orders is ambiguous", () => {
  assert.deepEqual(inferDateOrder(["24/3/2026", "3/24/2026", "3/4/2026"]), { ambiguousIndex: 2 });
});
