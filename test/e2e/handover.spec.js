import { readFile } from "node:fs/promises";
import { addCalendarDays } from "../../rules/time.js";
import { readPdf } from "../support/pdfText.js";
import { createSlots } from "../support/slots.js";
import { fillField, findButton, findText, pressButton } from "./actions.js";
import { expect, test } from "./fixtures.js";
import {
  completeRooms,
  drawSignature,
  findStep,
  recordDefect,
  signAndFinish,
} from "./handoverActions.js";

const SLOT_DATE = addCalendarDays(new Date().toISOString(), 3);
const SHORT_CHECKLIST = {
  rooms: [{ name: "Studio", location: "other", items: [{ name: "Floor", category: "flooring" }] }],
  meters: [],
  keys: [],
};

const chooseRadio = (page, name) => page.getByRole("radio", { name }).click();

const openShortWalk = async ({ manager, project, unit }, openApp) => {
  await manager.putBody(`/projects/${project.id}/checklist`, SHORT_CHECKLIST);
  return openApp(manager, `/units/${unit.id}/handover`);
};

test("from a delivery appointment through an offline handover and a repair to Reports", async ({
  scenario,
  openApp,
}) => {
  test.slow();
  const { server, admin, manager, client } = scenario;
  await createSlots(scenario, { date: SLOT_DATE, type: "delivery" });
  await createSlots(scenario, { date: SLOT_DATE, type: "inspection" });
  const clientPage = await openApp(client, "/appointments/book?type=delivery");
  const staffPage = await openApp(manager, "/agenda", { serviceWorkers: "allow" });

  await test.step("the buyer books the delivery", async () => {
    const setupResponse = staffPage.waitForResponse(/handover-setup/);
    await chooseRadio(clientPage, "09:00");
    await pressButton(clientPage, "Confirm booking");
    await expect(findButton(staffPage, "Start handover")).toBeVisible();
    await (await setupResponse).finished();
  });

  await test.step("the walk starts offline and survives a reload", async () => {
    await staffPage.evaluate(() => navigator.serviceWorker.ready);
    await staffPage.context().setOffline(true);
    await pressButton(staffPage, "Start handover");
    await completeRooms(staffPage, ["Entrance", "Living room"]);
    await recordDefect(staffPage, "Wall tiles", "Damp mark behind the sink.");
    await recordDefect(staffPage, "Window", "The latch does not close.");
    await staffPage.reload();
    await expect(findText(staffPage, "2 defects · saved on this device")).toBeVisible();
  });

  await test.step("both sign, and the handover is sent on reconnect", async () => {
    await completeRooms(staffPage, [
      "Kitchen",
      "Laundry",
      "Main bedroom",
      "Other bedrooms",
      "Bathrooms",
    ]);
    for (const meter of [/^Water/, /^Electricity/, /^Gas/])
      await fillField(staffPage, meter, "12.5");
    await pressButton(staffPage, "Next");
    await pressButton(staffPage, "Front door: one more");
    await pressButton(staffPage, "Next");
    await chooseRadio(staffPage, "Accepted with defects");
    await pressButton(staffPage, "Next");
    await signAndFinish(staffPage, scenario);
    await expect(findText(staffPage, "The office has not received this yet.")).toBeVisible();
    expect(await manager.getItems("/handovers")).toEqual([]);

    await staffPage.context().setOffline(false);
    await expect(findText(staffPage, "0 of 2 fixed")).toBeVisible();
  });

  await test.step("the owner books the repair", async () => {
    await pressButton(staffPage, /Kitchen: Wall tiles/);
    await pressButton(staffPage, "Ask for a visit");
    await pressButton(staffPage, "Send request");
    await clientPage.goto(`${server.url}/app/projects`);
    await expect(findText(clientPage, "Handover certificate T2-804.pdf")).toBeVisible();
    await pressButton(clientPage, "See handover");
    await pressButton(clientPage, /Kitchen: Wall tiles/);
    await pressButton(clientPage, "Pick a time");
    await chooseRadio(clientPage, "11:00");
    await pressButton(clientPage, "Confirm booking");
    await expect(findText(staffPage, /^Visit booked for .*, 11:00$/)).toBeVisible();
  });

  await test.step("the owner confirms and rates the repair", async () => {
    for (const action of ["Start review", "Start work", "Mark resolved"])
      await pressButton(staffPage, action);
    await pressButton(staffPage.getByRole("dialog"), "Mark resolved");
    await clientPage.goto(staffPage.url());
    await pressButton(clientPage, "Fixed");
    await chooseRadio(clientPage, "4 stars");
    await pressButton(clientPage, "Send rating");
    await expect(clientPage.getByRole("img", { name: "4 stars" })).toBeVisible();
  });

  await test.step("the case record holds the handover photo and the visit", async () => {
    const download = clientPage.waitForEvent("download");
    await pressButton(clientPage, "Save or share as PDF");
    const record = await readPdf(await readFile(await (await download).path()));
    expect(record.imageCount).toBe(1);
    expect(record.text).toContain("11:00 – 12:00");
  });

  await test.step("My Project and Reports show the figures", async () => {
    await clientPage.goto(`${server.url}/app/projects`);
    await expect(findText(clientPage, "1 of 2 fixed")).toBeVisible();
    const adminPage = await openApp(admin, "/admin/reports");
    await expect(findButton(adminPage, "Cases opened 2")).toBeVisible();
    await expect(findButton(adminPage, "Client rating 4 / 5")).toBeVisible();
    expect(await manager.getItems("/appointments?type=delivery")).toMatchObject([
      { status: "done" },
    ]);
  });
});

