import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import axios from "axios";
import { Linking, Platform } from "react-native";
import { notificationSystem, pressBanner } from "./fakes/notifications.js";
import { setUpDemoServer } from "./support/demoServer.js";
import { renderApp } from "./support/renderApp.js";

const demo = setUpDemoServer();

const buildBannerRequest = (user) => ({
  content: { data: { userId: user.id, link: `/cases/${demo.cases.leak.id}` } },
});

test("a banner tapped while the app was closed opens its record", async () => {
  pressBanner(buildBannerRequest(demo.users.manager));
  await renderApp(demo, demo.users.manager);
  expect(await screen.findByText(demo.cases.leak.description)).toBeOnTheScreen();
  expect(notificationSystem.lastResponse).toBeNull();
});

test("a banner addressed to another user opens nothing", async () => {
  pressBanner(buildBannerRequest(demo.users.owner));
  await renderApp(demo, demo.users.buyer);
  expect(await screen.findByText("60% built")).toBeVisible();
});

test("a live event shows a banner, and reading it dismisses the banner", async () => {
  const { manager, owner } = demo.users;
  await renderApp(demo, owner);
  // The comment is repeated because the socket may not be open yet.
  await waitFor(
    async () => {
      await manager.api.post(`/cases/${demo.cases.leak.id}/comments`, { text: "On our way" });
      expect([...notificationSystem.requestsById.values()][0].content.body).toBe("On our way");
    },
    { interval: 500 },
  );
  await owner.api.post("/notifications/read-all");
  await waitFor(() => expect(notificationSystem.requestsById.size).toBe(0));
});

test("the app icon shows the unread count", async () => {
  const { manager, owner } = demo.users;
  await owner.api.post("/notifications/read-all");
  await manager.api.post(`/cases/${demo.cases.leak.id}/comments`, { text: "Parts ordered" });
  await renderApp(demo, owner);
  await waitFor(() => expect(notificationSystem.badgeCount).toBe(1));
});

test("after a denied prompt the centre opens the system settings", async () => {
  notificationSystem.promptResult = { granted: false, canAskAgain: false };
  await renderApp(demo, demo.users.buyer, "/notifications");
  fireEvent.press(await screen.findByText("Turn on alerts"));
  expect(Linking.openSettings).toHaveBeenCalled();
});

test("the push token is registered at sign-in and invalidated at sign-out", async () => {
  const requestSpy = jest.spyOn(axios.Axios.prototype, "request");
  notificationSystem.pushToken = { type: Platform.OS, data: "token-1" };
  await renderApp(demo, demo.users.admin, "/profile");
  await waitFor(() =>
    expect(requestSpy).toHaveBeenCalledWith(
      expect.objectContaining({
        url: "/devices",
        data: { token: "token-1", platform: Platform.OS },
      }),
    ),
  );

  fireEvent.press(await screen.findByRole("button", { name: "Sign out" }));
  await screen.findByRole("button", { name: "Cancel" });
  fireEvent.press(screen.getAllByRole("button", { name: "Sign out" }).at(-1));
  await waitFor(() => expect(notificationSystem.pushToken).toBeNull());
});
