import { listTiedUserIds } from "../access/reach.js";
import { listActiveAdministratorIds } from "../admin/userStore.js";
import { sendNotification } from "../notifications/send.js";
import { listAudienceIds, publishToUsers } from "../realtime/publish.js";
import { getInternalAudience } from "./internalNotes.js";
import { CASE_REACH, findCase } from "./store.js";

const getAudience = (db, caseRecord, isInternal) =>
  isInternal ? getInternalAudience(db, caseRecord) : { reach: CASE_REACH, excludedUserIds: [] };

/** Sends the current state of the case to its readers, and returns it. */
export const publishCase = (context, id, { isInternal = false } = {}) => {
  const caseRecord = findCase(context.db, id);
  const { reach, excludedUserIds } = getAudience(context.db, caseRecord, isInternal);
  const userIds = listAudienceIds(context, reach, id).filter(
    (userId) => !excludedUserIds.includes(userId),
  );
  publishToUsers(context, userIds, "case.updated", caseRecord);
  return caseRecord;
};

export const sendCaseNotification = (context, actor, caseRecord, options) => {
  const { event, composeText, isInternal = false, extraUserIds = [] } = options;
  const { reach, excludedUserIds } = getAudience(context.db, caseRecord, isInternal);
  sendNotification(context, {
    event,
    actorId: actor.id,
    tiedUserIds: [...listTiedUserIds(context.db, reach, caseRecord.id), ...extraUserIds],
    excludedUserIds,
    link: `/cases/${caseRecord.id}`,
    composeText,
  });
};

const hasTiedStaff = (db, caseRecord) => {
  const { reach, excludedUserIds } = getInternalAudience(db, caseRecord);
  return listTiedUserIds(db, reach, caseRecord.id).some((id) => !excludedUserIds.includes(id));
};

export const notifyCaseCreated = (context, actor, caseRecord) => {
  const { number, unitCode, title } = caseRecord;
  sendCaseNotification(context, actor, caseRecord, {
    event: "case.created",
    extraUserIds: hasTiedStaff(context.db, caseRecord)
      ? []
      : listActiveAdministratorIds(context.db),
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
