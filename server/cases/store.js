import { CASE_READ_PERMISSIONS } from "../../rules/cases.js";
import { buildReachableSql } from "../access/reach.js";
import { createHouseholdTie, createManagerTie } from "../access/ties.js";
import { selectItem, selectPage } from "../db/paging.js";
import { buildFilter, buildSearchQuery } from "../db/sql.js";

export const CASE_REACH = {
  table: "cases",
  alias: "c",
  permission: CASE_READ_PERMISSIONS,
  ties: [
    createHouseholdTie("c.unitId", "c.clientId"),
    createManagerTie("c.projectId"),
    { isStaffTie: true, userColumn: "c.repUserId" },
    { isStaffTie: true, userColumn: "c.assigneeId" },
  ],
};

const CASE_VIEW = {
  reach: CASE_REACH,
  columns: `c.id, c.number, c.type, c.status, c.projectId, c.unitId, c.clientId, c.authorId,
    c.assigneeId, c.title, c.description, c.location, c.category, c.dueAt, c.createdAt,
    c.resolvedAt, unit.code AS unitCode, project.name AS projectName,
    client.fullName AS clientName, assignee.fullName AS assigneeName,
    c.active AND assignee.active IS 0 AS needsReassigning`,
  joins: `JOIN units unit ON unit.id = c.unitId
    JOIN projects project ON project.id = c.projectId
    JOIN users client ON client.id = c.clientId
    LEFT JOIN users assignee ON assignee.id = c.assigneeId`,
  parseRow: (row) => ({ ...row, needsReassigning: Boolean(row.needsReassigning) }),
};

const CASE_FILTERS = {
  status: "c.status = @status",
  type: "c.type = @type",
  projectId: "c.projectId = @projectId",
  unitId: "c.unitId = @unitId",
  assigneeId: "c.assigneeId = @assigneeId",
  active: "c.active = @active",
  dueFrom: "c.dueAt >= @dueFrom",
  dueBefore: "c.dueAt < @dueBefore",
  dayEnds: `c.dueAt < json_extract(@dayEnds, '$."' || c.projectId || '"')`,
  unassigned: "c.assigneeId IS NULL OR NOT (SELECT active FROM users WHERE id = c.assigneeId)",
  q: "c.seq IN (SELECT rowid FROM caseSearch WHERE caseSearch MATCH @q)",
};

const CASE_ORDERS = {
  newest: { columns: ["c.seq"], direction: "DESC" },
  due: { columns: ["c.dueAt", "c.seq"], direction: "ASC" },
};

const buildCaseFilter = (query) =>
  buildFilter(CASE_FILTERS, { ...query, q: buildSearchQuery(query.q) });

export const listCases = (db, actor, query) =>
  selectPage(db, actor, {
    view: CASE_VIEW,
    filter: buildCaseFilter(query),
    order: CASE_ORDERS[query.sort ?? "newest"],
    query,
  });

export const countCases = (db, actor, query) => {
  const { conditions, params } = buildCaseFilter(query);
  const reachableSql = buildReachableSql(CASE_REACH, actor, { conditions });
  return db.getValue(`SELECT count(*) FROM (${reachableSql})`, { ...params, actorId: actor.id });
};

export const findCase = (db, id) => selectItem(db, CASE_VIEW, id);

export const incrementCaseCounter = (db, prefix, year) =>
  db.getValue(
    `INSERT INTO caseCounters (prefix, year, lastSequence) VALUES (@prefix, @year, 1)
     ON CONFLICT DO UPDATE SET lastSequence = lastSequence + 1 RETURNING lastSequence`,
    { prefix, year },
  );

export const insertCase = (db, caseRecord) =>
  db.run(
    `INSERT INTO cases (id, number, type, projectId, unitId, clientId, authorId, assigneeId,
       repUserId, title, description, location, category, dueAt, createdAt)
     VALUES (@id, @number, @type, @projectId, @unitId, @clientId, @authorId, @assigneeId,
       @repUserId, @title, @description, @location, @category, @dueAt, @createdAt)`,
    { location: null, category: null, ...caseRecord },
  );

export const updateCaseStatus = (db, change) =>
  db.run("UPDATE cases SET status = @status, resolvedAt = @resolvedAt WHERE id = @id", change);

export const updateCaseAssignee = (db, id, assigneeId) =>
  db.run("UPDATE cases SET assigneeId = @assigneeId WHERE id = @id", { id, assigneeId });
