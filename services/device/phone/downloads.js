import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { AppError } from "../../../utils/errors.js";

export const DOWNLOADS_DIRECTORY_NAME = "downloads";
// Path separators, and the characters that expo-file-system leaves unescaped and Android's URI
// parser refuses.
const UNSAFE_NAME_CHARACTERS = /[/\\[\]|]/g;

const createDownloadTarget = (name) => {
  const directory = new Directory(Paths.cache, DOWNLOADS_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return new File(directory, name.replace(UNSAFE_NAME_CHARACTERS, "_"));
};

/**
 * Downloads `source`, `{uri, headers}`, to a temporary file and resolves to `{uri, release}`.
 * `onProgress` gets 0 to 1.
 */
export const downloadFile = async ({ uri, headers }, { signal, onProgress } = {}) => {
  const file = createDownloadTarget(randomUUID());
  const release = () => {
    if (file.exists) file.delete();
  };
  try {
    await File.downloadFileAsync(uri, file, {
      headers,
      signal,
      onProgress: ({ bytesWritten, totalBytes }) =>
        onProgress?.(totalBytes > 0 ? bytesWritten / totalBytes : 0),
    });
  } catch (error) {
    // Android leaves the part that it received.
    release();
    // The library reports the HTTP status only in the message.
    throw new AppError(/status:? 404/.test(error.message) ? "not_found" : "download_failed", {
      cause: error,
    });
  }
  return { uri: file.uri, release };
};

/** Offers the local file at `uri` in the system share sheet, as `name`. */
export const shareFile = async (uri, { name, mime }) => {
  const namedCopy = createDownloadTarget(name);
  await new File(uri).copy(namedCopy, { overwrite: true });
  await shareAsync(namedCopy.uri, { mimeType: mime, dialogTitle: name });
};

/** Downloads `source`, `{uri, headers}`, and offers it in the system share sheet. */
export const shareDownload = async (source, file) => {
  const { uri, release } = await downloadFile(source);
  await shareFile(uri, file).finally(release);
};
