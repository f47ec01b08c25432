import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { addEventListener } from "@react-native-community/netinfo";
import { act, render, screen } from "@testing-library/react-native";
import Constants from "expo-constants";
import { shareAsync } from "expo-sharing";
import { openAuthSessionAsync } from "expo-web-browser";
import { Linking, Platform, Text, View } from "react-native";
import BaseModal from "../../components/modals/BaseModal.js";
import { buildRedirectPattern } from "../../dev/redirectPattern.js";
import { TranslationProvider } from "../../hooks/useTranslation.js";
import { createI18n } from "../../locales/index.js";
import { createDevice } from "../../services/device/phone/index.js";
import { IOS_DISMISSAL_MS } from "../../styles/index.js";
import { File, fileContents } from "./fakes/fileSystem.js";
import { notificationSystem, setNotificationHandler } from "./fakes/notifications.js";
import { biometricSensor, getItemAsync, setItemAsync } from "./fakes/secureStore.js";
import { emitLink, pressButton } from "./support/actions.js";

jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }));

const API_URL = "https://lintel.example";
let device;

beforeEach(() => {
  device = createDevice(API_URL);
});

describe("signInBrowser", () => {
  const CALLBACK_URL = "lintel://signed-in?grant=1";

  const collectCallbacks = async (sessionResult) => {
    const callbackUrls = [];
    device.signInBrowser.subscribe((url) => callbackUrls.push(url));
    openAuthSessionAsync.mockResolvedValueOnce(sessionResult);
    await device.signInBrowser.openPage(API_URL);
    return callbackUrls;
  };

  test("a callback that arrives as a result and as a link is reported once", async () => {
    const callbackUrls = await collectCallbacks({ type: "success", url: CALLBACK_URL });
    await emitLink(CALLBACK_URL);
    expect(callbackUrls).toEqual([CALLBACK_URL]);
  });

  test("a callback is reported after the session was dismissed", async () => {
    const callbackUrls = await collectCallbacks({ type: "dismiss" });
    await emitLink(CALLBACK_URL);
    expect(callbackUrls).toEqual([CALLBACK_URL]);
  });

  test("a callback that starts the app is reported", async () => {
    Linking.getInitialURL.mockResolvedValueOnce(CALLBACK_URL);
    const listener = jest.fn();
    await act(async () => device.signInBrowser.subscribe(listener));
    expect(listener.mock.calls).toEqual([[CALLBACK_URL]]);
  });

  test("a cancelled session reports nothing", async () => {
    expect(await collectCallbacks({ type: "cancel" })).toEqual([]);
  });

  test("a phone without a browser rejects", async () => {
    openAuthSessionAsync.mockRejectedValueOnce(new Error("No matching browser activity found"));
    await expect(device.signInBrowser.openPage(API_URL)).rejects.toThrow("No matching browser");
  });
});

describe("links", () => {
  test("a link received while signed out outlasts the sign-in callback, and opens once", async () => {
    await emitLink("lintel://news");
    await emitLink("lintel://signed-in?grant=1");
    expect(await device.links.getInitialURL()).toBe("lintel://news");
    expect(await device.links.getInitialURL()).toBeNull();
  });
});

describe("in Expo Go", () => {
  const standaloneConstants = { ...Constants, expoGoConfig: null };

  beforeAll(() => {
    Object.assign(Constants, {
      executionEnvironment: "storeClient",
      expoConfig: { scheme: "lintel", hostUri: "192.168.1.20:8081" },
      expoGoConfig: { developer: { tool: "expo-cli" } },
    });
  });
  afterAll(() => {
    Object.assign(Constants, standaloneConstants);
  });

  test("the dev server admits the redirect URI", () => {
    const pattern = buildRedirectPattern("http://localhost:8081/app/");
    expect(device.signInBrowser.redirectUri).toMatch(pattern);
  });

  test("the link prefix ends with Expo Go's separator", () => {
    expect(device.links.prefixes).toEqual(["exp://192.168.1.20:8081/--/"]);
  });
});

describe("secure storage", () => {
  test("an entry that cannot be decrypted reads as null", async () => {
    getItemAsync.mockRejectedValueOnce(new Error("Could not decrypt the value"));
    expect(await device.secureStorage.getItem("key")).toBeNull();
  });

  test("a failed write rejects", async () => {
    setItemAsync.mockRejectedValueOnce(new Error("Could not encrypt the value"));
    await expect(device.secureStorage.setItem("key", "value")).rejects.toThrow("encrypt");
  });

  test.each(["cancelled", "failed"])("a %s biometric check stores nothing", async (result) => {
    biometricSensor.promptResult = result;
    const writing = device.biometricStorage.setItem("key", "value", "Unlock");
    await expect(writing).rejects.toThrow(`biometrics_${result}`);
    expect(await device.biometricStorage.getItem("key", "Unlock")).toBeNull();
  });
});

