import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import axios from "axios";
import { openAuthSessionAsync } from "expo-web-browser";
import { secureEntries } from "./fakes/secureStore.js";
import { setUpDemoServer } from "./support/demoServer.js";
import { renderApp } from "./support/renderApp.js";

jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }));

const demo = setUpDemoServer();

/** Fills in the hosted page's two forms, and resolves to the URL of its "Open the app" link. */
const completeHostedPage = async (pageUrl, email) => {
  await axios.post(pageUrl, `email=${encodeURIComponent(email)}`);
  const code = await waitFor(() =>
    demo.inbox
      .findLast((mail) => mail.to === email && /^\d{6} /.test(mail.subject))
      .subject.slice(0, 6),
  );
  const { data: html } = await axios.post(
    pageUrl.replace("/auth/sign-in", "/auth/code"),
    `code=${code}`,
  );
  return html.match(/href="(lintel:[^"]+)"/)[1].replace("&amp;", "&");
};

test("signing in through the system browser stores the token in secure storage", async () => {
  let resolveSession;
  openAuthSessionAsync.mockReturnValue(new Promise((resolve) => (resolveSession = resolve)));
  await renderApp(demo, null);
  fireEvent.press(await screen.findByRole("button", { name: "Sign in" }));
  await waitFor(() => expect(openAuthSessionAsync).toHaveBeenCalled());

  const [pageUrl] = openAuthSessionAsync.mock.lastCall;
  resolveSession({
    type: "success",
    url: await completeHostedPage(pageUrl, demo.users.buyer.email),
  });

  expect(await screen.findByText("60% built")).toBeOnTheScreen();
  expect(secureEntries.get("session-token")).toMatch(/^[\w-]{43}$/);
});

test("a link to a hidden screen shows Not permitted", async () => {
  await renderApp(demo, demo.users.buyer, "/admin/users");
  expect(await screen.findByText("Not permitted.")).toBeOnTheScreen();
});
