import { createId } from "../db/ids.js";

export const insertFile = (db, file) =>
  db.run(
    `INSERT INTO files (fileKey, uploaderId, name, mime, bytes, durationSeconds, createdAt)
     VALUES (@fileKey, @uploaderId, @name, @mime, @bytes, @durationSeconds, @createdAt)`,
    file,
  );

export const findFile = (db, fileKey) =>
  db.getRow("SELECT * FROM files WHERE fileKey = @fileKey", { fileKey });

export const insertAttachment = (db, attachment) =>
  db.run(
    `INSERT INTO attachments (id, ownerType, ownerId, fileKey)
     VALUES (@id, @ownerType, @ownerId, @fileKey)`,
    { ...attachment, id: createId() },
  );

export const deleteAttachments = (db, ownerType, ownerId) =>
  db.run("DELETE FROM attachments WHERE ownerId = @ownerId AND ownerType = @ownerType", {
    ownerType,
    ownerId,
  });

export const listFileOwners = (db, fileKey) =>
  db.getRows("SELECT ownerType, ownerId FROM attachments WHERE fileKey = @fileKey", { fileKey });

export const listAttachments = (db, ownerType, ownerId) =>
  db.getRows(
    `SELECT a.id, a.ownerType, a.ownerId, f.fileKey, f.name, f.mime, f.bytes, f.durationSeconds
     FROM attachments a JOIN files f ON f.fileKey = a.fileKey
     WHERE a.ownerId = @ownerId AND a.ownerType = @ownerType ORDER BY a.seq`,
    { ownerType, ownerId },
  );

export const listAllFiles = (db) => db.getRows("SELECT fileKey, mime, durationSeconds FROM files");

const IS_UNATTACHED_SQL =
  "NOT EXISTS (SELECT 1 FROM attachments a WHERE a.fileKey = files.fileKey)";

/** Returns those of `fileKeys` that have no row. */
export const listUnrecordedKeys = (db, fileKeys) =>
  db.getValues(
    `SELECT value FROM json_each(@fileKeys)
     WHERE NOT EXISTS (SELECT 1 FROM files WHERE fileKey = value)`,
    { fileKeys: JSON.stringify(fileKeys) },
  );

export const listUnattachedKeys = (db, fileKeys, createdBefore) =>
  db.getValues(
    `SELECT fileKey FROM json_each(@fileKeys) CROSS JOIN files ON fileKey = value
     WHERE ${IS_UNATTACHED_SQL} AND createdAt < @createdBefore`,
    { fileKeys: JSON.stringify(fileKeys), createdBefore },
  );

/** Has no effect if the file was attached after it was listed. */
export const deleteUnattachedFile = (db, fileKey) =>
  db.run(`DELETE FROM files WHERE fileKey = @fileKey AND ${IS_UNATTACHED_SQL}`, { fileKey });
