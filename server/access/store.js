/** A user as an actor, for access checks outside a request. Undefined if there is no such user. */
export const findActor = (db, id) => {
  const row = db.getRow(
    `SELECT u.id, u.email, u.active, role.permissions, role.isStaff
     FROM users u JOIN roles role ON role.id = u.roleId WHERE u.id = @id`,
    { id },
  );
  return row && { ...row, permissions: JSON.parse(row.permissions) };
};

export const listRepresentativeIds = (db, clientIds) =>
  db.getValues(
    `SELECT DISTINCT repUserId FROM users
     WHERE id IN (SELECT value FROM json_each(@clientIds)) AND repUserId IS NOT NULL`,
    { clientIds: JSON.stringify(clientIds) },
  );

/** The projects in which a client owns a unit or has a case or a booking. */
export const listClientProjectIds = (db, clientId) =>
  db.getValues(
    `SELECT projectId FROM unitOwners WHERE userId = @clientId
     UNION SELECT projectId FROM cases WHERE clientId = @clientId
     UNION SELECT projectId FROM appointments WHERE clientId = @clientId`,
    { clientId },
  );
