import { constants, existsSync } from "node:fs";
import { copyFile, mkdir, readdir, rename, rm } from "node:fs/promises";
import path from "node:path";
import { getFileKind } from "../rules/files.js";
import { splitIntoBatches } from "./batching.js";
import { openReadOnlyDatabase } from "./db/database.js";
import { createFileStore, FILE_VARIANTS, syncPath } from "./files/fileStore.js";
import { listAllFiles } from "./files/store.js";
import { getDataPaths } from "./settings.js";

const COPY_CONCURRENCY = 8;

const readDatabase = (filename, read) => {
  const db = openReadOnlyDatabase(filename);
  try {
    return read(db);
  } finally {
    db.close();
  }
};

const copyStoredFiles = async (files, sourceStore, targetStore) => {
  const copyStoredFile = async ({ fileKey, mime, durationSeconds }) => {
    const hasThumbnail = getFileKind(mime) === "image" || durationSeconds !== null;
    for (const variant of hasThumbnail ? FILE_VARIANTS : ["original"]) {
      const temporaryPath = path.join(targetStore.temporaryDirectory, fileKey);
      await copyFile(
        sourceStore.getPath(fileKey, variant),
        temporaryPath,
        constants.COPYFILE_FICLONE,
      );
      await targetStore.saveFile(temporaryPath, fileKey, variant);
    }
  };
  for (const batch of splitIntoBatches(files, COPY_CONCURRENCY)) {
    // Every copy must have settled before a failed backup is removed.
    const results = await Promise.allSettled(batch.map(copyStoredFile));
    const failure = results.find(({ status }) => status === "rejected");
    if (failure) throw failure.reason;
  }
};

/**
 * Copies a snapshot of the database in `dataDirectory`, and every file that the snapshot names, to
 * the new or empty `outputDirectory`. It takes no write lock. Resolves to the number of files.
 */
export const createBackup = async (dataDirectory, outputDirectory) => {
  const source = getDataPaths(dataDirectory);
  const target = getDataPaths(outputDirectory);
  if (!existsSync(source.databaseFile)) {
    throw new Error(`${source.databaseFile} does not exist. Check DATA_DIR.`);
  }
  await mkdir(target.directory, { recursive: true, mode: 0o700 });
  if ((await readdir(target.directory)).length > 0) {
    throw new Error(`${target.directory} is not empty.`);
  }

  // The database gets its final name last, so an interrupted backup never looks complete.
  const snapshotFile = `${target.databaseFile}.partial`;
  try {
    readDatabase(source.databaseFile, (db) =>
      db.run("VACUUM INTO @snapshotFile", { snapshotFile }),
    );
    const files = readDatabase(snapshotFile, listAllFiles);
    await copyStoredFiles(
      files,
      createFileStore(source.filesDirectory),
      createFileStore(target.filesDirectory),
    );
    await syncPath(snapshotFile);
    await rename(snapshotFile, target.databaseFile);
    await syncPath(target.directory);
    return files.length;
  } catch (error) {
    await rm(snapshotFile, { force: true });
    await rm(target.filesDirectory, { recursive: true, force: true });
    throw error;
  }
};
