import { getFileKind } from "../../rules/files.js";
import { ApiError } from "../http/errors.js";
import { findFile, insertAttachment, listFileOwners } from "./store.js";

/**
 * Attaches files that `actor` uploaded. An area's `fileOwners` must declare `ownerType`.
 * `kind`, "image" or "pdf", restricts the file type.
 */
export const attachFiles = (db, actor, { ownerType, ownerId, fileKeys, kind }) => {
  for (const fileKey of fileKeys) {
    const file = findFile(db, fileKey);
    if (file?.uploaderId !== actor.id) throw new ApiError(404, "file_not_found");
    if (kind && getFileKind(file.mime) !== kind) throw new ApiError(415, `${kind}_required`);
    insertAttachment(db, { ownerType, ownerId, fileKey });
  }
};

const canReadOwner = ({ db, areas }, actor, { ownerType, ownerId }) =>
  areas.some((area) => area.fileOwners?.[ownerType]?.(db, actor, ownerId));

/** Returns the file if `actor` uploaded it or may read a record that it is attached to. */
export const getReadableFile = (context, actor, fileKey) => {
  const file = findFile(context.db, fileKey);
  const isReadable =
    file?.uploaderId === actor.id ||
    listFileOwners(context.db, fileKey).some((owner) => canReadOwner(context, actor, owner));
  if (!isReadable) throw new ApiError(404, "not_found");
  return file;
};
