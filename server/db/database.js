import Database from "better-sqlite3";
import { registerFunctions } from "./functions.js";
import { migrateDatabase } from "./migrate.js";
import { createWriteQueue } from "./writeQueue.js";

/** Building a row here is three times faster than building it in better-sqlite3's native code. */
const buildRow = (columnNames, values) => {
  const row = {};
  for (let index = 0; index < columnNames.length; index += 1) {
    row[columnNames[index]] = values[index];
  }
  return row;
};

/** Query functions over `connection`. Each distinct SQL text is prepared once. */
const createQueries = (connection) => {
  const queries = new Map();
  const prepareQuery = (sql) => {
    let query = queries.get(sql);
    if (!query) {
      const statement = connection.prepare(sql);
      const columnNames = statement.reader ? statement.columns().map(({ name }) => name) : [];
      query = { statement, columnNames };
      queries.set(sql, query);
    }
    return query;
  };

  return {
    connection,
    ...registerFunctions(connection),
    getRow(sql, params = {}) {
      const { statement, columnNames } = prepareQuery(sql);
      const values = statement.raw().get(params);
      return values && buildRow(columnNames, values);
    },
    getRows(sql, params = {}) {
      const { statement, columnNames } = prepareQuery(sql);
      const valueLists = statement.raw().all(params);
      return valueLists.map((values) => buildRow(columnNames, values));
    },
    getValue: (sql, params = {}) => prepareQuery(sql).statement.pluck().get(params),
    getValues: (sql, params = {}) => prepareQuery(sql).statement.pluck().all(params),
    getColumnNames: (sql) => prepareQuery(sql).columnNames,
    run: (sql, params = {}) => prepareQuery(sql).statement.run(params),
    close: () => connection.close(),
  };
};

/** Opens and migrates the database at `filename`, which may be ":memory:". */
export const openDatabase = (filename) => {
  const connection = new Database(filename);
  connection.pragma("journal_mode = WAL");
  // The WAL default, NORMAL, can lose acknowledged commits on power loss.
  connection.pragma("synchronous = FULL");
  connection.pragma("foreign_keys = ON");
  connection.pragma("temp_store = MEMORY");
  const queries = createQueries(connection);
  migrateDatabase(connection);
  return {
    ...queries,
    ...createWriteQueue(connection),
    /** What another thread opens: the filename, or a copy if the database is in memory. */
    getSource: () => (connection.memory ? connection.serialize() : filename),
  };
};

/** `source` comes from `getSource`. Between threads a Buffer becomes a Uint8Array. */
export const openReadOnlyDatabase = (source) =>
  createQueries(
    new Database(typeof source === "string" ? source : Buffer.from(source), { readonly: true }),
  );