describe("notifications", () => {
  test.each([
    [{ granted: true, canAskAgain: true }, "granted"],
    [{ granted: false, canAskAgain: true }, "prompt"],
    [{ granted: false, canAskAgain: false }, "denied"],
  ])("the prompt result %j is %s", async (promptResult, expectedPermission) => {
    notificationSystem.promptResult = promptResult;
    expect(await device.notifications.requestPermission()).toBe(expectedPermission);
  });

  test("no banner is scheduled without the permission", async () => {
    await device.notifications.showBanner({ id: "1", title: "Title" });
    expect(notificationSystem.requestsById.size).toBe(0);
  });

  test.each([
    [{ type: "push" }, false],
    [null, true],
  ])("in the foreground, the trigger %j shows a banner: %s", async (trigger, isShown) => {
    const [{ handleNotification }] = setNotificationHandler.mock.lastCall;
    expect((await handleNotification({ request: { trigger } })).shouldShowBanner).toBe(isShown);
  });

  test("a build without push credentials reports no token", async () => {
    const listener = jest.fn();
    await act(async () => device.notifications.subscribeToPushToken(listener));
    expect(listener).not.toHaveBeenCalled();
  });
});

describe("shareDownload", () => {
  const SHARED_URI = "file:///cache/downloads/T1_302 _B_.pdf";
  const shareReport = () =>
    device.shareDownload({ uri: API_URL }, { name: "T1/302 [B].pdf", mime: "application/pdf" });

  beforeEach(() => {
    File.downloadFileAsync.mockImplementation(async (_url, file) => file.write("%PDF"));
  });

  // Both platforms resolve the same way whether the user shares or cancels.
  test("only the named copy remains after the share sheet closes", async () => {
    await shareReport();
    expect(shareAsync).toHaveBeenLastCalledWith(SHARED_URI, expect.anything());
    expect([...fileContents.keys()]).toEqual([SHARED_URI]);
  });

  test("a failed share sheet rejects", async () => {
    shareAsync.mockRejectedValueOnce(new Error("Failed to share the file"));
    await expect(shareReport()).rejects.toThrow("Failed to share");
  });

  test("a 404 response rejects with not_found", async () => {
    const message = Platform.OS === "ios" ? "response has status 404" : "response has status: 404";
    File.downloadFileAsync.mockRejectedValueOnce(new Error(message));
    await expect(shareReport()).rejects.toThrow("not_found");
  });
});

test("a cancelled download leaves no partial file", async () => {
  const controller = new AbortController();
  File.downloadFileAsync.mockImplementationOnce(async (_url, file, { signal }) => {
    file.write("%PD");
    controller.abort();
    if (signal.aborted) throw new Error("The operation was aborted.");
  });
  const downloading = device.downloadFile({ uri: API_URL }, { signal: controller.signal });
  await expect(downloading).rejects.toThrow("download_failed");
  expect(fileContents.size).toBe(0);
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])("a network whose isConnected is %s reports online as %s", (isConnected, expectedIsOnline) => {
  const listener = jest.fn();
  device.subscribeToNetwork(listener);
  addEventListener.mock.lastCall[0]({ isConnected });
  expect(listener).toHaveBeenLastCalledWith(expectedIsOnline);
});

describe("dialPhoneNumber", () => {
  test("the dialer gets the number without formatting", async () => {
    await device.dialPhoneNumber("+57 (601) 555-0100");
    expect(Linking.openURL).toHaveBeenLastCalledWith("tel:+576015550100");
  });

  test("a device without a dialer rejects", async () => {
    Linking.openURL.mockRejectedValueOnce(new Error("Unable to open URL"));
    await expect(device.dialPhoneNumber("123")).rejects.toThrow("Unable to open URL");
  });
});

describe("DateTimeInput", () => {
  const NEW_DATE = new Date(2027, 2, 9, 14, 30);

  const openPicker = async (mode, value) => {
    const onChange = jest.fn();
    render(
      <TranslationProvider i18n={createI18n()}>
        <device.DateTimeInput mode={mode} label="Start" value={value} onChange={onChange} />
      </TranslationProvider>,
    );
    await pressButton(/Start/);
    if (Platform.OS === "android") return [DateTimePickerAndroid.open.mock.lastCall[0], onChange];
    await screen.findByText("Done");
    return [screen.UNSAFE_getByType("DateTimePicker").props, onChange];
  };

  test.each([
    ["date", "2027-01-31", "2027-03-09"],
    ["time", "08:00", "14:30"],
  ])("a confirmed %s replaces %s with %s", async (mode, value, expectedValue) => {
    const [picker, onChange] = await openPicker(mode, value);
    await act(async () => picker.onValueChange({}, NEW_DATE));
    if (Platform.OS === "ios") await pressButton("Done");
    expect(onChange.mock.calls).toEqual([[expectedValue]]);
  });

  // On Android a cancelled dialog calls nothing.
  if (Platform.OS === "ios") {
    test("closing the sheet discards the selected date", async () => {
      const [picker, onChange] = await openPicker("date", "2027-01-31");
      await act(async () => picker.onValueChange({}, NEW_DATE));
      await pressButton("Close");
      expect(onChange).not.toHaveBeenCalled();
    });
  }
});

if (Platform.OS === "ios") {
  test("a modal that replaces another is presented after the dismissal", async () => {
    const renderModal = (name) => (
      <View>
        <BaseModal key={name}>
          <Text>{name}</Text>
        </BaseModal>
      </View>
    );
    render(renderModal("first"));
    await screen.findByText("first");

    jest.useFakeTimers();
    screen.rerender(renderModal("second"));
    act(() => jest.advanceTimersByTime(IOS_DISMISSAL_MS - 1));
    expect(screen.queryByText("second")).toBeNull();
    act(() => jest.advanceTimersByTime(1));
    expect(screen.getByText("second")).toBeOnTheScreen();
    jest.useRealTimers();
  });
}
