import { mkdirSync } from "node:fs";
import { mkdir, open, readdir, rename, rm, stat, utimes } from "node:fs/promises";
import path from "node:path";

export const FILE_VARIANTS = ["original", "thumbnail"];
const SHARD_PATTERN = /^[0-9a-f]{2}$/;

export const syncPath = async (targetPath) => {
  const handle = await open(targetPath, "r");
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
};

const ignoreMissingFile = (error) => {
  if (error.code !== "ENOENT") throw error;
};

const deleteStalePaths = async (filePaths, modifiedBeforeMs) => {
  for (const filePath of filePaths) {
    const stats = await stat(filePath).catch(ignoreMissingFile);
    if (stats?.isFile() && stats.mtimeMs < modifiedBeforeMs) await rm(filePath, { force: true });
  }
};

/** Stores files on disk by key. A `variant` is "original" or "thumbnail". */
export const createFileStore = (rootDirectory) => {
  const temporaryDirectory = path.join(rootDirectory, "tmp");
  mkdirSync(temporaryDirectory, { recursive: true });

  // The end of a UUIDv7 is random, so it spreads files evenly over shard directories.
  const getPath = (fileKey, variant = "original") =>
    path.join(rootDirectory, fileKey.slice(-2), `${fileKey}.${variant}`);
  const listPaths = (fileKey) => FILE_VARIANTS.map((variant) => getPath(fileKey, variant));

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
      for (const filePath of listPaths(fileKey)) await rm(filePath, { force: true });
    },

    async touchFile(fileKey) {
      const now = new Date();
      for (const filePath of listPaths(fileKey)) {
        await utimes(filePath, now, now).catch(ignoreMissingFile);
      }
    },

    deleteStaleFile: (fileKey, modifiedBeforeMs) =>
      deleteStalePaths(listPaths(fileKey), modifiedBeforeMs),

    async deleteStaleTemporaries(modifiedBeforeMs) {
      const names = await readdir(temporaryDirectory);
      const filePaths = names.map((name) => path.join(temporaryDirectory, name));
      await deleteStalePaths(filePaths, modifiedBeforeMs);
    },

    listShards: async () =>
      (await readdir(rootDirectory)).filter((name) => SHARD_PATTERN.test(name)),

    async listFileKeys(shard) {
      const names = await readdir(path.join(rootDirectory, shard));
      return [...new Set(names.map((name) => path.parse(name).name))];
    },
  };
};
