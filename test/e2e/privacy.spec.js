import { readFile } from "node:fs/promises";
import { strFromU8, unzipSync } from "fflate";
import { buildCaseInput } from "../support/scenario.js";
import { findButton, findText, pressButton } from "./actions.js";
import { expect, test } from "./fixtures.js";

test("a client downloads their data and asks for deletion, which an administrator completes", async ({
  scenario,
  openApp,
}) => {
  const { admin, client, unit } = scenario;
  const { number } = await client.postBody("/cases", buildCaseInput(unit));
  const clientPage = await openApp(client, "/profile");
  await pressButton(clientPage, /Your data/);

  const download = clientPage.waitForEvent("download");
  await pressButton(clientPage, "Download my data");
  const entries = unzipSync(await readFile(await (await download).path()));
  expect(JSON.parse(strFromU8(entries["data.json"])).cases[0].number).toBe(number);

  await expect(findText(clientPage, "What is kept, and why")).toBeVisible();
  await pressButton(clientPage, "Ask for deletion");
  await pressButton(clientPage, "Send request");
  await expect(findButton(clientPage, "Withdraw request")).toBeVisible();

  const adminPage = await openApp(admin, "/admin");
  await pressButton(adminPage, /Deletion requests/);
  await pressButton(adminPage, "Anonymise");
  await expect(findText(adminPage, "What is kept, and why")).toBeVisible();
  await pressButton(adminPage.getByRole("dialog", { name: "Anonymise Clara Núñez?" }), "Anonymise");
  await expect(findText(adminPage, "No pending requests")).toBeVisible();
  await expect(findButton(clientPage, "Sign in")).toBeVisible();

  await adminPage.goto(new URL(`/app/admin/users/${client.id}`, adminPage.url()).href);
  await expect(
    findText(adminPage, "This account was anonymised and cannot be changed."),
  ).toBeVisible();
  await expect(findButton(adminPage, "Reactivate")).toBeHidden();
});
