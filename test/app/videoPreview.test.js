import { ImageManipulator } from "expo-image-manipulator";
import { createVideoPlayer } from "expo-video";
import { POSTER_OPTIONS } from "../../rules/files.js";
import { readVideoPreview } from "../../services/device/phone/videoPreview.js";

jest.mock("expo-video", () => ({ createVideoPlayer: jest.fn() }));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

const mockPlayer = (addListener) => {
  const player = {
    addListener,
    generateThumbnailsAsync: async (times) => times.map((time) => `frame at ${time}`),
    release: jest.fn(),
  };
  createVideoPlayer.mockReturnValue(player);
  ImageManipulator.manipulate.mockImplementation((frame) => ({
    renderAsync: async () => ({ saveAsync: async () => ({ base64: frame }) }),
  }));
  return player;
};

afterEach(() => jest.useRealTimers());

test("the poster of a one-second video is its middle frame", async () => {
  mockPlayer((_eventName, listener) => listener({ duration: 1 }));
  await expect(readVideoPreview("file:///clip.mov")).resolves.toEqual({
    poster: "frame at 0.5",
    durationSeconds: 1,
  });
});

test("the player is released when its source never loads", async () => {
  jest.useFakeTimers();
  const player = mockPlayer(jest.fn());
  const preview = readVideoPreview("file:///clip.mov");
  jest.advanceTimersByTime(POSTER_OPTIONS.timeoutMs);
  await expect(preview).rejects.toThrow("sourceLoad timed out");
  expect(player.release).toHaveBeenCalledTimes(1);
});
