import { MINUTE_MS } from "../../../rules/time.js";
import { AppError } from "../../../utils/errors.js";

export const fetchBlob = async ({ uri, headers }) => {
  try {
    const response = await fetch(uri, { headers });
    if (!response.ok) throw new Error(`Download returned status ${response.status}`);
    return await response.blob();
  } catch (error) {
    throw new AppError("download_failed", { cause: error });
  }
};

/** Downloads `source`, `{uri, headers}`, and saves it as `name`. */
export const shareDownload = async (source, { name }) => {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(await fetchBlob(source));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), MINUTE_MS);
};

/** A video element cannot send an Authorization header, so the clip plays from a blob. */
export const openVideoSource = async (source) => {
  const uri = URL.createObjectURL(await fetchBlob(source));
  return { source: { uri }, release: () => URL.revokeObjectURL(uri) };
};
