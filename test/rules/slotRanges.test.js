import assert from "node:assert/strict";
import { test } from "node:test";
import * as fc from "fast-check";
import { countMinutes, listRangeDates, listStartTimes } from "../../rules/slotRanges.js";

const timeArbitrary = fc
  .date({ min: new Date(0), max: new Date("1970-01-01T23:59Z"), noInvalidDate: true })
  .map((date) => date.toISOString().slice(11, 16));

test("a range's slots are back to back and leave no room for another", () => {
  fc.assert(
    fc.property(
      timeArbitrary,
      timeArbitrary,
      fc.integer({ min: 5, max: 720 }),
      (first, second, minutes) => {
        const [startTime, endTime] = [first, second].sort();
        const startTimes = listStartTimes({ startTime, endTime, minutes });
        const unusedMinutes = countMinutes(startTime, endTime) - startTimes.length * minutes;
        assert.ok(unusedMinutes >= 0 && unusedMinutes < minutes);
        startTimes.forEach((time, index) =>
          assert.equal(countMinutes(startTime, time), index * minutes),
        );
      },
    ),
    { seed: 1 },
  );
});

test("a repeat covers the chosen weekdays through its last date", () => {
  const range = { date: "2027-01-11", repeatUntil: "2027-01-19", weekdays: [2, 7] };
  assert.deepEqual(listRangeDates(range), ["2027-01-12", "2027-01-17", "2027-01-19"]);
});
