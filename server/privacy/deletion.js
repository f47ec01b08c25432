import { logActivity } from "../admin/activity.js";
import { getEditableUser } from "../admin/users.js";
import { findUser, listActiveAdministratorIds } from "../admin/userStore.js";
import { ApiError } from "../http/errors.js";
import { getTranslator } from "../i18n.js";
import { queueMail } from "../mail/queue.js";
import { anonymizeClient } from "./anonymization.js";
import { purgeJob } from "./purgeJob.js";
import {
  deleteDeletionRequest,
  findDeletionRequest,
  insertDeletionRequest,
  markDeletionCompleted,
} from "./requestStore.js";

const hasPendingRequest = (db, userId) => findDeletionRequest(db, userId)?.completedAt === null;

const logDeletionStep = (context, actor, action, user) =>
  logActivity(context, actor, { action, subjectId: user.id, subjectName: user.fullName });

/** The mail omits the client's name, because a delivered mail cannot be anonymized. */
const queueRequestMail = (context, administrator) => {
  const t = getTranslator(administrator.language);
  queueMail(context, {
    to: administrator.email,
    subject: t("deletionRequests.mailSubject"),
    heading: t("deletionRequests.mailSubject"),
    paragraphs: [t("deletionRequests.mailBody")],
    action: {
      label: t("notifications.openInApp"),
      url: `${context.settings.publicUrl}/app/admin/deletion-requests`,
    },
  });
};

/** A repeated request has no effect. */
export const requestDeletion = (context, actor) => {
  const { db, clock } = context;
  if (findDeletionRequest(db, actor.id)) return;
  insertDeletionRequest(db, actor.id, clock.now());
  logDeletionStep(context, actor, "deletionRequested", actor);
  for (const id of listActiveAdministratorIds(db)) queueRequestMail(context, findUser(db, id));
};

export const withdrawDeletion = (context, actor) => {
  if (!hasPendingRequest(context.db, actor.id)) return;
  deleteDeletionRequest(context.db, actor.id);
  logDeletionStep(context, actor, "deletionWithdrawn", actor);
};

export const completeDeletion = (context, actor, userId) => {
  const { db, clock } = context;
  const user = getEditableUser(db, actor, userId);
  if (!hasPendingRequest(db, userId)) throw new ApiError(409, "deletion_not_requested");
  if (user.isStaff) throw new ApiError(409, "deletion_of_staff");

  anonymizeClient(context, actor, user);
  markDeletionCompleted(db, userId, clock.now());
  logDeletionStep(context, actor, "userAnonymized", findUser(db, userId));
  db.onCommit(() => context.scheduler.runJob(purgeJob.name));
};
