export default {
  sync: {
    offline: "Offline. Showing what was last loaded.",
    offlineWithItems_one: "Offline. {{count}} item will be sent later.",
    offlineWithItems_other: "Offline. {{count}} items will be sent later.",
    pending: "Pending",
    notReceived: "The office has not received this yet.",
    refused: "Not sent",
    notCachedTitle: "Not available offline",
    notCachedMessage: "This will load when you are back online.",
    draftRestored: "This is the draft you had not sent.",
    continueDraft: "Continue draft",
    startOver: "Start over",
  },
  errors: {
    outbox_full: "{{max}} items are already waiting to be sent. Go online to send them first.",
  },
};
