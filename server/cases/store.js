import { CASE_READ_PERMISSIONS } from "../../rules/permissions.js";
import { countReachableRows } from "../access/reach.js";
import { createHouseholdTie, createManagerTie } from "../access/ties.js";
import { selectItem, selectPageJson } from "../db/paging.js";
import { CASE_WORDS } from "../db/search.js";
import { buildFilter } from "../db/sql.js";
import { buildIsBeforeSql } from "../projects/projectInstants.js";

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

const BOOLEAN_COLUMNS = ["urgent", "reopened", "needsReassigning"];

export const CASE_VIEW = {
  reach: CASE_REACH,
  columns: `c.id, c.number, c.type, c.status, c.projectId, c.unitId, c.clientId, c.authorId,
    c.assigneeId, c.title, c.description, c.location, c.category, c.dueAt, c.createdAt,
    c.resolvedAt, c.warrantyItemId, c.warrantyComponent, c.warrantyEndDate, c.warrantyStanding,
    unit.code AS unitCode, project.name AS projectName,
    c.urgent, c.reopened, c.rating,
    client.fullName AS clientName, assignee.fullName AS assigneeName, c.needsReassigning`,
  joins: `JOIN units unit ON unit.id = c.unitId
    JOIN projects project ON project.id = c.projectId
    JOIN users client ON client.id = c.clientId
    LEFT JOIN users assignee ON assignee.id = c.assigneeId`,
  booleanColumns: BOOLEAN_COLUMNS,
  parseRow(row) {
    for (const name of BOOLEAN_COLUMNS) row[name] = Boolean(row[name]);
    return row;
  },
};

const CASE_FILTERS = {
  status: "c.status = @status",
  // The unary plus keeps the planner off caseOutcomes, whose rows would all have to be sorted.
  type: "+c.type = @type",
  projectId: "c.projectId = @projectId",
  unitId: "c.unitId = @unitId",
  assigneeId: "c.assigneeId = @assigneeId",
  active: "c.active = @active",
  dueFrom: "c.dueAt >= @dueFrom",
  // Listing both priorities lets the queue indexes seek on dueAt.
  dueBefore: "c.priority IN (0, 1) AND c.dueAt < @dueBefore",
  dayEnds: buildIsBeforeSql("c", "dueAt", "@dayEnds"),
  unassigned: "c.unassigned",
  awaitsOwner: `@awaitsOwner = (c.status = 'resolved'
    OR (c.active AND EXISTS (SELECT 1 FROM visitRequests WHERE caseId = c.id)))`,
};

const CASE_ORDERS = {
  newest: { columns: ["c.seq"], direction: "DESC" },
  due: { columns: ["c.priority", "c.dueAt", "c.seq"], direction: "ASC" },
};

/** "42" and "CTG-42" match whole tokens only, so that they do not also list 420 to 429. */
const buildNumberQuery = (text) => {
  const match = text.match(/^(?:#|(CTG|PQR)[ -]?)?(\d+)$/i);
  if (!match) return undefined;
  const [, prefix = "", digits] = match;
  return `"${prefix} ${digits}" OR "${prefix} ${digits.replace(/^0+/, "")}"`;
};

export const listCasesAsJson = (db, actor, query) =>
  selectPageJson(db, actor, {
    view: CASE_VIEW,
    filter: buildFilter(CASE_FILTERS, query),
    search: { source: CASE_WORDS, buildIndexQuery: buildNumberQuery },
    order: CASE_ORDERS[query.sort ?? "newest"],
    query,
  });

export const countCases = (db, actor, query) =>
  countReachableRows(db, actor, CASE_REACH, buildFilter(CASE_FILTERS, query));

/** Counts the active cases of all projects: `{unassigned, dueBeforeDate}`. `date` is in UTC. */
export const sumActiveCaseCounts = (db, date) =>
  db.getRow(
    `SELECT total(unassignedCount) AS unassigned,
       total(caseCount) FILTER (WHERE dueDate < @date) AS dueBeforeDate
     FROM activeCaseCounts`,
    { date },
  );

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
       repUserId, title, description, location, category, urgent, dueAt, createdAt,
       warrantyItemId, warrantyComponent, warrantyEndDate, warrantyStanding)
     VALUES (@id, @number, @type, @projectId, @unitId, @clientId, @authorId, @assigneeId,
       @repUserId, @title, @description, @location, @category, @urgent, @dueAt, @createdAt,
       @warrantyItemId, @warrantyComponent, @warrantyEndDate, @warrantyStanding)`,
    {
      location: null,
      category: null,
      warrantyItemId: null,
      warrantyComponent: null,
      warrantyEndDate: null,
      warrantyStanding: null,
      ...caseRecord,
      urgent: caseRecord.urgent ? 1 : 0,
    },
  );

export const updateCaseStatus = (db, change) =>
  db.run("UPDATE cases SET status = @status, resolvedAt = @resolvedAt WHERE id = @id", change);

export const updateCaseAssignee = (db, id, assigneeId) =>
  db.run("UPDATE cases SET assigneeId = @assigneeId WHERE id = @id", { id, assigneeId });

export const markCaseReopened = (db, id) =>
  db.run("UPDATE cases SET reopened = 1 WHERE id = @id", { id });

export const updateCaseRating = (db, id, rating) =>
  db.run("UPDATE cases SET rating = @rating WHERE id = @id", { id, rating });

export const updateCaseUrgency = (db, id, urgent) =>
  db.run("UPDATE cases SET urgent = @urgent WHERE id = @id", { id, urgent: Number(urgent) });
