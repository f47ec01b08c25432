import { insertCases } from "../../bench/data/cases.js";
import { insertOrganization } from "../../bench/data/organization.js";
import { createRandom } from "../../bench/data/random.js";
import { findActor } from "../../server/access/store.js";
import { openDatabase } from "../../server/db/database.js";

/** An in-memory database with the benchmark's people and cases, and one actor of each role. */
export const createSeededDatabase = ({ unitCounts, now }) => {
  const db = openDatabase(":memory:");
  const context = { db, random: createRandom(7), nowMs: Date.parse(now) };
  db.connection.function("nextId", context.random.nextId);
  const organization = insertOrganization(context, unitCounts);
  insertCases(context, organization);
  const { administrators, projects, homes } = organization;
  const actors = {
    administrator: findActor(db, administrators[0].id),
    manager: findActor(db, projects[0].managerId),
    representative: findActor(db, homes[0].repUserId),
    client: findActor(db, homes[0].clientId),
  };
  return { db, actors, ...organization };
};

/** Follows the cursors of `getPage(cursor)` for at most `maxPageCount` pages. */
export const collectItems = (getPage, maxPageCount = Infinity) => {
  const pages = [getPage()];
  while (pages.at(-1).next && pages.length < maxPageCount) pages.push(getPage(pages.at(-1).next));
  return pages.flatMap((page) => page.items);
};
