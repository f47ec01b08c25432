import { ALL_PERMISSIONS, hasStaffPermission, SYSTEM_ROLES } from "../../rules/permissions.js";
import { createId } from "../db/ids.js";

const parseRole = (row) =>
  row && {
    ...row,
    permissions: JSON.parse(row.permissions),
    isStaff: Boolean(row.isStaff),
    isSystem: row.systemKey !== null,
  };

const serializeRole = (role) => ({
  ...role,
  permissions: JSON.stringify(role.permissions),
  isStaff: Number(hasStaffPermission(role.permissions)),
});

export const findRole = (db, id) =>
  parseRole(db.getRow("SELECT * FROM roles WHERE id = @id", { id }));

export const findSystemRoleId = (db, systemKey) =>
  db.getValue("SELECT id FROM roles WHERE systemKey = @systemKey", { systemKey });

export const listRoles = (db) => db.getRows("SELECT * FROM roles ORDER BY id").map(parseRole);

export const insertRole = (db, { name, permissions, systemKey = null }) =>
  db.getValue(
    `INSERT INTO roles (id, name, systemKey, permissions, isStaff)
     VALUES (@id, @name, @systemKey, @permissions, @isStaff) RETURNING id`,
    serializeRole({ id: createId(), name, systemKey, permissions }),
  );

export const updateRole = (db, role) =>
  db.run(
    "UPDATE roles SET name = @name, permissions = @permissions, isStaff = @isStaff WHERE id = @id",
    serializeRole(role),
  );

export const deleteRole = (db, id) => db.run("DELETE FROM roles WHERE id = @id", { id });

/** Includes deactivated users. */
export const listRoleHolderIds = (db, id) =>
  db.getValues("SELECT id FROM users WHERE roleId = @id", { id });

/** Creates missing system roles, and gives Administrator any permission that a release added. */
export const ensureSystemRoles = (db) => {
  for (const [systemKey, role] of Object.entries(SYSTEM_ROLES)) {
    if (!findSystemRoleId(db, systemKey)) insertRole(db, { ...role, systemKey });
  }
  db.run("UPDATE roles SET permissions = @permissions WHERE systemKey = 'administrator'", {
    permissions: JSON.stringify(ALL_PERMISSIONS),
  });
};
