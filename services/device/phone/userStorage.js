import { Directory, File, Paths } from "expo-file-system";
import { Image } from "expo-image";
import { clearDownloads } from "./downloads.js";

/**
 * One user's JSON documents and files. They are files, because AsyncStorage holds only 6 MB on
 * Android, and are addressed by name, because the iOS container path changes on update.
 */
export const createUserStorage = (userId) => {
  const rootDirectory = new Directory(Paths.document, "users", userId);
  const filesDirectory = new Directory(rootDirectory, "files");
  const ensureDirectories = () => filesDirectory.create({ intermediates: true, idempotent: true });
  const getDocumentFile = (name) => new File(rootDirectory, `${name}.json`);
  const getFile = (id) => new File(filesDirectory, id);

  return {
    async readDocument(name) {
      const file = getDocumentFile(name);
      return file.exists ? JSON.parse(await file.text()) : undefined;
    },

    async writeDocument(name, value) {
      ensureDirectories();
      // A crash during the write must not truncate the previous version.
      const temporaryFile = new File(rootDirectory, `${name}.tmp`);
      temporaryFile.write(JSON.stringify(value));
      temporaryFile.moveSync(getDocumentFile(name), { overwrite: true });
    },

    async deleteDocument(name) {
      if (getDocumentFile(name).exists) getDocumentFile(name).delete();
    },

    /** Resolves to the size of the copy in bytes. */
    async saveFile(id, sourceUri) {
      ensureDirectories();
      await new File(sourceUri).copy(getFile(id));
      return getFile(id).size;
    },

    openFile: async (id) => ({ uri: getFile(id).uri }),

    getFormPart: async ({ id, name, mime }) => ({ uri: getFile(id).uri, name, type: mime }),

    async deleteFile(id) {
      if (getFile(id).exists) getFile(id).delete();
    },

    async clear() {
      if (rootDirectory.exists) rootDirectory.delete();
      clearDownloads();
      await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
    },
  };
};
