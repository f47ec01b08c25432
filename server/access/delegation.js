import { ApiError } from "../http/errors.js";
import { MANAGED_PROJECT_REACH } from "../projects/projectStore.js";
import { isInReach } from "./reach.js";
import { listClientProjectIds } from "./store.js";

/*
 * A new tie gives reach. Whoever creates one must already have all of that reach, or an admin
 * permission without `reach.all` would let its holder widen their own.
 */

const managesProject = (db, actor, projectId) =>
  isInReach(db, actor, MANAGED_PROJECT_REACH, projectId);

/** Required to add a manager to the project, or an owner to one of its units. */
export const assertManagesProject = (db, actor, projectId) => {
  if (!managesProject(db, actor, projectId)) throw new ApiError(403, "not_permitted");
};

/** Whether `actor` reaches every unit, case and booking of `client`. */
const reachesWholeClient = (db, actor, client) =>
  actor.permissions.includes("reach.all") ||
  client.repUserId === actor.id ||
  listClientProjectIds(db, client.id).every((projectId) => managesProject(db, actor, projectId));

/** Required to give `client` a representative. */
export const assertReachesWholeClient = (db, actor, client) => {
  if (!reachesWholeClient(db, actor, client)) throw new ApiError(403, "not_permitted");
};

/** Whoever sets a user's address can sign in as that user, with all of that user's ties. */
export const assertEmailEditable = (db, actor, user) => {
  if (user.id === actor.id || actor.permissions.includes("reach.all")) return;
  if (user.isStaff) throw new ApiError(403, "not_permitted");
  assertReachesWholeClient(db, actor, user);
};
