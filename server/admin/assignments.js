import { createMessage } from "../../rules/validation.js";
import { assertReachesWholeClient } from "../access/delegation.js";
import { assertInReach } from "../access/reach.js";
import { createFieldError } from "../http/errors.js";
import { revokeNotifications } from "../notifications/revocation.js";
import { publishAccessChange } from "../realtime/publish.js";
import { logActivity } from "./activity.js";
import { findUser, isActiveStaff, updateUserRepresentative, USER_REACH } from "./userStore.js";

const MAX_LOGGED_NAMES = 10;

/** A member of staff counts as a client only while they own a unit. */
const getAssignableClient = (db, actor, id, repUserId) => {
  assertInReach(db, actor, USER_REACH, id);
  const user = findUser(db, id);
  if (id === repUserId || (user.isStaff && user.units.length === 0)) {
    throw createFieldError("clientIds", createMessage("clientsOnly"));
  }
  assertReachesWholeClient(db, actor, user);
  return user;
};

/** Existing cases keep their assignee. A null `repUserId` removes the representative. */
export const assignRepresentative = (context, actor, { clientIds, repUserId }) => {
  const { db } = context;
  if (repUserId && !isActiveStaff(db, repUserId)) {
    throw createFieldError("repUserId", createMessage("activeStaff"));
  }
  const clients = clientIds
    .map((id) => getAssignableClient(db, actor, id, repUserId))
    .filter((client) => client.repUserId !== repUserId);
  if (clients.length === 0) return { changedCount: 0 };

  for (const client of clients) updateUserRepresentative(db, client.id, repUserId);
  revokeNotifications(db, clients.map((client) => client.repUserId).filter(Boolean));
  const affectedIds = [repUserId, ...clients.flatMap((client) => [client.id, client.repUserId])];
  publishAccessChange(context, [...new Set(affectedIds.filter(Boolean))]);
  const loggedClients = clients.slice(0, MAX_LOGGED_NAMES);
  logActivity(context, actor, {
    action: repUserId ? "representativeAssigned" : "representativeRemoved",
    subjectId: repUserId,
    subjectName: repUserId && findUser(db, repUserId).fullName,
    details: {
      count: clients.length,
      clientIds: loggedClients.map((client) => client.id),
      clientNames: loggedClients.map((client) => client.fullName),
    },
  });
  return { changedCount: clients.length };
};
