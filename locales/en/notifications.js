export default {
  notifications: {
    title: "Notifications",
    markAllRead: "Mark all read",
    unread: "New",
    groups: {
      today: "Today",
      thisWeek: "This week",
      older: "Older",
    },
    emptyTitle: "No notifications yet",
    emptyMessage: "We will tell you here when something changes.",
    openInApp: "Open in Lintel",
  },
};
