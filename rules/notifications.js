import { APPOINTMENT_PERMISSIONS, CASE_READ_PERMISSIONS } from "./permissions.js";
import { createBooleanField, createIdField, createListField, createSchema } from "./validation.js";

const MAX_RECIPIENT_ROLES = 1000;

const CASE_EVENT = { badge: "cases", permission: CASE_READ_PERMISSIONS, emailByDefault: true };
const BOOKING_EVENT = {
  badge: "appointments",
  permission: APPOINTMENT_PERMISSIONS,
  emailByDefault: true,
};

/**
 * Every notification event. `badge` names the menu badge that counts it, and `permission` is what
 * a recipient needs to open its link. An `isPrivate` event never goes to untied administrators.
 * An `isCollapsible` event gives one list item and one e-mail per link until that item is read.
 */
export const NOTIFICATION_EVENTS = {
  "case.created": CASE_EVENT,
  "case.status_changed": CASE_EVENT,
  "case.commented": CASE_EVENT,
  "case.assigned": CASE_EVENT,
  "case.visit_requested": CASE_EVENT,
  "message.new": {
    badge: "chat",
    permission: "chat.use",
    emailByDefault: true,
    isPrivate: true,
    isCollapsible: true,
  },
  "appointment.booked": BOOKING_EVENT,
  "appointment.cancelled": BOOKING_EVENT,
  "news.published": { badge: "news", permission: "news.view", emailByDefault: false },
  "phase.updated": { badge: "projects", permission: "project.view", emailByDefault: false },
  "handover.completed": { badge: "projects", permission: "project.view", emailByDefault: true },
  "appointment.upcoming": { ...BOOKING_EVENT, isReminder: true },
  "case.due_soon": { ...CASE_EVENT, isReminder: true },
  "case.overdue": { ...CASE_EVENT, isReminder: true },
  "warranty.ending": {
    badge: "warranties",
    permission: "warranty.view",
    emailByDefault: true,
    isReminder: true,
  },
};

export const NOTIFICATION_CHANNELS = ["inApp", "push", "email"];

export const notificationRuleSchema = createSchema({
  enabled: createBooleanField(),
  inApp: createBooleanField(),
  push: createBooleanField(),
  email: createBooleanField(),
  recipientRoleIds: createListField(createIdField(), MAX_RECIPIENT_ROLES),
});
