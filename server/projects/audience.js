import { followTies } from "../access/reach.js";
import { createProjectClientTie } from "../access/ties.js";
import { listAudienceIds, publishToUsers } from "../realtime/publish.js";
import { PROJECT_REACH } from "./projectStore.js";

/** The audience of a project's news and phases. Delivery checks each one's status and role. */
export const listProjectClientIds = (db, projectId) =>
  followTies(db, PROJECT_REACH, projectId, [createProjectClientTie("p.id")]);

/** Sends `{projectId}` to the project's readers who hold `permission`. */
export const publishProjectEvent = (context, projectId, { event, permission }) => {
  const userIds = listAudienceIds(context, { ...PROJECT_REACH, permission }, projectId);
  publishToUsers(context, userIds, event, { projectId });
};
