import { insertMessage } from "../../server/chat/messageStore.js";
import { createId } from "../../server/db/ids.js";

/** Resolves to the pair's conversation, with the `path` and `messagesPath` of its routes. */
export const startConversation = async (user, contact) => {
  const conversation = await user.postBody("/conversations", { withUserId: contact.id });
  const path = `/conversations/${conversation.id}`;
  return { ...conversation, path, messagesPath: `${path}/messages` };
};

/** Inserts "Message 1" to "Message <count>" from the staff member to the client. */
export const insertMessages = ({ db, clock }, conversation, count) =>
  db.write(() => {
    for (let number = 1; number <= count; number += 1) {
      insertMessage(db, {
        id: createId(),
        conversationId: conversation.id,
        senderId: conversation.staffId,
        recipientId: conversation.clientId,
        text: `Message ${number}`,
        attachmentId: null,
        sentAt: clock.now(),
      });
    }
  });
