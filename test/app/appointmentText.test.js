import { describeInterval } from "../../components/appointments/appointmentText.js";
import { createI18n } from "../../locales/index.js";

test.each([
  ["booked", "Thu 12 Feb, 08:15 – 09:00"],
  ["done", "Thu 12 Feb 2026, 08:15 – 09:00"],
])("the interval of a %s appointment reads %s", (status, expected) => {
  const appointment = { status, date: "2026-02-12", startTime: "08:15", endTime: "09:00" };

  expect(describeInterval(createI18n("en").t, appointment)).toBe(expected);
});
