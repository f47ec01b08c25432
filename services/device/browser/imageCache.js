import { clear, createStore, delMany, entries, get, set } from "idb-keyval";
import { BYTES_PER_MEGABYTE } from "../../../rules/files.js";
import { fetchBlob } from "./downloads.js";

const MAX_CACHE_BYTES = 50 * BYTES_PER_MEGABYTE;

/**
 * The pictures that one user has seen, by URL. The server forbids HTTP caching, because a page
 * cannot clear that cache at sign-out.
 */
export const createImageCache = (userId) => {
  const store = createStore(`lintel-images-${userId}`, "entries");
  let isClosed = false;

  const evictOldestImages = async () => {
    const newestFirst = (await entries(store)).sort(
      ([, first], [, second]) => second.savedAt - first.savedAt,
    );
    const evictedUris = [];
    let totalBytes = 0;
    for (const [uri, { blob }] of newestFirst) {
      totalBytes += blob.size;
      if (totalBytes > MAX_CACHE_BYTES) evictedUris.push(uri);
    }
    await delMany(evictedUris, store);
  };

  const downloadImage = async (source) => {
    const blob = await fetchBlob(source);
    if (!isClosed) {
      // On a full device the picture is shown without being kept.
      set(source.uri, { blob, savedAt: Date.now() }, store)
        .then(evictOldestImages)
        .catch(() => {});
    }
    return blob;
  };

  return {
    /** Resolves to `{uri, release}` for `source`, `{uri, headers}`. */
    async openImage(source) {
      const cached = await get(source.uri, store).catch(() => undefined);
      const uri = URL.createObjectURL(cached?.blob ?? (await downloadImage(source)));
      return { uri, release: () => URL.revokeObjectURL(uri) };
    },

    clearImages: () => clear(store),

    /** Keeps downloads that are still in flight from being stored. */
    close() {
      isClosed = true;
    },
  };
};
