import { hasPermission } from "../../rules/permissions.js";
import { concatenateSelects, joinConditions, ROW_KEYS_SQL } from "../db/sql.js";
import { ApiError } from "../http/errors.js";

/*
 * A reach declares, once per table, how users are tied to its rows. Lists, single records, socket
 * audiences and notification recipients all derive from it.
 *
 * reach: { table, alias, permission, ties, isPrivate? }
 *   permission  needed to read a row; any one of an array is sufficient
 *   isPrivate   `reach.all` does not apply
 * tie: { userColumn, through?, condition?, repeatedColumn?, sortColumnCopy?, index?, isStaffTie? }
 *   userColumn  the column that holds the tied user's id
 *   through     the tables between the user and the row, the user's side first
 *   condition   the join condition of those tables
 *   repeatedColumn  a column of the first table, and the only one that `condition` reads, whose
 *               values repeat for one user. Lists join each of its values once.
 *   sortColumnCopy  `{column, copy}`: an indexed copy, in the second table, of the row's sort column
 *   index       a covering index of the row's table, where the planner would prefer another
 *   isStaffTie  the tie counts only while the user has a staff role
 */

export const hasFullReach = (reach, actor) =>
  !reach.isPrivate && actor.permissions.includes("reach.all");

const listActorTies = (reach, actor) =>
  reach.ties.filter((tie) => actor.isStaff || !tie.isStaffTie);

const nameTable = ({ table, alias }) => `${table} ${alias}`;

const buildActorCondition = (tie) =>
  `${tie.userColumn} = @actorId AND (${tie.condition ?? "TRUE"})`;

// The ids ascend with time, so in a list's own direction its first rows tend to be found first.
// Without a LIMIT, SQLite drops the ORDER BY of a subquery.
const omitRepeatedRows = (tie, direction) => {
  const {
    through: [table, ...otherTables],
    userColumn,
    repeatedColumn,
  } = tie;
  const distinctRows = `SELECT DISTINCT ${userColumn}, ${repeatedColumn} FROM ${table}
    WHERE ${userColumn} = @actorId ORDER BY ${repeatedColumn} ${direction} LIMIT -1`;
  return [`(${distinctRows}) ${table.split(" ").at(-1)}`, ...otherTables];
};

// CROSS JOIN fixes the join order, so the planner always starts from the side that is known.
const joinTables = (tables) => tables.join(" CROSS JOIN ");

const joinFromUser = (reach, tie, { filter, direction = "ASC" }) => {
  const tables = tie.repeatedColumn ? omitRepeatedRows(tie, direction) : (tie.through ?? []);
  return `${joinTables([...tables, nameTable(reach)])} ${tie.index ? `INDEXED BY ${tie.index}` : ""}
    WHERE ${buildActorCondition(tie)} AND ${filter}`;
};

/** Like `joinFromUser`, but reads only one page, in index order, per row of the first table. */
const joinPagesFromUser = (reach, tie, { filter, suffix }) => {
  const {
    through: [table, ...otherTables],
    sortColumnCopy: { column, copy },
  } = tie;
  const pageSql = `SELECT DISTINCT ${reach.alias}.rowid
    FROM ${joinTables([...otherTables, nameTable(reach)])}
    WHERE (${tie.condition}) AND ${filter} ${suffix}`;
  return `${joinTables([table, nameTable(reach)])}
    WHERE ${tie.userColumn} = @actorId
      AND ${reach.alias}.rowid IN (${pageSql.replaceAll(column, copy)})`;
};

const joinFromRow = (reach, { through = [], condition = "TRUE" }) =>
  `${joinTables([nameTable(reach), ...through.toReversed()])}
   WHERE ${reach.alias}.id = @id AND (${condition})`;

/** SQL for whether the actor is tied to the current row. */
const buildTieTest = (tie) =>
  tie.through
    ? `EXISTS (SELECT 1 FROM ${joinTables(tie.through.toReversed())}
         WHERE ${buildActorCondition(tie)})`
    : `(${buildActorCondition(tie)})`;

