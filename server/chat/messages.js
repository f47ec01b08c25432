import { summarizeMessage } from "../../rules/chat.js";
import { canReadRecord } from "../access/reach.js";
import { createId } from "../db/ids.js";
import { attachFiles } from "../files/attachments.js";
import { listAttachments } from "../files/store.js";
import { ApiError } from "../http/errors.js";
import { isRepeatedRequest } from "../http/repeatedRequests.js";
import { markNotificationsRead } from "../notifications/inbox.js";
import { sendNotification } from "../notifications/send.js";
import { publishToUsers } from "../realtime/publish.js";
import { isConversationOpen } from "./conversations.js";
import { findParticipants } from "./conversationStore.js";
import {
  countUnreadMessages,
  findMessage,
  insertMessage,
  listMessagesAsJson,
  MESSAGE_REACH,
  updateMessagesReadAt,
} from "./messageStore.js";

const NO_ATTACHMENT = { attachmentId: null, attachment: null };

const buildConversationLink = (conversationId) => `/chat/${conversationId}`;

const getParticipants = (db, actor, conversationId) => {
  const participants = findParticipants(db, actor, conversationId);
  if (!participants) throw new ApiError(404, "not_found");
  return participants;
};

const attachMessageFile = (db, actor, messageId, fileKey) => {
  attachFiles(db, actor, { ownerType: "message", ownerId: messageId, fileKeys: [fileKey] });
  const [{ id, name, mime, bytes, durationSeconds }] = listAttachments(db, "message", messageId);
  return { attachmentId: id, attachment: { fileKey, name, mime, bytes, durationSeconds } };
};

const announceMessage = (context, actor, message) => {
  publishToUsers(context, [actor.id, message.recipientId], "message.new", message);
  sendNotification(context, {
    event: "message.new",
    actorId: actor.id,
    tiedUserIds: [message.recipientId],
    link: buildConversationLink(message.conversationId),
    composeText: (t) => ({
      title: t("notices.messageNew", { name: actor.fullName }),
      body: summarizeMessage(t, message),
    }),
  });
};

export const canReadMessage = (db, actor, id) => canReadRecord(db, actor, MESSAGE_REACH, id);

export const countChatBadges = (db, actor) => ({ chat: countUnreadMessages(db, actor.id) });

export const getMessagePageJson = (db, actor, conversationId, query) => {
  getParticipants(db, actor, conversationId);
  return listMessagesAsJson(db, actor, conversationId, query);
};

/** A repeated `input.id` from the same sender returns the first message and has no other effect. */
export const sendMessage = (context, actor, conversationId, input) => {
  const { db, clock } = context;
  const participants = getParticipants(db, actor, conversationId);
  const existingMessage = input.id && findMessage(db, input.id);
  if (isRepeatedRequest(existingMessage, { senderId: actor.id, conversationId })) {
    return existingMessage;
  }
  if (!isConversationOpen(db, participants)) throw new ApiError(409, "conversation_closed");

  const id = input.id ?? createId();
  const message = {
    id,
    conversationId,
    senderId: actor.id,
    recipientId: participants.contactId,
    text: input.text ?? null,
    ...(input.fileKey ? attachMessageFile(db, actor, id, input.fileKey) : NO_ATTACHMENT),
    sentAt: clock.now(),
    readAt: null,
  };
  insertMessage(db, message);
  announceMessage(context, actor, message);
  return message;
};

/** Returns the read receipt, `{conversationId, readerId, readAt, count}`. */
export const markConversationRead = (context, actor, conversationId) => {
  const { db, clock } = context;
  const { contactId } = getParticipants(db, actor, conversationId);
  const change = { conversationId, readerId: actor.id, readAt: clock.now() };
  const receipt = { ...change, count: updateMessagesReadAt(db, change) };
  if (receipt.count > 0) publishToUsers(context, [actor.id, contactId], "message.read", receipt);
  markNotificationsRead(context, actor, { link: buildConversationLink(conversationId) });
  return receipt;
};
