import { createEmitter } from "./emitter.js";
import { createTaskQueue } from "./taskQueue.js";

const DOCUMENT_PREFIX = "draft-";

/** One draft, stored as `{version, value}`. A `value` of null means that there is no draft. */
const createDraftStore = (storage, documentName, version) => {
  let state = { isLoaded: false, value: null, hasWriteFailed: false };
  const emitter = createEmitter();
  const enqueueTask = createTaskQueue();

  const updateState = (fields) => {
    state = { ...state, ...fields };
    emitter.notifyListeners();
  };

  const writeValue = async (value) => {
    let hasWriteFailed = false;
    try {
      if (value === null) await storage.deleteDocument(documentName);
      else await storage.writeDocument(documentName, { version, value });
    } catch {
      hasWriteFailed = true;
    }
    if (hasWriteFailed !== state.hasWriteFailed) updateState({ hasWriteFailed });
  };

  return {
    getState: () => state,

    subscribe: emitter.subscribe,

    async loadValue() {
      if (state.isLoaded) return;
      const stored = await storage.readDocument(documentName).catch(() => undefined);
      // A value saved during the read is newer than the stored one.
      if (state.isLoaded) return;
      updateState({ isLoaded: true, value: stored?.version === version ? stored.value : null });
    },

    saveValue(value) {
      updateState({ isLoaded: true, value });
      return enqueueTask(() => writeValue(state.value));
    },
  };
};

/** One user's drafts. Components that ask for the same `name` share one store. */
export const createDrafts = (storage) => {
  const stores = new Map();
  return {
    getStore(name, version) {
      // The name can contain an id from a link, and becomes a file name on a phone.
      const documentName = DOCUMENT_PREFIX + name.replace(/[^\w-]/g, "_");
      if (!stores.has(documentName)) {
        stores.set(documentName, createDraftStore(storage, documentName, version));
      }
      return stores.get(documentName);
    },
  };
};
