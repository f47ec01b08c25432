import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { createVideoPlayer } from "expo-video";
import { POSTER_OPTIONS } from "../../../rules/files.js";

const waitForDuration = (player, timeoutMs) =>
  new Promise((resolve, reject) => {
    const timeout = setTimeout(() => reject(new Error("sourceLoad timed out")), timeoutMs);
    player.addListener("sourceLoad", ({ duration }) => {
      clearTimeout(timeout);
      resolve(duration);
    });
  });

/** Resolves to `{poster, durationSeconds}`, where `poster` is a base64 JPEG of an early frame. */
export const readVideoPreview = async (uri) => {
  const { maxEdge, quality, timeSeconds, timeoutMs } = POSTER_OPTIONS;
  const player = createVideoPlayer(uri);
  try {
    const durationSeconds = await waitForDuration(player, timeoutMs);
    const [frame] = await player.generateThumbnailsAsync(
      [Math.min(timeSeconds, durationSeconds / 2)],
      { maxWidth: maxEdge, maxHeight: maxEdge },
    );
    const image = await ImageManipulator.manipulate(frame).renderAsync();
    const result = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: quality,
      base64: true,
    });
    return { poster: result.base64, durationSeconds };
  } finally {
    player.release();
  }
};
