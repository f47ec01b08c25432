import { screen, waitFor } from "@testing-library/react-native";
import { createI18n } from "../../locales/index.js";
import { DESTINATIONS } from "../../navigation/destinations/index.js";
import { isDestinationPermitted } from "../../navigation/menu.js";
import { navigationRef } from "../../navigation/router.js";
import { SYSTEM_ROLES } from "../../rules/permissions.js";
import { createLinkResolver } from "../screens/demoLinks.js";
import { File } from "./fakes/fileSystem.js";
import { setUpDemoServer } from "./support/demoServer.js";
import { installViewerPage } from "./support/pdfViewer.js";
import { renderApp } from "./support/renderApp.js";

// Stands in for the PDF viewer's page, which reports when it has opened the document.
jest.mock("react-native-webview", () => {
  const { useEffect, useEffectEvent } = require("react");
  const nativeEvent = { data: JSON.stringify({ type: "page", pageNumber: 1, pageCount: 1 }) };
  const WebView = ({ onMessage }) => {
    const reportLoaded = useEffectEvent(() => onMessage({ nativeEvent }));
    useEffect(() => reportLoaded(), []);
    return null;
  };
  return { WebView };
});

const { t } = createI18n();
const FAILURE_KEYS = [
  "common.screenFailed",
  "common.loadFailed",
  "errors.not_found",
  "errors.not_permitted",
];
const REQUIRED_QUERIES = {
  Booking: "?projectId=:projectId&type=visit",
  Document: "?name=:fileName",
  NewCase: "?type=technical",
  NewSlots: "?projectId=:projectId&type=visit",
};

/** The keys in `demo.users` of those who open `destination`. */
const listUserKeys = (destination) =>
  Object.entries({ owner: "client", admin: "administrator" })
    .filter(([, roleKey]) => isDestinationPermitted(SYSTEM_ROLES[roleKey].permissions, destination))
    .map(([userKey]) => userKey);

const SCENARIOS = DESTINATIONS.flatMap((destination) =>
  listUserKeys(destination).map((userKey) => [destination.name, userKey, destination.path]),
);

/** Strings that are not inside a Text, which a browser tolerates and a phone does not. */
const findBareStrings = (node) => {
  if (typeof node === "string") return node === "" ? [] : [node];
  return node.type === "Text" ? [] : (node.children ?? []).flatMap(findBareStrings);
};

const demo = setUpDemoServer();
const linkResolvers = {};

beforeAll(async () => {
  const { admin } = demo.users;
  admin.getItems = async (path) => (await admin.api.get(path)).items;
  for (const userKey of ["owner", "admin"]) {
    linkResolvers[userKey] = await createLinkResolver(demo, userKey);
  }
});

beforeEach(() => {
  installViewerPage();
  File.downloadFileAsync.mockImplementation(async (_url, file) => file.write("%PDF"));
  jest.spyOn(console, "error").mockClear();
});

test("every destination has a scenario", () => {
  expect(DESTINATIONS.filter((destination) => listUserKeys(destination).length === 0)).toEqual([]);
});

test.each(SCENARIOS)("%s opens from a cold start as the %s", async (name, userKey, path) => {
  const link = linkResolvers[userKey]({ name, link: path + (REQUIRED_QUERIES[name] ?? "") });
  await renderApp(demo, demo.users[userKey], link);
  await waitFor(() => {
    expect(navigationRef.isReady() && navigationRef.getCurrentRoute().name).toBe(name);
    expect(screen.queryAllByLabelText(t("common.loading")).length).toBe(0);
  });

  expect(FAILURE_KEYS.filter((key) => screen.queryAllByText(t(key)).length > 0)).toEqual([]);
  expect([screen.toJSON()].flat().flatMap(findBareStrings)).toEqual([]);
  expect(console.error).not.toHaveBeenCalled();
});
