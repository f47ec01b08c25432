import { rm, writeFile } from "node:fs/promises";
import { fileTypeFromBuffer, fileTypeFromFile } from "file-type";
import { getFileKind } from "../../rules/files.js";
import { createId } from "../db/ids.js";
import { ApiError } from "../http/errors.js";
import { processImage } from "./images.js";
import { insertFile } from "./store.js";

const VIDEO_MODULE_URL = new URL("./videos.js", import.meta.url);

/** Reads the type from the content. The declared type and the extension are never trusted. */
const detectMime = async (filePath) => {
  const mime = (await fileTypeFromFile(filePath))?.mime;
  if (mime?.startsWith("image/hei")) throw new ApiError(415, "heic_unsupported");
  if (!getFileKind(mime)) throw new ApiError(415, "unsupported_file_type");
  return mime;
};

const saveThumbnail = async (fileStore, upload, fileKey, thumbnail) => {
  const thumbnailPath = `${upload.path}.thumbnail`;
  try {
    await writeFile(thumbnailPath, thumbnail);
    await fileStore.saveFile(thumbnailPath, fileKey, "thumbnail");
  } finally {
    await rm(thumbnailPath, { force: true });
  }
};

const prepareImage = async ({ fileStore }, upload, fileKey) => {
  const { thumbnail, sanitized } = await processImage(upload.path);
  if (sanitized) await writeFile(upload.path, sanitized);
  await saveThumbnail(fileStore, upload, fileKey, thumbnail);
  return { bytes: sanitized?.length ?? upload.size };
};

const savePoster = async (fileStore, upload, fileKey) => {
  const poster = Buffer.from(upload.videoPreview.poster, "base64");
  if ((await fileTypeFromBuffer(poster))?.mime !== "image/jpeg") {
    throw new ApiError(415, "unreadable_image");
  }
  await saveThumbnail(fileStore, upload, fileKey, (await processImage(poster)).thumbnail);
};

const prepareVideo = async ({ fileStore, workers }, upload, fileKey) => {
  if (upload.videoPreview) await savePoster(fileStore, upload, fileKey);
  return {
    bytes: await workers.runTask(VIDEO_MODULE_URL, "removeVideoLocation", upload.path),
    durationSeconds: upload.videoPreview?.durationSeconds,
  };
};

/** Each may store a thumbnail and rewrite the upload, and gives `{bytes, durationSeconds?}`. */
const PREPARERS_BY_KIND = {
  image: prepareImage,
  video: prepareVideo,
  pdf: (_context, upload) => ({ bytes: upload.size }),
};

/** Moves the temporary file `upload`, `{path, size, videoPreview?}`, into the store. */
export const saveUpload = async (context, actor, upload, name) => {
  const { db, fileStore, clock } = context;
  const mime = await detectMime(upload.path);
  const fileKey = createId();
  try {
    const prepareFile = PREPARERS_BY_KIND[getFileKind(mime)];
    const { bytes, durationSeconds = null } = await prepareFile(context, upload, fileKey);
    await fileStore.saveFile(upload.path, fileKey);
    const file = { fileKey, mime, bytes, name };
    await db.write(() =>
      insertFile(db, { ...file, durationSeconds, uploaderId: actor.id, createdAt: clock.now() }),
    );
    return file;
  } catch (error) {
    await fileStore.deleteFile(fileKey);
    throw error;
  }
};
