import assert from "node:assert/strict";
import { test } from "node:test";
import { createFormatters, getInitials } from "../../utils/format.js";

const { formatDateRange } = createFormatters("en");

test("a date range within one year names the year once", () => {
  assert.equal(formatDateRange("2026-01-15", "2026-05-03"), "15 Jan – 3 May 2026");
});

test("a date range across years names both years", () => {
  assert.equal(formatDateRange("2026-10-30", "2027-03-08"), "30 Oct 2026 – 8 Mar 2027");
});

test("initials skip the particles of a name", () => {
  assert.equal(getInitials("María de los Ángeles Restrepo"), "MÁ");
});

test("a name in lower case has initials", () => {
  assert.equal(getInitials("ana gil"), "AG");
});
