import { HOUR_MS } from "../../rules/time.js";
import {
  continueMerge,
  listUnpurgedUserIds,
  markUsersPurged,
  SEARCH_INDEXES,
  startFullMerge,
} from "./purgeStore.js";

/**
 * FTS5 only marks replaced rows as deleted, so an anonymized user's terms stay in a search index
 * until it is merged. Each step is its own write, so other requests are served in between.
 */
const purgeSearchIndexes = async ({ db }, signal) => {
  const userIds = listUnpurgedUserIds(db);
  if (userIds.length === 0) return;

  for (const index of SEARCH_INDEXES) {
    let hasMore = await db.write(() => startFullMerge(db, index));
    while (hasMore) {
      if (signal.aborted) return;
      hasMore = await db.write(() => continueMerge(db, index));
    }
  }
  await db.write(() => markUsersPurged(db, userIds));
};

export const purgeJob = {
  name: "purgeSearchIndexes",
  intervalMs: HOUR_MS,
  run: purgeSearchIndexes,
};
