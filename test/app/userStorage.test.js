import { createUserStorage } from "../../services/device/phone/userStorage.js";
import { File, fileContents, Paths } from "./fakes/fileSystem.js";

const LOCAL_FILE = { id: "file-1", name: "wall.jpg", mime: "image/jpeg" };
let storage;

const createCachedFile = (directoryName) => {
  const file = new File(Paths.cache, directoryName, "wall.jpg");
  file.parentDirectory.create();
  file.write("bytes");
  return file;
};

beforeEach(() => {
  storage = createUserStorage("user");
});

test("a crash between a move's delete and its rename does not lose the document", async () => {
  await storage.writeDocument("outbox", "first");
  const { moveSync } = File.prototype;
  const moveSpy = jest.spyOn(File.prototype, "moveSync").mockImplementation(function (destination) {
    if (!destination.exists) return moveSync.call(this, destination);
    destination.delete();
    throw new Error("Process killed");
  });
  await expect(storage.writeDocument("outbox", "second")).rejects.toThrow("Process killed");
  moveSpy.mockRestore();
  expect(await storage.readDocument("outbox")).toBe("second");
});

test("a stored file's form part has the fields that React Native uploads", async () => {
  await storage.saveFile(LOCAL_FILE.id, createCachedFile("ImagePicker").uri);
  expect(await storage.getFormPart(LOCAL_FILE)).toEqual({
    uri: "file:///document/users/user/files/file-1",
    name: "wall.jpg",
    type: "image/jpeg",
  });
});

test("a missing file has no form part", async () => {
  await expect(storage.getFormPart(LOCAL_FILE)).rejects.toThrow("file_not_found");
});

test.each(["downloads", "DocumentPicker", "ImageManipulator", "ImagePicker"])(
  "clearing deletes a stored file and its original in %s",
  async (directoryName) => {
    await storage.saveFile(LOCAL_FILE.id, createCachedFile(directoryName).uri);
    await storage.clear();
    expect([...fileContents.keys()]).toEqual([]);
  },
);

test("a write after clearing rejects", async () => {
  await storage.clear();
  await expect(storage.writeDocument("outbox", [])).rejects.toThrow("was cleared");
});
