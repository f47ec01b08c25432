import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { addMonths } from "date-fns/addMonths";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { assert as assertProperty, integer, property } from "fast-check";
import { addCalendarDays } from "../../rules/time.js";
import { calculateEndDate, getWarrantyState } from "../../rules/warranties.js";

describe("calculateEndDate", () => {
  test("6 months from 31 August 2026 end on 28 February 2027", () => {
    assert.equal(calculateEndDate("2026-08-31", 6), "2027-02-28");
  });

  test("it clamps to 29 February in a leap year", () => {
    assert.equal(calculateEndDate("2027-08-31", 6), "2028-02-29");
  });

  test("it agrees with date-fns for any start date and length", () => {
    const matchesDateFns = property(
      integer({ min: 0, max: 20_000 }),
      integer({ min: 1, max: 600 }),
      (dayOffset, months) => {
        const startDate = addCalendarDays("2012-01-01", dayOffset);
        const expected = lightFormat(addMonths(parseISO(startDate), months), "yyyy-MM-dd");
        assert.equal(calculateEndDate(startDate, months), expected);
      },
    );
    assertProperty(matchesDateFns, { seed: 7, numRuns: 2000 });
  });
});

describe("getWarrantyState of an item cached in Bogotá on 20 February 2027", () => {
  const cachedItem = {
    startDate: "2027-03-01",
    endDate: "2027-05-01",
    startsAt: "2027-03-01T05:00:00.000Z",
    endsAt: "2027-05-01T05:00:00.000Z",
    remainingDays: 70,
    countedFrom: "2027-02-20T05:00:00.000Z",
  };

  for (const [now, status, remainingDays] of [
    ["2027-03-01T04:59:00.000Z", "upcoming", 62],
    ["2027-03-01T05:00:00.000Z", "active", 61],
    ["2027-04-01T05:00:00.000Z", "endingSoon", 30],
    ["2027-05-01T04:59:00.000Z", "endingSoon", 1],
    ["2027-05-01T05:00:00.000Z", "expired", 0],
    ["2028-01-01T00:00:00.000Z", "expired", 0],
  ]) {
    test(`at ${now} it is ${status} with ${remainingDays} days left`, () => {
      const state = getWarrantyState(cachedItem, now);
      assert.deepEqual([state.status, state.remainingDays], [status, remainingDays]);
    });
  }
});
