import { readFile } from "node:fs/promises";
import { addCalendarDays } from "../../rules/time.js";
import { buildCaseInput } from "../support/scenario.js";
import { bookSlot, createSlots } from "../support/slots.js";
import { chooseOption, fillField, findButton, findText, pressButton } from "./actions.js";
import { expect, test } from "./fixtures.js";

const DATE = addCalendarDays(new Date().toISOString(), 3);

const findTime = (page, name) => page.getByRole("radio", { name, exact: true });

test("acceptance check 3: of two clients who confirm one place, one is told it was taken", async ({
  scenario,
  openApp,
}) => {
  await createSlots(scenario, { date: DATE });
  const pages = [];
  const heldRequests = [];
  for (const user of [scenario.client, scenario.neighbor]) {
    const page = await openApp(user, "/appointments/book");
    await page.route("**/appointments", (route) => heldRequests.push(route));
    await findTime(page, "09:00").click();
    pages.push(page);
  }
  await Promise.all(pages.map((page) => pressButton(page, "Confirm booking")));
  await expect.poll(() => heldRequests.length).toBe(2);
  await Promise.all(heldRequests.map((route) => route.continue()));

  const outcomes = await Promise.all(
    pages.map((page) => findText(page, /^(Booking confirmed|Slot just taken)/).textContent()),
  );
  expect(outcomes.sort()).toEqual(["Booking confirmed", "Slot just taken; choose another."]);
  expect(await scenario.manager.getItems("/appointments")).toHaveLength(1);
});

test("a booking shows on another open screen without a refetch of the month", async ({
  scenario,
  openApp,
}) => {
  const [slot] = await createSlots(scenario, { date: DATE, capacity: 3 });
  const page = await openApp(scenario.client, "/appointments/book");
  await bookSlot(scenario.neighbor, slot);
  await expect(findTime(page, "09:00 · 2 left")).toBeVisible();

  // No further request for slots is answered, so only the socket can change the screen.
  await page.route("**/slots?*", () => {});
  const coOwner = await scenario.server.createUser("client", {
    unitIds: [scenario.neighborUnit.id],
  });
  await bookSlot(coOwner, slot);
  await expect(findTime(page, "09:00 · 1 left")).toBeVisible();
});

test("a client in Tokyo books, downloads, moves, cancels and rebooks in the project's time", async ({
  scenario,
  openApp,
}) => {
  await createSlots(scenario, { date: DATE });
  const page = await openApp(scenario.client, "/", { timezoneId: "Asia/Tokyo" });
  await pressButton(page, "Book a visit");
  await findTime(page, "12:00").click();
  await fillField(page, "Note for the site team (optional)", "Two of us");
  await pressButton(page, "Confirm booking");
  await expect(findText(page, "12:00 – 13:00 · Medellín time")).toBeVisible();

  const downloading = page.waitForEvent("download");
  await pressButton(page, "Add to calendar");
  const calendarFile = await readFile(await (await downloading).path(), "utf8");
  expect(calendarFile).toContain(`DTSTART:${DATE.replaceAll("-", "")}T170000Z`);

  await pressButton(page, "Reschedule");
  await findTime(page, "10:00").click();
  await pressButton(page, "Move booking");
  await expect(findText(page, "10:00 – 11:00 · Medellín time")).toBeVisible();

  await pressButton(page, "Back");
  await expect(findButton(page, /^Site visit.*10:00 – 11:00/)).toBeVisible();
  await pressButton(page, "Appointments");
  await pressButton(page, "Cancel");
  await pressButton(page, "Cancel appointment");
  await expect(findText(page, "No upcoming appointments")).toBeVisible();

  await page.getByRole("tab", { name: "Past" }).click();
  await pressButton(page, /^Site visit Cancelled/);
  await pressButton(page, "Book another time");
  await expect(findTime(page, "10:00")).toBeVisible();
});

test("booking is disabled offline, with the reason", async ({ scenario, openApp }) => {
  await createSlots(scenario, { date: DATE });
  const page = await openApp(scenario.client, "/appointments/book");
  await findTime(page, "09:00").click();
  await page.context().setOffline(true);
  await expect(findText(page, /^Booking needs a connection/)).toBeVisible();
  await expect(findButton(page, "Confirm booking")).toBeDisabled();
});

test("a manager previews a repeating range, saves it and blocks a day", async ({
  scenario,
  openApp,
}) => {
  const { manager, project } = scenario;
  const page = await openApp(manager, "/availability");
  await pressButton(page, "Add slots");
  await fillField(page, "Date", DATE);
  await fillField(page, "End time", "08:00");
  await pressButton(page, "Save");
  await expect(findText(page, "The end must be after the start.")).toBeVisible();

  await fillField(page, "End time", "10:30");
  await page.getByRole("checkbox", { name: "Repeat every week" }).click();
  await fillField(page, "Until", addCalendarDays(DATE, 13));
  await expect(findText(page, "This makes 20 slots")).toBeVisible();
  await pressButton(page, "Save");
  await pressButton(page, "Block day");
  await expect(findButton(page, "Unblock day")).toBeVisible();

  const slots = await manager.getItems(`/slots?projectId=${project.id}`);
  expect(slots).toHaveLength(20);
  expect(slots.filter((slot) => slot.blocked)).toHaveLength(2);
});

test("staff book a delivery for a client, and the agenda offers its handover", async ({
  scenario,
  openApp,
}) => {
  await createSlots(scenario, { date: DATE, type: "delivery" });
  const page = await openApp(scenario.representative, "/agenda");
  await pressButton(page, "Book for a client");
  await chooseOption(page, "Unit", /T2-804/);
  await page.getByRole("tab", { name: "Delivery" }).click();
  await findTime(page, "09:00").click();
  await pressButton(page, "Confirm booking");
  await expect(findText(page, "Booking confirmed")).toBeVisible();
  await pressButton(page, "Back");
  await expect(findText(page, "Clara Núñez · T2-804")).toBeVisible();
  await pressButton(page, "Start handover");
  await expect(page).toHaveURL(new RegExp(`/units/${scenario.unit.id}/handover\\?appointmentId=`));
});

test("an owner at the booking limit adds a case to a visit already booked", async ({
  scenario,
  openApp,
}) => {
  const { client, manager, unit } = scenario;
  const slots = await createSlots(scenario, { date: DATE, type: "inspection" });
  await bookSlot(client, slots[0]);
  const leak = await client.postBody("/cases", buildCaseInput(unit));
  const door = await client.postBody("/cases", buildCaseInput(unit, { title: "Door rubs" }));
  await manager.postBody(`/cases/${door.id}/visit-request`);
  const staffPage = await openApp(manager, `/cases/${leak.id}`);
  await pressButton(staffPage, "Ask for a visit");
  await pressButton(staffPage, "Send request");

  const page = await openApp(client, `/cases/${leak.id}`);
  await pressButton(page, "Pick a time");
  await findTime(page, "11:00").click();
  await pressButton(page, "Confirm booking");
  await expect(findText(staffPage, /^Visit booked for .*, 11:00$/)).toBeVisible();

  await page.goto(`${scenario.server.url}/app/cases/${door.id}`);
  await pressButton(page, "Pick a time");
  await expect(findText(page, /Add this case to a visit that is already booked/)).toBeVisible();
  await findButton(page, "Add to this visit").nth(1).click();
  await expect(findText(page, /^Visit booked for .*, 11:00$/)).toBeVisible();
});
