import { selectItem, selectPageJson } from "../db/paging.js";

export const MESSAGE_REACH = {
  table: "messages",
  alias: "m",
  permission: "chat.use",
  isPrivate: true,
  // One tie serves both participants, so that a page needs no merge and no sort.
  ties: [
    {
      userColumn: "@actorId",
      through: ["conversations c"],
      condition: "m.conversationId = c.id AND (c.clientId = @actorId OR c.staffId = @actorId)",
    },
  ],
};

/** The message `m` as the API returns it. */
export const MESSAGE_JSON_SQL = `json_object(
  'id', m.id, 'conversationId', m.conversationId, 'senderId', m.senderId,
  'recipientId', m.recipientId, 'text', m.text, 'attachmentId', m.attachmentId,
  'sentAt', m.sentAt, 'readAt', m.readAt,
  'attachment', json(iif(m.attachmentId IS NULL, NULL, (
    SELECT json_object('fileKey', f.fileKey, 'name', f.name, 'mime', f.mime, 'bytes', f.bytes,
      'durationSeconds', f.durationSeconds)
    FROM attachments a JOIN files f ON f.fileKey = a.fileKey
    WHERE a.ownerId = m.id AND a.ownerType = 'message'))))`;

const MESSAGE_VIEW = {
  reach: MESSAGE_REACH,
  columns: `m.id, ${MESSAGE_JSON_SQL} AS json`,
  jsonColumn: "json",
};

export const listMessagesAsJson = (db, actor, conversationId, query) =>
  selectPageJson(db, actor, {
    view: MESSAGE_VIEW,
    filter: { conditions: ["c.id = @conversationId"], params: { conversationId } },
    order: { columns: ["m.seq"], direction: "DESC" },
    query,
  });

export const findMessage = (db, id) => {
  const row = selectItem(db, MESSAGE_VIEW, id);
  return row && JSON.parse(row.json);
};

export const insertMessage = (db, message) =>
  db.run(
    `INSERT INTO messages (id, conversationId, senderId, recipientId, text, attachmentId, sentAt)
     VALUES (@id, @conversationId, @senderId, @recipientId, @text, @attachmentId, @sentAt)`,
    message,
  );

export const countUnreadMessages = (db, recipientId) =>
  db.getValue("SELECT count(*) FROM messages WHERE recipientId = @recipientId AND readAt IS NULL", {
    recipientId,
  });

/** Returns the number of messages that were unread. */
export const updateMessagesReadAt = (db, receipt) =>
  db.run(
    `UPDATE messages SET readAt = @readAt
     WHERE recipientId = @readerId AND conversationId = @conversationId AND readAt IS NULL`,
    receipt,
  ).changes;
