export default {
  adminRoles: {
    title: "Roles",
    menuHint: "What each kind of user may do",
    new: "New role",
    builtIn: "Built in",
    seeUsers: "See its users",
    userCount_one: "{{count}} user",
    userCount_other: "{{count}} users",
    permissionCount_one: "{{count}} permission",
    permissionCount_other: "{{count}} permissions",
    saved: "Role saved",
    delete: "Delete role",
    deleteMessage: "This cannot be undone. A role can be deleted only when nobody has it.",
    deleted: "Role deleted",
    notEditable: "This role has permissions that you do not, so you cannot change it.",
    becomesStaff: "Everyone with this role will become staff.",
    becomesClient:
      "Everyone with this role will stop being staff, and lose the projects, clients and cases they look after.",
  },
  permissionGroups: {
    client: {
      title: "Everyday use",
      hint: "What owners and buyers do. Staff usually need these too.",
    },
    staff: {
      title: "Staff work",
      hint: "Only for the projects, clients and cases that each person looks after.",
    },
    admin: {
      title: "Administration",
      hint: "You can give only the permissions that you have.",
    },
  },
  permissions: {
    project: {
      view: "See construction progress",
    },
    appointment: {
      book: "Book appointments",
      manage: "Run the agenda and book for clients",
    },
    case: {
      create: "Open and follow cases",
      manage: "Handle and assign cases",
    },
    warranty: {
      view: "See warranties",
      manage: "Edit warranties",
    },
    news: {
      view: "Read news",
      manage: "Publish news",
    },
    manual: {
      view: "Read manuals",
      manage: "Upload manuals",
    },
    chat: {
      use: "Use chat",
    },
    notification: {
      view: "See notifications",
    },
    slot: {
      manage: "Set availability",
    },
    handover: {
      manage: "Hand over units",
    },
    phase: {
      manage: "Update construction progress",
    },
    admin: {
      users: "Add, invite and deactivate users",
      roles: "Define roles",
      organization: "Define departments and positions",
      assignments: "Assign representatives and pass on work",
      projects: "Edit projects, units and owners",
      imports: "Import spreadsheets",
      notifications: "Change notification settings",
      activity: "Read the activity log",
    },
    report: {
      view: "Read reports",
    },
    reach: {
      all: "Work across every project and client",
    },
  },
};
