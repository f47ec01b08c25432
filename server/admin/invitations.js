import { getAccountStatus } from "../../rules/admin.js";
import { splitIntoBatches } from "../batching.js";
import { ApiError } from "../http/errors.js";
import { getProject } from "../projects/projects.js";
import { queueInvitation } from "./accountMail.js";
import { logActivity } from "./activity.js";
import { getEditableUser } from "./users.js";
import { findUser, listProjectOwnerAccounts, recordInvitation } from "./userStore.js";

const INVITATIONS_PER_WRITE = 50;

const sendInvitation = (context, actor, user, language = null) => {
  recordInvitation(context.db, { id: user.id, language, invitedAt: context.clock.now() });
  queueInvitation(context, actor, { ...user, language: user.language ?? language });
};

/** Counts a project's active owners by account status. */
export const getInvitationSummary = (db, actor, projectId) => {
  getProject(db, actor, projectId);
  const summary = { notInvited: 0, invited: 0, signedIn: 0 };
  for (const account of listProjectOwnerAccounts(db, actor, projectId)) {
    summary[getAccountStatus(account)] += 1;
  }
  return summary;
};

export const inviteUser = (context, actor, { userId, language }) => {
  const user = getEditableUser(context.db, actor, userId);
  if (!user.active) throw new ApiError(409, "user_deactivated");
  sendInvitation(context, actor, user, language);
  logActivity(context, actor, {
    action: "userInvited",
    subjectId: userId,
    subjectName: user.fullName,
  });
  return { invitedCount: 1 };
};

/**
 * Skips owners who have signed in and, without `includeInvited`, those already invited. Each batch
 * is its own write, so other requests are served in between.
 */
export const inviteProject = async (context, actor, { projectId, includeInvited, language }) => {
  const { db } = context;
  const project = getProject(db, actor, projectId);
  const statuses = includeInvited ? ["notInvited", "invited"] : ["notInvited"];
  const isRecipient = (account) => statuses.includes(getAccountStatus(account));
  const inviteBatch = (accounts) => {
    // A status can have changed since the accounts were listed.
    const users = accounts.map(({ id }) => findUser(db, id)).filter(isRecipient);
    for (const user of users) sendInvitation(context, actor, user, language);
    return users.length;
  };

  const accounts = listProjectOwnerAccounts(db, actor, projectId).filter(isRecipient);
  let invitedCount = 0;
  for (const batch of splitIntoBatches(accounts, INVITATIONS_PER_WRITE)) {
    invitedCount += await db.write(() => inviteBatch(batch));
  }
  if (invitedCount > 0) {
    await db.write(() =>
      logActivity(context, actor, {
        action: "projectInvited",
        subjectId: projectId,
        subjectName: project.name,
        details: { count: invitedCount },
      }),
    );
  }
  return { invitedCount };
};
