import { Platform } from "react-native";
import { POSTER_OPTIONS } from "../../rules/files.js";
import { readVideoPreview } from "../../services/device/phone/videoPreview.js";
import { videoPlayers } from "./fakes/video.js";

const startPreview = () => {
  const preview = readVideoPreview("file:///clip.mov");
  return { preview, player: videoPlayers.at(-1) };
};

afterEach(() => jest.useRealTimers());

test("a preview has the duration and a scaled poster", async () => {
  const { preview, player } = startPreview();
  player.emit("sourceLoad", { duration: 12 });
  expect(await preview).toEqual({ poster: btoa("480x270"), durationSeconds: 12 });
});

test("the poster of a one-second video is its middle frame", async () => {
  const { preview, player } = startPreview();
  player.emit("sourceLoad", { duration: 1 });
  await preview;
  expect(player.generateThumbnailsAsync).toHaveBeenCalledWith([0.5], expect.anything());
});

test("a video that cannot be decoded rejects before the timeout", async () => {
  const { preview, player } = startPreview();
  if (Platform.OS === "ios") player.emit("sourceLoad", { duration: NaN });
  else player.emit("statusChange", { status: "error" });
  await expect(preview).rejects.toThrow("cannot be decoded");
});

test("the player is released when its source never loads", async () => {
  jest.useFakeTimers();
  const { preview, player } = startPreview();
  jest.advanceTimersByTime(POSTER_OPTIONS.timeoutMs);
  await expect(preview).rejects.toThrow("sourceLoad timed out");
  expect(player.release).toHaveBeenCalledTimes(1);
});
