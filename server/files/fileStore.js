import { mkdirSync } from "node:fs";
import { mkdir, open, rename, rm } from "node:fs/promises";
import path from "node:path";

const syncPath = async (targetPath) => {
  const handle = await open(targetPath, "r");
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
};

/** Stores files on disk by key. A `variant` is "original" or "thumbnail". */
export const createFileStore = (rootDirectory) => {
  const temporaryDirectory = path.join(rootDirectory, "tmp");
  mkdirSync(temporaryDirectory, { recursive: true });

  // The end of a UUIDv7 is random, so it spreads files evenly over subdirectories.
  const getPath = (fileKey, variant = "original") =>
    path.join(rootDirectory, fileKey.slice(-2), `${fileKey}.${variant}`);

  return {
    temporaryDirectory,
    getPath,

    /** Moves a file from `temporaryDirectory` into the store, and resolves once it is durable. */
    async saveFile(temporaryPath, fileKey, variant) {
      const targetPath = getPath(fileKey, variant);
      const targetDirectory = path.dirname(targetPath);
      const createdDirectory = await mkdir(targetDirectory, { recursive: true });
      if (createdDirectory) await syncPath(rootDirectory);
      await syncPath(temporaryPath);
      await rename(temporaryPath, targetPath);
      await syncPath(targetDirectory);
    },

    async deleteFile(fileKey) {
      await rm(getPath(fileKey), { force: true });
      await rm(getPath(fileKey, "thumbnail"), { force: true });
    },
  };
};
