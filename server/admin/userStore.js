import { STAFF_PERMISSIONS } from "../../rules/permissions.js";
import { buildSortKey } from "../../rules/text.js";
import { buildReachableSql, PERMITTED_ROLES_SQL } from "../access/reach.js";
import { createId } from "../db/ids.js";
import { selectItem, selectPage } from "../db/paging.js";
import { buildIndexFilter, USER_WORDS } from "../db/search.js";
import { buildFilter } from "../db/sql.js";

/** Staff reach the clients whom they manage, represent or handle a case for. */
export const USER_REACH = {
  table: "users",
  alias: "u",
  permission: STAFF_PERMISSIONS,
  ties: [
    { userColumn: "u.id" },
    { isStaffTie: true, userColumn: "u.repUserId" },
    {
      isStaffTie: true,
      userColumn: "management.userId",
      through: ["projectManagers management", "unitOwners ownership"],
      condition: "ownership.projectId = management.projectId AND u.id = ownership.userId",
      sortColumnCopy: { column: "u.sortKey", copy: "ownership.ownerSortKey" },
    },
    {
      isStaffTie: true,
      userColumn: "assigned.assigneeId",
      through: ["cases assigned"],
      condition: "u.id = assigned.clientId",
      repeatedColumn: "assigned.clientId",
    },
  ],
};

const USER_VIEW = {
  reach: USER_REACH,
  columns: `u.id, u.authSubject, u.email, u.fullName, u.roleId, u.departmentId, u.positionId,
    u.active, u.repUserId, u.language, u.invitedAt, u.createdAt,
    role.name AS roleName, role.systemKey AS roleKey, role.isStaff, rep.fullName AS repName,
    department.name AS departmentName, position.name AS positionName,
    (SELECT json_group_array(json_object(
        'id', unit.id, 'code', unit.code, 'projectId', project.id, 'projectName', project.name
      ) ORDER BY project.sortKey, unit.sortKey)
     FROM unitOwners
     JOIN units unit ON unit.id = unitOwners.unitId
     JOIN projects project ON project.id = unit.projectId
     WHERE unitOwners.userId = u.id) AS units`,
  joins: `JOIN roles role ON role.id = u.roleId
    LEFT JOIN users rep ON rep.id = u.repUserId
    LEFT JOIN departments department ON department.id = u.departmentId
    LEFT JOIN positions position ON position.id = u.positionId`,
  parseRow: (row) => {
    const units = JSON.parse(row.units);
    const unitIds = units.map((unit) => unit.id);
    return { ...row, active: Boolean(row.active), isStaff: Boolean(row.isStaff), units, unitIds };
  },
};

const INSERTED_COLUMNS = [
  "id",
  "email",
  "fullName",
  "sortKey",
  "roleId",
  "departmentId",
  "positionId",
  "language",
  "createdAt",
];

const USER_FILTERS = {
  roleId: "u.roleId = @roleId",
  active: "u.active = @active",
  isStaff: "u.roleId IN (SELECT id FROM roles WHERE isStaff = @isStaff)",
  repUserId: "u.repUserId = @repUserId",
  hasRepresentative: `@hasRepresentative = EXISTS (
    SELECT 1 FROM users representative JOIN roles ON roles.id = representative.roleId
    WHERE representative.id = u.repUserId AND representative.active AND roles.isStaff)`,
  unitId: "u.id IN (SELECT userId FROM unitOwners WHERE unitId = @unitId)",
  projectId: "u.id IN (SELECT userId FROM unitOwners WHERE projectId = @projectId)",
};

export const USER_SEARCH = { source: USER_WORDS };

const buildListOptions = (query) => ({
  view: USER_VIEW,
  filter: buildFilter(USER_FILTERS, query),
  search: USER_SEARCH,
  order: { columns: ["u.sortKey", "u.seq"], direction: "ASC" },
  query,
});

/** Returns the SQL and parameters that select `columns` of every matching user in reach. */
const buildUserSelection = (db, actor, query, columns) => {
  const options = buildListOptions(query);
  const { params, ...filter } = query.q ? buildIndexFilter(db, actor, options) : options.filter;
  return {
    sql: buildReachableSql(USER_REACH, actor, { ...filter, columns }),
    params: { ...params, actorId: actor.id },
  };
};

