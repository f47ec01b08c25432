import { pipeline } from "node:stream/promises";

/** Sends the async iterable `chunks` as an attachment, at the pace at which the client reads. */
export const streamDownload = async (response, filename, chunks) => {
  response.attachment(filename);
  try {
    await pipeline(chunks, response);
  } catch (error) {
    // A client that cancels its download is not a server failure.
    if (error.code !== "ERR_STREAM_PREMATURE_CLOSE") throw error;
  }
};
