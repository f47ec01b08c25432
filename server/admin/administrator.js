import { ensureSystemRoles, findSystemRoleId } from "./roleStore.js";
import { logUserChanges, logUserCreation } from "./userActivity.js";
import { findUser, findUserIdByEmail, insertUser, updateUser } from "./userStore.js";

/** Makes `email` an active administrator, creating the user if necessary. Returns the user's id. */
export const ensureAdministrator = (context, { email, fullName }) => {
  const { db, clock } = context;
  ensureSystemRoles(db);
  const roleId = findSystemRoleId(db, "administrator");
  const existingId = findUserIdByEmail(db, email);
  if (existingId) {
    const previous = findUser(db, existingId);
    updateUser(db, { ...previous, fullName, roleId, active: true });
    logUserChanges(context, null, previous);
    return existingId;
  }
  const id = insertUser(db, { email, fullName, roleId, createdAt: clock.now() });
  logUserCreation(context, null, id);
  return id;
};
