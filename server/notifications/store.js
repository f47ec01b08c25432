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
    filter: { conditions: ["n.isListed = 1"] },
    order: { columns: ["n.createdAt", "n.seq"], direction: "DESC" },
    query,
  });

export const findNotification = (db, id) => selectItem(db, NOTIFICATION_VIEW, id);

export const insertNotification = (db, notification) =>
  db.run(
    `INSERT INTO notifications (id, userId, event, title, body, link, isListed, createdAt)
     VALUES (@id, @userId, @event, @title, @body, @link, @isListed, @createdAt)`,
    notification,
  );

/**
 * Gives the user's unread notification of this event and link the new content, and moves it to the
 * top of the list. Returns its id, or undefined if there is none.
 */
export const replaceUnreadNotification = (db, notification) =>
  db.getValue(
    `UPDATE notifications
     SET title = @title, body = @body, isListed = max(isListed, @isListed), createdAt = @createdAt
     WHERE userId = @userId AND link = @link AND event = @event AND readAt IS NULL RETURNING id`,
    notification,
  );

export const listRecipients = (db, userIds) =>
  db.getRows(
    `SELECT u.id, u.language, u.roleId, role.permissions, u.email,
       (u.invitedAt IS NOT NULL OR u.authSubject IS NOT NULL) AS acceptsMail
     FROM users u JOIN roles role ON role.id = u.roleId
     WHERE u.id IN (SELECT value FROM json_each(@userIds)) AND u.active`,
    { userIds: JSON.stringify(userIds) },
  );

export const countUnreadByEvent = (db, userId) =>
  db.getRows(
    `SELECT event, count(*) AS count FROM notifications INDEXED BY unreadNotifications
     WHERE userId = @userId AND readAt IS NULL AND isListed GROUP BY event`,
    { userId },
  );

/** Returns `{[caseType]: count}`. A type with nothing unread is absent. */
export const countUnreadByCaseType = (db, userId) => {
  const rows = db.getRows(
    `SELECT c.type, count(*) AS count FROM notifications n INDEXED BY unreadNotifications
     CROSS JOIN cases c ON c.id = replace(n.link, '/cases/', '')
     WHERE n.userId = @userId AND n.readAt IS NULL AND n.isListed GROUP BY c.type`,
    { userId },
  );
  return Object.fromEntries(rows.map(({ type, count }) => [type, count]));
};

/** Marks the user's unread notifications: all, or those that match `id` or `link`. */
export const updateReadAt = (db, { userId, now, id = null, link = null }) =>
  db.run(
    `UPDATE notifications INDEXED BY unreadNotifications SET readAt = @now
     WHERE userId = @userId AND readAt IS NULL
       AND (@id IS NULL OR id = @id) AND (@link IS NULL OR link = @link)`,
    { userId, now, id, link },
  ).changes;
