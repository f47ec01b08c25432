/** Every permission, by the kind of account that it defines. */
export const PERMISSION_GROUPS = {
  client: [
    "project.view",
    "appointment.book",
    "case.create",
    "warranty.view",
    "news.view",
    "manual.view",
    "chat.use",
    "notification.view",
  ],
  staff: [
    "case.manage",
    "slot.manage",
    "appointment.manage",
    "warranty.manage",
    "handover.manage",
    "phase.manage",
    "news.manage",
    "manual.manage",
  ],
  admin: [
    "admin.users",
    "admin.roles",
    "admin.organization",
    "admin.assignments",
    "admin.projects",
    "admin.imports",
    "admin.notifications",
    "admin.activity",
    "report.view",
    "reach.all",
  ],
};

export const ALL_PERMISSIONS = Object.values(PERMISSION_GROUPS).flat();
export const STAFF_PERMISSIONS = [...PERMISSION_GROUPS.staff, ...PERMISSION_GROUPS.admin];

// Any one permission of each list is sufficient.
export const PHASE_EDIT_PERMISSIONS = ["phase.manage", "admin.projects"];
export const PHASE_READ_PERMISSIONS = ["project.view", ...PHASE_EDIT_PERMISSIONS];
export const APPOINTMENT_PERMISSIONS = ["appointment.book", "appointment.manage"];
export const CASE_READ_PERMISSIONS = ["case.create", "case.manage"];
export const WARRANTY_READ_PERMISSIONS = ["warranty.view", "warranty.manage"];
export const WARRANTY_TEMPLATE_PERMISSIONS = ["warranty.manage", "admin.projects"];
export const NEWS_READ_PERMISSIONS = ["news.view", "news.manage"];
export const MANUAL_READ_PERMISSIONS = ["manual.view", "manual.manage"];
export const HANDOVER_READ_PERMISSIONS = ["project.view", "handover.manage"];
export const CHECKLIST_PERMISSIONS = ["handover.manage", "admin.projects"];

/** Initial name and permissions of each system role, by `systemKey`. */
export const SYSTEM_ROLES = {
  client: { name: "Client", permissions: PERMISSION_GROUPS.client },
  manager: {
    name: "Project manager",
    permissions: [...PERMISSION_GROUPS.client, ...PERMISSION_GROUPS.staff],
  },
  representative: {
    name: "Customer service representative",
    permissions: [
      ...PERMISSION_GROUPS.client,
      "case.manage",
      "slot.manage",
      "appointment.manage",
      "warranty.manage",
      "handover.manage",
    ],
  },
  administrator: { name: "Administrator", permissions: ALL_PERMISSIONS },
};

/** `required` is one permission, or an array of which any one is sufficient. */
export const hasPermission = (permissions, required) =>
  Array.isArray(required)
    ? required.some((permission) => permissions.includes(permission))
    : permissions.includes(required);

export const hasStaffPermission = (permissions) => hasPermission(permissions, STAFF_PERMISSIONS);

/** Whether `heldPermissions` includes every staff and admin permission in `targetPermissions`. */
export const canGrantPermissions = (heldPermissions, targetPermissions) =>
  targetPermissions.every(
    (permission) => !STAFF_PERMISSIONS.includes(permission) || heldPermissions.includes(permission),
  );

export const isAdministratorRole = (role) => role.systemKey === "administrator";
