import { screen } from "@testing-library/react-native";
import { documentPickerModule } from "./fakes/pickers.js";
import { pressButton } from "./support/actions.js";
import { setUpDemoServer } from "./support/demoServer.js";
import { renderApp } from "./support/renderApp.js";
import { assignPermissions } from "./support/roles.js";

const demo = setUpDemoServer();

test("the import screen reports a file picker that fails to open", async () => {
  documentPickerModule.getDocumentAsync.mockRejectedValue(
    new Error("No activity handles the intent"),
  );
  await renderApp(demo, demo.users.admin, "/admin/import");

  await pressButton("Choose file");

  expect(await screen.findByText(/^That could not be opened/)).toBeOnTheScreen();
});

test("the import screen names the missing permission before it asks for a file", async () => {
  const { manager } = demo.users;
  await assignPermissions(demo, manager, ["admin.imports"]);
  await renderApp(demo, manager, "/admin/import");

  expect(await screen.findByText(/“Work across every project and client”/)).toBeOnTheScreen();
  expect(screen.queryByText("Choose file")).toBeNull();
});
