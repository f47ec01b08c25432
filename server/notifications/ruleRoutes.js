import { notificationRuleSchema } from "../../rules/notifications.js";
import { listNotificationRules, updateNotificationRule } from "./rules.js";

export const ruleRoutes = [
  {
    method: "get",
    path: "/admin/notification-rules",
    permission: "admin.notifications",
    read: ({ db, push }) => ({
      items: listNotificationRules(db),
      next: null,
      hasPushGateway: Boolean(push),
    }),
  },
  {
    method: "patch",
    path: "/admin/notification-rules/:event",
    permission: "admin.notifications",
    body: notificationRuleSchema,
    write: (context, { actor, params, body }) =>
      updateNotificationRule(context, actor, params.event, body),
  },
];
