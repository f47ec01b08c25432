export const listNotifiedLinks = (db, userId) =>
  db.getValues("SELECT DISTINCT link FROM notifications WHERE userId = @userId", { userId });

/** The links to the records that an assignee reaches through a case. */
export const listAssigneeLinks = (db, { id, unitId }) => [
  `/cases/${id}`,
  ...db.getValues("SELECT '/handovers/' || id FROM handovers WHERE unitId = @unitId", { unitId }),
];

export const deleteNotificationsByLink = (db, userId, links) =>
  db.run(
    `DELETE FROM notifications
     WHERE userId = @userId AND link IN (SELECT value FROM json_each(@links))`,
    { userId, links: JSON.stringify(links) },
  );

export const deleteNotificationsByEvent = (db, userIds, events) =>
  db.run(
    `DELETE FROM notifications WHERE userId IN (SELECT value FROM json_each(@userIds))
       AND event IN (SELECT value FROM json_each(@events))`,
    { userIds: JSON.stringify(userIds), events: JSON.stringify(events) },
  );

export const deleteUnreadNotifications = (db, userIds, link) =>
  db.run(
    `DELETE FROM notifications INDEXED BY unreadNotifications
     WHERE userId IN (SELECT value FROM json_each(@userIds)) AND link = @link AND readAt IS NULL`,
    { userIds: JSON.stringify(userIds), link },
  );
