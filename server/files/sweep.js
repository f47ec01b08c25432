import { addDuration, DAY_MS, HOUR_MS } from "../../rules/time.js";
import { deleteUnattachedFile, listUnattachedKeys, listUnrecordedKeys } from "./store.js";

/** How long a file may stay unattached, and how long its bytes then outlive its row. */
export const SWEEP_GRACE_PERIOD_MS = DAY_MS;

/*
 * The sweep deletes the row first and the bytes one grace period later, so a backup whose snapshot
 * still has the row finds the bytes. The same period protects an upload that has no row yet.
 * Modification times come from the system clock, so they are not compared with `clock`.
 */
const sweepShard = async ({ db, fileStore, clock }, shard, modifiedBeforeMs) => {
  const fileKeys = await fileStore.listFileKeys(shard);
  for (const fileKey of listUnrecordedKeys(db, fileKeys)) {
    await fileStore.deleteStaleFile(fileKey, modifiedBeforeMs);
  }
  const createdBefore = addDuration(clock.now(), -SWEEP_GRACE_PERIOD_MS);
  for (const fileKey of listUnattachedKeys(db, fileKeys, createdBefore)) {
    await fileStore.touchFile(fileKey);
    await db.write(() => deleteUnattachedFile(db, fileKey));
  }
};

export const sweepJob = {
  name: "sweepFiles",
  intervalMs: 6 * HOUR_MS,
  async run(context, signal) {
    const { fileStore } = context;
    const modifiedBeforeMs = Date.now() - SWEEP_GRACE_PERIOD_MS;
    await fileStore.deleteStaleTemporaries(modifiedBeforeMs);
    for (const shard of await fileStore.listShards()) {
      if (signal.aborted) return;
      await sweepShard(context, shard, modifiedBeforeMs);
    }
  },
};
