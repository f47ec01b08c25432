import { Directory, File, Paths } from "expo-file-system";
import { Image } from "expo-image";
import { AppError } from "../../../utils/errors.js";
import { DOWNLOADS_DIRECTORY_NAME } from "./downloads.js";

// The pickers and the image manipulator keep a copy of every file that they return.
const CACHE_DIRECTORY_NAMES = [
  DOWNLOADS_DIRECTORY_NAME,
  "DocumentPicker",
  "ImageManipulator",
  "ImagePicker",
];

const deleteIfPresent = (entry) => {
  if (entry.exists) entry.delete();
};

const listNames = (directory) =>
  directory.exists ? directory.list().map((entry) => entry.name) : [];

const clearImages = () => Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);

/**
 * One user's JSON documents and files. They are files, because AsyncStorage holds only 6 MB on
 * Android, and are addressed by name, because the iOS container path changes on update.
 */
export const createUserStorage = (userId) => {
  const rootDirectory = new Directory(Paths.document, "users", userId);
  const filesDirectory = new Directory(rootDirectory, "files");
  const getDocumentFile = (name) => new File(rootDirectory, `${name}.json`);
  const getReplacementFile = (name) => new File(rootDirectory, `${name}.new`);
  const getFile = (id) => new File(filesDirectory, id);
  let isCleared = false;

  const prepareWrite = () => {
    if (isCleared) throw new Error(`The storage of user ${userId} was cleared`);
    filesDirectory.create({ intermediates: true, idempotent: true });
  };

  const listVersions = (name) =>
    [getReplacementFile(name), getDocumentFile(name)].filter((file) => file.exists);

  const readDocumentSync = (name) => {
    const [newestFile] = listVersions(name);
    return newestFile && JSON.parse(newestFile.textSync());
  };

  /**
   * An overwriting move deletes its destination first, so it is not atomic. With two moves, a crash
   * at any point leaves a complete `.new` or `.json` file.
   */
  const writeDocumentSync = (name, value) => {
    prepareWrite();
    const temporaryFile = new File(rootDirectory, `${name}.tmp`);
    temporaryFile.write(JSON.stringify(value));
    temporaryFile.moveSync(getReplacementFile(name), { overwrite: true });
    getReplacementFile(name).moveSync(getDocumentFile(name), { overwrite: true });
  };

  return {
    readDocument: async (name) => readDocumentSync(name),
    writeDocument: async (name, value) => writeDocumentSync(name, value),
    deleteDocument: async (name) => listVersions(name).forEach((file) => file.delete()),

    listDocumentNames: async () =>
      listNames(rootDirectory).flatMap((name) => name.match(/^(.+)\.(?:json|new)$/)?.[1] ?? []),

    /** Stores `getNewValue(storedValue)` with no other write in between, and resolves to it. */
    async updateDocument(name, getNewValue) {
      const newValue = getNewValue(readDocumentSync(name));
      writeDocumentSync(name, newValue);
      return newValue;
    },

    // A phone runs one instance of the app, so there is no other writer to follow or lock out.
    subscribeToDocument: () => () => {},
    runWithLock: (_name, task) => task(),

    /** Resolves to the size of the copy in bytes. */
    async saveFile(id, sourceUri) {
      prepareWrite();
      await new File(sourceUri).copy(getFile(id));
      return getFile(id).size;
    },

    openFile: async (id) => ({ uri: getFile(id).uri }),

    listFileIds: async () => listNames(filesDirectory),

    async getFormPart({ id, name, mime }) {
      // Uploading a missing file would look like a network failure, and be retried forever.
      if (!getFile(id).exists) throw new AppError("file_not_found");
      return { uri: getFile(id).uri, name, type: mime };
    },

    deleteFile: async (id) => deleteIfPresent(getFile(id)),

    clearImages,

    /** Deletes everything. Later writes reject. */
    async clear() {
      isCleared = true;
      deleteIfPresent(rootDirectory);
      for (const name of CACHE_DIRECTORY_NAMES) deleteIfPresent(new Directory(Paths.cache, name));
      await clearImages();
    },
  };
};
