import { logChanges } from "./activity.js";
import { findRole } from "./roleStore.js";

const buildSnapshot = (db, { enabled, inApp, push, email, recipientRoleIds }) => ({
  enabled,
  inApp,
  push,
  email,
  recipientRoles: recipientRoleIds.map((id) => {
    const { name, systemKey } = findRole(db, id);
    return { name, systemKey };
  }),
});

/** `previous` and `current` are notification rules as the API returns them. */
export const logRuleChanges = (context, actor, previous, current) =>
  logChanges(context, actor, {
    action: "ruleUpdated",
    subjectId: current.event,
    previous: buildSnapshot(context.db, previous),
    current: buildSnapshot(context.db, current),
  });
