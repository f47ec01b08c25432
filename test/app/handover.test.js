import { act, fireEvent, screen } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { setUpDemoServer } from "./support/demoServer.js";
import { renderApp } from "./support/renderApp.js";

const demo = setUpDemoServer();

const PAD_WIDTH = 300;
const STROKE = Array.from({ length: 8 }, (_value, index) => ({ x: 20 + index * 30, y: 50 }));

const pressByRole = async (role, name) => fireEvent.press(await screen.findByRole(role, { name }));

const drawSignature = async ({ fullName }) => {
  const pad = await screen.findByLabelText(`Signature of ${fullName}`);
  // GestureDetector installs its updated callbacks in a microtask.
  await act(async () =>
    fireEvent(pad, "layout", { nativeEvent: { layout: { width: PAD_WIDTH } } }),
  );
  fireGestureHandler(getByGestureTestId("signature"), STROKE);
  await screen.findByRole("button", { name: "Clear", disabled: false });
};

test("a walk resumes after a restart, is signed by touch and reaches the server", async () => {
  const { manager, buyer } = demo.users;
  const { id: unitId, projectId } = demo.units["T2-804"];
  await manager.api.put(`/projects/${projectId}/checklist`, {
    rooms: [{ name: "Hall", location: "entrance", items: [{ name: "Door", category: "other" }] }],
    meters: [],
    keys: [],
  });
  const { unmount } = await renderApp(demo, manager, `/units/${unitId}/handover`);
  await pressByRole("button", "OK: Door");
  await pressByRole("button", "Next");
  await screen.findByText("Outcome");
  unmount();

  await renderApp(demo, manager, `/units/${unitId}/handover`);
  await pressByRole("radio", /^Accepted/);
  await pressByRole("button", "Next");
  await drawSignature(buyer);
  await pressByRole("button", "Next");
  await drawSignature(manager);
  await pressByRole("button", "Finish");

  await screen.findByText("Handover certificate T2-804.pdf");
  const { items } = await manager.api.get("/handovers", { unitId });
  const { clientSignature } = await manager.api.get(`/handovers/${items[0].id}`);
  expect(clientSignature).toMatch(/^M40 100.*L460 100$/);
});
