import { DEFAULT_LANGUAGE } from "../../rules/languages.js";
import { NOTIFICATION_EVENTS } from "../../rules/notifications.js";
import { hasPermission } from "../../rules/permissions.js";
import { createId } from "../db/ids.js";
import { getTranslator } from "../i18n.js";
import { queueMail } from "../mail/queue.js";
import { publishToUsers } from "../realtime/publish.js";
import { sendPush } from "./pushGateway.js";
import { insertNotification, listRecipients, replaceUnreadNotification } from "./store.js";

/** Returns the notification's `id`, and `isRepeat` if it replaced an unread one of its burst. */
const storeNotification = (db, rule, content) => {
  const { isCollapsible } = NOTIFICATION_EVENTS[rule.event];
  const row = { ...content, isListed: Number(rule.inApp) };
  const replacedId = isCollapsible && replaceUnreadNotification(db, row);
  if (replacedId) return { id: replacedId, isRepeat: true };

  const id = createId();
  if (rule.inApp || isCollapsible) insertNotification(db, { ...row, id });
  return { id, isRepeat: false };
};

const queueNotificationMail = (context, recipient, { event, title, body, link }, attachments) =>
  queueMail(context, {
    to: recipient.email,
    recipientId: recipient.id,
    notice: { event, link },
    subject: title,
    heading: title,
    paragraphs: [body],
    action: {
      label: getTranslator(recipient.language)("notifications.openInApp"),
      url: `${context.settings.publicUrl}/app${link}`,
    },
    attachments,
  });

const deliverToRecipient = (context, rule, notice, recipient) => {
  const content = {
    userId: recipient.id,
    event: rule.event,
    ...notice.getText(recipient.language ?? DEFAULT_LANGUAGE),
    link: notice.link,
    readAt: null,
    createdAt: context.clock.now(),
  };
  const { id, isRepeat } = storeNotification(context.db, rule, content);
  const notification = { id, ...content };

  if (rule.inApp) publishToUsers(context, [recipient.id], "notification.new", notification);
  if (rule.push) {
    const isPushed = sendPush(context, notification) > 0;
    publishToUsers(context, [recipient.id], "notification.banner", { ...notification, isPushed });
  }
  if (rule.email && recipient.acceptsMail && !isRepeat) {
    queueNotificationMail(context, recipient, notification, notice.attachments);
  }
};

/**
 * Delivers a notice on the channels of `rule`, to those of `userIds` whom the rule admits.
 *
 * @param notice `{link, attachments?, getText(language)}`
 */
export const deliverNotice = (context, rule, notice, userIds) => {
  const { permission } = NOTIFICATION_EVENTS[rule.event];
  for (const user of listRecipients(context.db, userIds)) {
    const isRecipient =
      !rule.excludedRoleIds.includes(user.roleId) &&
      hasPermission(JSON.parse(user.permissions), permission);
    if (isRecipient) deliverToRecipient(context, rule, notice, user);
  }
};
