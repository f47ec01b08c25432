import { mkdirSync } from "node:fs";
import { openDatabase } from "./db/database.js";
import { createFileStore } from "./files/fileStore.js";
import { getDataPaths } from "./settings.js";

/** Opens the database and the file store in `dataDirectory`, creating them if necessary. */
export const openStorage = (dataDirectory) => {
  const { directory, databaseFile, filesDirectory } = getDataPaths(dataDirectory);
  mkdirSync(directory, { recursive: true, mode: 0o700 });
  return { db: openDatabase(databaseFile), fileStore: createFileStore(filesDirectory) };
};
