import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { AppError } from "../../../utils/errors.js";

const getDownloadsDirectory = () => new Directory(Paths.cache, "downloads");

export const clearDownloads = () => {
  const directory = getDownloadsDirectory();
  if (directory.exists) directory.delete();
};

/** Downloads `source`, `{uri, headers}`, and offers it in the system share sheet. */
export const shareDownload = async ({ uri, headers }, { name, mime }) => {
  const directory = getDownloadsDirectory();
  directory.create({ idempotent: true });
  const file = new File(directory, name.replace(/[/\\]/g, "_"));
  try {
    await File.downloadFileAsync(uri, file, { headers, idempotent: true });
  } catch (error) {
    throw new AppError("download_failed", { cause: error });
  }
  await shareAsync(file.uri, { mimeType: mime, dialogTitle: name });
};
