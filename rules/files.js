import { createIdField, createListField, createMessage } from "./validation.js";

export const BYTES_PER_MEGABYTE = 1024 * 1024;
export const MAX_FILE_BYTES = 20 * BYTES_PER_MEGABYTE;
export const MAX_ATTACHMENTS = 5;
export const MAX_VIDEO_SECONDS = 60;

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
