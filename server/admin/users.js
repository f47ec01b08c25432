import { canGrantPermissions } from "../../rules/permissions.js";
import { createMessage } from "../../rules/validation.js";
import { assertInReach } from "../access/reach.js";
import { endUserSessions } from "../auth/sessions.js";
import { ApiError, createFieldConflict, createFieldError } from "../http/errors.js";
import { setOwnedUnits } from "../projects/ownership.js";
import { publishAccessChange } from "../realtime/publish.js";
import { findRole } from "./roleStore.js";
import {
  findUser,
  findUserIdByEmail,
  insertUser,
  listActiveAdministratorIds,
  updateUser,
  USER_REACH,
} from "./userStore.js";

const assertRoleGrantable = (db, actor, roleId) => {
  const role = findRole(db, roleId);
  if (!role) throw createFieldError("roleId", createMessage("invalid"));
  if (!canGrantPermissions(actor.permissions, role.permissions)) {
    throw new ApiError(403, "not_permitted");
  }
};

const assertEmailAvailable = (db, email) => {
  if (findUserIdByEmail(db, email)) throw createFieldConflict("email", "email_taken");
};

export const getUser = (db, actor, id) => {
  assertInReach(db, actor, USER_REACH, id);
  return findUser(db, id);
};

export const createUser = (context, actor, { unitIds = [], ...input }) => {
  const { db, clock } = context;
  assertRoleGrantable(db, actor, input.roleId);
  assertEmailAvailable(db, input.email);
  const id = insertUser(db, { ...input, createdAt: clock.now() });
  setOwnedUnits(context, actor, id, unitIds);
  return findUser(db, id);
};

export const editUser = (context, actor, id, { unitIds, ...changes }) => {
  const { db } = context;
  const previous = getUser(db, actor, id);
  const user = { ...previous, ...changes };
  const isEmailChanged = user.email !== previous.email;
  assertRoleGrantable(db, actor, previous.roleId);
  assertRoleGrantable(db, actor, user.roleId);
  if (isEmailChanged) assertEmailAvailable(db, user.email);

  updateUser(db, user);
  if (previous.roleKey === "administrator" && listActiveAdministratorIds(db).length === 0) {
    throw new ApiError(409, "last_administrator");
  }
  if (unitIds) setOwnedUnits(context, actor, id, unitIds);
  if (isEmailChanged || !user.active) endUserSessions(context, id);
  else publishAccessChange(context, [id]);
  return findUser(db, id);
};
