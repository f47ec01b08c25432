import { ZipFile } from "yazl";

/** Yields a ZIP archive of `entries`, `{path, openStream()}`, with one stream open at a time. */
export async function* generateZip(entries) {
  const zip = new ZipFile();
  let currentStream;
  for (const { path, openStream } of entries) {
    zip.addReadStreamLazy(path, { compress: false }, (callback) => {
      currentStream = openStream().on("error", (error) => zip.outputStream.destroy(error));
      callback(null, currentStream);
    });
  }
  zip.end();
  try {
    yield* zip.outputStream;
  } finally {
    // A cancelled download would otherwise leave its file open.
    currentStream?.destroy();
  }
}
