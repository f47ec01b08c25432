import { Buffer } from "node:buffer";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import axios from "axios";
import { Asset } from "expo-asset";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import { File, fileContents } from "./fakes/fileSystem.js";
import { pressButton } from "./support/actions.js";
import { setUpDemoServer } from "./support/demoServer.js";
import { installViewerPage } from "./support/pdfViewer.js";
import { renderApp } from "./support/renderApp.js";

const mockInjectJavaScript = jest.fn();
jest.mock("react-native-webview", () => {
  const { useImperativeHandle } = require("react");
  const { View } = require("react-native");
  const WebView = ({ ref, ...props }) => {
    useImperativeHandle(ref, () => ({ injectJavaScript: mockInjectJavaScript }));
    return <View testID="webView" {...props} />;
  };
  return { WebView };
});

const demo = setUpDemoServer();
let downloadedBytes;

beforeEach(() => {
  mockInjectJavaScript.mockClear();
  installViewerPage();
  File.downloadFileAsync.mockReset().mockImplementation(async (url, file, { headers }) => {
    downloadedBytes = (await axios.get(url, { headers, responseType: "arraybuffer" })).data;
    file.write(downloadedBytes);
  });
});

const openManual = async () => {
  await renderApp(demo, demo.users.owner, "/manuals");
  await pressButton("Owner's manual");
};

test("the WebView receives the manual's bytes once its page is ready", async () => {
  await openManual();
  const nativeEvent = { data: JSON.stringify({ type: "ready" }) };
  fireEvent(await screen.findByTestId("webView"), "message", { nativeEvent });
  await waitFor(() =>
    expect(mockInjectJavaScript.mock.calls.flat()).toEqual([
      `window.pdfViewer.appendChunk("${downloadedBytes.toString("base64")}"); true;`,
      "window.pdfViewer.openChunks(null); true;",
    ]),
  );
});

test("a kept manual opens again without a download", async () => {
  await openManual();
  await screen.findByTestId("webView");
  await pressButton("Back");
  await pressButton("Available offline");
  await screen.findByTestId("webView");
  expect(File.downloadFileAsync).toHaveBeenCalledTimes(1);
});

test("a download cut off halfway leaves no partial file", async () => {
  File.downloadFileAsync.mockImplementationOnce(async (_url, file) => {
    file.write("%PDF-partial");
    throw new Error("unexpected end of stream");
  });
  await openManual();
  expect(await screen.findByText("The download did not finish. Try again.")).toBeOnTheScreen();
  expect([...fileContents.values()].map(String)).not.toContain("%PDF-partial");
});

test("the share sheet gets a copy named after the manual", async () => {
  await openManual();
  await pressButton("Share or save");
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri] = shareAsync.mock.lastCall;
  expect(uri).toMatch(/\/Owner's manual\.pdf$/);
  expect(Buffer.compare(fileContents.get(uri), downloadedBytes)).toBe(0);
});

test("a WebView whose process was killed offers a retry", async () => {
  await openManual();
  const eventName = Platform.OS === "ios" ? "contentProcessDidTerminate" : "renderProcessGone";
  fireEvent(await screen.findByTestId("webView"), eventName);
  expect(await screen.findByRole("button", { name: "Try again" })).toBeOnTheScreen();
});

test("a viewer page that cannot be read offers a retry", async () => {
  Asset.loadAsync.mockRejectedValue(new Error("Unable to download asset"));
  await openManual();
  expect(await screen.findByRole("button", { name: "Try again" })).toBeOnTheScreen();
});
