import { fireEvent, screen } from "@testing-library/react-native";
import axios from "axios";
import { setUpDemoServer } from "./support/demoServer.js";
import { renderApp } from "./support/renderApp.js";

jest.mock("expo-video", () => {
  const { View } = require("react-native");
  return {
    VideoView: (props) => <View testID="video" {...props} />,
    useVideoPlayer: (source) => ({ source, play: jest.fn() }),
  };
});

const demo = setUpDemoServer();

test("the native player gets a source that answers range requests", async () => {
  await renderApp(demo, demo.users.buyer, `/chat/${demo.conversations.buyer.id}`);
  fireEvent.press(await screen.findByLabelText("Play Brickwork.mp4"));
  const { uri, headers } = (await screen.findByTestId("video")).props.player.source;

  const response = await axios.get(uri, { headers: { ...headers, Range: "bytes=0-1" } });
  expect(response.status).toBe(206);
  expect(response.headers["content-type"]).toBe("video/mp4");
});
