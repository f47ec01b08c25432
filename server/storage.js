import { mkdirSync, statSync } from "node:fs";
import { openDatabase } from "./db/database.js";
import { createFileStore } from "./files/fileStore.js";
import { getDataPaths } from "./settings.js";

// The most that SQLite maps. It reads the rest of a larger file with system calls.
const MAPPED_BYTES = 2 ** 31;
const UNMAPPED_CACHE_KIB = 128 * 1024;

/** Opens the database and the file store in `dataDirectory`, creating them if necessary. */
export const openStorage = (dataDirectory) => {
  const { directory, databaseFile, filesDirectory } = getDataPaths(dataDirectory);
  mkdirSync(directory, { recursive: true, mode: 0o700 });
  const db = openDatabase(databaseFile);
  // The rows of one list lie on many pages, and mapping saves a copy of each. It affects reads only.
  db.connection.pragma(`mmap_size = ${MAPPED_BYTES}`);
  if (statSync(databaseFile).size > MAPPED_BYTES) {
    db.connection.pragma(`cache_size = -${UNMAPPED_CACHE_KIB}`);
  }
  return { db, fileStore: createFileStore(filesDirectory) };
};
