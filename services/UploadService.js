/** Uploads a local file, `{id, name, mime, videoPreview?}`, and resolves to its file key. */
export const uploadLocalFile = async ({ api, storage }, file, onProgress) => {
  const filePart = await storage.getFormPart(file);
  const { fileKey } = await api.postFile("/files", filePart, {
    fields: { name: file.name, ...file.videoPreview },
    onProgress,
  });
  return fileKey;
};
