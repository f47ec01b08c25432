import { buildCaseInput } from "../support/scenario.js";
import { fillField, findField, findText, pressButton } from "./actions.js";
import { expect, test } from "./offlineFixtures.js";

test.use({ serviceWorkers: "block" });

test("an unsent comment is still there after leaving the case", async ({
  scenario: { client, unit },
  openApp,
}) => {
  const { number } = await client.postBody("/cases", buildCaseInput(unit));
  const page = await openApp(client, "/cases?type=technical");
  await pressButton(page, new RegExp(number));
  await fillField(page, "Add a comment", "It is worse today.");

  await pressButton(page, "Back");
  await pressButton(page, new RegExp(number));

  await expect(findField(page, "Add a comment")).toHaveValue("It is worse today.");
});

test("editing a refused internal note keeps it internal, along with the text typed since", async ({
  scenario: { client, manager, unit },
  openApp,
  faults,
}) => {
  const { id } = await client.postBody("/cases", buildCaseInput(unit));
  const page = await openApp(manager, `/cases/${id}`);
  faults.selectFault = ({ method }) => method === "POST" && "refusal";
  await page.getByRole("tab", { name: "Internal note" }).click();
  await fillField(page, "Add a note for staff only", "First");
  await pressButton(page, "Send");
  await expect(findText(page, "Injected refusal")).toBeVisible();
  await page.getByRole("tab", { name: "To the client" }).click();
  await fillField(page, "Add a comment", "Second");

  await pressButton(page, "Edit");

  await expect(findField(page, "Add a note for staff only")).toHaveValue("First\nSecond");
});
