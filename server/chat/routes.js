import { chatSearchSchema, conversationSchema, messageSchema } from "../../rules/chat.js";
import { createPageSchema } from "../../rules/validation.js";
import {
  getConversation,
  searchContacts,
  searchConversations,
  startConversation,
} from "./conversations.js";
import { getMessagePageJson, markConversationRead, sendMessage } from "./messages.js";

export const chatRoutes = [
  {
    method: "get",
    path: "/conversations",
    permission: "chat.use",
    query: chatSearchSchema,
    read: ({ db }, { actor, query }) => searchConversations(db, actor, query),
  },
  {
    method: "post",
    path: "/conversations",
    permission: "chat.use",
    body: conversationSchema,
    write: ({ db }, { actor, body }) => startConversation(db, actor, body.withUserId),
  },
  {
    method: "get",
    path: "/conversations/contacts",
    permission: "chat.use",
    query: chatSearchSchema,
    read: ({ db }, { actor, query }) => searchContacts(db, actor, query),
  },
  {
    method: "get",
    path: "/conversations/:id",
    permission: "chat.use",
    read: ({ db }, { actor, params }) => getConversation(db, actor, params.id),
  },
  {
    method: "get",
    path: "/conversations/:id/messages",
    permission: "chat.use",
    query: createPageSchema(),
    read: ({ db }, { actor, params, query }) => getMessagePageJson(db, actor, params.id, query),
  },
  {
    method: "post",
    path: "/conversations/:id/messages",
    permission: "chat.use",
    body: messageSchema,
    status: 201,
    write: (context, { actor, params, body }) => sendMessage(context, actor, params.id, body),
  },
  {
    method: "post",
    path: "/conversations/:id/read",
    permission: "chat.use",
    write: (context, { actor, params }) => markConversationRead(context, actor, params.id),
  },
];
