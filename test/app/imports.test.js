import { fireEvent, screen } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { setUpDemoServer } from "./support/demoServer.js";
import { renderApp } from "./support/renderApp.js";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

const demo = setUpDemoServer();

test("the import screen reports a file picker that fails to open", async () => {
  getDocumentAsync.mockRejectedValue(new Error("No activity handles the intent"));
  await renderApp(demo, demo.users.admin, "/admin/import");

  fireEvent.press(await screen.findByRole("button", { name: "Choose file" }));

  expect(await screen.findByText(/^That could not be opened/)).toBeOnTheScreen();
});
