import { assertInReach, canReadRecord } from "../access/reach.js";
import { createId } from "../db/ids.js";
import { attachFiles } from "../files/attachments.js";
import { deleteAttachments } from "../files/store.js";
import { PROJECT_REACH } from "../projects/projectStore.js";
import { publishRecord } from "../realtime/publish.js";
import {
  deleteManual,
  findManual,
  insertManual,
  MANUAL_REACH,
  updateManualTitle,
} from "./store.js";

const publishManual = (context, event, id) => {
  const manual = findManual(context.db, id);
  publishRecord(context, MANUAL_REACH, event, manual);
  return manual;
};

export const canReadManual = (db, actor, id) => canReadRecord(db, actor, MANUAL_REACH, id);

export const createManual = (context, actor, input) => {
  const { db, clock } = context;
  assertInReach(db, actor, PROJECT_REACH, input.projectId);
  const id = createId();
  attachFiles(db, actor, {
    ownerType: "manual",
    ownerId: id,
    fileKeys: [input.fileKey],
    kind: "pdf",
  });
  insertManual(db, { ...input, id, uploadedAt: clock.now() });
  return publishManual(context, "manual.updated", id);
};

export const renameManual = (context, actor, id, title) => {
  assertInReach(context.db, actor, MANUAL_REACH, id);
  updateManualTitle(context.db, id, title);
  return publishManual(context, "manual.updated", id);
};

export const removeManual = (context, actor, id) => {
  const { db } = context;
  assertInReach(db, actor, MANUAL_REACH, id);
  publishManual(context, "manual.deleted", id);
  deleteAttachments(db, "manual", id);
  deleteManual(db, id);
};
