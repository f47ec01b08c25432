import { act, fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { pressButton, pressHardwareBack } from "./support/actions.js";
import { setUpDemoServer } from "./support/demoServer.js";
import { renderApp } from "./support/renderApp.js";

const demo = setUpDemoServer();

const PAD_WIDTH = 300;
const STROKE = Array.from({ length: 8 }, (_value, index) => ({ x: 20 + index * 30, y: 50 }));

const drawSignature = async ({ fullName }) => {
  const pad = await screen.findByLabelText(`Signature of ${fullName}`);
  // GestureDetector installs its updated callbacks in a microtask.
  await act(async () =>
    fireEvent(pad, "layout", { nativeEvent: { layout: { width: PAD_WIDTH } } }),
  );
  fireGestureHandler(getByGestureTestId("signature"), STROKE);
  await screen.findByRole("button", { name: "Clear", disabled: false });
};

/** Starts a walk of one room, and goes on to its outcome. */
const walkToOutcome = async ({ id: unitId, projectId }) => {
  const { manager } = demo.users;
  await manager.api.put(`/projects/${projectId}/checklist`, {
    rooms: [{ name: "Hall", location: "entrance", items: [{ name: "Door", category: "other" }] }],
    meters: [],
    keys: [],
  });
  await renderApp(demo, manager, `/units/${unitId}/handover`);
  await pressButton("OK: Door");
  await pressButton("Next");
  await screen.findByText("Outcome");
};

if (Platform.OS === "android") {
  test("the back button returns to the previous step of a handover", async () => {
    await walkToOutcome(demo.units["T1-906"]);
    await pressHardwareBack();
    expect(await screen.findByText("Room 1 of 1")).toBeOnTheScreen();
  });
}

test("a walk resumes after a restart, is signed by touch and reaches the server", async () => {
  const { manager, buyer } = demo.users;
  const { id: unitId } = demo.units["T2-804"];
  await walkToOutcome(demo.units["T2-804"]);
  screen.unmount();

  await renderApp(demo, manager, `/units/${unitId}/handover`);
  fireEvent.press(await screen.findByRole("radio", { name: /^Accepted/ }));
  await pressButton("Next");
  await drawSignature(buyer);
  await pressButton("Next");
  await drawSignature(manager);
  await pressButton("Finish");

  await screen.findByText("Handover certificate T2-804.pdf");
  const { items } = await manager.api.get("/handovers", { unitId });
  const { clientSignature } = await manager.api.get(`/handovers/${items[0].id}`);
  expect(clientSignature).toMatch(/^M40 100.*L460 100$/);
});
