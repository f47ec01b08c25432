import { ensureSystemRoles, findSystemRoleId } from "./roleStore.js";
import { findUser, findUserIdByEmail, insertUser, updateUser } from "./userStore.js";

/** Makes `email` an active administrator, creating the user if necessary. Returns the user's id. */
export const ensureAdministrator = ({ db, clock }, { email, fullName }) => {
  ensureSystemRoles(db);
  const roleId = findSystemRoleId(db, "administrator");
  const id = findUserIdByEmail(db, email);
  if (!id) return insertUser(db, { email, fullName, roleId, createdAt: clock.now() });
  updateUser(db, { ...findUser(db, id), fullName, roleId, active: true });
  return id;
};
