import { NOTIFICATION_EVENTS } from "../../rules/notifications.js";
import { findSystemRoleId } from "../admin/roleStore.js";

const buildDefaultRule = (db, event) => ({
  event,
  enabled: true,
  push: true,
  inApp: true,
  email: NOTIFICATION_EVENTS[event].emailByDefault,
  excludedRoleIds: [findSystemRoleId(db, "administrator")],
});

export const getNotificationRule = (db, event) => {
  const row = db.getRow("SELECT * FROM notificationRules WHERE event = @event", { event });
  if (!row) return buildDefaultRule(db, event);
  return {
    event,
    enabled: Boolean(row.enabled),
    push: Boolean(row.push),
    inApp: Boolean(row.inApp),
    email: Boolean(row.email),
    excludedRoleIds: JSON.parse(row.excludedRoleIds),
  };
};
