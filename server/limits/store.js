/** Returns the `{fileCount, byteCount}` that a user uploaded after the instant `since`. */
export const getUploadUsage = (db, uploaderId, since) =>
  db.getRow(
    `SELECT count(*) AS fileCount, total(bytes) AS byteCount FROM files
     WHERE uploaderId = @uploaderId AND createdAt > @since`,
    { uploaderId, since },
  );
