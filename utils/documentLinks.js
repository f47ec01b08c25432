import { appendQuery } from "./queryString.js";

/** The link to the PDF viewer. With `shouldKeep` the viewer keeps a copy for offline reading. */
export const buildDocumentLink = (fileKey, name, { shouldKeep = false } = {}) =>
  appendQuery(`/documents/${fileKey}`, { name, keep: shouldKeep ? true : undefined });
