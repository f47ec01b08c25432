import { createMessage } from "../../rules/validation.js";
import { assertManagesProject } from "../access/delegation.js";
import { assertInReach } from "../access/reach.js";
import { isActiveStaff } from "../admin/userStore.js";
import { createId } from "../db/ids.js";
import { createFieldConflict, createFieldError } from "../http/errors.js";
import { revokeNotifications } from "../notifications/revocation.js";
import { publishAccessChange } from "../realtime/publish.js";
import { getOffsetMinutes, getZonedDate, isTimeZone } from "../timeZones.js";
import {
  findProject,
  findProjectIdByName,
  findProjectTimeZone,
  PROJECT_REACH,
  replaceProjectManagers,
  upsertProject,
} from "./projectStore.js";

const saveProject = (context, project, previousManagerIds) => {
  const { db } = context;
  if (!isTimeZone(project.timeZone)) throw createFieldError("timeZone", createMessage("timeZone"));
  const duplicateId = findProjectIdByName(db, project.name);
  if (duplicateId && duplicateId !== project.id) {
    throw createFieldConflict("name", "project_name_taken");
  }
  const addedManagerIds = project.managerIds.filter((id) => !previousManagerIds.includes(id));
  if (!addedManagerIds.every((id) => isActiveStaff(db, id))) {
    throw createFieldError("managerIds", createMessage("activeStaff"));
  }

  upsertProject(db, project);
  replaceProjectManagers(db, project.id, project.managerIds);
  revokeNotifications(
    db,
    previousManagerIds.filter((id) => !project.managerIds.includes(id)),
  );
  publishAccessChange(context, [...previousManagerIds, ...addedManagerIds]);
  return findProject(db, project.id);
};

export const getProject = (db, actor, id) => {
  assertInReach(db, actor, PROJECT_REACH, id);
  return findProject(db, id);
};

/** The app derives the project's date from this offset, because Hermes lacks named time zones. */
export const addUtcOffset = (project, now) => ({
  ...project,
  utcOffsetMinutes: getOffsetMinutes(now, project.timeZone),
});

/** Today's date in the project's time zone. */
export const getProjectToday = ({ db, clock }, projectId) =>
  getZonedDate(clock.now(), findProjectTimeZone(db, projectId));

export const createProject = (context, input) =>
  saveProject(context, { managerIds: [], ...input, id: createId() }, []);

export const editProject = (context, actor, id, changes) => {
  const project = getProject(context.db, actor, id);
  if (changes.managerIds?.some((managerId) => !project.managerIds.includes(managerId))) {
    assertManagesProject(context.db, actor, id);
  }
  return saveProject(context, { ...project, ...changes }, project.managerIds);
};
