import {
  chooseOption,
  fillField,
  findButton,
  findField,
  findText,
  pressButton,
  signInWithCode,
  toggleOptions,
} from "./actions.js";
import { expect, test } from "./fixtures.js";

const CLIENT_MENU = [
  "My Project",
  "Appointments",
  "Cases",
  "Warranties",
  "News",
  "Manuals",
  "Chat",
  "Notifications",
];

const fillClientForm = async (page, email) => {
  await fillField(page, "Full name", "Elena Soto");
  await fillField(page, "E-mail", email);
  await chooseOption(page, "Role", "Client");
};

test("acceptance check 1: a new client signs in and sees the client menu and their project", async ({
  server,
  openApp,
}) => {
  const project = await server.admin.postBody("/projects", {
    name: "Los Cedros",
    city: "Cali",
    timeZone: "America/Bogota",
  });
  await server.admin.postBody("/units", { projectId: project.id, code: "A-12" });
  const adminPage = await openApp(server.admin);
  await pressButton(adminPage, /^Create your first user/);
  await fillClientForm(adminPage, "elena@example.com");
  await toggleOptions(adminPage, "Units", ["A-12"]);
  await pressButton(adminPage, "Save");
  await expect(findText(adminPage, "User saved")).toBeVisible();

  const page = await openApp(null);
  await signInWithCode(page, server.mailer.inbox, "elena@example.com");

  await expect(findText(page, "Los Cedros · A-12")).toBeVisible();
  await expect(page.getByRole("group").getByRole("button")).toHaveText(
    CLIENT_MENU.map((label) => new RegExp(label)),
  );
});

test("acceptance check 2: an unregistered account is told so and loads no data", async ({
  server,
  openApp,
}) => {
  const page = await openApp(null);
  const apiPaths = [];
  page.on(
    "request",
    (request) => request.resourceType() === "xhr" && apiPaths.push(new URL(request.url()).pathname),
  );
  await signInWithCode(page, server.mailer.inbox, "unknown@example.com");

  await expect(
    findText(page, "Your account is not registered; contact the project office."),
  ).toBeVisible();
  expect(apiPaths).toEqual(["/auth/session"]);
});

test("a deactivated user is signed out at once and cannot sign in again", async ({
  scenario,
  openApp,
}) => {
  const { server, admin, client } = scenario;
  const page = await openApp(client);
  await expect(findButton(page, "See progress")).toBeVisible();
  await admin.patchBody(`/admin/users/${client.id}`, { active: false });
  await signInWithCode(page, server.mailer.inbox, client.email);
  await expect(findText(page, "Account disabled.")).toBeVisible();
});

test("a link to a hidden screen survives sign-in and shows Not permitted", async ({
  scenario,
  openApp,
}) => {
  const page = await openApp(null, "/admin/users");
  await signInWithCode(page, scenario.server.mailer.inbox, scenario.client.email);
  await expect(findText(page, "Not permitted.")).toBeVisible();
});

test("a client without a unit sees No projects linked yet", async ({ server, openApp }) => {
  const page = await openApp(await server.createUser("client"));
  await expect(findText(page, "No projects linked yet")).toBeVisible();
});

test("a user who switched to Spanish signs out, which ends the session on the server", async ({
  scenario: { client },
  openApp,
}) => {
  const page = await openApp(client, "/profile");
  await page.getByRole("radio", { name: "Español" }).click();
  await pressButton(page, "Cerrar sesión");
  await pressButton(page.getByRole("dialog"), "Cerrar sesión");
  await expect(findButton(page, "Iniciar sesión")).toBeVisible();
  await expect.poll(async () => (await client.get("/me")).status).toBe(401);
});

test("an address that differs only in capitals is refused, and the form keeps its values", async ({
  server,
  openApp,
}) => {
  const page = await openApp(server.admin, "/admin/users/new");
  await fillClientForm(page, server.admin.email.toUpperCase());
  await pressButton(page, "Save");
  await expect(findText(page, "Another user already has this e-mail address.")).toBeVisible();
  await expect(findField(page, "Full name")).toHaveValue("Elena Soto");
});
