import { screen } from "@testing-library/react-native";
import { pressButton } from "./support/actions.js";
import { setUpDemoServer } from "./support/demoServer.js";
import { renderApp } from "./support/renderApp.js";

const demo = setUpDemoServer();

test("Home leads an owner to the case that awaits a visit time", async () => {
  await renderApp(demo, demo.users.owner);

  await pressButton("When can we come?");

  expect(await screen.findByText(demo.cases.leak.description)).toBeOnTheScreen();
});

test("Home asks an owner whether a resolved case is fixed", async () => {
  await renderApp(demo, demo.users.owner);

  const prompt = await screen.findByRole("button", { name: demo.cases.tile.title });

  expect(prompt).toHaveTextContent(/Is it fixed\?/);
});

test("the tab of a case with an unread update shows the count", async () => {
  const { buyer, manager } = demo.users;
  await buyer.api.post("/notifications/read-all");
  await manager.api.post(`/cases/${demo.cases.sockets.id}/status`, { status: "in_progress" });

  await renderApp(demo, buyer, "/cases?type=technical");

  expect(await screen.findByRole("tab", { name: "Requests, 1 unread" })).toBeOnTheScreen();
});

test("staff are offered an internal note on a client's case", async () => {
  await renderApp(demo, demo.users.manager, `/cases/${demo.cases.window.id}`);

  expect(await screen.findByRole("tab", { name: "Internal note" })).toBeOnTheScreen();
});

test("staff are not offered an internal note on a case of their own unit", async () => {
  const { admin, manager } = demo.users;
  const { id, unitId } = demo.cases.heater;
  await admin.api.patch(`/admin/users/${manager.id}`, { unitIds: [unitId] });
  await renderApp(demo, manager, `/cases/${id}`);

  await screen.findByLabelText("Add a comment");

  expect(screen.queryByRole("tab", { name: "Internal note" })).toBeNull();
});
