import { hasPermission } from "../../rules/permissions.js";
import { isInReach } from "../access/reach.js";
import { findActor } from "../access/store.js";
import { USER_REACH } from "../admin/userStore.js";
import { createId } from "../db/ids.js";
import { ApiError } from "../http/errors.js";
import { omitUnreachableUnits } from "../projects/ownedUnits.js";
import { isContact, listContacts } from "./contactStore.js";
import {
  findConversation,
  findConversationId,
  insertConversation,
  listConversations,
} from "./conversationStore.js";

const canChat = ({ active, permissions }) =>
  Boolean(active) && hasPermission(permissions, "chat.use");

/** Whether both participants are active, hold `chat.use`, and the client is in the staff's reach. */
export const isConversationOpen = (db, { clientId, staffId }) => {
  const [client, staff] = [clientId, staffId].map((id) => findActor(db, id));
  return canChat(client) && canChat(staff) && isInReach(db, staff, USER_REACH, clientId);
};

const redactConversations = (db, actor, conversations) => {
  const contacts = omitUnreachableUnits(
    db,
    actor,
    conversations.map(({ contact }) => contact),
  );
  return conversations.map((conversation, index) => ({
    ...conversation,
    contact: contacts[index],
  }));
};

export const searchContacts = (db, actor, query) => {
  const { items, next } = listContacts(db, actor, query);
  return { items: omitUnreachableUnits(db, actor, items), next };
};

export const searchConversations = (db, actor, query) => {
  const { items, next } = listConversations(db, actor, query);
  return { items: redactConversations(db, actor, items), next };
};

export const getConversation = (db, actor, id) => {
  const conversation = findConversation(db, actor, id);
  if (!conversation) throw new ApiError(404, "not_found");
  return {
    ...redactConversations(db, actor, [conversation])[0],
    closed: !isConversationOpen(db, conversation),
  };
};

/** Returns the pair's one conversation, and creates it on first use. */
export const startConversation = (db, actor, withUserId) => {
  const participants = actor.isStaff
    ? { clientId: withUserId, staffId: actor.id }
    : { clientId: actor.id, staffId: withUserId };
  const existingId = findConversationId(db, participants);
  if (existingId) return getConversation(db, actor, existingId);

  if (!isContact(db, actor, withUserId)) throw new ApiError(404, "contact_not_found");
  const id = createId();
  insertConversation(db, { ...participants, id, creatorId: actor.id });
  return getConversation(db, actor, id);
};
