import { isDeepStrictEqual } from "node:util";
import { buildReachableSql } from "../access/reach.js";
import { createManagerTie } from "../access/ties.js";
import { getInstantRange } from "./dateRanges.js";

const listProjects = (db, actor, projectId = null) =>
  db.getRows(
    `SELECT id AS projectId, name AS projectName, timeZone,
       @hasFullReach OR id IN (SELECT projectId FROM projectManagers WHERE userId = @actorId)
         AS isFullyReached
     FROM projects WHERE @projectId IS NULL OR id = @projectId ORDER BY sortKey`,
    { projectId, actorId: actor.id, hasFullReach: Number(actor.permissions.includes("reach.all")) },
  );

/** Maps project ids to a JSON array of the rowids that `actor` reaches other than as manager. */
const groupTiedRowKeys = (db, actor, reach) => {
  const projectColumn = `${reach.alias}.projectId`;
  const ties = reach.ties.filter((tie) => !isDeepStrictEqual(tie, createManagerTie(projectColumn)));
  const reachableSql = buildReachableSql({ ...reach, ties }, actor, { columns: [projectColumn] });
  const rows = db.getRows(
    `SELECT projectId, json_group_array(rowKey) AS rowKeys
     FROM (${reachableSql}) GROUP BY projectId`,
    { actorId: actor.id },
  );
  return new Map(rows.map((row) => [row.projectId, row.rowKeys]));
};

/**
 * Splits a report into one scope per project in which `actor` reaches rows of `reach`:
 * `{projectId, projectName, timeZone, start, end, rowKeys?}`. `rowKeys` lists the reachable rowids
 * of a project that is only partly in reach.
 */
export const listScopes = (db, actor, reach, query) => {
  const projects = listProjects(db, actor, query.projectId);
  const rowKeysByProject = projects.every((project) => project.isFullyReached)
    ? new Map()
    : groupTiedRowKeys(db, actor, reach);
  return projects
    .filter((project) => project.isFullyReached || rowKeysByProject.has(project.projectId))
    .map(({ isFullyReached, ...project }) => ({
      ...project,
      ...getInstantRange(query, project.timeZone),
      rowKeys: isFullyReached ? undefined : rowKeysByProject.get(project.projectId),
    }));
};
