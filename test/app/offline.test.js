import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { addEventListener } from "@react-native-community/netinfo";
import * as ImagePicker from "expo-image-picker";
import { Platform } from "react-native";
import { createUserStorage } from "../../services/device/phone/userStorage.js";
import { File, Paths } from "./fakes/fileSystem.js";
import { setUpDemoServer } from "./support/demoServer.js";
import { renderApp } from "./support/renderApp.js";

jest.mock("expo-image-picker", () => ({
  UIImagePickerControllerQualityType: {},
  requestCameraPermissionsAsync: async () => ({ granted: true }),
  // The app is killed while the camera is open, so this never settles.
  launchCameraAsync: jest.fn(() => new Promise(() => {})),
  getPendingResultAsync: jest.fn(),
}));

const demo = setUpDemoServer();

test("a cold start with no network shows Home from the stored cache", async () => {
  const { buyer } = demo.users;
  const { unmount } = await renderApp(demo, buyer);
  await screen.findByText("60% built");
  await waitFor(async () => {
    const { entries } = await createUserStorage(buyer.id).readDocument("query-cache");
    const names = entries.map(({ queryKey }) => queryKey[0]);
    expect(names).toEqual(expect.arrayContaining(["projects", "phases"]));
  });
  unmount();

  addEventListener.mockImplementationOnce((listener) => {
    listener({ isConnected: false });
    return () => {};
  });
  await renderApp(demo, buyer);
  expect(await screen.findByText("60% built")).toBeOnTheScreen();
  expect(screen.getByText("Offline. Showing what was last loaded.")).toBeOnTheScreen();
});

test("a crash between a move's delete and its rename does not lose the document", async () => {
  const storage = createUserStorage("user");
  await storage.writeDocument("outbox", "first");
  const { moveSync } = File.prototype;
  const moveSpy = jest.spyOn(File.prototype, "moveSync").mockImplementation(function (destination) {
    if (!destination.exists) return moveSync.call(this, destination);
    destination.delete();
    throw new Error("Process killed");
  });
  await expect(storage.writeDocument("outbox", "second")).rejects.toThrow("Process killed");
  moveSpy.mockRestore();
  expect(await storage.readDocument("outbox")).toBe("second");
});

if (Platform.OS === "android") {
  test("a case and its recording are restored after the app is killed behind the camera", async () => {
    const { unmount } = await renderApp(demo, demo.users.owner, "/cases/new?type=request");
    fireEvent.changeText(await screen.findByLabelText("Title"), "Noisy pipe");
    fireEvent.press(screen.getByText("Add a photo or file"));
    fireEvent.press(await screen.findByText("Record video"));
    await waitFor(() => expect(ImagePicker.launchCameraAsync).toHaveBeenCalled());
    unmount();

    const recording = new File(Paths.cache, "pipe.mp4");
    recording.write("video bytes");
    ImagePicker.getPendingResultAsync.mockResolvedValueOnce({
      canceled: false,
      assets: [{ uri: recording.uri, type: "video", duration: 5000 }],
    });
    await renderApp(demo, demo.users.owner);
    expect(await screen.findByText("pipe.mp4")).toBeOnTheScreen();
    expect(screen.getByDisplayValue("Noisy pipe")).toBeOnTheScreen();
  });
}
