import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const MIGRATIONS_DIRECTORY = path.join(import.meta.dirname, "migrations");

/** Applies, in one transaction, each `NNN-name.sql` whose number exceeds `user_version`. */
export const migrateDatabase = (connection, directory = MIGRATIONS_DIRECTORY) => {
  const migrations = readdirSync(directory)
    .sort()
    .map((filename) => ({ filename, version: Number.parseInt(filename, 10) }));
  const latestVersion = migrations.at(-1).version;
  const currentVersion = connection.pragma("user_version", { simple: true });

  if (currentVersion > latestVersion) {
    throw new Error(
      `Database ${connection.name} has schema version ${currentVersion}, ` +
        `but this release of Lintel supports up to ${latestVersion}. Upgrade Lintel.`,
    );
  }

  connection.transaction(() => {
    for (const { filename, version } of migrations) {
      if (version <= currentVersion) continue;
      try {
        connection.exec(readFileSync(path.join(directory, filename), "utf8"));
      } catch (error) {
        throw new Error(`Migration ${filename} failed: ${error.message}`, { cause: error });
      }
      connection.pragma(`user_version = ${version}`);
    }
  })();
};
