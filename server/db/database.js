import Database from "better-sqlite3";
import { migrateDatabase } from "./migrate.js";
import { createWriteQueue } from "./writeQueue.js";

/** Query functions over `connection`. Each distinct SQL text is prepared once. */
const createQueries = (connection) => {
  const statements = new Map();
  const prepareStatement = (sql) => {
    let statement = statements.get(sql);
    if (!statement) {
      statement = connection.prepare(sql);
      statements.set(sql, statement);
    }
    return statement;
  };

  return {
    connection,
    getRow: (sql, params = {}) => prepareStatement(sql).pluck(false).get(params),
    getRows: (sql, params = {}) => prepareStatement(sql).pluck(false).all(params),
    getValue: (sql, params = {}) => prepareStatement(sql).pluck().get(params),
    getValues: (sql, params = {}) => prepareStatement(sql).pluck().all(params),
    run: (sql, params = {}) => prepareStatement(sql).run(params),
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
  migrateDatabase(connection);
  return {
    ...createQueries(connection),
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
