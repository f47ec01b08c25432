import { NOTIFICATION_EVENTS } from "../../rules/notifications.js";
import { isAdministratorRole } from "../../rules/permissions.js";
import { INVALID } from "../../rules/validation.js";
import { findSystemRoleId, listRoles } from "../admin/roleStore.js";
import { logRuleChanges } from "../admin/ruleActivity.js";
import { ApiError, createFieldError } from "../http/errors.js";
import { getNotificationRule, saveNotificationRule } from "./ruleStore.js";

/** Converts a stored rule, which holds exclusions, to the API's `recipientRoleIds`. */
const formatRule = ({ includesAdministrators, excludedRoleIds, ...rule }, roles) => {
  const isRecipient = (role) =>
    isAdministratorRole(role) ? includesAdministrators : !excludedRoleIds.includes(role.id);
  return { ...rule, recipientRoleIds: roles.filter(isRecipient).map((role) => role.id) };
};

const parseRecipientRoles = (db, recipientRoleIds) => {
  const roleIds = listRoles(db).map((role) => role.id);
  if (!recipientRoleIds.every((id) => roleIds.includes(id))) {
    throw createFieldError("recipientRoleIds", INVALID);
  }
  const administratorRoleId = findSystemRoleId(db, "administrator");
  return {
    includesAdministrators: recipientRoleIds.includes(administratorRoleId),
    // An administrator who is tied to the record is always a recipient.
    excludedRoleIds: roleIds.filter(
      (id) => id !== administratorRoleId && !recipientRoleIds.includes(id),
    ),
  };
};

export const listNotificationRules = (db) => {
  const roles = listRoles(db);
  return Object.keys(NOTIFICATION_EVENTS).map((event) =>
    formatRule(getNotificationRule(db, event), roles),
  );
};

export const updateNotificationRule = (context, actor, event, changes) => {
  const { db } = context;
  const { recipientRoleIds, ...flags } = changes;
  if (!Object.hasOwn(NOTIFICATION_EVENTS, event)) throw new ApiError(404, "not_found");
  const previousRule = getNotificationRule(db, event);
  const rule = {
    ...previousRule,
    ...flags,
    ...(recipientRoleIds && parseRecipientRoles(db, recipientRoleIds)),
  };
  saveNotificationRule(db, rule);

  const roles = listRoles(db);
  const savedRule = formatRule(rule, roles);
  logRuleChanges(context, actor, formatRule(previousRule, roles), savedRule);
  return savedRule;
};
