import { addDuration, MINUTE_MS } from "../../rules/time.js";
import { MAX_REMINDER_DELAY_MS, REMINDERS } from "./reminders.js";
import { deleteSentRemindersBefore, insertSentReminder } from "./reminderStore.js";
import { sendNotification } from "./send.js";

const RECORDS_PER_WRITE = 25;

/** Sends and records pending reminders in the current write. Returns whether more may remain. */
const sendPendingReminders = (context, { event, listPending, buildNotice }) => {
  const { db, clock } = context;
  const now = clock.now();
  const records = listPending(db, now, { event, limit: RECORDS_PER_WRITE });
  for (const record of records) {
    insertSentReminder(db, { ...record, event });
    sendNotification(context, { event, ...buildNotice(db, record, now) });
  }
  return records.length >= RECORDS_PER_WRITE;
};

const sendReminders = async (context, signal) => {
  const { db, clock } = context;
  for (const reminder of REMINDERS) {
    let hasMore = true;
    while (hasMore && !signal.aborted) {
      hasMore = await db.write(() => sendPendingReminders(context, reminder));
    }
  }
  await db.write(() =>
    deleteSentRemindersBefore(db, addDuration(clock.now(), -MAX_REMINDER_DELAY_MS)),
  );
};

export const reminderJob = { name: "sendReminders", intervalMs: 5 * MINUTE_MS, run: sendReminders };
