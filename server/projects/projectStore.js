import { ALL_PERMISSIONS } from "../../rules/permissions.js";
import { calculateProjectPercent } from "../../rules/phases.js";
import { buildSortKey } from "../../rules/text.js";
import { createManagerTie, createProjectTies } from "../access/ties.js";
import { selectItem, selectPage } from "../db/paging.js";

export const PROJECT_REACH = {
  table: "projects",
  alias: "p",
  // Every feature names projects in its pickers and filters.
  permission: ALL_PERMISSIONS,
  ties: createProjectTies("p.id"),
};

/** For settings that affect every unit of a project. */
export const MANAGED_PROJECT_REACH = { ...PROJECT_REACH, ties: [createManagerTie("p.id")] };

const PROJECT_VIEW = {
  reach: PROJECT_REACH,
  columns: `p.id, p.name, p.city, p.timeZone, p.emergencyPhone,
    (SELECT json_group_array(percent) FROM phases WHERE projectId = p.id) AS phasePercents,
    (SELECT json_group_array(json_object('id', users.id, 'fullName', users.fullName))
     FROM projectManagers JOIN users ON users.id = projectManagers.userId
     WHERE projectManagers.projectId = p.id) AS managers`,
  parseRow: ({ phasePercents, ...row }) => {
    const managers = JSON.parse(row.managers);
    return {
      ...row,
      managers,
      managerIds: managers.map((manager) => manager.id),
      percent: calculateProjectPercent(JSON.parse(phasePercents)),
    };
  },
};

export const listProjects = (db, actor, query) =>
  selectPage(db, actor, {
    view: PROJECT_VIEW,
    order: { columns: ["p.sortKey"], direction: "ASC" },
    query,
  });

export const findProject = (db, id) => selectItem(db, PROJECT_VIEW, id);

export const findProjectTimeZone = (db, id) =>
  db.getValue("SELECT timeZone FROM projects WHERE id = @id", { id });

export const listDistinctTimeZones = (db) => db.getValues("SELECT DISTINCT timeZone FROM projects");

/** The comparison ignores letter case and diacritics. */
export const findProjectIdByName = (db, name) =>
  db.getValue("SELECT id FROM projects WHERE sortKey = @sortKey", { sortKey: buildSortKey(name) });

export const upsertProject = (db, project) =>
  db.run(
    `INSERT INTO projects (id, name, sortKey, city, timeZone, emergencyPhone)
     VALUES (@id, @name, @sortKey, @city, @timeZone, @emergencyPhone)
     ON CONFLICT (id) DO UPDATE
     SET name = @name, sortKey = @sortKey, city = @city, timeZone = @timeZone,
       emergencyPhone = @emergencyPhone`,
    { emergencyPhone: null, ...project, sortKey: buildSortKey(project.name) },
  );

export const replaceProjectManagers = (db, projectId, managerIds) => {
  db.run("DELETE FROM projectManagers WHERE projectId = @projectId", { projectId });
  db.run(
    `INSERT INTO projectManagers (projectId, userId)
     SELECT @projectId, value FROM json_each(@managerIds)`,
    { projectId, managerIds: JSON.stringify(managerIds) },
  );
};
