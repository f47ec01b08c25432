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
 * tie: { userColumn, through?, condition?, repeatedColumn?, isStaffTie? }
 *   userColumn  the column that holds the tied user's id
 *   through     the tables between the user and the row, the user's side first
 *   condition   the join condition of those tables
 *   repeatedColumn  a column of the first table, and the only one that `condition` reads, whose
 *               values repeat for one user. Lists join each of its values once.
 *   isStaffTie  the tie counts only while the user has a staff role
 */

const hasFullReach = (reach, actor) => !reach.isPrivate && actor.permissions.includes("reach.all");

const listActorTies = (reach, actor) =>
  reach.ties.filter((tie) => actor.isStaff || !tie.isStaffTie);

const nameTable = ({ table, alias }) => `${table} ${alias}`;

const buildActorCondition = (tie) =>
  `${tie.userColumn} = @actorId AND (${tie.condition ?? "TRUE"})`;

const omitRepeatedRows = ({ through: [table, ...otherTables], userColumn, repeatedColumn }) => [
  `(SELECT DISTINCT ${userColumn}, ${repeatedColumn} FROM ${table}
    WHERE ${userColumn} = @actorId) ${table.split(" ").at(-1)}`,
  ...otherTables,
];

// CROSS JOIN fixes the join order, so the planner always starts from the side that is known.
const joinFromUser = (reach, tie) => {
  const tables = tie.repeatedColumn ? omitRepeatedRows(tie) : (tie.through ?? []);
  return `${[...tables, nameTable(reach)].join(" CROSS JOIN ")} WHERE ${buildActorCondition(tie)}`;
};

const joinFromRow = (reach, { through = [], condition = "TRUE" }) =>
  `${[nameTable(reach), ...through.toReversed()].join(" CROSS JOIN ")}
   WHERE ${reach.alias}.id = @id AND (${condition})`;

/** SQL for whether the actor is tied to the current row. */
const buildTieTest = (tie) =>
  tie.through
    ? `EXISTS (SELECT 1 FROM ${tie.through.toReversed().join(" CROSS JOIN ")}
         WHERE ${buildActorCondition(tie)})`
    : `(${buildActorCondition(tie)})`;

/**
 * Builds a SELECT of `rowKey` (the rowid) and any extra `columns` for each distinct row that
 * `actor` reaches and that meets `conditions`. `suffix` (ORDER BY, LIMIT) applies per tie.
 * The caller binds `@actorId`.
 *
 * `isSelective` says that `conditions` find a few rows through an index. The query then tests the
 * ties of those rows, instead of following each tie from the actor.
 */
export const buildReachableSql = (reach, actor, options = {}) => {
  const { conditions = [], columns = [], suffix = "", isSelective = false } = options;
  const selection = [`${reach.alias}.rowid AS rowKey`, ...columns].join(", ");
  const filter = joinConditions(conditions);
  const selectRows = `SELECT ${selection} FROM ${nameTable(reach)} WHERE ${filter}`;
  if (hasFullReach(reach, actor)) return `${selectRows} ${suffix}`;

  const ties = listActorTies(reach, actor);
  if (isSelective) return `${selectRows} AND (${ties.map(buildTieTest).join(" OR ")}) ${suffix}`;

  const tieSelects = ties.map(
    (tie) =>
      `SELECT DISTINCT ${selection} FROM ${joinFromUser(reach, tie)} AND ${filter} ${suffix}`,
  );
  if (tieSelects.length === 1) return tieSelects[0];
  // UNION would sort the rows of each tie before merging them.
  const allRows = tieSelects.map((select) => `SELECT * FROM (${select})`).join(" UNION ALL ");
  return `SELECT DISTINCT * FROM (${allRows})`;
};

/**
 * SQL for whether a row of `reach` matches `@q` in the FTS5 table `searchTable`. Within a tie, the
 * unary plus stops the planner from looping over every match for each row that the tie passes.
 */
export const buildSearchCondition = (reach, actor, searchTable) =>
  `${hasFullReach(reach, actor) ? "" : "+"}${reach.alias}.seq IN (
     SELECT rowid FROM ${searchTable} WHERE ${searchTable} MATCH @q)`;

/** Whether the row `id` exists and is in `actor`'s reach. It does not check permissions. */
export const isInReach = (db, actor, reach, id) => {
  const reachableSql = buildReachableSql(reach, actor, {
    conditions: [`${reach.alias}.id = @id`],
    isSelective: true,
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

/** Lists the users whom `ties` connect to the row `id`, whatever their role or status. */
export const followTies = (db, reach, id, ties) =>
  ties.flatMap((tie) =>
    db.getValues(
      `SELECT ${tie.repeatedColumn ? "DISTINCT" : ""} ${tie.userColumn}
       FROM ${joinFromRow(reach, tie)} AND ${tie.userColumn} IS NOT NULL`,
      { id },
    ),
  );

const serializePermissions = (reach) => JSON.stringify([reach.permission].flat());

/**
 * Lists the active users who are tied to the row `id` and may read it. Only the accounts that
 * pass `isCandidate(userId)` are read, which is most of the cost for a large project.
 */
export const listTiedUserIds = (db, reach, id, isCandidate = () => true) => {
  const serializeCandidates = (ties) =>
    JSON.stringify(followTies(db, reach, id, ties).filter(isCandidate));
  return db.getValues(
    `SELECT DISTINCT account.id
     FROM (SELECT value AS userId, 0 AS isStaffTie FROM json_each(@clientIds)
       UNION ALL SELECT value, 1 FROM json_each(@staffIds)) tied
     CROSS JOIN users account ON account.id = tied.userId
     WHERE account.active AND account.roleId IN (${PERMITTED_ROLES_SQL})
       AND (NOT tied.isStaffTie OR (SELECT isStaff FROM roles WHERE id = account.roleId))`,
    {
      clientIds: serializeCandidates(reach.ties.filter((tie) => !tie.isStaffTie)),
      staffIds: serializeCandidates(reach.ties.filter((tie) => tie.isStaffTie)),
      permissions: serializePermissions(reach),
    },
  );
};

const listFullReachUserIds = (db, reach) =>
  db.getValues(
    `SELECT id FROM users WHERE active AND roleId IN (
       ${PERMITTED_ROLES_SQL} AND 'reach.all' IN (SELECT value FROM json_each(roles.permissions)))`,
    { permissions: serializePermissions(reach) },
  );

/** Like `listTiedUserIds`, but with the holders of `reach.all`: everyone who may read the row. */
export const listReaderIds = (db, reach, id, isCandidate) => {
  const tiedUserIds = listTiedUserIds(db, reach, id, isCandidate);
  if (reach.isPrivate) return tiedUserIds;
  return [...new Set([...tiedUserIds, ...listFullReachUserIds(db, reach)])];
};
