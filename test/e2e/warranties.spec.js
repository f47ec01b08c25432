import { addCalendarDays } from "../../rules/time.js";
import { getZonedDate } from "../../server/timeZones.js";
import { chooseOption, fillField, findButton, findText, pressButton } from "./actions.js";
import { expect, test } from "./fixtures.js";

/** Adds an item that ends `endDayOffset` days from today. Four years keep 29 February valid. */
const addItem = ({ manager, unit, project }, component, endDayOffset) => {
  const today = getZonedDate(new Date().toISOString(), project.timeZone);
  const endDate = addCalendarDays(today, endDayOffset);
  const startDate = `${Number(endDate.slice(0, 4)) - 4}${endDate.slice(4)}`;
  return manager.postBody("/warranties", { unitId: unit.id, component, months: 48, startDate });
};

const describeIssue = async (page) => {
  await fillField(page, "Title", "Peeling ceiling");
  await fillField(page, "Description", "It peels above the sink.");
  await chooseOption(page, "Location", "Kitchen");
  await chooseOption(page, "Category", "Plumbing");
};

const openSentCase = (page, prefix) => pressButton(page, new RegExp(`${prefix}-\\d{4}-0001`));

test("acceptance check 7: an item that ended yesterday shows expired with 0 days", async ({
  scenario,
  openApp,
}) => {
  await addItem(scenario, "Paint", -1);
  const page = await openApp(scenario.client, "/warranties");
  const card = page.getByRole("group", { name: "Paint" });
  await expect(card.getByText("Expired")).toBeVisible();
  await expect(card.getByText("0 days left", { exact: true })).toBeVisible();
});

test("a start of 1 March shows as 1 March on a phone in Bogotá", async ({ scenario, openApp }) => {
  const { manager, client, unit } = scenario;
  await manager.postBody("/warranties", {
    unitId: unit.id,
    component: "Roof",
    months: 12,
    startDate: "2099-03-01",
  });
  const page = await openApp(client, "/warranties", { timezoneId: "America/Bogota" });
  await expect(findText(page, "Starts on 1 Mar 2099")).toBeVisible();
  await expect(findText(page, "12 months · 1 Mar 2099 – 1 Mar 2100")).toBeVisible();
});

test("an issue on an expired item warns first and is filed as a request", async ({
  scenario,
  openApp,
}) => {
  await addItem(scenario, "Paint", -1);
  const page = await openApp(scenario.client, "/warranties");
  await pressButton(page, "Report issue");
  await expect(findText(page, "Outside warranty")).toBeVisible();
  await describeIssue(page);
  await pressButton(page, "Send as a request");

  await openSentCase(page, "PQR");
  await expect(findText(page, "Warranty: Paint")).toBeVisible();
  await expect(findText(page, "Request · T2-804 · Kitchen · Plumbing")).toBeVisible();
});

test("staff report an issue with the unit, owner and component prefilled", async ({
  scenario,
  openApp,
}) => {
  await addItem(scenario, "Finishes", 100);
  const page = await openApp(scenario.representative, `/warranties?unitId=${scenario.unit.id}`);
  await pressButton(page, "Report issue");
  await expect(findButton(page, "Warranty component: Finishes")).toBeVisible();
  await describeIssue(page);
  await pressButton(page, "Send case");

  await openSentCase(page, "CTG");
  await expect(findText(page, "Under warranty")).toBeVisible();
});

test("applying a template gives the owner their items without a reload", async ({
  scenario,
  openApp,
}) => {
  const { admin, manager, client, unit } = scenario;
  await admin.patchBody(`/units/${unit.id}`, { deliveredAt: "2026-08-31" });
  const clientPage = await openApp(client, "/warranties");
  await expect(findText(clientPage, "No warranties yet")).toBeVisible();

  const page = await openApp(manager, "/warranties");
  await pressButton(page, "Warranty template");
  await pressButton(page, "Add component");
  await fillField(page, "Component", "Paint");
  await fillField(page, "Months of cover", "6");
  await pressButton(page, "Save");
  await pressButton(page, "Apply to delivered units");
  await pressButton(page, "Apply");

  await expect(findText(clientPage, "6 months · 31 Aug 2026 – 28 Feb 2027")).toBeVisible();
});
