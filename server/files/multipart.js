import { rm } from "node:fs/promises";
import { promisify } from "node:util";
import multer from "multer";
import { BYTES_PER_MEGABYTE, MAX_POSTER_LENGTH } from "../../rules/files.js";
import { REQUIRED } from "../../rules/validation.js";
import { ApiError, createFieldError } from "../http/errors.js";

const convertUploadError = (error, maxBytes) => {
  if (error.code === "LIMIT_FILE_SIZE") {
    return new ApiError(413, "file_too_large", { values: { max: maxBytes / BYTES_PER_MEGABYTE } });
  }
  // A failed system call is the server's fault. Any other error is a malformed multipart body.
  return error.syscall ? error : new ApiError(400, "malformed");
};

/**
 * Streams the multipart field `file` to a temporary file and resolves to the result of
 * `processFile({path, originalname, size}, textFields)`. The temporary file is then removed.
 */
export const receiveFile = async ({ fileStore }, { request, response }, maxBytes, processFile) => {
  const parseMultipart = multer({
    storage: multer.diskStorage({ destination: fileStore.temporaryDirectory }),
    defParamCharset: "utf8",
    limits: { fileSize: maxBytes, files: 1, fields: 10, fieldSize: MAX_POSTER_LENGTH + 1 },
  }).single("file");

  try {
    await promisify(parseMultipart)(request, response);
  } catch (error) {
    throw convertUploadError(error, maxBytes);
  }
  if (!request.file) throw createFieldError("file", REQUIRED);

  try {
    return await processFile(request.file, { ...request.body });
  } finally {
    await rm(request.file.path, { force: true });
  }
};
