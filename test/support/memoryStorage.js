import { EventEmitter } from "node:events";
import { AppError } from "../../utils/errors.js";

/** A user storage in memory. Set `isFull` to make every write of a document fail. */
export const createMemoryStorage = () => {
  const documents = new Map();
  const files = new Map();
  const locks = new Map();
  const updates = new EventEmitter();

  const readJson = (name) => (documents.has(name) ? JSON.parse(documents.get(name)) : undefined);
  const writeJson = (name, value) => {
    if (storage.isFull) throw new Error("Quota exceeded");
    documents.set(name, JSON.stringify(value));
  };

  const storage = {
    isFull: false,
    documents,
    files,
    readDocument: async (name) => readJson(name),
    writeDocument: async (name, value) => writeJson(name, value),
    deleteDocument: async (name) => documents.delete(name),
    listDocumentNames: async () => [...documents.keys()],
    listFileIds: async () => [...files.keys()],
    deleteFile: async (id) => files.delete(id),

    async updateDocument(name, getNewValue) {
      writeJson(name, getNewValue(readJson(name)));
      updates.emit(name);
      return readJson(name);
    },

    subscribeToDocument(name, listener) {
      updates.on(name, listener);
      return () => updates.off(name, listener);
    },

    runWithLock(name, task) {
      locks.set(name, Promise.resolve(locks.get(name)).then(task));
      return locks.get(name);
    },

    async getFormPart({ id }) {
      if (!files.has(id)) throw new AppError("file_not_found");
      return files.get(id);
    },
  };
  return storage;
};
