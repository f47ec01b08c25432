import { hasPermission } from "../../rules/permissions.js";
import { buildReachableSql } from "../access/reach.js";

/** Lists the id of every row of `reach` that `actor` may read, oldest first. */
export const listReadableIds = (db, actor, reach) => {
  if (!hasPermission(actor.permissions, reach.permission)) return [];
  const reachableSql = buildReachableSql(reach, actor, { columns: [`${reach.alias}.id`] });
  return db.getValues(`SELECT id FROM (${reachableSql}) ORDER BY rowKey`, { actorId: actor.id });
};

export const listOwnNotifications = (db, userId) =>
  db.getRows(
    `SELECT title, body, createdAt, readAt FROM notifications
     WHERE userId = @userId AND isListed = 1 ORDER BY createdAt`,
    { userId },
  );

export const listUploadedFiles = (db, userId) =>
  db.getRows(
    "SELECT fileKey, name, mime, bytes FROM files WHERE uploaderId = @userId ORDER BY createdAt",
    { userId },
  );
