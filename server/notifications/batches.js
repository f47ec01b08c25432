import { setTimeout as sleep } from "node:timers/promises";
import { LANGUAGES } from "../../rules/languages.js";
import { MINUTE_MS } from "../../rules/time.js";
import { splitIntoBatches } from "../batching.js";
import { dequeueBatch, hasBatches, insertBatch } from "./batchStore.js";
import { deliverNotice } from "./delivery.js";
import { canOpenNotice } from "./revocation.js";
import { getNotificationRule } from "./ruleStore.js";

const JOB_NAME = "deliverNotificationBatches";
const BATCH_INTERVAL_MS = 5;

/** The most recipients that one transaction notifies. */
export const BATCH_SIZE = 100;

const deliverOldestBatch = (context) => {
  const { notice, userIds } = dequeueBatch(context.db);
  const rule = getNotificationRule(context.db, notice.event);
  const getText = (language) => notice.textByLanguage[language];
  const readerIds = userIds.filter((userId) => canOpenNotice(context.db, userId, notice));
  deliverNotice(context, rule, { ...notice, getText }, readerIds);
};

// Each batch is its own write, so other requests are served between batches.
const deliverBatches = async (context, signal) => {
  while (!signal.aborted && hasBatches(context.db)) {
    await context.db.write(() => deliverOldestBatch(context));
    await sleep(BATCH_INTERVAL_MS);
  }
};

export const batchJob = { name: JOB_NAME, intervalMs: MINUTE_MS, run: deliverBatches };

/** Stores `notice`, as `deliverNotice` takes it plus its `event`, for delivery after the commit. */
export const queueBatches = ({ db, scheduler }, { getText, ...notice }, userIds) => {
  const textByLanguage = Object.fromEntries(
    LANGUAGES.map((language) => [language, getText(language)]),
  );
  for (const batch of splitIntoBatches(userIds, BATCH_SIZE)) {
    insertBatch(db, { ...notice, textByLanguage }, batch);
  }
  db.onCommit(() => scheduler.runJob(JOB_NAME));
};
