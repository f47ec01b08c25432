import { listReaderIds, listTiedUserIds } from "../access/reach.js";
import { listActiveAdministratorIds } from "../admin/userStore.js";
import { sendNotification } from "../notifications/send.js";
import { publishToUsers } from "../realtime/publish.js";
import { CASE_REACH, findCase } from "./store.js";

const getAudiencePermission = (isInternal) => (isInternal ? "case.manage" : CASE_REACH.permission);

/** Sends the current state of the case to its readers, and returns it. */
export const publishCase = (context, id, { isInternal = false } = {}) => {
  const caseRecord = findCase(context.db, id);
  const readerIds = listReaderIds(context.db, CASE_REACH, id, getAudiencePermission(isInternal));
  publishToUsers(context, readerIds, "case.updated", caseRecord);
  return caseRecord;
};

const listCaseUserIds = (db, id, isInternal) =>
  listTiedUserIds(db, CASE_REACH, id, { permission: getAudiencePermission(isInternal) });

export const sendCaseNotification = (context, actor, caseRecord, options) => {
  const { event, composeText, isInternal = false, extraUserIds = [] } = options;
  sendNotification(context, {
    event,
    actorId: actor.id,
    tiedUserIds: [...listCaseUserIds(context.db, caseRecord.id, isInternal), ...extraUserIds],
    link: `/cases/${caseRecord.id}`,
    composeText,
  });
};

export const notifyCaseCreated = (context, actor, caseRecord) => {
  const { number, unitCode, title } = caseRecord;
  const hasStaff = listCaseUserIds(context.db, caseRecord.id, true).length > 0;
  sendCaseNotification(context, actor, caseRecord, {
    event: "case.created",
    extraUserIds: hasStaff ? [] : listActiveAdministratorIds(context.db),
    composeText: (t) => ({
      title: t(caseRecord.urgent ? "notices.urgentCaseCreated" : "notices.caseCreated", {
        number,
        unitCode,
      }),
      body: title,
    }),
  });
};

export const notifyStatusChanged = (context, actor, caseRecord) =>
  sendCaseNotification(context, actor, caseRecord, {
    event: "case.status_changed",
    composeText: (t) => ({
      title: t("notices.caseStatusChanged", {
        number: caseRecord.number,
        status: t(`caseStatuses.${caseRecord.status}`),
      }),
      body: caseRecord.title,
    }),
  });

export const notifyCaseAssigned = (context, actor, caseRecord) =>
  sendCaseNotification(context, actor, caseRecord, {
    event: "case.assigned",
    composeText: (t) => ({
      title: t("notices.caseAssigned", {
        number: caseRecord.number,
        name: caseRecord.assigneeName,
      }),
      body: caseRecord.title,
    }),
  });

/** An internal note is not quoted: its reader can later become a client who owns the unit. */
const summarizeComment = (t, { internal, text, attachments }) => {
  if (internal) return t("caseEvents.internalNote");
  return text || t("files.attachmentCount", { count: attachments.length });
};

export const notifyCaseCommented = (context, actor, caseRecord, comment) =>
  sendCaseNotification(context, actor, caseRecord, {
    event: "case.commented",
    isInternal: comment.internal,
    composeText: (t) => ({
      title: t("notices.caseCommented", { number: caseRecord.number, name: actor.fullName }),
      body: summarizeComment(t, comment),
    }),
  });
