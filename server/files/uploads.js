import { rm, writeFile } from "node:fs/promises";
import { fileTypeFromFile } from "file-type";
import { getFileKind } from "../../rules/files.js";
import { createId } from "../db/ids.js";
import { ApiError } from "../http/errors.js";
import { processImage } from "./images.js";
import { insertFile } from "./store.js";

/** Reads the type from the content. The declared type and the extension are never trusted. */
const detectMime = async (filePath) => {
  const mime = (await fileTypeFromFile(filePath))?.mime;
  if (mime?.startsWith("image/hei")) throw new ApiError(415, "heic_unsupported");
  if (!getFileKind(mime)) throw new ApiError(415, "unsupported_file_type");
  return mime;
};

/** Stores the thumbnail, strips the image's metadata in place, and resolves to its final size. */
const prepareImage = async (fileStore, upload, fileKey) => {
  const { thumbnail, sanitized } = await processImage(upload.path);
  if (sanitized) await writeFile(upload.path, sanitized);
  const thumbnailPath = `${upload.path}.thumbnail`;
  try {
    await writeFile(thumbnailPath, thumbnail);
    await fileStore.saveFile(thumbnailPath, fileKey, "thumbnail");
  } finally {
    await rm(thumbnailPath, { force: true });
  }
  return sanitized?.length ?? upload.size;
};

/** Moves the temporary file `upload`, `{path, size}`, into the store and records it. */
export const saveUpload = async ({ db, fileStore, clock }, actor, upload, name) => {
  const mime = await detectMime(upload.path);
  const fileKey = createId();
  try {
    const isImage = getFileKind(mime) === "image";
    const bytes = isImage ? await prepareImage(fileStore, upload, fileKey) : upload.size;
    await fileStore.saveFile(upload.path, fileKey);
    const file = { fileKey, mime, bytes, name };
    await db.write(() => insertFile(db, { ...file, uploaderId: actor.id, createdAt: clock.now() }));
    return file;
  } catch (error) {
    await fileStore.deleteFile(fileKey);
    throw error;
  }
};
