import { NOTIFICATION_EVENTS } from "../../rules/notifications.js";
import { hasPermission, hasStaffPermission } from "../../rules/permissions.js";
import { isInReach, listReaderIds } from "../access/reach.js";
import { findActor } from "../access/store.js";
import { APPOINTMENT_REACH } from "../appointments/store.js";
import { CASE_REACH } from "../cases/store.js";
import { HANDOVER_REACH } from "../handover/store.js";
import { NEWS_REACH } from "../news/store.js";
import { PHASE_REACH } from "../projects/phaseStore.js";
import { UNIT_REACH } from "../projects/unitStore.js";
import {
  deleteNotificationsByEvent,
  deleteNotificationsByLink,
  deleteUnreadNotifications,
  listAssigneeLinks,
  listNotifiedLinks,
} from "./revocationStore.js";

/* A notification quotes its record, so it is readable only for as long as that record is. */

const RECORD_LINK_PATTERN = /^(.*[/=])([^/=]+)$/;

/** The reach of the record whose id follows each link prefix. Other links need no tie. */
const REACH_BY_LINK_PREFIX = {
  "/cases/": CASE_REACH,
  "/appointments/": APPOINTMENT_REACH,
  "/handovers/": HANDOVER_REACH,
  "/news/": NEWS_REACH,
  "/phases/": PHASE_REACH,
  "/warranties?unitId=": UNIT_REACH,
};

const isLinkInReach = (db, actor, link) => {
  const [, prefix, id] = link.match(RECORD_LINK_PATTERN) ?? [];
  const reach = REACH_BY_LINK_PREFIX[prefix];
  return !reach || isInReach(db, actor, reach, id);
};

const isEventPermitted = (permissions, event) =>
  hasPermission(permissions, NOTIFICATION_EVENTS[event].permission);

const revokeLinks = (db, userId, links) => {
  const actor = findActor(db, userId);
  const lostLinks = links.filter((link) => !isLinkInReach(db, actor, link));
  if (lostLinks.length > 0) deleteNotificationsByLink(db, userId, lostLinks);
};

/** Whether a user can open the record of a notice now, which can be long after it was queued. */
export const canOpenNotice = (db, userId, { event, link }) => {
  const actor = findActor(db, userId);
  return isEventPermitted(actor.permissions, event) && isLinkInReach(db, actor, link);
};

/** Call it after `userIds` have lost a tie. */
export const revokeNotifications = (db, userIds) => {
  for (const userId of new Set(userIds)) revokeLinks(db, userId, listNotifiedLinks(db, userId));
};

/** Call it after a reassignment, with the case as it was before. */
export const revokeAssigneeNotifications = (db, previousCase) =>
  revokeLinks(db, previousCase.assigneeId, listAssigneeLinks(db, previousCase));

/** Call it after the permissions of `userIds` have changed from `previous` to `current`. */
export const revokeRoleNotifications = (db, userIds, previous, current) => {
  const isLost = (isGranted) => isGranted(previous) && !isGranted(current);
  const lostEvents = Object.keys(NOTIFICATION_EVENTS).filter((event) =>
    isLost((permissions) => isEventPermitted(permissions, event)),
  );
  if (lostEvents.length > 0) deleteNotificationsByEvent(db, userIds, lostEvents);
  if (isLost(hasStaffPermission) || isLost((permissions) => permissions.includes("reach.all"))) {
    revokeNotifications(db, userIds);
  }
};

/** Call it before deleting the record at `link`, or its badge would count what cannot be opened. */
export const revokeUnreadNotifications = (db, link) => {
  const [, prefix, id] = link.match(RECORD_LINK_PATTERN);
  deleteUnreadNotifications(db, listReaderIds(db, REACH_BY_LINK_PREFIX[prefix], id), link);
};
