import {
  createIdField,
  createListField,
  createMessage,
  createIntegerField,
  createSchema,
  createTextField,
  REQUIRED,
} from "./validation.js";

export const BYTES_PER_MEGABYTE = 1024 * 1024;
export const MAX_FILE_BYTES = 20 * BYTES_PER_MEGABYTE;
export const MAX_ATTACHMENTS = 5;
export const MAX_VIDEO_SECONDS = 60;
export const POSTER_OPTIONS = { maxEdge: 480, quality: 0.7, timeSeconds: 1, timeoutMs: 5000 };
/** In base64 characters. */
export const MAX_POSTER_LENGTH = 256 * 1024;
const MAX_DURATION_SECONDS = 24 * 60 * 60;

export const MIME_TYPES = {
  image: ["image/jpeg", "image/png", "image/webp", "image/gif"],
  video: ["video/mp4", "video/quicktime", "video/webm", "video/3gpp", "video/x-m4v"],
  pdf: ["application/pdf"],
};

/** Returns "image", "video" or "pdf", or undefined when `mime` is not accepted. */
export const getFileKind = (mime) =>
  Object.keys(MIME_TYPES).find((kind) => MIME_TYPES[kind].includes(mime));

export const createFileKeysField = () =>
  createListField(
    createIdField(),
    MAX_ATTACHMENTS,
    createMessage("tooManyAttachments", { count: MAX_ATTACHMENTS }),
  ).default([]);

/** Sent with a video by the uploading device, because the server has no video decoder. */
export const videoPreviewSchema = createSchema({
  poster: createTextField(MAX_POSTER_LENGTH).required(REQUIRED),
  durationSeconds: createIntegerField(1, MAX_DURATION_SECONDS).required(REQUIRED),
});
