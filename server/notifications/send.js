import { NOTIFICATION_EVENTS } from "../../rules/notifications.js";
import { hasPermission } from "../../rules/permissions.js";
import { findSystemRoleId } from "../admin/roleStore.js";
import { listActiveAdministratorIds } from "../admin/userStore.js";
import { createId } from "../db/ids.js";
import { getTranslator } from "../i18n.js";
import { queueMail } from "../mail/queue.js";
import { publishToUsers } from "../realtime/publish.js";
import { getNotificationRule } from "./ruleStore.js";
import { insertNotification, listRecipients } from "./store.js";

const selectRecipients = (db, rule, { actorId, tiedUserIds }) => {
  const { permission, isPrivate } = NOTIFICATION_EVENTS[rule.event];
  const includesAdministrators =
    !isPrivate && !rule.excludedRoleIds.includes(findSystemRoleId(db, "administrator"));
  const administratorIds = includesAdministrators ? listActiveAdministratorIds(db) : [];

  return listRecipients(db, [...tiedUserIds, ...administratorIds]).filter(
    (user) =>
      user.id !== actorId &&
      hasPermission(JSON.parse(user.permissions), permission) &&
      (user.roleKey === "administrator" || !rule.excludedRoleIds.includes(user.roleId)),
  );
};

/**
 * Notifies people of an event, per its rule. Call it inside the write that caused the event.
 *
 * @param notice.event a key of NOTIFICATION_EVENTS
 * @param notice.actorId the user who caused it, who is not notified
 * @param notice.tiedUserIds the users tied to the record, from `listTiedUserIds`
 * @param notice.link the app path that opens the record
 * @param notice.composeText `(t, language) => ({title, body})`
 * @param notice.attachments optional `[{fileKey}]` for the e-mail
 */
export const sendNotification = (context, notice) => {
  const { db, clock } = context;
  const { event, link, composeText } = notice;
  const rule = getNotificationRule(db, event);
  if (!rule.enabled || !rule.inApp) return;

  for (const recipient of selectRecipients(db, rule, notice)) {
    const notification = {
      id: createId(),
      userId: recipient.id,
      event,
      ...composeText(getTranslator(recipient.language), recipient.language),
      link,
      readAt: null,
      createdAt: clock.now(),
    };
    insertNotification(db, notification);
    publishToUsers(context, [recipient.id], "notification.new", notification);
    if (rule.email && recipient.acceptsMail) {
      const { title, body } = notification;
      const { attachments } = notice;
      queueMail(context, {
        to: recipient.email,
        subject: title,
        heading: title,
        paragraphs: [body],
        attachments,
      });
    }
  }
};