export const listUsers = (db, actor, query) => selectPage(db, actor, buildListOptions(query));

export const listUserIds = (db, actor, query) => {
  const { sql, params } = buildUserSelection(db, actor, query, ["u.id"]);
  return db.getValues(`SELECT id FROM (${sql})`, params);
};

export const countUsers = (db, actor, query) => {
  const { sql, params } = buildUserSelection(db, actor, query);
  return db.getValue(`SELECT count(*) FROM (${sql})`, params);
};

/** Lists a project's active owners with the fields that `getAccountStatus` reads. */
export const listProjectOwnerAccounts = (db, actor, projectId) => {
  const columns = ["u.id", "u.active", "u.authSubject", "u.invitedAt"];
  const { sql, params } = buildUserSelection(db, actor, { projectId, active: true }, columns);
  return db.getRows(sql, params);
};

export const findUser = (db, id) => selectItem(db, USER_VIEW, id);

export const findUserIdByEmail = (db, email) =>
  db.getValue("SELECT id FROM users WHERE email = @email", { email });

/** Lists the active staff who hold any of `permissions`, for the manager and assignee pickers. */
export const listActiveStaff = (db, permissions) =>
  db.getRows(
    `SELECT u.id, u.fullName, role.name AS roleName, role.systemKey AS roleKey
     FROM users u JOIN roles role ON role.id = u.roleId
     WHERE u.active AND u.roleId IN (${PERMITTED_ROLES_SQL}) ORDER BY u.sortKey`,
    { permissions: JSON.stringify(permissions) },
  );

export const isActiveStaff = (db, id, permissions = STAFF_PERMISSIONS) =>
  db.getValue(
    `SELECT 1 FROM users WHERE id = @id AND active AND roleId IN (${PERMITTED_ROLES_SQL})`,
    { id, permissions: JSON.stringify(permissions) },
  ) === 1;

export const listActiveAdministratorIds = (db) =>
  db.getValues(
    `SELECT u.id FROM roles role JOIN users u ON u.roleId = role.id
     WHERE role.systemKey = 'administrator' AND u.active`,
  );

/** Returns the new ids. One statement inserts them all, because FTS5 writes a segment for each. */
export const insertUsers = (db, users) => {
  const rows = users.map((user) => ({
    ...user,
    id: createId(),
    sortKey: buildSortKey(user.fullName),
  }));
  db.run(
    `INSERT INTO users (${INSERTED_COLUMNS})
     SELECT ${INSERTED_COLUMNS.map((column) => `value ->> '${column}'`)} FROM json_each(@rows)`,
    { rows: JSON.stringify(rows, INSERTED_COLUMNS) },
  );
  return rows.map((row) => row.id);
};

/** Returns the new user's id. */
export const insertUser = (db, user) => insertUsers(db, [user])[0];

export const updateUser = (db, user) =>
  db.run(
    `UPDATE users SET email = @email, fullName = @fullName, sortKey = @sortKey, roleId = @roleId,
       departmentId = @departmentId, positionId = @positionId, language = @language, active = @active
     WHERE id = @id`,
    { ...user, sortKey: buildSortKey(user.fullName), active: Number(user.active) },
  );

export const updateUserLanguage = (db, id, language) =>
  db.run("UPDATE users SET language = @language WHERE id = @id", { id, language });

export const recordInvitation = (db, invitation) =>
  db.run(
    `UPDATE users SET invitedAt = @invitedAt, language = coalesce(language, @language)
     WHERE id = @id`,
    invitation,
  );

export const recordSignIn = (db, id, language) =>
  db.run(
    `UPDATE users SET authSubject = 'email:' || email, language = coalesce(language, @language)
     WHERE id = @id`,
    { id, language },
  );

/** `repUserId` may be null. A trigger copies the value to the client's cases. */
export const updateUserRepresentative = (db, id, repUserId) =>
  db.run("UPDATE users SET repUserId = @repUserId WHERE id = @id", { id, repUserId });
