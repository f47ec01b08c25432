import { buildReachableSql, PERMITTED_ROLES_SQL } from "../access/reach.js";
import { USER_REACH, USER_SEARCH } from "../admin/userStore.js";
import { selectPage } from "../db/paging.js";
import { buildFilter } from "../db/sql.js";

/** Ties a client to their representative and to the managers of their projects. */
const TEAM_REACH = {
  table: "users",
  alias: "u",
  permission: "chat.use",
  ties: [
    { userColumn: "client.id", through: ["users client"], condition: "u.id = client.repUserId" },
    {
      userColumn: "ownership.userId",
      through: ["unitOwners ownership", "projectManagers management"],
      condition: "management.projectId = ownership.projectId AND u.id = management.userId",
    },
  ],
};

/** What a chat reveals about the user `u` of role `role`. A staff member's own units are omitted. */
export const CONTACT_JSON_SQL = `json_object(
  'id', u.id, 'fullName', u.fullName, 'active', json(iif(u.active, 'true', 'false')),
  'roleKey', role.systemKey, 'roleName', role.name,
  'units', (
    SELECT json_group_array(
      json_object('id', unit.id, 'code', unit.code, 'projectName', project.name))
    FROM unitOwners
    JOIN units unit ON unit.id = unitOwners.unitId
    JOIN projects project ON project.id = unit.projectId
    WHERE unitOwners.userId = u.id AND NOT role.isStaff))`;

const CONTACT_FILTERS = {
  id: "u.id = @id",
  isStaff: `u.active AND u.roleId IN (${PERMITTED_ROLES_SQL} AND roles.isStaff = @isStaff)`,
};

const getContactReach = (actor) => (actor.isStaff ? USER_REACH : TEAM_REACH);

const buildContactFilter = (actor, id) => {
  const filter = buildFilter(CONTACT_FILTERS, { id, isStaff: !actor.isStaff });
  return { ...filter, params: { ...filter.params, permissions: JSON.stringify(["chat.use"]) } };
};

/** Lists the users with whom `actor` may start a conversation. */
export const listContacts = (db, actor, query) =>
  selectPage(db, actor, {
    view: {
      reach: getContactReach(actor),
      columns: `u.id, ${CONTACT_JSON_SQL} AS contact`,
      joins: "JOIN roles role ON role.id = u.roleId",
      parseRow: (row) => JSON.parse(row.contact),
    },
    filter: buildContactFilter(actor),
    search: USER_SEARCH,
    order: { columns: ["u.sortKey", "u.seq"], direction: "ASC" },
    query,
  });

export const isContact = (db, actor, id) => {
  const { params, ...filter } = buildContactFilter(actor, id);
  const sql = buildReachableSql(getContactReach(actor), actor, filter);
  return db.getValue(sql, { ...params, actorId: actor.id }) !== undefined;
};
