import { File, Paths } from "./fileSystem.js";

// A fake of expo-image-manipulator. An image file holds its size as text, such as "4000x3000".

export const SaveFormat = { JPEG: "jpeg" };
/** The contexts and images that hold native memory. */
export const unreleasedObjects = new Set();

const createSharedObject = (members) => {
  const object = { ...members, release: () => unreleasedObjects.delete(object) };
  unreleasedObjects.add(object);
  return object;
};

const createImage = (width, height) =>
  createSharedObject({
    width,
    height,
    async saveAsync({ format, base64 }) {
      if (!unreleasedObjects.has(this)) throw new Error("The shared object was already released");
      const file = new File(Paths.cache, "ImageManipulator", `manipulated.${format}`);
      file.parentDirectory.create({ idempotent: true });
      file.write(`${width}x${height}`);
      return { uri: file.uri, width, height, base64: base64 ? await file.base64() : null };
    },
  });

const readSize = (source) => {
  if (typeof source !== "string") return source;
  const [width, height] = new File(source).textSync().split("x").map(Number);
  if (!height) throw new Error(`Could not load the image: ${source}`);
  return { width, height };
};

const createContext = (source) => {
  let targetSize = {};
  return createSharedObject({
    resize(size) {
      targetSize = size;
      return this;
    },
    async renderAsync() {
      const { width, height } = readSize(source);
      const scale = targetSize.width / width || targetSize.height / height || 1;
      return createImage(width * scale, height * scale);
    },
  });
};

export const ImageManipulator = { manipulate: createContext };
