import { getAccountStatus } from "../../rules/admin.js";
import { ApiError } from "../http/errors.js";
import { getProject } from "../projects/projects.js";
import { queueInvitation } from "./accountMail.js";
import { logActivity } from "./activity.js";
import { getEditableUser } from "./users.js";
import { findUser, listProjectOwnerAccounts, recordInvitation } from "./userStore.js";

const sendInvitation = (context, actor, userId, language = null) => {
  const { db, clock } = context;
  recordInvitation(db, { id: userId, language, invitedAt: clock.now() });
  queueInvitation(context, actor, findUser(db, userId));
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
  sendInvitation(context, actor, userId, language);
  logActivity(context, actor, {
    action: "userInvited",
    subjectId: userId,
    subjectName: user.fullName,
  });
  return { invitedCount: 1 };
};

/** Skips owners who have signed in and, without `includeInvited`, those already invited. */
export const inviteProject = (context, actor, { projectId, includeInvited, language }) => {
  const { db } = context;
  const project = getProject(db, actor, projectId);
  const statuses = includeInvited ? ["notInvited", "invited"] : ["notInvited"];
  const recipients = listProjectOwnerAccounts(db, actor, projectId).filter((account) =>
    statuses.includes(getAccountStatus(account)),
  );
  for (const { id } of recipients) sendInvitation(context, actor, id, language);
  if (recipients.length > 0) {
    logActivity(context, actor, {
      action: "projectInvited",
      subjectId: projectId,
      subjectName: project.name,
      details: { count: recipients.length },
    });
  }
  return { invitedCount: recipients.length };
};
