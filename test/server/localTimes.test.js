import assert from "node:assert/strict";
import { test } from "node:test";
import { addDuration, MINUTE_MS } from "../../rules/time.js";
import { buildInterval, getLocalTimes } from "../../server/appointments/localTimes.js";

/** By time zone, a date that precedes one of its 2027 clock changes by less than three days. */
const CLOCK_CHANGES = [
  ["America/New_York", "2027-03-13"],
  ["America/New_York", "2027-11-06"],
  ["America/Santiago", "2027-09-04"],
  ["Europe/Madrid", "2027-10-30"],
  ["Australia/Lord_Howe", "2027-10-01"],
  ["Pacific/Auckland", "2027-04-02"],
];

const listHalfHours = (date) =>
  Array.from({ length: 3 * 48 }, (_item, index) => addDuration(date, index * 30 * MINUTE_MS));

const formatWithIntl = (instant, timeZone) =>
  new Date(instant).toLocaleString("sv-SE", { timeZone }).slice(0, 16);

for (const [timeZone, firstDate] of CLOCK_CHANGES) {
  test(`local times match Intl in ${timeZone} from ${firstDate}`, () => {
    for (const startsAt of listHalfHours(firstDate)) {
      const { date, startTime } = getLocalTimes({ startsAt, endsAt: startsAt, timeZone });
      assert.equal(`${date} ${startTime}`, formatWithIntl(startsAt, timeZone));
    }
  });

  test(`every time that exists in ${timeZone} from ${firstDate} can start a slot`, () => {
    for (const instant of listHalfHours(firstDate)) {
      const expected = formatWithIntl(instant, timeZone);
      const [date, startTime] = expected.split(" ");
      const { startsAt } = buildInterval({ date, startTime, minutes: 30, timeZone });
      assert.equal(formatWithIntl(startsAt, timeZone), expected);
    }
  });
}
