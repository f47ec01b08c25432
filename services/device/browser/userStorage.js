import { clear, createStore, del, get, set } from "idb-keyval";

/** One user's JSON documents and files, in an IndexedDB database of their own. */
export const createUserStorage = (userId) => {
  const store = createStore(`lintel-${userId}`, "entries");
  const readBlob = (id) => get(["file", id], store);

  return {
    readDocument: (name) => get(["document", name], store),
    writeDocument: (name, value) => set(["document", name], value, store),
    deleteDocument: (name) => del(["document", name], store),

    /** Resolves to the size of the copy in bytes. */
    async saveFile(id, sourceUri) {
      const blob = await (await fetch(sourceUri)).blob();
      await set(["file", id], blob, store);
      return blob.size;
    },

    async openFile(id) {
      const uri = URL.createObjectURL(await readBlob(id));
      return { uri, release: () => URL.revokeObjectURL(uri) };
    },

    getFormPart: ({ id }) => readBlob(id),
    deleteFile: (id) => del(["file", id], store),
    clear: () => clear(store),
  };
};
