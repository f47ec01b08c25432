import { selectPage } from "../db/paging.js";
import { buildScanCondition, USER_WORDS } from "../db/search.js";
import { buildFilter, ROW_KEYS_SQL } from "../db/sql.js";
import { CONTACT_JSON_SQL } from "./contactStore.js";
import { MESSAGE_JSON_SQL } from "./messageStore.js";

const CONVERSATION_REACH = {
  table: "conversations",
  alias: "c",
  permission: "chat.use",
  isPrivate: true,
  ties: [{ userColumn: "c.clientId" }, { userColumn: "c.staffId" }],
};

const CONTACT_ID_SQL = "iif(c.clientId = @actorId, c.staffId, c.clientId)";

const CONVERSATION_VIEW = {
  reach: CONVERSATION_REACH,
  columns: `c.id, c.clientId, c.staffId, m.sentAt AS lastMessageAt,
    ${CONTACT_JSON_SQL} AS contact,
    iif(m.id IS NULL, NULL, ${MESSAGE_JSON_SQL}) AS lastMessage,
    (SELECT count(*) FROM messages
     WHERE recipientId = @actorId AND conversationId = c.id AND readAt IS NULL) AS unreadCount`,
  joins: `CROSS JOIN users u ON u.id = ${CONTACT_ID_SQL}
    JOIN roles role ON role.id = u.roleId
    LEFT JOIN messages m ON m.seq = c.lastMessageSeq`,
  parseRow: (row) => ({
    ...row,
    contact: JSON.parse(row.contact),
    lastMessage: JSON.parse(row.lastMessage),
  }),
};

const CONVERSATION_FILTERS = {
  id: "c.id = @id",
  listedForId: "c.lastMessageSeq > 0 OR c.creatorId = @listedForId",
};

const CONTACT_SEQ_SQL = `(SELECT seq FROM users WHERE id = ${CONTACT_ID_SQL})`;

const CONVERSATION_SEARCH = {
  source: USER_WORDS,
  scanCondition: buildScanCondition(USER_WORDS, CONTACT_SEQ_SQL),
  keyCondition: `${CONTACT_SEQ_SQL} IN (${ROW_KEYS_SQL})`,
};

const selectConversations = (db, actor, query) =>
  selectPage(db, actor, {
    view: CONVERSATION_VIEW,
    filter: buildFilter(CONVERSATION_FILTERS, query),
    search: CONVERSATION_SEARCH,
    order: { columns: ["c.lastMessageSeq", "c.seq"], direction: "DESC" },
    query,
  });

/** Until its first message, a conversation is listed only for its creator. */
export const listConversations = (db, actor, query) =>
  selectConversations(db, actor, { ...query, listedForId: actor.id });

/** The conversation as `actor` sees it, or undefined if they are not a participant. */
export const findConversation = (db, actor, id) => selectConversations(db, actor, { id }).items[0];

/** Returns `{clientId, staffId, contactId}`, or undefined if `actor` is not a participant. */
export const findParticipants = (db, actor, id) =>
  db.getRow(
    `SELECT c.clientId, c.staffId, ${CONTACT_ID_SQL} AS contactId FROM conversations c
     WHERE c.id = @id AND @actorId IN (c.clientId, c.staffId)`,
    { id, actorId: actor.id },
  );

export const findConversationId = (db, participants) =>
  db.getValue(
    "SELECT id FROM conversations WHERE clientId = @clientId AND staffId = @staffId",
    participants,
  );

export const insertConversation = (db, conversation) =>
  db.run(
    `INSERT INTO conversations (id, clientId, staffId, creatorId)
     VALUES (@id, @clientId, @staffId, @creatorId)`,
    conversation,
  );
