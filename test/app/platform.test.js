import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import * as SplashScreen from "expo-splash-screen";
import {
  DeviceEventEmitter,
  KeyboardAvoidingView,
  Modal,
  Platform,
  StyleSheet,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { emitLink, pressButton, pressHardwareBack } from "./support/actions.js";
import { setUpDemoServer } from "./support/demoServer.js";
import { renderApp } from "./support/renderApp.js";

const INSETS = { top: 59, bottom: 34, left: 0, right: 0 };
const WINDOW_HEIGHT = 844;
const TAB_BAR_HEIGHT = 90;
const KEYBOARD_HEIGHT = 300;
const QUEUE_SEARCH_LABEL = "Number, unit, client or words";

const demo = setUpDemoServer();
useSafeAreaInsets.mockReturnValue(INSETS);

const listAncestors = (element) =>
  element.parent ? [element.parent, ...listAncestors(element.parent)] : [];

/** The values of the style property `name` on the native views around `element`. */
const listAncestorStyles = (element, name) =>
  listAncestors(element)
    .filter((ancestor) => typeof ancestor.type === "string")
    .flatMap((ancestor) => StyleSheet.flatten(ancestor.props.style)?.[name] ?? []);

/** Lays out the KeyboardAvoidingView around `element` at `height`, and opens the keyboard. */
const openKeyboard = (element, height) =>
  act(async () => {
    const container = listAncestors(element).find(({ type }) => type === KeyboardAvoidingView);
    const nativeEvent = { layout: { y: 0, height } };
    await container.children[0].props.onLayout({ nativeEvent, persist: () => {} });
    DeviceEventEmitter.emit(Platform.OS === "ios" ? "keyboardWillShow" : "keyboardDidShow", {
      endCoordinates: { screenY: WINDOW_HEIGHT - KEYBOARD_HEIGHT, height: KEYBOARD_HEIGHT },
    });
  });

const openDepartmentSheet = async () => {
  await renderApp(demo, demo.users.admin, "/admin/departments");
  await pressButton("New department");
  return screen.findByLabelText("Name");
};

test.each([
  ["Home", "buyer", "Profile"],
  ["the sign-in screen", "anonymous", "Sign in"],
])("the splash screen stays until %s has rendered", async (_name, userKey, buttonName) => {
  let wasRendered;
  SplashScreen.hide.mockImplementationOnce(() => {
    wasRendered = screen.queryByRole("button", { name: buttonName }) !== null;
  });
  await renderApp(demo, demo.users[userKey]);
  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalled();
  await waitFor(() => expect(wasRendered).toBe(true));
});

test("a link opens its screen while the app is running", async () => {
  await renderApp(demo, demo.users.buyer);
  await screen.findByText("60% built");
  await emitLink(`lintel://cases/${demo.cases.sockets.id}`);
  expect(await screen.findByText(demo.cases.sockets.description)).toBeOnTheScreen();
});

test("an unknown link opens Home", async () => {
  await renderApp(demo, demo.users.buyer, "/unknown/path");
  expect(await screen.findByText("60% built")).toBeOnTheScreen();
});

test("a form's header and footer stay inside the safe area", async () => {
  await renderApp(demo, demo.users.admin, "/admin/roles/new");
  const saveButton = await screen.findByText("Save");
  expect(listAncestorStyles(saveButton, "paddingBottom")).toContain(INSETS.bottom);
  expect(listAncestorStyles(screen.getByLabelText("Back"), "borderTopWidth")).toContain(INSETS.top);
});

test("the bottom inset is applied by the tab bar and not by its screen", async () => {
  await renderApp(demo, demo.users.buyer);
  await screen.findByText("60% built");
  const insetViews = screen.root.findAll(
    ({ type, props }) =>
      type === "View" && StyleSheet.flatten(props.style)?.paddingBottom === INSETS.bottom,
  );
  expect(insetViews.map((view) => view.props.role)).toEqual(["tablist"]);
});

test("the keyboard lifts the composer by its height less the bottom inset", async () => {
  await renderApp(demo, demo.users.buyer, `/chat/${demo.conversations.buyer.id}`);
  const input = await screen.findByLabelText("Write a message");
  await openKeyboard(input, WINDOW_HEIGHT);
  expect(listAncestorStyles(input, "paddingBottom")).toContain(KEYBOARD_HEIGHT - INSETS.bottom);
});

test("the keyboard shortens a tab's screen by its height less the tab bar's", async () => {
  await renderApp(demo, demo.users.manager, "/queue");
  const input = await screen.findByLabelText(QUEUE_SEARCH_LABEL);
  await openKeyboard(input, WINDOW_HEIGHT - TAB_BAR_HEIGHT);
  expect(listAncestorStyles(input, "paddingBottom")).toContain(KEYBOARD_HEIGHT - TAB_BAR_HEIGHT);
});

test("the keyboard lifts a sheet by its height", async () => {
  const input = await openDepartmentSheet();
  await openKeyboard(input, WINDOW_HEIGHT);
  expect(listAncestorStyles(input, "paddingBottom")).toContain(KEYBOARD_HEIGHT);
});

test("a sheet inside a sheet is a second native modal only on Android", async () => {
  fireEvent.changeText(await openDepartmentSheet(), "Legal");
  await pressButton("Close");
  await screen.findByText("Keep editing");
  expect(
    screen.UNSAFE_getAllByType(Modal).filter(({ props }) => props.visible !== false).length,
  ).toBe(Platform.OS === "ios" ? 1 : 2);
});

if (Platform.OS === "android") {
  test("the back button leads from a linked screen to Home", async () => {
    await renderApp(demo, demo.users.buyer, "/profile");
    await screen.findByText("Sign out");
    await pressHardwareBack();
    expect(await screen.findByText("60% built")).toBeVisible();
  });

  test("the back button asks before it discards typed text", async () => {
    await renderApp(demo, demo.users.admin, "/admin/roles/new");
    fireEvent.changeText(await screen.findByLabelText("Name"), "Auditor");
    await pressHardwareBack();
    expect(await screen.findByText("Keep editing")).toBeOnTheScreen();
  });

  test("the back button closes a sheet", async () => {
    fireEvent(await openDepartmentSheet(), "requestClose");
    await waitFor(() => expect(screen.queryByLabelText("Name")).toBeNull());
  });

  test("the back button ends a selection in the queue", async () => {
    await renderApp(demo, demo.users.manager, "/queue");
    await pressButton("Select cases");
    await screen.findByText("0 selected");
    await pressHardwareBack();
    expect(screen.queryByText("0 selected")).toBeNull();
    expect(screen.getByLabelText(QUEUE_SEARCH_LABEL)).toBeVisible();
  });
}
