import { createMessage } from "../../rules/validation.js";
import { assertReachesWholeClient } from "../access/delegation.js";
import { publishCase } from "../cases/notifications.js";
import { updateCaseAssignee } from "../cases/store.js";
import { appendCaseEvent } from "../cases/timeline.js";
import { createFieldError } from "../http/errors.js";
import { revokeNotifications } from "../notifications/revocation.js";
import { sendNotification } from "../notifications/send.js";
import { publishAccessChange } from "../realtime/publish.js";
import { logActivity } from "./activity.js";
import { getEditableUser, getUser } from "./users.js";
import {
  countUsers,
  findUser,
  isActiveStaff,
  listUserIds,
  updateUserRepresentative,
} from "./userStore.js";
import { listOpenCaseIds } from "./workloadStore.js";

export const getWorkload = (db, actor, userId) => {
  getUser(db, actor, userId);
  return {
    clientCount: countUsers(db, actor, { repUserId: userId }),
    openCaseCount: listOpenCaseIds(db, actor, userId).length,
  };
};

/** One notification covers the transfer, however many cases it moves. */
const notifyColleague = (context, actor, { user, toUserId, workload }) =>
  sendNotification(context, {
    event: "case.assigned",
    actorId: actor.id,
    tiedUserIds: [toUserId],
    link: `/queue?assigneeId=${toUserId}`,
    composeText: (t) => ({
      title: t("notices.workloadTransferred", {
        name: user.fullName,
        colleague: workload.colleagueName,
      }),
      body: t("workload.summary", workload),
    }),
  });

/** Passes a user's clients and open cases to `toUserId`. Finished cases keep their assignee. */
export const transferWorkload = (context, actor, userId, toUserId) => {
  const { db } = context;
  const user = getEditableUser(db, actor, userId);
  if (toUserId === userId || !isActiveStaff(db, toUserId, ["case.manage"])) {
    throw createFieldError("toUserId", createMessage("activeStaff"));
  }
  const clientIds = listUserIds(db, actor, { repUserId: userId });
  const caseIds = listOpenCaseIds(db, actor, userId);
  const counts = { clientCount: clientIds.length, openCaseCount: caseIds.length };
  if (clientIds.length === 0 && caseIds.length === 0) return counts;

  for (const clientId of clientIds) {
    assertReachesWholeClient(db, actor, { id: clientId, repUserId: userId });
    // A colleague who owns a unit can be one of the clients, and cannot represent themselves.
    updateUserRepresentative(db, clientId, clientId === toUserId ? null : toUserId);
  }
  for (const caseId of caseIds) {
    updateCaseAssignee(db, caseId, toUserId);
    appendCaseEvent(context, actor, { caseId, kind: "assign", assigneeId: toUserId });
    publishCase(context, caseId);
  }
  revokeNotifications(db, [userId]);
  publishAccessChange(context, [userId, toUserId, ...clientIds]);

  const workload = { ...counts, colleagueName: findUser(db, toUserId).fullName };
  notifyColleague(context, actor, { user, toUserId, workload });
  logActivity(context, actor, {
    action: "workloadTransferred",
    subjectId: userId,
    subjectName: user.fullName,
    details: workload,
  });
  return counts;
};
