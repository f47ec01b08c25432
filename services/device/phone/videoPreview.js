import { createVideoPlayer } from "expo-video";
import { POSTER_OPTIONS } from "../../../rules/files.js";
import { saveJpeg } from "../images.js";

const waitForDuration = (player, timeoutMs) => {
  let timer;
  return new Promise((resolve, reject) => {
    const rejectUnplayable = () => reject(new Error("The video cannot be decoded"));
    timer = setTimeout(() => reject(new Error("sourceLoad timed out")), timeoutMs);
    // After a decoding error iOS still emits sourceLoad, with no valid duration. Android does not.
    player.addListener("sourceLoad", ({ duration }) =>
      duration > 0 ? resolve(duration) : rejectUnplayable(),
    );
    player.addListener("statusChange", ({ status }) => status === "error" && rejectUnplayable());
  }).finally(() => clearTimeout(timer));
};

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
    const { base64 } = await saveJpeg(frame, { maxEdge, quality, includesBase64: true });
    return { poster: base64, durationSeconds };
  } finally {
    player.release();
  }
};
