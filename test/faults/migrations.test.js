import assert from "node:assert/strict";
import { mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { test } from "node:test";
import Database from "better-sqlite3";
import { migrateDatabase } from "../../server/db/migrate.js";
import { getDataPaths } from "../../server/settings.js";
import { openStorage } from "../../server/storage.js";
import { runScript } from "../support/productionServer.js";
import { startSmtpServer } from "../support/smtpServer.js";

const createTemporaryDirectory = async (t) => {
  const directory = await mkdtemp(path.join(tmpdir(), "lintel-test-"));
  t.after(() => rm(directory, { recursive: true }));
  return directory;
};

test("npm start refuses a newer database by name and leaves it unchanged", async (t) => {
  const dataDirectory = await createTemporaryDirectory(t);
  const { databaseFile } = getDataPaths(dataDirectory);
  const { db } = openStorage(dataDirectory);
  db.connection.pragma("user_version = 9999");
  db.close();
  const previousContent = await readFile(databaseFile);
  const smtpServer = await startSmtpServer();
  t.after(smtpServer.close);

  const environment = {
    DATA_DIR: dataDirectory,
    PORT: "0",
    PUBLIC_URL: "http://127.0.0.1",
    SMTP_URL: smtpServer.url,
    MAIL_FROM: "homes@example.com",
  };
  await assert.rejects(runScript("start", [], environment), {
    code: 1,
    stderr: /Database \S+lintel\.sqlite has schema version 9999/,
  });
  assert.ok(previousContent.equals(await readFile(databaseFile)));
});

test("a failed migration is named and rolls back the whole upgrade", async (t) => {
  const directory = await createTemporaryDirectory(t);
  const writeMigration = (filename, sql) => writeFile(path.join(directory, filename), sql);
  const connection = new Database(":memory:");
  await writeMigration("001-notes.sql", "CREATE TABLE notes AS SELECT 'Kept' AS text");
  migrateDatabase(connection, directory);
  const previousContent = connection.serialize();

  await writeMigration("002-valid.sql", "ALTER TABLE notes ADD COLUMN author TEXT");
  await writeMigration("003-invalid.sql", "DELETE FROM notes; DROP TABLE missing");
  assert.throws(() => migrateDatabase(connection, directory), /Migration 003-invalid\.sql failed/);
  assert.ok(previousContent.equals(connection.serialize()));
});
