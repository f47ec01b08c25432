/** The link to the PDF viewer. With `shouldKeep` the viewer keeps a copy for offline reading. */
export const buildDocumentLink = (fileKey, name, { shouldKeep = false } = {}) =>
  `/documents/${fileKey}?name=${encodeURIComponent(name)}${shouldKeep ? "&keep=true" : ""}`;
