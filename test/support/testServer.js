import { cp, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { pino } from "pino";
import { createAdjustableClock } from "../../dev/adjustableClock.js";
import { createFakeMailer } from "../../dev/fakeMailer.js";
import { createHttpClient, signInDirectly } from "../../dev/httpClient.js";
import { ensureAdministrator } from "../../server/admin/administrator.js";
import { findSystemRoleId, insertRole } from "../../server/admin/roleStore.js";
import { createApp } from "../../server/app.js";
import { openDatabase } from "../../server/db/database.js";
import { createFileStore } from "../../server/files/fileStore.js";
import { openStorage } from "../../server/storage.js";

export const TEST_INSTANT = "2027-01-11T15:00:00.000Z";

/**
 * Starts the real server on loopback with an in-memory database, a fake mailer and one
 * administrator.
 *
 * @param options.now the instant at which the clock is frozen; null follows the system clock
 * @param options.snapshotDirectory a data directory, from a copy of which the server starts
 * @param options.onDisk use a database file instead
 * @param options.adapters replacements for the arguments of `createApp`
 */
export const startTestServer = async ({
  now = TEST_INSTANT,
  snapshotDirectory,
  onDisk = Boolean(snapshotDirectory),
  adapters,
} = {}) => {
  const dataDirectory = await mkdtemp(path.join(tmpdir(), "lintel-test-"));
  if (snapshotDirectory) await cp(snapshotDirectory, dataDirectory, { recursive: true });
  const storage = onDisk
    ? openStorage(dataDirectory)
    : { db: openDatabase(":memory:"), fileStore: createFileStore(dataDirectory) };
  const app = await createApp({
    ...storage,
    mailer: createFakeMailer(),
    clock: createAdjustableClock(now),
    logger: pino({ level: "error" }),
    settings: {},
    ...adapters,
  });
  const { context } = app;
  const { db } = context;
  const url = `http://127.0.0.1:${await app.listen(0, "127.0.0.1")}`;
  context.settings.publicUrl = url;

  const signIn = (userId) => signInDirectly(context, url, userId);
  const adminAccount = { email: "admin@example.com", fullName: "Ada Admin" };
  const admin = await signIn(await db.write(() => ensureAdministrator(context, adminAccount)));
  let userCount = 0;

  return {
    ...context,
    context,
    url,
    dataDirectory,
    admin,
    anonymous: createHttpClient(url),
    signIn,

    /** Creates a signed-in user. `role` is a system role's key or an array of permissions. */
    async createUser(role, fields) {
      userCount += 1;
      const index = userCount;
      const roleId = Array.isArray(role)
        ? await db.write(() => insertRole(db, { name: `Role ${index}`, permissions: role }))
        : findSystemRoleId(db, role);
      const defaults = { fullName: `User ${index}`, email: `user${index}@example.com`, roleId };
      const user = await admin.postBody("/admin/users", { ...defaults, ...fields });
      return signIn(user.id);
    },

    async close() {
      const closing = app.close();
      app.abortConnections();
      await closing;
      await rm(dataDirectory, { recursive: true, force: true });
    },
  };
};
