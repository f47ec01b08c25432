import { isDeepStrictEqual } from "node:util";
import {
  ALL_PERMISSIONS,
  canGrantPermissions,
  isAdministratorRole,
} from "../../rules/permissions.js";
import { ApiError } from "../http/errors.js";
import { revokeRoleNotifications } from "../notifications/revocation.js";
import { publishAccessChange } from "../realtime/publish.js";
import { logActivity, logChanges } from "./activity.js";
import {
  deleteRole,
  findRole,
  insertRole,
  listRoleHolderIds,
  listRoles,
  updateRole,
} from "./roleStore.js";
import { assertNameAvailable } from "./uniqueNames.js";

/** Throws 403 unless `actor` holds every staff and admin permission in `permissions`. */
export const assertGrantable = (actor, permissions) => {
  if (!canGrantPermissions(actor.permissions, permissions))
    throw new ApiError(403, "not_permitted");
};

const getEditableRole = (db, actor, id) => {
  const role = findRole(db, id);
  if (!role) throw new ApiError(404, "not_found");
  assertGrantable(actor, role.permissions);
  return role;
};

/** The editable fields, with the permissions in canonical order so that snapshots compare equal. */
const buildSnapshot = ({ name, permissions }) => ({
  name,
  permissions: ALL_PERMISSIONS.filter((permission) => permissions.includes(permission)),
});

export const createRole = (context, actor, input) => {
  const { db } = context;
  assertGrantable(actor, input.permissions);
  assertNameAvailable(listRoles(db), input);
  const id = insertRole(db, input);
  logActivity(context, actor, {
    action: "roleCreated",
    subjectId: id,
    subjectName: input.name,
    details: { changes: [{ field: "permissions", from: [], to: input.permissions }] },
  });
  return findRole(db, id);
};

export const editRole = (context, actor, id, changes) => {
  const { db } = context;
  const role = getEditableRole(db, actor, id);
  const editedRole = { ...role, ...changes };
  const previous = buildSnapshot(role);
  const current = buildSnapshot(editedRole);
  if (isDeepStrictEqual(previous, current)) return role;
  if (isAdministratorRole(role)) throw new ApiError(409, "administrator_role");
  if (role.isSystem && current.name !== previous.name) throw new ApiError(409, "system_role");
  assertGrantable(actor, editedRole.permissions);
  assertNameAvailable(listRoles(db), editedRole);

  updateRole(db, editedRole);
  logChanges(context, actor, {
    action: "roleUpdated",
    subjectId: id,
    subjectName: editedRole.name,
    details: { systemKey: role.systemKey },
    previous,
    current,
  });
  const holderIds = listRoleHolderIds(db, id);
  revokeRoleNotifications(db, holderIds, role.permissions, editedRole.permissions);
  publishAccessChange(context, holderIds);
  return findRole(db, id);
};

export const removeRole = (context, actor, id) => {
  const { db } = context;
  const role = getEditableRole(db, actor, id);
  if (role.isSystem) throw new ApiError(409, "system_role");
  const count = listRoleHolderIds(db, id).length;
  if (count > 0) throw new ApiError(409, "role_in_use", { values: { count } });
  deleteRole(db, id);
  logActivity(context, actor, { action: "roleDeleted", subjectId: id, subjectName: role.name });
};
