export default {
  chat: {
    title: "Chat",
    new: "New chat",
    search: "Search by name",
    writeMessage: "Write a message",
    writeTo: "Write to {{name}}",
    chooseConversation: "Choose a conversation",
    emptyTitle: "No conversations yet",
    emptyStaffMessage: "Write to a client, or wait for their first message.",
    noTeam: "Nobody is assigned to you at the moment. Contact the project office.",
    noMessages: "No messages yet",
    noMessagesHint: "Send {{name}} a message, a photo, a video or a PDF.",
    ownSummary: "You: {{summary}}",
    sent: "Sent",
    read: "Read",
    today: "Today",
    yesterday: "Yesterday",
    jumpToLatest: "Go to the latest message",
    attachmentKinds: {
      image: "Photo",
      video: "Video",
    },
    unavailable: "No longer available",
    closedTitle: "{{name}} is no longer available here",
    closedClientMessage: "You can still read this conversation. From now on, write to:",
    closedInactiveClient:
      "Their account is deactivated. Write to the unit's current owner, or ask an administrator.",
    closedFormerClient:
      "They are no longer among your clients. An administrator can tell you who looks after them now.",
    start: "Start a chat",
    openUnit: "Open unit {{code}}",
  },
  notices: {
    messageNew: "Message from {{name}}",
  },
  errors: {
    conversation_closed: "This person can no longer receive your messages.",
    contact_not_found: "You cannot start a chat with this person.",
  },
  files: {
    openPhoto: "Open photo: {{name}}",
  },
};
