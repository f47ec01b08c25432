import assert from "node:assert/strict";
import { openReadOnlyDatabase } from "../../server/db/database.js";
import { getDataPaths } from "../../server/settings.js";

const assertStored = (db, table, column, records) => {
  for (const { id, [column]: expected } of records) {
    const stored = db.getValue(`SELECT ${column} FROM ${table} WHERE id = @id`, { id });
    assert.ok(stored, `${table} row ${id} is missing`);
    assert.equal(stored, expected);
  }
};

const assertConsecutiveCaseNumbers = (db) => {
  const expectedNumbers = db
    .getRows("SELECT * FROM caseCounters")
    .flatMap(({ prefix, year, lastSequence }) =>
      Array.from(
        { length: lastSequence },
        (_, index) => `${prefix}-${year}-${String(index + 1).padStart(4, "0")}`,
      ),
    );
  assert.deepEqual(db.getValues("SELECT number FROM cases").sort(), expectedNumbers.sort());
};

const listMiscountedSlots = (db) =>
  db.getRows(
    `SELECT id, booked FROM slots WHERE booked <>
       (SELECT count(*) FROM appointments WHERE slotId = slots.id AND status = 'booked')`,
  );

const assertFileServed = async ({ client }, { fileKey, mime, bytes }, expectedContent) => {
  const content = await client.getBody(`/files/${fileKey}`);
  assert.equal(content.length, bytes);
  // A file that was committed just before a kill has no acknowledgement.
  if (expectedContent) assert.ok(content.equals(expectedContent), `file ${fileKey} differs`);
  if (mime === "image/jpeg") await client.getBody(`/files/${fileKey}?variant=thumbnail`);
};

/**
 * Asserts that the running `server` holds every write in `acknowledged`, that its counters match
 * its rows, and that it serves every file whose row was created at or after `filesSince`.
 */
export const assertDataIntact = async (server, acknowledged, { filesSince = "" } = {}) => {
  const db = openReadOnlyDatabase(getDataPaths(server.dataDirectory).databaseFile);
  try {
    assert.equal(db.getValue("PRAGMA integrity_check"), "ok");
    assert.deepEqual(db.getRows("PRAGMA foreign_key_check"), []);
    assertStored(db, "cases", "number", acknowledged.cases);
    assertStored(db, "messages", "text", acknowledged.messages);
    assertStored(db, "appointments", "slotId", acknowledged.bookings);
    assertStored(db, "appointments", "status", acknowledged.cancellations);
    assertConsecutiveCaseNumbers(db);
    assert.deepEqual(listMiscountedSlots(db), []);

    const files = db.getRows("SELECT * FROM files");
    const storedKeys = new Set(files.map((file) => file.fileKey));
    const lostKeys = [...acknowledged.files.keys()].filter((fileKey) => !storedKeys.has(fileKey));
    assert.deepEqual(lostKeys, []);
    for (const file of files.filter(({ createdAt }) => createdAt >= filesSince)) {
      await assertFileServed(server, file, acknowledged.files.get(file.fileKey));
    }
  } finally {
    db.close();
  }
};
