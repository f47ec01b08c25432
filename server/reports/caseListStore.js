import { CASE_VIEW } from "../cases/store.js";
import { selectPage } from "../db/paging.js";
import { buildFilter } from "../db/sql.js";
import { buildIsBeforeSql, computeProjectInstants } from "../projects/projectInstants.js";
import { getInstantRange } from "./dateRanges.js";

const REPORT_CASE_VIEW = {
  ...CASE_VIEW,
  columns: `${CASE_VIEW.columns}, c.resolutionDays, project.timeZone`,
};

const FIELD_FILTERS = {
  projectId: "c.projectId = @projectId",
  status: "c.status = @status",
  type: "c.type = @type",
  category: "c.category = @category",
  location: "c.location = @location",
  assigneeId: "c.assigneeId = @assigneeId",
};

const SUBSET_CONDITIONS = {
  resolved: "c.resolvedAt IS NOT NULL",
  resolvedInRange: "c.resolvedAt IS NOT NULL",
  overdue: "c.active = 1 AND c.dueAt < @now",
  active: "c.active = 1",
  unassigned: "c.active = 1 AND c.assigneeId IS NULL",
  rated: "c.rating IS NOT NULL",
  reopened: "c.reopened",
};

/** Restricts `column` to the query's dates in each case's own project time zone. */
const buildDateFilter = (db, column, query) => {
  const starts = computeProjectInstants(db, (zone) => getInstantRange(query, zone).start);
  const ends = computeProjectInstants(db, (zone) => getInstantRange(query, zone).end);
  return {
    conditions: [
      // These bound the index range. On later pages the cursor is the tighter upper bound.
      `c.${column} >= @minStart`,
      query.cursor ? "TRUE" : `c.${column} < @maxEnd`,
      `NOT ${buildIsBeforeSql("c", column, "@starts")}`,
      buildIsBeforeSql("c", column, "@ends"),
    ],
    params: { starts: starts.json, ends: ends.json, minStart: starts.min, maxEnd: ends.max },
  };
};

/** Returns one page of the cases behind a figure, newest first. */
export const listReportCases = (db, { actor, query, now }) => {
  const fieldFilter = buildFilter(FIELD_FILTERS, query);
  const dateColumn = query.subset === "resolvedInRange" ? "resolvedAt" : "createdAt";
  const dateFilter = buildDateFilter(db, dateColumn, query);
  return selectPage(db, actor, {
    view: REPORT_CASE_VIEW,
    filter: {
      conditions: [
        ...fieldFilter.conditions,
        SUBSET_CONDITIONS[query.subset] ?? "TRUE",
        ...dateFilter.conditions,
      ],
      params: { ...fieldFilter.params, ...dateFilter.params, now },
    },
    order: { columns: [`c.${dateColumn}`, "c.seq"], direction: "DESC" },
    query,
  });
};
