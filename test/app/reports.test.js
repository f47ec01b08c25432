import { fireEvent, screen } from "@testing-library/react-native";
import { setUpDemoServer } from "./support/demoServer.js";
import { renderApp } from "./support/renderApp.js";
import { assignPermissions } from "./support/roles.js";

const demo = setUpDemoServer();

test("an appointment bar lists only the appointments with its status", async () => {
  await renderApp(demo, demo.users.admin, "/admin/reports");

  fireEvent.press(await screen.findByLabelText(/^No-show: /));

  await screen.findByText("Appointments · No-show");
  const statusTags = await screen.findAllByText(/^(Booked|Cancelled|Done|No-show)$/);
  for (const tag of statusTags) expect(tag).toHaveTextContent("No-show");
});

test("a report's case is not a button for a role that cannot read cases", async () => {
  const { manager } = demo.users;
  await assignPermissions(demo, manager, ["report.view", "reach.all"]);
  await renderApp(demo, manager, "/admin/reports");

  await screen.findByText(demo.cases.window.title);

  expect(screen.queryByRole("button", { name: demo.cases.window.title })).toBeNull();
});
