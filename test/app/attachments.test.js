import { screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";
import { File, fileContents, Paths } from "./fakes/fileSystem.js";
import { unreleasedObjects } from "./fakes/imageManipulator.js";
import { documentPickerModule, imagePickerModule, resetPickers } from "./fakes/pickers.js";
import { pressButton } from "./support/actions.js";
import { setUpDemoServer } from "./support/demoServer.js";
import { renderApp } from "./support/renderApp.js";
import { resizePhoto } from "../../services/device/images.js";
import { pickers } from "../../services/device/pickers.js";

const PICKER_OPTIONS = { maxCount: 5, includeVideos: true, mimeTypes: ["application/pdf"] };

const createResult = (fileName, content, fields) => {
  const file = new File(Paths.cache, fileName);
  file.write(content);
  return { canceled: false, assets: [{ uri: file.uri, ...fields }] };
};

beforeEach(resetPickers);

describe.each([
  ["takePhoto", imagePickerModule, "launchCameraAsync", "camera_failed"],
  ["recordVideo", imagePickerModule, "launchCameraAsync", "camera_failed"],
  ["pickFromGallery", imagePickerModule, "launchImageLibraryAsync", "picker_failed"],
  ["pickDocuments", documentPickerModule, "getDocumentAsync", "picker_failed"],
])("%s", (pickerName, nativeModule, methodName, failureCode) => {
  test("resolves to the picked file", async () => {
    const fields = { name: "clip.mov", mimeType: "video/quicktime" };
    nativeModule[methodName].mockResolvedValue(createResult("clip.mov", "bytes", fields));
    expect(await pickers[pickerName](PICKER_OPTIONS)).toEqual([
      { uri: "file:///cache/clip.mov", name: "clip.mov", mime: "video/quicktime" },
    ]);
  });

  test("resolves to no files when cancelled", async () => {
    expect(await pickers[pickerName](PICKER_OPTIONS)).toEqual([]);
  });

  test(`rejects with ${failureCode} when the native call fails`, async () => {
    nativeModule[methodName].mockRejectedValue(new Error("Failed to resolve activity"));
    await expect(pickers[pickerName](PICKER_OPTIONS)).rejects.toThrow(failureCode);
  });
});

test.each([
  ["takePhoto", "camera_denied", "requestCameraPermissionsAsync"],
  ["recordVideo", "camera_denied", "requestCameraPermissionsAsync"],
  ["pickFromGallery", "gallery_denied", "requestMediaLibraryPermissionsAsync"],
])("%s rejects with %s without the permission", async (pickerName, expectedCode, methodName) => {
  imagePickerModule[methodName].mockResolvedValue({ granted: false });
  await expect(pickers[pickerName](PICKER_OPTIONS)).rejects.toThrow(expectedCode);
});

test("storage access denied at camera launch counts as a denied camera", async () => {
  imagePickerModule.launchCameraAsync.mockRejectedValue({ code: "ERR_USER_REJECTED_PERMISSIONS" });
  await expect(pickers.takePhoto()).rejects.toThrow("camera_denied");
});

test("the camera is asked to stop a recording at 60 seconds", async () => {
  await pickers.recordVideo();
  expect(imagePickerModule.launchCameraAsync).toHaveBeenCalledWith(
    expect.objectContaining({ mediaTypes: ["videos"], videoMaxDuration: 60 }),
  );
});

test("a recording from a camera that ignored the limit is refused", async () => {
  const result = createResult("long.mp4", "bytes", { duration: 62_000 });
  imagePickerModule.launchCameraAsync.mockResolvedValue(result);
  await expect(pickers.recordVideo()).rejects.toThrow("video_too_long");
});

test.each([
  ["4096x3072", "2048x1536"],
  ["3072x4096", "1536x2048"],
  ["800x600", "800x600"],
])("a %s photo is saved as %s", async (size, expectedSize) => {
  const [{ uri }] = createResult("photo.heic", size).assets;
  expect(new File(await resizePhoto(uri)).textSync()).toBe(expectedSize);
});

test.each(["4096x3072", "corrupt"])("resizing a %s photo releases its memory", async (content) => {
  const [{ uri }] = createResult("photo.heic", content).assets;
  await Promise.allSettled([resizePhoto(uri)]);
  expect(unreleasedObjects.size).toBe(0);
});

describe("the attach sheet", () => {
  const demo = setUpDemoServer();

  beforeEach(async () => {
    await renderApp(demo, demo.users.owner, "/cases/new?type=request");
    await pressButton("Add a photo or file");
  });

  test("a denied camera offers the gallery, which attaches a JPEG copy", async () => {
    imagePickerModule.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
    const result = createResult("wall.heic", "800x600", { mimeType: "image/heic" });
    imagePickerModule.launchImageLibraryAsync.mockResolvedValue(result);
    await pressButton("Camera");
    await screen.findByText(/may not use the camera\. Choose from the gallery instead/);
    await pressButton("Gallery");
    expect(await screen.findByLabelText("Remove wall.jpg")).toBeOnTheScreen();
    expect(imagePickerModule.launchCameraAsync).not.toHaveBeenCalled();
  });

  test("denied photos offer the camera and the system settings", async () => {
    imagePickerModule.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });
    await pressButton("Gallery");
    await screen.findByText(/may not open your photos\. Use the camera instead/);
    expect(screen.getByRole("button", { name: "Camera" })).toBeEnabled();
    await pressButton("Open settings");
    await waitFor(() => expect(Linking.openSettings).toHaveBeenCalled());
  });

  test("an unreadable photo is named and not stored", async () => {
    imagePickerModule.launchCameraAsync.mockResolvedValue(createResult("broken.jpg", "corrupt"));
    await pressButton("Camera");
    expect(await screen.findByText(/^broken\.jpg: /)).toBeOnTheScreen();
    expect([...fileContents.keys()].filter((uri) => uri.includes("/files/"))).toEqual([]);
  });
});
