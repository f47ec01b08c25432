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
    turnOnAlerts: "Turn on alerts",
    alertsHint: "Hear about replies and visits as they happen",
  },
  notificationSettings: {
    title: "Notification settings",
    menuHint: "Who hears about what, and how",
    noGatewayTitle: "Push is not set up on this server",
    noGatewayMessage:
      "An open app still shows banners, and e-mail reaches people whose app is closed.",
    off: "Off",
    noChannels: "No channel chosen",
    noRoles: "No role chosen",
    everyoneInvolved: "Everyone involved",
    channels: "Send by",
    recipients: "Send to",
    recipientsHint: "Only the people involved are told, never everyone with the role.",
    administratorHint: "Adds every administrator. One who is involved is always told.",
  },
  notificationChannels: {
    inApp: "In-app",
    push: "Push",
    email: "E-mail",
  },
  notificationChannelHints: {
    inApp: "An item in Notifications, with a badge",
    push: "A banner on the phone or computer",
    email: "To people who were invited or have signed in",
  },
  notificationSections: {
    cases: "Cases",
    appointments: "Appointments",
    chat: "Chat",
    projects: "Projects",
    reminders: "Reminders",
  },
  notificationEvents: {
    case: {
      created: "Case created",
      status_changed: "Case status changed",
      commented: "New comment on a case",
      assigned: "Case assigned",
      visit_requested: "Repair visit requested",
      due_soon: "Case due within a day",
      overdue: "Case overdue",
    },
    message: {
      new: "New message",
    },
    appointment: {
      booked: "Appointment booked",
      cancelled: "Appointment cancelled",
      upcoming: "Visit tomorrow",
    },
    news: {
      published: "News published",
    },
    phase: {
      updated: "Phase updated",
    },
    handover: {
      completed: "Handover signed",
    },
    warranty: {
      ending: "Warranty ending in 30 days",
    },
  },
  reminders: {
    appointment: {
      today: "{{type}} today at {{time}}",
      tomorrow: "{{type}} tomorrow at {{time}}",
    },
    case: {
      due_soon: "{{number}} is due within a day",
      overdue: "{{number}} is overdue",
    },
    warranty: {
      title: "A warranty for {{unitCode}} ends on {{date}}",
      body: "{{components}}. Report any issue before that date to have it covered.",
    },
  },
};
