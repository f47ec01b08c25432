import sharp from "sharp";
import { BYTES_PER_MEGABYTE, getFileKind } from "../../rules/files.js";

/** With text and fonts, a document stays under 10 MB, also as a base64 mail attachment. */
const PHOTO_BUDGET_BYTES = 6.5 * BYTES_PER_MEGABYTE;
const MAX_PHOTO_EDGE = 1000;
const MIN_PHOTO_EDGE = 80;
const EDGE_SAFETY_FACTOR = 0.95;
const JPEG_QUALITY = 70;

export const listPhotoPaths = (fileStore, attachments) =>
  attachments
    .filter(({ mime }) => getFileKind(mime) === "image")
    .map(({ fileKey }) => fileStore.getPath(fileKey));

const encodeJpeg = (source, edge) =>
  sharp(source, { autoOrient: true, failOn: "error" })
    .resize(edge, edge, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();

const encodeWithinBudget = async (photoPath, maxBytes) => {
  let edge = MAX_PHOTO_EDGE;
  const largestJpeg = await encodeJpeg(photoPath, edge);
  let jpeg = largestJpeg;
  while (jpeg.length > maxBytes && edge > MIN_PHOTO_EDGE) {
    // The byte count is roughly proportional to the pixel count.
    const scale = Math.sqrt(maxBytes / jpeg.length) * EDGE_SAFETY_FACTOR;
    edge = Math.max(MIN_PHOTO_EDGE, Math.round(edge * scale));
    jpeg = await encodeJpeg(largestJpeg, edge);
  }
  return jpeg;
};

/**
 * Adds `photos`, as JPEG buffers, to each of `entries` from its `photoPaths`. All photos share one
 * byte budget. They are encoded one at a time, which leaves libuv's thread pool to requests.
 */
export const loadEntryPhotos = async (entries) => {
  const photoCount = entries.flatMap((entry) => entry.photoPaths).length;
  const loadedEntries = [];
  for (const entry of entries) {
    const photos = [];
    for (const photoPath of entry.photoPaths) {
      photos.push(await encodeWithinBudget(photoPath, PHOTO_BUDGET_BYTES / photoCount));
    }
    loadedEntries.push({ ...entry, photos });
  }
  return loadedEntries;
};