test("an incomplete step is refused by name", async ({ scenario, openApp }) => {
  const page = await openShortWalk(scenario, openApp);
  await pressButton(page, "Next");
  await expect(findText(page, "Studio: mark every item as OK or as a defect.")).toBeVisible();
});

test("changing a signed walk requires a new signature", async ({ scenario, openApp }) => {
  const page = await openShortWalk(scenario, openApp);
  await completeRooms(page, ["Studio"]);
  await chooseRadio(page, "Accepted");
  await pressButton(page, "Next");
  await drawSignature(page, scenario.client.fullName);
  await pressButton(page, "Previous step");
  await chooseRadio(page, "Refused");
  await fillField(page, "Reason for refusing", "There is no running water.");
  await pressButton(page, "Next");
  await expect(findStep(page, "Buyer's signature")).toBeVisible();
  await pressButton(page, "Next");
  await expect(findText(page, "Buyer's signature: the buyer has not signed yet.")).toBeVisible();
});

test("a walk that the server refuses is corrected with nothing lost", async ({
  scenario,
  openApp,
}) => {
  const { admin, manager, neighbor, unit } = scenario;
  const page = await openShortWalk(scenario, openApp);
  await recordDefect(page, "Floor", "A board is loose.");
  await pressButton(page, "Next");
  await chooseRadio(page, "Accepted with defects");
  await pressButton(page, "Next");
  await page.context().setOffline(true);
  await signAndFinish(page, scenario);
  await admin.patchBody(`/units/${unit.id}`, { ownerIds: [neighbor.id] });
  await page.context().setOffline(false);

  await expect(findText(page, "Choose an owner of this unit.")).toBeVisible();
  await pressButton(page, "Edit");
  await pressButton(page, "Previous step");
  await chooseRadio(page, neighbor.fullName);
  await signAndFinish(page, { client: neighbor, manager });
  await expect(findText(page, "0 of 1 fixed")).toBeVisible();
  const [{ id }] = await neighbor.getItems("/cases");
  expect(await neighbor.getBody(`/cases/${id}`)).toMatchObject({
    description: "A board is loose.",
    attachments: [{ name: "defect.jpg" }],
  });
});

test("a room added to the checklist appears in the next walk", async ({ scenario, openApp }) => {
  const { server, admin, project, unit } = scenario;
  await admin.putBody(`/projects/${project.id}/checklist`, SHORT_CHECKLIST);
  const page = await openApp(admin, `/admin/projects/${project.id}`);
  await pressButton(page, "Handover checklist");
  await pressButton(page, "Add room");
  await fillField(page, "Name", "Terrace");
  await chooseRadio(page, "Balcony");
  await pressButton(page, "Done");
  await pressButton(page, "Save");
  await expect(findText(page, "Every room needs at least one item.")).toBeVisible();

  await findButton(page, "Add item").last().click();
  await fillField(page, "Name", "Railing");
  await chooseRadio(page, "Structure");
  await pressButton(page, "Done");
  await pressButton(page, "Move Terrace up");
  await pressButton(page, "Save");
  await expect(findButton(page, "Handover checklist")).toBeVisible();

  await page.goto(`${server.url}/app/units/${unit.id}/handover`);
  await expect(findButton(page, "OK: Railing")).toBeVisible();
});
