import { fireEvent, screen } from "@testing-library/react-native";
import { setUpDemoServer } from "./support/demoServer.js";
import { renderApp } from "./support/renderApp.js";

const demo = setUpDemoServer();

test("an appointment bar lists only the appointments with its status", async () => {
  await renderApp(demo, demo.users.admin, "/admin/reports");

  fireEvent.press(await screen.findByLabelText(/^No-show: /));

  await screen.findByText("Appointments · No-show");
  const statusTags = await screen.findAllByText(/^(Booked|Cancelled|Done|No-show)$/);
  for (const tag of statusTags) expect(tag).toHaveTextContent("No-show");
});
