import axios from "axios";
import { MINUTE_MS } from "../../../rules/time.js";
import { AppError } from "../../../utils/errors.js";

export const fetchBlob = async ({ uri, headers }, { signal, onProgress } = {}) => {
  try {
    const response = await axios.get(uri, {
      headers,
      signal,
      responseType: "blob",
      onDownloadProgress: ({ progress = 0 }) => onProgress?.(progress),
    });
    return response.data;
  } catch (error) {
    throw new AppError(error.status === 404 ? "not_found" : "download_failed", { cause: error });
  }
};

/** Downloads `source` into memory and resolves to `{uri, release}`. `onProgress` gets 0 to 1. */
export const downloadFile = async (source, options) => {
  const uri = URL.createObjectURL(await fetchBlob(source, options));
  return { uri, release: () => URL.revokeObjectURL(uri) };
};

/** Downloads `source`, `{uri, headers}`, and saves it as `name`. */
export const shareDownload = async (source, { name }) => {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(await fetchBlob(source));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), MINUTE_MS);
};

/** Saves the local file at `uri` as `file.name`. */
export const shareFile = (uri, file) => shareDownload({ uri }, file);

/** A video element cannot send an Authorization header, so the clip plays from a blob. */
export const openVideoSource = async (source) => {
  const { uri, release } = await downloadFile(source);
  return { source: { uri }, release };
};
