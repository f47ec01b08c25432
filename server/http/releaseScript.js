import { createHash } from "node:crypto";
import { readdir, stat } from "node:fs/promises";
import path from "node:path";

/**
 * The script that tells the service worker which files to precache. Its `id` changes whenever a file
 * in `buildDirectory` does.
 */
export const buildReleaseScript = async (buildDirectory) => {
  const hash = createHash("sha256");
  const paths = [];
  for (const name of (await readdir(buildDirectory, { recursive: true })).sort()) {
    const stats = await stat(path.join(buildDirectory, name));
    const segments = name.split(path.sep);
    // express.static serves no dotfiles, and one failed download fails the whole precache.
    if (!stats.isFile() || segments.some((segment) => segment.startsWith("."))) continue;
    hash.update(`${name}:${stats.size}:${stats.mtimeMs}\n`);
    paths.push(segments.join("/"));
  }
  return `self.RELEASE = ${JSON.stringify({ id: hash.digest("hex"), paths })};`;
};
