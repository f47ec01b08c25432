import {
  BYTES_PER_MEGABYTE,
  getFileKind,
  MAX_FILE_BYTES,
  videoPreviewSchema,
} from "../rules/files.js";
import { AppError } from "../utils/errors.js";

// HEIC and other raster formats are accepted here, because resizing converts them to JPEG.
const getAssetKind = ({ mime }) =>
  mime?.startsWith("image/") && mime !== "image/svg+xml" ? "image" : getFileKind(mime);

const convertToJpeg = async (device, asset) => {
  try {
    const uri = await device.resizePhoto(asset.uri);
    return { uri, mime: "image/jpeg", name: asset.name.replace(/\.(?!jpe?g$)[^.]+$/i, ".jpg") };
  } catch (error) {
    throw new AppError("unreadable_image", { cause: error });
  }
};

/** Rejects if the device cannot decode the video or determine its duration. */
const createVideoPreview = async (device, uri) => {
  const { poster, durationSeconds } = await device.readVideoPreview(uri);
  return videoPreviewSchema.validate({ poster, durationSeconds: Math.round(durationSeconds) });
};

/**
 * Checks a picked asset, resizes it if it is a photo, and copies it into the user's storage.
 * Resolves to a local file, `{id, name, mime, bytes, videoPreview?}`.
 */
export const importAsset = async ({ device, storage }, asset, allowedKinds) => {
  const kind = getAssetKind(asset);
  if (!allowedKinds.includes(kind)) {
    const isSingleKind = allowedKinds.length === 1;
    throw new AppError(isSingleKind ? `${allowedKinds[0]}_required` : "unsupported_file_type");
  }

  const { uri, name, mime } = kind === "image" ? await convertToJpeg(device, asset) : asset;
  const id = device.createId();
  // A picker's reported size can be absent or wrong, so the stored copy is measured.
  const bytes = await storage.saveFile(id, uri).catch((error) => {
    throw new AppError("device_storage_full", { cause: error });
  });
  if (bytes > MAX_FILE_BYTES) {
    await storage.deleteFile(id);
    throw new AppError("file_too_large", { values: { max: MAX_FILE_BYTES / BYTES_PER_MEGABYTE } });
  }
  const file = { id, name, mime, bytes };
  if (kind !== "video") return file;
  // The recipient may be able to play a video that this device cannot, so it is still sent.
  return { ...file, videoPreview: await createVideoPreview(device, uri).catch(() => undefined) };
};
