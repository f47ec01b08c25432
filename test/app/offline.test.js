import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { addEventListener } from "@react-native-community/netinfo";
import { Platform } from "react-native";
import { createUserStorage } from "../../services/device/phone/userStorage.js";
import { File, Paths } from "./fakes/fileSystem.js";
import { imagePickerModule, resetPickers } from "./fakes/pickers.js";
import { setUpDemoServer } from "./support/demoServer.js";
import { renderApp } from "./support/renderApp.js";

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

if (Platform.OS === "android") {
  test("a case and its recording are restored after the app is killed behind the camera", async () => {
    resetPickers();
    // The app is killed while the camera is open, so this call never settles.
    imagePickerModule.launchCameraAsync.mockReturnValue(new Promise(() => {}));
    const { unmount } = await renderApp(demo, demo.users.owner, "/cases/new?type=request");
    fireEvent.changeText(await screen.findByLabelText("Title"), "Noisy pipe");
    fireEvent.press(screen.getByText("Add a photo or file"));
    fireEvent.press(await screen.findByText("Record video"));
    await waitFor(() => expect(imagePickerModule.launchCameraAsync).toHaveBeenCalled());
    unmount();

    const recording = new File(Paths.cache, "pipe.mp4");
    recording.write("video bytes");
    imagePickerModule.getPendingResultAsync.mockResolvedValueOnce({
      canceled: false,
      assets: [{ uri: recording.uri, type: "video", duration: 5000 }],
    });
    await renderApp(demo, demo.users.owner);
    expect(await screen.findByText("pipe.mp4")).toBeOnTheScreen();
    expect(screen.getByDisplayValue("Noisy pipe")).toBeOnTheScreen();
  });
}
