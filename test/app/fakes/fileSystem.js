import { Buffer } from "node:buffer";
import { Platform } from "react-native";

// An in-memory expo-file-system that throws where the native module does.

export const Paths = { document: "file:///document", cache: "file:///cache" };
export const fileContents = new Map();
const directoryUris = new Set();

export const resetFileSystem = () => {
  fileContents.clear();
  directoryUris.clear();
  for (const uri of Object.values(Paths)) directoryUris.add(uri);
};

const joinUri = (parts) => parts.map((part) => part.uri ?? part).join("/");
const getParentUri = (uri) => uri.slice(0, uri.lastIndexOf("/"));

const assertExists = (entry) => {
  if (!entry.exists) throw new Error(`${entry.uri} does not exist`);
};

class Entry {
  constructor(...parts) {
    this.uri = joinUri(parts);
  }
  get name() {
    return this.uri.split("/").pop();
  }
  get parentDirectory() {
    return new Directory(getParentUri(this.uri));
  }
}

export class Directory extends Entry {
  get exists() {
    return directoryUris.has(this.uri);
  }
  create({ intermediates, idempotent } = {}) {
    if (this.exists && !idempotent) throw new Error(`${this.uri} already exists`);
    if (this.exists) return;
    if (intermediates) this.parentDirectory.create({ intermediates, idempotent: true });
    assertExists(this.parentDirectory);
    directoryUris.add(this.uri);
  }
  list() {
    assertExists(this);
    const isChild = (uri) => getParentUri(uri) === this.uri;
    return [
      ...[...directoryUris].filter(isChild).map((uri) => new Directory(uri)),
      ...[...fileContents.keys()].filter(isChild).map((uri) => new File(uri)),
    ];
  }
  delete() {
    for (const entry of this.list()) entry.delete();
    directoryUris.delete(this.uri);
  }
}

export class File extends Entry {
  static downloadFileAsync = jest.fn();

  get exists() {
    if (Platform.OS === "android" && /[[\]|]/.test(this.uri)) {
      throw new Error(`Illegal character in path: ${this.uri}`);
    }
    return fileContents.has(this.uri);
  }
  get size() {
    return fileContents.get(this.uri)?.length ?? 0;
  }
  bytesSync() {
    assertExists(this);
    return fileContents.get(this.uri);
  }
  textSync() {
    return this.bytesSync().toString();
  }
  async text() {
    return this.textSync();
  }
  async base64() {
    return this.bytesSync().toString("base64");
  }
  write(content) {
    assertExists(this.parentDirectory);
    fileContents.set(this.uri, Buffer.from(content));
  }
  copySync(destination, { overwrite } = {}) {
    if (destination.exists && !overwrite) throw new Error(`${destination.uri} already exists`);
    destination.write(this.bytesSync());
  }
  async copy(destination, options) {
    this.copySync(destination, options);
  }
  moveSync(destination, options) {
    this.copySync(destination, options);
    this.delete();
    this.uri = destination.uri;
  }
  delete() {
    assertExists(this);
    fileContents.delete(this.uri);
  }
}