/**
 * Builds a SELECT of `rowKey` (the rowid) and any extra `columns` for each distinct row that
 * `actor` reaches and that meets `conditions`. `suffix` (ORDER BY, LIMIT) applies per tie, and
 * sorts in `direction`. The caller binds `@actorId`.
 *
 * `isSelective` says that `conditions` find a few rows through an index. The query then tests the
 * ties of those rows, instead of following each tie from the actor. `hasRowKeys` does the same for
 * the rowids in the JSON array `@rowKeys`.
 */
export const buildReachableSql = (reach, actor, options = {}) => {
  const { conditions = [], columns = [], suffix = "", direction } = options;
  const selection = [`${reach.alias}.rowid AS rowKey`, ...columns].join(", ");
  const filter = joinConditions(conditions);
  const source = options.hasRowKeys
    ? `(${ROW_KEYS_SQL}) given CROSS JOIN ${nameTable(reach)} ON ${reach.alias}.rowid = given.value`
    : nameTable(reach);
  const selectRows = `SELECT ${selection} FROM ${source} WHERE ${filter}`;
  if (hasFullReach(reach, actor)) return `${selectRows} ${suffix}`;

  const ties = listActorTies(reach, actor);
  if (options.isSelective || options.hasRowKeys) {
    return `${selectRows} AND (${ties.map(buildTieTest).join(" OR ")}) ${suffix}`;
  }

  // A tie's LIMIT must count distinct rows. Without one, the merge below removes the duplicates.
  const quantifier = suffix || ties.length === 1 ? "DISTINCT" : "ALL";
  const tieSelects = ties.map((tie) => {
    const joinTie = suffix && tie.sortColumnCopy ? joinPagesFromUser : joinFromUser;
    const rows = joinTie(reach, tie, { filter, suffix, direction });
    return `SELECT ${quantifier} ${selection} FROM ${rows} ${suffix}`;
  });
  if (tieSelects.length === 1) return tieSelects[0];
  // UNION would sort the rows of each tie before merging them.
  return `SELECT DISTINCT * FROM (${concatenateSelects(tieSelects)})`;
};

/** Counts the rows in reach that pass `filter`. No single tie of `reach` may yield a row twice. */
export const countReachableRows = (db, actor, reach, { conditions, params }) => {
  const countSql = `SELECT count(*) FROM (${buildReachableSql(reach, actor, { conditions })})`;
  if (hasFullReach(reach, actor)) return db.getValue(countSql, params);

  const filter = joinConditions(conditions);
  const tieCounts = listActorTies(reach, actor).map(
    (tie) => `SELECT count(*) AS rowCount FROM ${joinFromUser(reach, tie, { filter })}`,
  );
  // Removing duplicates is most of the cost, and is needed only if several ties have rows.
  return db.getValue(
    `SELECT iif(max(rowCount) = sum(rowCount), max(rowCount), (${countSql}))
     FROM (${tieCounts.join(" UNION ALL ")})`,
    { ...params, actorId: actor.id },
  );
};

/** Whether the row `id` exists and is in `actor`'s reach. It does not check permissions. */
export const isInReach = (db, actor, reach, id) => {
  const reachableSql = buildReachableSql(reach, actor, {
    conditions: [`${reach.alias}.id = @id`],
    isSelective: true,
  });
  return db.getValue(reachableSql, { id, actorId: actor.id }) !== undefined;
};

/** The Set of those `ids` for which `isInReach` holds. */
export const selectReachedIds = (db, actor, reach, ids) => {
  const reachableSql = buildReachableSql(reach, actor, {
    conditions: [`${reach.alias}.id IN (SELECT value FROM json_each(@ids))`],
    columns: [`${reach.alias}.id`],
    isSelective: true,
  });
  const params = { ids: JSON.stringify(ids), actorId: actor.id };
  return new Set(db.getValues(`SELECT id FROM (${reachableSql})`, params));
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
