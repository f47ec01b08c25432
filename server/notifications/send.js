import { NOTIFICATION_EVENTS } from "../../rules/notifications.js";
import { listActiveAdministratorIds } from "../admin/userStore.js";
import { getTranslator } from "../i18n.js";
import { BATCH_SIZE, queueBatches } from "./batches.js";
import { deliverNotice } from "./delivery.js";
import { getNotificationRule } from "./ruleStore.js";

// APNs and FCM limit a push to 4 KB.
const MAX_BODY_LENGTH = 500;

const truncateBody = (body) =>
  body.length > MAX_BODY_LENGTH ? `${[...body].slice(0, MAX_BODY_LENGTH).join("")}…` : body;

const listCandidateIds = (db, rule, { actorId, tiedUserIds, excludedUserIds = [] }) => {
  const addsAdministrators =
    rule.includesAdministrators && !NOTIFICATION_EVENTS[rule.event].isPrivate;
  const administratorIds = addsAdministrators ? listActiveAdministratorIds(db) : [];
  return [...new Set([...tiedUserIds, ...administratorIds])].filter(
    (id) => id !== actorId && !excludedUserIds.includes(id),
  );
};

/**
 * Notifies people of an event, per its rule. Call it inside the write that caused the event.
 * An audience above BATCH_SIZE is stored in that write and notified after it.
 *
 * @param notice.event a key of NOTIFICATION_EVENTS
 * @param notice.actorId the user who caused it, if any, who is not notified
 * @param notice.tiedUserIds the users tied to the record
 * @param notice.excludedUserIds optional users who are not notified, even as administrators
 * @param notice.link the app path that opens the record
 * @param notice.composeText `(t, language) => ({title, body})`
 * @param notice.attachments optional `[{fileKey}]` for the e-mail
 */
export const sendNotification = (context, notice) => {
  const { event, link, attachments, composeText } = notice;
  const rule = getNotificationRule(context.db, event);
  if (!rule.enabled) return;

  const getText = (language) => {
    const { title, body } = composeText(getTranslator(language), language);
    return { title, body: truncateBody(body) };
  };
  const content = { event, link, attachments, getText };
  const userIds = listCandidateIds(context.db, rule, notice);
  if (userIds.length > BATCH_SIZE) queueBatches(context, content, userIds);
  else deliverNotice(context, rule, content, userIds);
};
