import { hasPermission } from "../../rules/permissions.js";
import { joinConditions } from "../db/sql.js";
import { ApiError } from "../http/errors.js";

/*
 * A reach declares, once per table, how users are tied to its rows. Lists, single records, socket
 * audiences and notification recipients all derive from it.
 *
 * reach: { table, alias, permission, ties, isPrivate? }
 *   permission  needed to read a row; any one of an array is sufficient
 *   isPrivate   `reach.all` does not apply
 * tie: { userColumn, through?, condition?, isStaffTie? }
 *   userColumn  the column that holds the tied user's id
 *   through     the tables between the user and the row, the user's side first
 *   condition   the join condition of those tables
 *   isStaffTie  the tie counts only while the user has a staff role
 */

const hasFullReach = (reach, actor) => !reach.isPrivate && actor.permissions.includes("reach.all");

const listActorTies = (reach, actor) =>
  reach.ties.filter((tie) => actor.isStaff || !tie.isStaffTie);

const listTables = (reach, tie) => [...(tie.through ?? []), `${reach.table} ${reach.alias}`];

// CROSS JOIN fixes the join order, so the planner always starts from the side that is known.
const joinFromUser = (reach, tie) =>
  `${listTables(reach, tie).join(" CROSS JOIN ")}
   WHERE ${tie.userColumn} = @actorId AND (${tie.condition ?? "TRUE"})`;

const joinFromRow = (reach, tie) =>
  `${listTables(reach, tie).reverse().join(" CROSS JOIN ")}
   WHERE ${reach.alias}.id = @id AND (${tie.condition ?? "TRUE"})`;

/**
 * Builds a SELECT of `rowKey` (the rowid) and any extra `columns` for each distinct row that
 * `actor` reaches and that meets `conditions`. `suffix` (ORDER BY, LIMIT) applies per tie.
 * The caller binds `@actorId`.
 */
export const buildReachableSql = (reach, actor, options = {}) => {
  const { conditions = [], columns = [], suffix = "" } = options;
  const selection = [`${reach.alias}.rowid AS rowKey`, ...columns].join(", ");
  const filter = joinConditions(conditions);
  if (hasFullReach(reach, actor)) {
    return `SELECT ${selection} FROM ${reach.table} ${reach.alias} WHERE ${filter} ${suffix}`;
  }
  return listActorTies(reach, actor)
    .map(
      (tie) => `SELECT * FROM (
        SELECT DISTINCT ${selection} FROM ${joinFromUser(reach, tie)} AND ${filter} ${suffix})`,
    )
    .join(" UNION ");
};

/** Whether the row `id` exists and is in `actor`'s reach. It does not check permissions. */
export const isInReach = (db, actor, reach, id) => {
  const reachableSql = buildReachableSql(reach, actor, {
    conditions: [`${reach.alias}.id = @id`],
    suffix: "LIMIT 1",
  });
  return db.getValue(reachableSql, { id, actorId: actor.id }) !== undefined;
};

export const canReadRecord = (db, actor, reach, id) =>
  hasPermission(actor.permissions, reach.permission) && isInReach(db, actor, reach, id);

/** Throws 404, so that a row out of reach is indistinguishable from a missing one. */
export const assertInReach = (db, actor, reach, id) => {
  if (!isInReach(db, actor, reach, id)) throw new ApiError(404, "not_found");
};

export const assertPermission = (actor, permission) => {
  if (!hasPermission(actor.permissions, permission)) throw new ApiError(403, "not_permitted");
};

/** SQL for the ids of the roles that hold any permission in the JSON array `@permissions`. */
export const PERMITTED_ROLES_SQL = `
  SELECT roles.id FROM roles, json_each(roles.permissions) held
  WHERE held.value IN (SELECT value FROM json_each(@permissions))`;

/**
 * Lists the active users who are tied to the row `id` and may read it.
 * `options.ties` narrows the ties, and `options.permission` replaces the reach's own.
 */
export const listTiedUserIds = (db, reach, id, options = {}) => {
  const { ties = reach.ties, permission = reach.permission } = options;
  const tiedSql = ties
    .map(
      (tie) => `SELECT ${tie.userColumn} AS userId, ${tie.isStaffTie ? 1 : 0} AS isStaffTie
        FROM ${joinFromRow(reach, tie)}`,
    )
    .join(" UNION ");
  return db.getValues(
    `SELECT DISTINCT account.id
     FROM (${tiedSql}) tied
     CROSS JOIN users account ON account.id = tied.userId
     CROSS JOIN roles role ON role.id = account.roleId
     WHERE account.active AND (role.isStaff OR NOT tied.isStaffTie)
       AND role.id IN (${PERMITTED_ROLES_SQL})`,
    { id, permissions: JSON.stringify([permission].flat()) },
  );
};

const listFullReachUserIds = (db, permission) =>
  db.getValues(
    `SELECT id FROM users WHERE active AND roleId IN (
       ${PERMITTED_ROLES_SQL} AND 'reach.all' IN (SELECT value FROM json_each(roles.permissions)))`,
    { permissions: JSON.stringify([permission].flat()) },
  );

/** Lists every active user who may read the row `id`: its tied users and holders of `reach.all`. */
export const listReaderIds = (db, reach, id, permission = reach.permission) => {
  const tiedUserIds = listTiedUserIds(db, reach, id, { permission });
  if (reach.isPrivate) return tiedUserIds;
  return [...new Set([...tiedUserIds, ...listFullReachUserIds(db, permission)])];
};
