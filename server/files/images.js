import sharp from "sharp";
import { ApiError } from "../http/errors.js";

const MAX_MEGAPIXELS = 64;
const THUMBNAIL_SIZE = 480;

// Each image is read once, so the operation cache would only hold memory and file descriptors.
sharp.cache(false);

const rejectUnreadableImage = () => {
  throw new ApiError(415, "unreadable_image");
};

/**
 * Resolves to `{thumbnail, sanitized}` as buffers. `sanitized` is the image without its EXIF,
 * XMP and IPTC metadata, which can hold a GPS position, or null when it has none.
 */
export const processImage = async (pathOrBuffer) => {
  const { width, height, format, exif, xmp, iptc } = await sharp(pathOrBuffer, {
    limitInputPixels: false,
  })
    .metadata()
    .catch(rejectUnreadableImage);
  if (width * height > MAX_MEGAPIXELS * 1_000_000) {
    throw new ApiError(413, "image_too_large", { values: { max: MAX_MEGAPIXELS } });
  }

  const openImage = () => sharp(pathOrBuffer, { autoOrient: true, failOn: "error" });
  const thumbnail = await openImage()
    .resize(THUMBNAIL_SIZE, THUMBNAIL_SIZE, { fit: "inside", withoutEnlargement: true })
    .webp()
    .toBuffer()
    .catch(rejectUnreadableImage);
  // `metadata` reads only the header, and a PNG can have metadata after its pixels.
  const mayHaveMetadata = exif || xmp || iptc || format === "png";
  const sanitized = mayHaveMetadata
    ? await openImage().toBuffer().catch(rejectUnreadableImage)
    : null;
  return { thumbnail, sanitized };
};
