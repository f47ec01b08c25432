import { rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { MINUTE_MS } from "../../rules/time.js";
import { listTiedUserIds } from "../access/reach.js";
import { findUser } from "../admin/userStore.js";
import { findCase } from "../cases/store.js";
import { createId } from "../db/ids.js";
import { insertAttachment, listAttachments } from "../files/store.js";
import { saveUpload } from "../files/uploads.js";
import { getTranslator } from "../i18n.js";
import { sendNotification } from "../notifications/send.js";
import { listPhotoPaths } from "../pdf/photos.js";
import { findProject } from "../projects/projectStore.js";
import { publishRecord } from "../realtime/publish.js";
import {
  findHandover,
  findHandoverContent,
  HANDOVER_REACH,
  listIdsWithoutCertificate,
  listStoredDefects,
  updateCertificateKey,
} from "./store.js";

const RENDERER_URL = new URL("./certificatePdf.js", import.meta.url);

const listDefectAttachments = (db, { caseId, commentId }) =>
  commentId ? listAttachments(db, "event", commentId) : listAttachments(db, "case", caseId);

const buildCertificateInput = ({ db, fileStore }, id) => {
  const handover = { ...findHandover(db, id), ...findHandoverContent(db, id) };
  return {
    handover,
    project: findProject(db, handover.projectId),
    language: findUser(db, handover.clientId).language ?? findUser(db, handover.authorId).language,
    defects: listStoredDefects(db, id).map((defect) => {
      const { number, dueAt } = findCase(db, defect.caseId);
      const photoPaths = listPhotoPaths(fileStore, listDefectAttachments(db, defect));
      return { ...defect, number, dueAt, photoPaths };
    }),
  };
};

/** Renders the PDF in a worker thread, and resolves to the stored file. */
const createCertificateFile = async (context, id) => {
  const input = buildCertificateInput(context, id);
  const { authorId, unitCode } = input.handover;
  const name = getTranslator(input.language)("certificate.fileName", { unitCode });
  const bytes = await context.workers.runTask(RENDERER_URL, "renderCertificate", input);
  const upload = {
    path: path.join(context.fileStore.temporaryDirectory, createId()),
    size: bytes.length,
  };
  try {
    await writeFile(upload.path, bytes);
    return await saveUpload(context, { id: authorId }, upload, name);
  } finally {
    await rm(upload.path, { force: true });
  }
};

const notifyHandoverCompleted = (context, handover) =>
  sendNotification(context, {
    event: "handover.completed",
    actorId: handover.authorId,
    tiedUserIds: listTiedUserIds(context.db, HANDOVER_REACH, handover.id),
    link: `/handovers/${handover.id}`,
    attachments: [handover.certificate],
    composeText: (t) => ({
      title: t(`notices.handoverOutcomes.${handover.outcome}`, { unitCode: handover.unitCode }),
      body: t("notices.handoverDefects", { count: handover.defectCount }),
    }),
  });

const issueCertificate = async (context, id) => {
  const { db } = context;
  const { fileKey } = await createCertificateFile(context, id);
  await db.write(() => {
    updateCertificateKey(db, id, fileKey);
    insertAttachment(db, { ownerType: "handover", ownerId: id, fileKey });
    const handover = findHandover(db, id);
    publishRecord(context, HANDOVER_REACH, "handover.updated", handover);
    notifyHandoverCompleted(context, handover);
  });
};

/**
 * Issues every missing certificate. The queue is the set of rows without a `certificateKey`, so a
 * crash or a failed render is retried, and the notification commits once, together with the key.
 */
export const certificateJob = {
  name: "handoverCertificates",
  intervalMs: MINUTE_MS,
  async run(context, signal) {
    for (const handoverId of listIdsWithoutCertificate(context.db)) {
      if (signal.aborted) return;
      try {
        await issueCertificate(context, handoverId);
      } catch (error) {
        context.logger.error({ err: error, handoverId }, "Certificate rendering failed");
      }
    }
  },
};
