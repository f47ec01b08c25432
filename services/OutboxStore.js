import { createEmitter } from "./emitter.js";
import { createTaskQueue } from "./taskQueue.js";

const DOCUMENT_NAME = "outbox";
const FORMAT_VERSION = 1;

/** Throws for an unknown version, so that items stored by a newer release are never overwritten. */
const parseItems = (stored) => {
  if (stored && stored.version !== FORMAT_VERSION) {
    throw new Error(`Outbox format version is ${stored.version}, expected ${FORMAT_VERSION}`);
  }
  return stored?.items ?? [];
};

/**
 * The outbox's list of items. Browser tabs share the stored document, so every change is an atomic
 * update of that document and never a write of this instance's copy.
 */
export const createOutboxStore = (storage) => {
  let storedItems = [];
  let items = [];
  const transientFieldsById = new Map();
  const emitter = createEmitter();
  const enqueueTask = createTaskQueue();

  const publishItems = () => {
    items = storedItems.map((item) => ({ ...item, ...transientFieldsById.get(item.id) }));
    emitter.notifyListeners();
  };

  /** Publishes the document that `operation` resolves to. Operations run one at a time. */
  const runOperation = (operation) =>
    enqueueTask(async () => {
      storedItems = parseItems(await operation());
      publishItems();
    });

  const updateItems = (update) =>
    runOperation(() =>
      storage.updateDocument(DOCUMENT_NAME, (stored) => ({
        version: FORMAT_VERSION,
        items: update(parseItems(stored)),
      })),
    );

  /** Sets fields in memory only. */
  const setTransientFields = (id, fields) => {
    transientFieldsById.set(id, { ...transientFieldsById.get(id), ...fields });
    publishItems();
  };

  /** Rereads the document. After a failed read the current list stays in use. */
  const reloadItems = () => runOperation(() => storage.readDocument(DOCUMENT_NAME)).catch(() => {});

  return {
    getItems: () => items,
    setTransientFields,
    reloadItems,
    followOtherTabs: () => storage.subscribeToDocument(DOCUMENT_NAME, reloadItems),

    subscribe: emitter.subscribe,

    /** Appends `item`, replacing any item with its id. */
    putItem(item) {
      transientFieldsById.delete(item.id);
      return updateItems((list) => [...list.filter(({ id }) => id !== item.id), item]);
    },

    /** Never rejects: a full device must still be able to send, so `fields` then stay in memory. */
    patchItem: (id, fields) =>
      updateItems((list) =>
        list.map((item) => (item.id === id ? { ...item, ...fields } : item)),
      ).catch(() => setTransientFields(id, fields)),

    async removeItem(id) {
      await updateItems((list) => list.filter((item) => item.id !== id));
      transientFieldsById.delete(id);
    },
  };
};
