import { POSTER_OPTIONS } from "../../../rules/files.js";

const waitForEvent = (video, eventName, signal) =>
  new Promise((resolve, reject) => {
    video.addEventListener(eventName, resolve);
    video.addEventListener("error", () => reject(video.error));
    signal.addEventListener("abort", () => reject(signal.reason));
  });

/** Resolves to `{poster, durationSeconds}`, where `poster` is a base64 JPEG of an early frame. */
export const readVideoPreview = async (uri) => {
  const { maxEdge, quality, timeSeconds, timeoutMs } = POSTER_OPTIONS;
  const signal = AbortSignal.timeout(timeoutMs);
  const video = Object.assign(document.createElement("video"), { muted: true, src: uri });
  try {
    await waitForEvent(video, "loadedmetadata", signal);
    video.currentTime = Math.min(timeSeconds, video.duration / 2);
    await waitForEvent(video, "seeked", signal);

    const scale = Math.min(1, maxEdge / Math.max(video.videoWidth, video.videoHeight));
    const canvas = document.createElement("canvas");
    canvas.width = video.videoWidth * scale;
    canvas.height = video.videoHeight * scale;
    canvas.getContext("2d").drawImage(video, 0, 0, canvas.width, canvas.height);
    const [, poster] = canvas.toDataURL("image/jpeg", quality).split(",");
    return { poster, durationSeconds: video.duration };
  } finally {
    // Releases the decoder.
    video.removeAttribute("src");
    video.load();
  }
};
