import { INVALID } from "../../rules/validation.js";
import { assertEmailEditable } from "../access/delegation.js";
import { assertInReach } from "../access/reach.js";
import { endUserSessions } from "../auth/sessions.js";
import { ApiError, createFieldConflict, createFieldError } from "../http/errors.js";
import { isAnonymized } from "../privacy/requestStore.js";
import { revokeRoleNotifications } from "../notifications/revocation.js";
import { omitUnreachableUnits } from "../projects/ownedUnits.js";
import { setOwnedUnits } from "../projects/ownership.js";
import { PROJECT_REACH } from "../projects/projectStore.js";
import { listOwnedUnitIds, UNIT_REACH } from "../projects/unitStore.js";
import { publishAccessChange } from "../realtime/publish.js";
import { queueEmailChangeNotice } from "./accountMail.js";
import { resolveDepartmentId } from "./organization.js";
import { assertGrantable } from "./roles.js";
import { findRole } from "./roleStore.js";
import { logUserChanges, logUserCreation } from "./userActivity.js";
import {
  findUser,
  findUserIdByEmail,
  insertUser,
  listActiveAdministratorIds,
  listUsers,
  updateUser,
  USER_REACH,
} from "./userStore.js";

const assertRoleGrantable = (db, actor, roleId) => {
  const role = findRole(db, roleId);
  if (!role) throw createFieldError("roleId", INVALID);
  assertGrantable(actor, role.permissions);
};

const assertEmailAvailable = (db, email) => {
  if (findUserIdByEmail(db, email)) throw createFieldConflict("email", "email_taken");
};

const redactUsers = (db, actor, users) =>
  omitUnreachableUnits(db, actor, users).map((user) => ({
    ...user,
    unitIds: user.units.map((unit) => unit.id),
  }));

/** A filter by a project or unit out of reach would reveal which clients own a home there. */
export const assertUserFilterInReach = (db, actor, { projectId, unitId }) => {
  if (projectId) assertInReach(db, actor, PROJECT_REACH, projectId);
  if (unitId) assertInReach(db, actor, UNIT_REACH, unitId);
};

export const searchUsers = (db, actor, query) => {
  assertUserFilterInReach(db, actor, query);
  const { items, next } = listUsers(db, actor, query);
  return { items: redactUsers(db, actor, items), next };
};

export const getUser = (db, actor, id) => {
  assertInReach(db, actor, USER_REACH, id);
  const [user] = redactUsers(db, actor, [findUser(db, id)]);
  return { ...user, isAnonymized: isAnonymized(db, id) };
};

/** Throws 403 if the user holds a staff or admin permission that `actor` lacks. */
export const getEditableUser = (db, actor, id) => {
  const user = getUser(db, actor, id);
  assertRoleGrantable(db, actor, user.roleId);
  return user;
};

export const createUser = (context, actor, { unitIds = [], ...input }) => {
  const { db, clock } = context;
  assertRoleGrantable(db, actor, input.roleId);
  assertEmailAvailable(db, input.email);
  const departmentId = resolveDepartmentId(db, input);
  const id = insertUser(db, { ...input, departmentId, createdAt: clock.now() });
  logUserCreation(context, actor, id);
  setOwnedUnits(context, actor, id, unitIds);
  return findUser(db, id);
};

export const editUser = (context, actor, id, { unitIds, ...changes }) => {
  const { db } = context;
  const previous = getEditableUser(db, actor, id);
  if (previous.isAnonymized) throw new ApiError(409, "user_anonymized");
  const user = { ...previous, ...changes };
  const isEmailChanged = user.email !== previous.email;
  assertRoleGrantable(db, actor, user.roleId);
  if (isEmailChanged) {
    assertEmailEditable(db, actor, previous);
    assertEmailAvailable(db, user.email);
  }

  updateUser(db, { ...user, departmentId: resolveDepartmentId(db, user) });
  if (previous.roleKey === "administrator" && listActiveAdministratorIds(db).length === 0) {
    throw new ApiError(409, "last_administrator");
  }
  logUserChanges(context, actor, previous);
  const getPermissions = ({ roleId }) => findRole(db, roleId).permissions;
  revokeRoleNotifications(db, [id], getPermissions(previous), getPermissions(user));
  if (unitIds) {
    const unreachableUnitIds = listOwnedUnitIds(db, id).filter(
      (unitId) => !previous.unitIds.includes(unitId),
    );
    for (const unitId of unitIds) assertInReach(db, actor, UNIT_REACH, unitId);
    setOwnedUnits(context, actor, id, [...unitIds, ...unreachableUnitIds]);
  }
  if (isEmailChanged) queueEmailChangeNotice(context, actor, previous);
  if (isEmailChanged || !user.active) endUserSessions(context, id);
  else publishAccessChange(context, [id]);
  return redactUsers(db, actor, [findUser(db, id)])[0];
};
