import { CASE_WORDS, USER_WORDS } from "../db/search.js";

export const SEARCH_INDEXES = [USER_WORDS.index, CASE_WORDS.index];
const PAGES_PER_MERGE_STEP = 32;

const countChanges = (db) => db.getValue("SELECT total_changes()");

/** Runs FTS5's `merge` command, which has done some work if it made two or more changes. */
const mergePages = (db, index, pageCount) => {
  const previousCount = countChanges(db);
  db.run(`INSERT INTO ${index} (${index}, rank) VALUES ('merge', ${pageCount})`);
  return countChanges(db) - previousCount >= 2;
};

/** A negative page count selects every segment of `index` for the merge. */
export const startFullMerge = (db, index) => mergePages(db, index, -PAGES_PER_MERGE_STEP);

export const continueMerge = (db, index) => mergePages(db, index, PAGES_PER_MERGE_STEP);

export const listUnpurgedUserIds = (db) =>
  db.getValues(
    "SELECT userId FROM deletionRequests WHERE completedAt IS NOT NULL AND NOT isPurged",
  );

export const markUsersPurged = (db, userIds) =>
  db.run(
    "UPDATE deletionRequests SET isPurged = 1 WHERE userId IN (SELECT value FROM json_each(@userIds))",
    { userIds: JSON.stringify(userIds) },
  );
