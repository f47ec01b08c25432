import { NOTIFICATION_EVENTS } from "../../rules/notifications.js";

const FLAG_COLUMNS = ["enabled", "push", "inApp", "email", "includesAdministrators"];

const convertFlags = (source, convertValue) =>
  Object.fromEntries(FLAG_COLUMNS.map((column) => [column, convertValue(source[column])]));

const buildDefaultRule = (event) => ({
  event,
  enabled: true,
  push: true,
  inApp: true,
  email: NOTIFICATION_EVENTS[event].emailByDefault,
  includesAdministrators: false,
  excludedRoleIds: [],
});

export const getNotificationRule = (db, event) => {
  const row = db.getRow("SELECT * FROM notificationRules WHERE event = @event", { event });
  if (!row) return buildDefaultRule(event);
  return { event, ...convertFlags(row, Boolean), excludedRoleIds: JSON.parse(row.excludedRoleIds) };
};

export const saveNotificationRule = (db, rule) =>
  db.run(
    `REPLACE INTO notificationRules
       (event, enabled, push, inApp, email, includesAdministrators, excludedRoleIds)
     VALUES (@event, @enabled, @push, @inApp, @email, @includesAdministrators, @excludedRoleIds)`,
    {
      event: rule.event,
      ...convertFlags(rule, Number),
      excludedRoleIds: JSON.stringify(rule.excludedRoleIds),
    },
  );
