import { clear, createStore, del, get, keys, set, update } from "idb-keyval";
import { AppError } from "../../../utils/errors.js";
import { createImageCache } from "./imageCache.js";

/** One user's JSON documents and files, in an IndexedDB database that all their tabs share. */
export const createUserStorage = (userId) => {
  const databaseName = `lintel-${userId}`;
  const store = createStore(databaseName, "entries");
  const imageCache = createImageCache(userId);
  const tabChannel = new BroadcastChannel(databaseName);
  let isCleared = false;

  const getWritableStore = () => {
    if (isCleared) throw new Error(`The storage of user ${userId} was cleared`);
    return store;
  };

  const listKeys = async (kind) =>
    (await keys(store)).filter((key) => key[0] === kind).map((key) => key[1]);

  const readBlob = async (id) => {
    const blob = await get(["file", id], store);
    if (!blob) throw new AppError("file_not_found");
    return blob;
  };

  const subscribeToMessage = (message, listener) => {
    const handleMessage = ({ data }) => data === message && listener();
    tabChannel.addEventListener("message", handleMessage);
    return () => tabChannel.removeEventListener("message", handleMessage);
  };

  const clearStores = async () => {
    isCleared = true;
    tabChannel.close();
    imageCache.close();
    await Promise.all([clear(store), imageCache.clearImages()]);
  };
  // Each tab clears again, because it can have written since the first tab did.
  subscribeToMessage("cleared", clearStores);

  return {
    readDocument: (name) => get(["document", name], store),
    writeDocument: async (name, value) => set(["document", name], value, getWritableStore()),
    deleteDocument: (name) => del(["document", name], store),
    listDocumentNames: () => listKeys("document"),

    /** Stores `getNewValue(storedValue)` in one transaction, and resolves to it. */
    async updateDocument(name, getNewValue) {
      let newValue;
      await update(
        ["document", name],
        (storedValue) => (newValue = getNewValue(storedValue)),
        getWritableStore(),
      );
      tabChannel.postMessage(`updated:${name}`);
      return newValue;
    },

    /** Calls `listener` after another tab's `updateDocument(name)`. */
    subscribeToDocument: (name, listener) => subscribeToMessage(`updated:${name}`, listener),

    /** Runs `task` while no other tab holds the lock `name`. */
    runWithLock: (name, task) => navigator.locks.request(`${databaseName}:${name}`, task),

    /** Resolves to the size of the copy in bytes. */
    async saveFile(id, sourceUri) {
      const blob = await (await fetch(sourceUri)).blob();
      await set(["file", id], blob, getWritableStore());
      return blob.size;
    },

    async openFile(id) {
      const uri = URL.createObjectURL(await readBlob(id));
      return { uri, release: () => URL.revokeObjectURL(uri) };
    },

    getFormPart: ({ id }) => readBlob(id),
    deleteFile: (id) => del(["file", id], store),
    listFileIds: () => listKeys("file"),
    openImage: imageCache.openImage,
    clearImages: imageCache.clearImages,

    /** Deletes everything. Later writes reject, in every tab. */
    async clear() {
      if (isCleared) return;
      tabChannel.postMessage("cleared");
      await clearStores();
    },
  };
};
