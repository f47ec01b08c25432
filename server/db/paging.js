import { DEFAULT_PAGE_SIZE } from "../../rules/validation.js";
import { buildReachableSql } from "../access/reach.js";
import { ApiError } from "../http/errors.js";

// The unary plus stops SQLite from recompiling the statement each time @rowLimit is bound.
const LIMIT_SQL = "LIMIT +@rowLimit";

const buildOrderBy = (columns, direction) =>
  `ORDER BY ${columns.map((column) => `${column} ${direction}`)}`;

const isSortValue = (value) => typeof value === "string" || Number.isFinite(value);

const decodeCursor = (cursor, columnCount) => {
  let values;
  try {
    values = JSON.parse(Buffer.from(cursor, "base64url").toString());
  } catch {
    throw new ApiError(400, "invalid_cursor");
  }
  if (!Array.isArray(values) || values.length !== columnCount || !values.every(isSortValue)) {
    throw new ApiError(400, "invalid_cursor");
  }
  return values;
};

const encodeCursor = (db, { table, alias }, order, id) => {
  const sortValues = db.getValue(
    `SELECT json_array(${order.columns}) FROM ${table} ${alias} WHERE ${alias}.id = @id`,
    { id },
  );
  return Buffer.from(sortValues).toString("base64url");
};

const buildCursorFilter = (order, cursor) => {
  if (!cursor) return { conditions: [], params: {} };
  const values = decodeCursor(cursor, order.columns.length);
  const placeholders = values.map((_value, index) => `@cursor${index}`);
  const operator = order.direction === "DESC" ? "<" : ">";
  return {
    conditions: [`(${order.columns}) ${operator} (${placeholders})`],
    params: Object.fromEntries(values.map((value, index) => [`cursor${index}`, value])),
  };
};

/**
 * Returns one keyset page, `{items, next}`, of the rows in `actor`'s reach.
 *
 * @param options.view `{reach, columns, joins?, parseRow?}`: the table and the shape of its items
 * @param options.filter `{conditions, params, isSelective?}`, over the view's own table only
 * @param options.order `{columns, direction}`: non-null columns of that table, unique together
 * @param options.query the validated query, with `cursor` and `limit`
 */
export const selectPage = (db, actor, { view, filter, order, query }) => {
  const { reach, columns, joins = "", parseRow } = view;
  const { limit = DEFAULT_PAGE_SIZE, cursor } = query;
  const cursorFilter = buildCursorFilter(order, cursor);
  const sortAliases = order.columns.map((_column, index) => `sortValue${index}`);
  const reachableSql = buildReachableSql(reach, actor, {
    conditions: [...(filter?.conditions ?? []), ...cursorFilter.conditions],
    columns: order.columns.map((column, index) => `${column} AS ${sortAliases[index]}`),
    suffix: `${buildOrderBy(order.columns, order.direction)} ${LIMIT_SQL}`,
    isSelective: filter?.isSelective,
  });

  // The page is chosen from keys alone, so only its own rows are read and joined.
  const orderBy = buildOrderBy(sortAliases, order.direction);
  const rows = db.getRows(
    `SELECT ${columns}
     FROM (SELECT * FROM (${reachableSql}) ${orderBy} ${LIMIT_SQL}) page
     CROSS JOIN ${reach.table} ${reach.alias} ON ${reach.alias}.rowid = page.rowKey
     ${joins} ${orderBy}`,
    { ...filter?.params, ...cursorFilter.params, actorId: actor.id, rowLimit: limit + 1 },
  );

  const pageRows = rows.slice(0, limit);
  return {
    items: parseRow ? pageRows.map(parseRow) : pageRows,
    next: rows.length > limit ? encodeCursor(db, reach, order, pageRows.at(-1).id) : null,
  };
};

/** Returns the item of `view` with this `id`, or undefined. It does not check reach. */
export const selectItem = (db, { reach, columns, joins = "", parseRow }, id) => {
  const row = db.getRow(
    `SELECT ${columns} FROM ${reach.table} ${reach.alias} ${joins} WHERE ${reach.alias}.id = @id`,
    { id },
  );
  return row && parseRow ? parseRow(row) : row;
};
