import { setTimeout as sleep } from "node:timers/promises";
import { addDuration, DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "../../rules/time.js";
import { findActor } from "../access/store.js";
import { findFile } from "../files/store.js";
import { canOpenNotice } from "../notifications/revocation.js";
import { composeMail } from "./composeMail.js";
import { deleteQueuedMail, insertQueuedMail, listDueMail, postponeQueuedMail } from "./store.js";

const JOB_NAME = "deliverMail";
const BATCH_SIZE = 4;
const FIRST_RETRY_DELAY_MS = 2 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 10 * MINUTE_MS;

// A misconfigured relay also rejects recipients, so rejected mail is kept while that gets fixed.
const REJECTION_RETRY_DELAY_MS = 6 * HOUR_MS;
const REJECTION_RETENTION_MS = 3 * DAY_MS;

// nodemailer's codes for a bad address, a refused message and an unreadable attachment.
const REFUSAL_CODES = ["EENVELOPE", "EMESSAGE", "ESTREAM"];

/** Whether `error` concerns one mail only. A refused sender affects every mail, like an outage. */
const isMailRefusal = (error) =>
  REFUSAL_CODES.includes(error.code) && error.command !== "MAIL FROM";

/** Returns when to retry `queuedMail` after `error`, or null to discard it. */
const getNextAttemptAt = (queuedMail, error, now) => {
  const isTemporary = !isMailRefusal(error) || error.responseCode < 500;
  if (isTemporary) {
    const delayMs = FIRST_RETRY_DELAY_MS * 2 ** queuedMail.attemptCount;
    return addDuration(now, Math.min(delayMs, MAX_RETRY_DELAY_MS));
  }
  const isRetained = now < addDuration(queuedMail.createdAt, REJECTION_RETENTION_MS);
  return isRetained ? addDuration(now, REJECTION_RETRY_DELAY_MS) : null;
};

/** A reply to the DATA command can quote the mail, so only its status code is logged. */
const describeFailure = (error) =>
  error.command === "DATA" ? `DATA refused with ${error.responseCode}` : error.message;

const recordFailure = ({ db, clock, logger }, queuedMail, error) => {
  const { seq, content } = queuedMail;
  const nextAttemptAt = getNextAttemptAt(queuedMail, error, clock.now());
  const details = { to: content.to, reason: describeFailure(error), nextAttemptAt };
  if (nextAttemptAt) {
    logger.warn(details, "Mail delivery failed");
    postponeQueuedMail(db, seq, nextAttemptAt);
  } else {
    logger.warn(details, "Rejected mail discarded");
    deleteQueuedMail(db, seq);
  }
};

const buildMail = ({ db, fileStore }, { attachments = [], ...content }) => ({
  ...composeMail(content),
  attachments: attachments.map(({ fileKey }) => {
    const { name, mime } = findFile(db, fileKey);
    return { filename: name, contentType: mime, path: fileStore.getPath(fileKey) };
  }),
});

/** While a mail waits, its recipient can be deactivated, change address or lose the record. */
const isStillAuthorized = (db, { to, recipientId, notice }) => {
  if (!recipientId) return true;
  const { active, email } = findActor(db, recipientId);
  return active && email === to && (!notice || canOpenNotice(db, recipientId, notice));
};

/** Retries until the delete commits. On a full disk, every run would otherwise resend the mail. */
const recordDelivery = async ({ db, logger }, queuedMail, signal) => {
  do {
    try {
      await db.write(() => deleteQueuedMail(db, queuedMail.seq));
      return;
    } catch (error) {
      logger.error({ err: error }, "Recording a delivered mail failed");
      await sleep(FIRST_RETRY_DELAY_MS);
    }
  } while (!signal.aborted);
};

/** Resolves to whether the SMTP server is available. */
const attemptDelivery = async (context, queuedMail, signal) => {
  const { db, mailer } = context;
  try {
    if (isStillAuthorized(db, queuedMail.content)) {
      await mailer.sendMail(buildMail(context, queuedMail.content));
    }
  } catch (error) {
    await db.write(() => recordFailure(context, queuedMail, error));
    return isMailRefusal(error);
  }
  await recordDelivery(context, queuedMail, signal);
  return true;
};

const deliverDueMail = async (context, signal) => {
  while (!signal.aborted) {
    const batch = listDueMail(context.db, context.clock.now(), BATCH_SIZE);
    const availabilities = await Promise.all(
      batch.map((mail) => attemptDelivery(context, mail, signal)),
    );
    if (!availabilities.includes(true)) return;
  }
};

export const mailJob = { name: JOB_NAME, intervalMs: FIRST_RETRY_DELAY_MS, run: deliverDueMail };

/**
 * Queues a mail for delivery after the commit. Call it inside the write that causes the mail.
 *
 * @param mail the content of `composeMail`, and optional `attachments: [{fileKey}]`. With
 *   `recipientId` and `notice: {event, link}`, access is checked again at delivery.
 */
export const queueMail = ({ db, clock, scheduler }, mail) => {
  insertQueuedMail(db, mail, clock.now());
  db.onCommit(() => scheduler.runJob(JOB_NAME));
};
