import { isUtf8 } from "node:buffer";
import { DEFAULT_PAGE_SIZE } from "../../rules/validation.js";
import { buildReachableSql } from "../access/reach.js";
import { ApiError } from "../http/errors.js";
import { searchRows } from "./search.js";
import { concatenateSelects } from "./sql.js";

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

const encodeCursor = (db, { table, alias }, order, keyColumn, key) => {
  const sortValues = db.getValue(
    `SELECT json_array(${order.columns}) FROM ${table} ${alias} WHERE ${alias}.${keyColumn} = @key`,
    { key },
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
 * Builds the query for a page's `rowKey` and sort values, plus one row that shows whether more
 * follow. The page is chosen from keys alone, so only its own rows are read and joined.
 */
const buildKeyQuery = (actor, { view, filter, order, query }) => {
  const { limit = DEFAULT_PAGE_SIZE, cursor } = query;
  const cursorFilter = buildCursorFilter(order, cursor);
  const sortAliases = order.columns.map((_column, index) => `sortValue${index}`);
  const selectRange = (rangeCondition) =>
    buildReachableSql(view.reach, actor, {
      ...filter,
      conditions: [...cursorFilter.conditions, ...(filter?.conditions ?? []), rangeCondition],
      columns: order.columns.map((column, index) => `${column} AS ${sortAliases[index]}`),
      suffix: `${buildOrderBy(order.columns, order.direction)} ${LIMIT_SQL}`,
      direction: order.direction,
    });
  const reachableSql = filter?.ranges
    ? concatenateSelects(filter.ranges.map(selectRange))
    : selectRange("TRUE");
  const orderBy = buildOrderBy(sortAliases, order.direction);
  return {
    sql: `SELECT * FROM (${reachableSql}) ${orderBy} ${LIMIT_SQL}`,
    params: { ...filter?.params, ...cursorFilter.params, actorId: actor.id, rowLimit: limit + 1 },
    orderBy,
    limit,
  };
};

/** Returns the page's `limit`, and as `rows` the result of `selectRows(keyQuery)`. */
const runKeyQuery = (db, actor, options, selectRows) => {
  const runWithFilter = (filter) => {
    const keyQuery = buildKeyQuery(actor, { ...options, filter });
    return { rows: selectRows(keyQuery), limit: keyQuery.limit };
  };
  return options.search && options.query.q
    ? searchRows(db, actor, options, runWithFilter)
    : runWithFilter(options.filter);
};

/**
 * Returns one keyset page, `{items, next}`, of the rows in `actor`'s reach.
 *
 * @param options.view `{reach, columns, joins?, parseRow?}`: the table and the shape of its items
 * @param options.filter `{conditions, params, isSelective?, ranges?}`, over the view's own table
 *   only. `ranges` are disjoint conditions of which one must hold; each is read as an index range
 * @param options.search optional: how `query.q` is matched. See search.js
 * @param options.order `{columns, direction}`: non-null columns of that table, unique together
 * @param options.query the validated query, with `cursor` and `limit`
 */
export const selectPage = (db, actor, options) => {
  const { reach, columns, joins = "", parseRow } = options.view;
  const { rows, limit } = runKeyQuery(db, actor, options, ({ sql, params, orderBy }) =>
    db.getRows(
      `SELECT ${columns} FROM (${sql}) page
       CROSS JOIN ${reach.table} ${reach.alias} ON ${reach.alias}.rowid = page.rowKey
       ${joins} ${orderBy}`,
      params,
    ),
  );
  const pageRows = rows.slice(0, limit);
  const hasMore = rows.length > limit;
  return {
    items: parseRow ? pageRows.map(parseRow) : pageRows,
    next: hasMore ? encodeCursor(db, reach, options.order, "id", pageRows.at(-1).id) : null,
  };
};

const buildObjectSql = (columnNames, booleanColumns = []) => {
  const buildValueSql = (name) =>
    booleanColumns.includes(name) ? `json(iif("${name}", 'true', 'false'))` : `"${name}"`;
  return `json_object(${columnNames.map((name) => `'${name}', ${buildValueSql(name)}`)})`;
};

const buildJsonSql = (db, { reach, columns, joins = "", booleanColumns, jsonColumn }) => {
  const rowsSql = `SELECT ${columns} FROM json_each(@pageKeys) page
    CROSS JOIN ${reach.table} ${reach.alias} ON ${reach.alias}.rowid = page.value
    ${joins} ORDER BY page.rowid`;
  const itemSql = jsonColumn ?? buildObjectSql(db.getColumnNames(rowsSql), booleanColumns);
  return `SELECT CAST(
      concat('{"items":[', group_concat(${itemSql}), '],"next":', json_quote(@next), '}') AS BLOB)
    FROM (${rowsSql})`;
};

const jsonSqlByView = new WeakMap();

/**
 * Like `selectPage`, but returns the page as a Buffer of JSON. SQLite serializes it, so no row
 * objects are built.
 * In place of `parseRow`, the view lists its `booleanColumns`, or names the `jsonColumn` that
 * holds the whole item.
 */
export const selectPageJson = (db, actor, options) => {
  const { view, order } = options;
  const { rows: rowKeys, limit } = runKeyQuery(db, actor, options, ({ sql, params }) =>
    db.getValues(sql, params),
  );
  const pageKeys = rowKeys.slice(0, limit);
  const hasMore = rowKeys.length > limit;
  const next = hasMore ? encodeCursor(db, view.reach, order, "rowid", pageKeys.at(-1)) : null;

  if (!jsonSqlByView.has(view)) jsonSqlByView.set(view, buildJsonSql(db, view));
  const json = db.getValue(jsonSqlByView.get(view), { pageKeys: JSON.stringify(pageKeys), next });
  // Stored text can hold a lone surrogate, which decoding replaces with U+FFFD.
  return isUtf8(json) ? json : Buffer.from(json.toString());
};

/** Returns the item of `view` with this `id`, or undefined. It does not check reach. */
export const selectItem = (db, { reach, columns, joins = "", parseRow }, id) => {
  const row = db.getRow(
    `SELECT ${columns} FROM ${reach.table} ${reach.alias} ${joins} WHERE ${reach.alias}.id = @id`,
    { id },
  );
  return row && parseRow ? parseRow(row) : row;
};
