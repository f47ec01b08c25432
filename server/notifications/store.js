import { selectItem, selectPage } from "../db/paging.js";

export const NOTIFICATION_REACH = {
  table: "notifications",
  alias: "n",
  permission: "notification.view",
  isPrivate: true,
  ties: [{ userColumn: "n.userId" }],
};

const NOTIFICATION_VIEW = {
  reach: NOTIFICATION_REACH,
  columns: "n.id, n.userId, n.event, n.title, n.body, n.link, n.readAt, n.createdAt",
};

export const listNotifications = (db, actor, query) =>
  selectPage(db, actor, {
    view: NOTIFICATION_VIEW,
    order: { columns: ["n.seq"], direction: "DESC" },
    query,
  });

export const findNotification = (db, id) => selectItem(db, NOTIFICATION_VIEW, id);

export const insertNotification = (db, notification) =>
  db.run(
    `INSERT INTO notifications (id, userId, event, title, body, link, createdAt)
     VALUES (@id, @userId, @event, @title, @body, @link, @createdAt)`,
    notification,
  );

export const listRecipients = (db, userIds) =>
  db.getRows(
    `SELECT u.id, u.language, u.roleId, role.systemKey AS roleKey, role.permissions, u.email,
       (u.invitedAt IS NOT NULL OR u.authSubject IS NOT NULL) AS acceptsMail
     FROM users u JOIN roles role ON role.id = u.roleId
     WHERE u.id IN (SELECT value FROM json_each(@userIds)) AND u.active`,
    { userIds: JSON.stringify(userIds) },
  );

export const countUnreadByEvent = (db, userId) =>
  db.getRows(
    `SELECT event, count(*) AS count FROM notifications
     WHERE userId = @userId AND readAt IS NULL GROUP BY event`,
    { userId },
  );

/** Marks the user's unread notifications: all, or those that match `id` or `link`. */
export const updateReadAt = (db, { userId, now, id = null, link = null }) =>
  db.run(
    `UPDATE notifications SET readAt = @now
     WHERE userId = @userId AND readAt IS NULL
       AND (@id IS NULL OR id = @id) AND (@link IS NULL OR link = @link)`,
    { userId, now, id, link },
  ).changes;
