import { assertInReach, canReadRecord } from "../access/reach.js";
import { createId } from "../db/ids.js";
import { attachFiles } from "../files/attachments.js";
import { deleteAttachments } from "../files/store.js";
import { ApiError } from "../http/errors.js";
import { getPhase, publishPhase } from "./phases.js";
import {
  deletePhasePhoto,
  findPhotoPhaseId,
  insertPhasePhoto,
  PHASE_REACH,
  updatePhotoCaption,
} from "./phaseStore.js";

const assertPhotoInReach = (db, actor, phaseId, photoId) => {
  assertInReach(db, actor, PHASE_REACH, phaseId);
  if (findPhotoPhaseId(db, photoId) !== phaseId) throw new ApiError(404, "not_found");
};

export const canReadPhasePhoto = (db, actor, photoId) =>
  canReadRecord(db, actor, PHASE_REACH, findPhotoPhaseId(db, photoId));

/** Adding the same file again has no effect, so a request can be retried. */
export const addPhasePhoto = (context, actor, phaseId, { fileKey, caption }) => {
  const { db, clock } = context;
  const phase = getPhase(db, actor, phaseId);
  if (phase.photos.some((photo) => photo.fileKey === fileKey)) return phase;

  const id = createId();
  attachFiles(db, actor, {
    ownerType: "phasePhoto",
    ownerId: id,
    fileKeys: [fileKey],
    kind: "image",
  });
  insertPhasePhoto(db, { id, phaseId, fileKey, caption: caption ?? "", takenAt: clock.now() });
  return publishPhase(context, phaseId);
};

export const editPhotoCaption = (context, actor, { phaseId, photoId }, caption) => {
  assertPhotoInReach(context.db, actor, phaseId, photoId);
  updatePhotoCaption(context.db, photoId, caption ?? "");
  return publishPhase(context, phaseId);
};

export const removePhasePhoto = (context, actor, { phaseId, photoId }) => {
  const { db } = context;
  assertPhotoInReach(db, actor, phaseId, photoId);
  deleteAttachments(db, "phasePhoto", photoId);
  deletePhasePhoto(db, photoId);
  return publishPhase(context, phaseId);
};
