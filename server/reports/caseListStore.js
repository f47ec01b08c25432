import { CASE_VIEW } from "../cases/store.js";
import { selectPage } from "../db/paging.js";
import { buildFilter } from "../db/sql.js";
import { listProjectTimeZones } from "../projects/projectStore.js";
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
const buildDateFilter = (db, actor, column, query) => {
  const ranges = listProjectTimeZones(db).map(({ id, timeZone }) => [
    id,
    getInstantRange(query, timeZone),
  ]);
  const bounds = ranges.flatMap(([, { start, end }]) => [start, end]).sort();
  const selectBound = (name) => `json_extract(@ranges, '$."' || c.projectId || '".${name}')`;
  return {
    conditions: [
      // The date indexes start with projectId, which no tie constrains for `reach.all`.
      actor.permissions.includes("reach.all") ? "c.projectId IN (SELECT id FROM projects)" : "TRUE",
      // These bound the index range. On later pages the cursor is the tighter upper bound.
      `${column} >= @minStart`,
      query.cursor ? "TRUE" : `${column} < @maxEnd`,
      `${column} >= ${selectBound("start")} AND ${column} < ${selectBound("end")}`,
    ],
    params: {
      ranges: JSON.stringify(Object.fromEntries(ranges)),
      minStart: bounds.at(0),
      maxEnd: bounds.at(-1),
    },
  };
};

/** Returns one page of the cases behind a figure, newest first. */
export const listReportCases = (db, { actor, query, now }) => {
  const fieldFilter = buildFilter(FIELD_FILTERS, query);
  const dateColumn = query.subset === "resolvedInRange" ? "c.resolvedAt" : "c.createdAt";
  const dateFilter = buildDateFilter(db, actor, dateColumn, query);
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
    order: { columns: [dateColumn, "c.seq"], direction: "DESC" },
    query,
  });
};
