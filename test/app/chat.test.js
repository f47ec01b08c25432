import { act, screen, waitFor } from "@testing-library/react-native";
import axios from "axios";
import { VideoView } from "./fakes/video.js";
import { pressButton } from "./support/actions.js";
import { setUpDemoServer } from "./support/demoServer.js";
import { renderApp } from "./support/renderApp.js";

const demo = setUpDemoServer();

const findPlayer = () => waitFor(() => screen.UNSAFE_getByType(VideoView).props.player);

beforeEach(async () => {
  await renderApp(demo, demo.users.buyer, `/chat/${demo.conversations.buyer.id}`);
  await pressButton("Play Brickwork.mp4");
});

test("the native player gets a source that answers range requests", async () => {
  const { uri, headers } = (await findPlayer()).source;

  const response = await axios.get(uri, { headers: { ...headers, Range: "bytes=0-1" } });
  expect(response.status).toBe(206);
  expect(response.headers["content-type"]).toBe("video/mp4");
});

test("a stream that fails can be retried in a new player", async () => {
  const failedPlayer = await findPlayer();
  act(() => failedPlayer.emit("statusChange", { status: "error" }));
  expect(screen.getByText(/^This video could not be played/)).toBeOnTheScreen();

  await pressButton("Try again");
  expect(await findPlayer()).not.toBe(failedPlayer);
});
