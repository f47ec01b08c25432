import { File, Paths } from "./fileSystem.js";

// A fake of expo-image-manipulator. An image file holds its size as text, such as "4000x3000".

export const SaveFormat = { JPEG: "jpeg" };

const createImage = (width, height) => ({
  width,
  height,
  async saveAsync({ format }) {
    const file = new File(Paths.cache, `manipulated.${format}`);
    file.write(`${width}x${height}`);
    return { uri: file.uri };
  },
});

const createContext = (uri, targetSize = {}) => ({
  resize: (size) => createContext(uri, size),
  async renderAsync() {
    const [width, height] = new File(uri).textSync().split("x").map(Number);
    if (!height) throw new Error(`Could not load the image: ${uri}`);
    const scale = targetSize.width / width || targetSize.height / height || 1;
    return createImage(width * scale, height * scale);
  },
});

export const ImageManipulator = { manipulate: (uri) => createContext(uri) };
