import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Switch } from "react-native";
import { MINUTE_MS } from "../../rules/time.js";
import { biometricEntries, biometricSensor, secureEntries } from "./fakes/secureStore.js";
import { emitAppState, emitLink, pressButton } from "./support/actions.js";
import { setUpDemoServer } from "./support/demoServer.js";
import { renderApp } from "./support/renderApp.js";

const SETTING_LABEL = "Unlock with face or fingerprint";
const FAILURE_MESSAGE = "Your face or fingerprint could not be checked.";

const demo = setUpDemoServer();

const openProfile = () => renderApp(demo, demo.users.buyer, "/profile");

const toggleLock = async (isEnabled) =>
  fireEvent(await screen.findByLabelText(SETTING_LABEL), "valueChange", isEnabled);

const enableLock = async () => {
  await openProfile();
  await toggleLock(true);
  await waitFor(() => expect(screen.UNSAFE_getByType(Switch).props.value).toBe(true));
};

const restartApp = async (promptResult) => {
  screen.unmount();
  biometricSensor.promptResult = promptResult;
  await renderApp(demo, null);
};

const leaveApp = async (durationMinutes) => {
  biometricSensor.promptResult = "cancelled";
  await emitAppState("background");
  const returnTime = Date.now() + durationMinutes * MINUTE_MS;
  const nowSpy = jest.spyOn(Date, "now").mockReturnValue(returnTime);
  await emitAppState("active");
  nowSpy.mockRestore();
};

test("the setting is absent when no face or fingerprint is enrolled", async () => {
  biometricSensor.isEnrolled = false;
  await openProfile();
  await screen.findByText("Sign out");
  expect(screen.queryByText(SETTING_LABEL)).toBeNull();
});

test("with the lock on, the token is stored only behind the biometric check", async () => {
  await enableLock();
  expect([...biometricEntries.values()]).toEqual([demo.users.buyer.token]);
  expect(secureEntries.size).toBe(0);
});

test("a failed check leaves the lock off", async () => {
  biometricSensor.promptResult = "failed";
  await openProfile();
  await toggleLock(true);
  expect(await screen.findByText(FAILURE_MESSAGE)).toBeOnTheScreen();
  expect([...secureEntries.values()]).toEqual([demo.users.buyer.token]);
});

test("after the lock is turned off, the app starts without a check", async () => {
  await enableLock();
  await toggleLock(false);
  await waitFor(() => expect(biometricEntries.size).toBe(0));
  await restartApp("failed");
  expect(await screen.findByText("60% built")).toBeOnTheScreen();
});

test("a successful check at start opens Home", async () => {
  await enableLock();
  await restartApp("granted");
  expect(await screen.findByText("60% built")).toBeOnTheScreen();
});

test("a link that arrives after a cancelled check opens once the app is unlocked", async () => {
  await enableLock();
  await restartApp("cancelled");
  await screen.findByText("Lintel is locked");
  await emitLink(`lintel://cases/${demo.cases.sockets.id}`);
  expect(screen.queryByText(FAILURE_MESSAGE)).toBeNull();

  biometricSensor.promptResult = "granted";
  await pressButton("Unlock");
  expect(await screen.findByText(demo.cases.sockets.description)).toBeOnTheScreen();
});

test("after a failed check, signing in by e-mail deletes the locked token", async () => {
  await enableLock();
  await restartApp("failed");
  await screen.findByText(FAILURE_MESSAGE);
  await pressButton("Sign in by e-mail instead");
  expect(await screen.findByText("Sign in")).toBeOnTheScreen();
  expect(biometricEntries.size).toBe(0);
});

test("a newly enrolled fingerprint ends the session", async () => {
  await enableLock();
  biometricEntries.clear();
  await restartApp("granted");
  expect(await screen.findByText(/fingerprints on this device changed/)).toBeOnTheScreen();
});

test("ten minutes in the background lock the app, and nine do not", async () => {
  await enableLock();
  await leaveApp(9);
  expect(screen.queryByText("Lintel is locked")).toBeNull();
  await leaveApp(10);
  expect(screen.getByText("Lintel is locked")).toBeOnTheScreen();
});
