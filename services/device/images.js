import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

const PHOTO_OPTIONS = { maxEdge: 2048, quality: 0.8 };

/**
 * Saves `source`, a URI or a native image, as a JPEG of at most `maxEdge` pixels a side.
 * Resolves to `{uri, base64}`.
 */
export const saveJpeg = async (source, { maxEdge, quality, includesBase64 = false }) => {
  const context = ImageManipulator.manipulate(source);
  let image;
  try {
    image = await context.renderAsync();
    if (Math.max(image.width, image.height) > maxEdge) {
      const size = image.width > image.height ? { width: maxEdge } : { height: maxEdge };
      const resizedImage = await context.resize(size).renderAsync();
      image.release();
      image = resizedImage;
    }
    return await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: quality,
      base64: includesBase64,
    });
  } finally {
    // Until garbage collection, a 12-megapixel photo would hold 48 MB of native memory.
    image?.release();
    context.release();
  }
};

/** Resolves to the URI of a JPEG copy of the photo that is small enough to upload. */
export const resizePhoto = async (uri) => (await saveJpeg(uri, PHOTO_OPTIONS)).uri;
