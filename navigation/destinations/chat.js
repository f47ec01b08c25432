import ChatScreen from "../../screens/chat/ChatScreen.js";
import ConversationLinkScreen from "../../screens/chat/ConversationLinkScreen.js";

export default [
  {
    name: "Chat",
    path: "/chat",
    getComponent: () => ChatScreen,
    permission: "chat.use",
    menu: {
      section: "home",
      order: 100,
      icon: "chatbubbles-outline",
      labelKey: "chat.title",
      badge: "chat",
      tabFor: ["client", "staff"],
    },
  },
  {
    name: "Conversation",
    path: "/chat/:conversationId",
    getComponent: () => ConversationLinkScreen,
    permission: "chat.use",
  },
];
