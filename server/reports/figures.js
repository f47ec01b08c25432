import { APPOINTMENT_STATUSES } from "../../rules/appointments.js";
import { CASE_CATEGORIES, CASE_STATUSES, CASE_TYPES } from "../../rules/cases.js";
import { MIN_REPEATING_UNITS, splitIntoMonths } from "../../rules/reports.js";
import { APPOINTMENT_REACH } from "../appointments/store.js";
import { CASE_REACH, findCase } from "../cases/store.js";
import { getZonedDate } from "../timeZones.js";
import { getInstantRange } from "./dateRanges.js";
import {
  countCasesByMonth,
  findFirstOpening,
  listAppointmentGroups,
  listMostOverdueCases,
  listOutcomeGroups,
  listRepeatingDefects,
  listWorkloadGroups,
  shrinkPageCache,
} from "./figureStore.js";
import { listScopes } from "./scopeStore.js";

const MAX_OVERDUE_CASES = 5;
const MAX_REPEATING_DEFECTS = 50;

const sumColumn = (rows, column) => rows.reduce((sum, row) => sum + row[column], 0);

const groupByColumn = (rows, column) => {
  const groups = new Map(rows.map((row) => [row[column], []]));
  for (const row of rows) groups.get(row[column]).push(row);
  return groups;
};

const calculateRatio = (numerator, denominator) =>
  denominator === 0 ? null : numerator / denominator;

/** Sums `count` by the value of `column`. Each of `keys` is present, also with no rows. */
const countByKey = (rows, column, keys) => {
  const counts = Object.fromEntries(keys.map((key) => [key, 0]));
  for (const row of rows) counts[row[column]] += row.count;
  return counts;
};

const buildOutcomeFigures = (db, scopes) => {
  const groups = scopes.flatMap((scope) => listOutcomeGroups(db, scope));
  const technicalGroups = groups.filter((group) => group.type === "technical" && group.category);
  const resolved = sumColumn(groups, "resolvedCount");
  const rated = sumColumn(groups, "ratingCount");
  const reopened = sumColumn(
    groups.filter((group) => group.reopened),
    "count",
  );
  const resolvedFirstTime = sumColumn(
    groups.filter((group) => !group.reopened),
    "resolvedCount",
  );
  return {
    opened: sumColumn(groups, "count"),
    resolved,
    rated,
    reopened,
    averageResolutionDays: calculateRatio(sumColumn(groups, "resolutionDaysSum"), resolved),
    averageRating: calculateRatio(sumColumn(groups, "ratingSum"), rated),
    reopenRate: calculateRatio(reopened, reopened + resolvedFirstTime),
    casesByStatus: countByKey(groups, "status", CASE_STATUSES),
    casesByType: countByKey(groups, "type", CASE_TYPES),
    casesByProject: countByKey(
      groups,
      "projectId",
      scopes.map((scope) => scope.projectId),
    ),
    technicalByCategory: countByKey(technicalGroups, "category", CASE_CATEGORIES),
  };
};

/** Without `from` the months start at the first case. They end today at the latest. */
const listMonths = (db, scopes, query, now) => {
  const listZonedDates = (getInstant) =>
    scopes.map((scope) => getZonedDate(getInstant(scope), scope.timeZone)).sort();
  const from = query.from ?? listZonedDates((scope) => findFirstOpening(db, scope) ?? now).at(0);
  const today = listZonedDates(() => now).at(-1);
  const to = query.to && query.to < today ? query.to : today;
  return from && to ? splitIntoMonths(from, to) : [];
};

const buildMonthlyFigures = (db, scopes, months) => {
  const scopesByTimeZone = groupByColumn(scopes, "timeZone");
  const rows = [...scopesByTimeZone].flatMap(([timeZone, zoneScopes]) => {
    const ranges = months.map(({ month, ...dates }) => ({
      month,
      ...getInstantRange(dates, timeZone),
    }));
    return zoneScopes.flatMap((scope) => countCasesByMonth(db, scope, ranges));
  });
  return months.map((period) => {
    const monthRows = rows.filter((row) => row.month === period.month);
    return {
      ...period,
      opened: sumColumn(monthRows, "opened"),
      resolved: sumColumn(monthRows, "resolved"),
    };
  });
};

const buildWorkload = (db, scopes, now) => {
  const groups = scopes.flatMap((scope) => listWorkloadGroups(db, scope, now));
  return [...groupByColumn(groups, "assigneeId").values()]
    .map((rows) => ({
      ...rows[0],
      active: sumColumn(rows, "active"),
      overdue: sumColumn(rows, "overdue"),
    }))
    .sort((first, second) => second.active - first.active);
};

const buildOverdueCases = (db, scopes, now) =>
  scopes
    .flatMap((scope) => listMostOverdueCases(db, scope, { now, rowLimit: MAX_OVERDUE_CASES }))
    .sort((first, second) => Date.parse(first.dueAt) - Date.parse(second.dueAt))
    .slice(0, MAX_OVERDUE_CASES)
    .map(({ id }) => findCase(db, id));

const buildRepeatingDefects = (db, scopes) =>
  scopes
    .flatMap((scope) => listRepeatingDefects(db, scope, MIN_REPEATING_UNITS))
    .sort((first, second) => second.unitCount - first.unitCount)
    .slice(0, MAX_REPEATING_DEFECTS);

/** A worker task: the figures on the current state of the cases. */
export const buildStateFigures = (db, { actor, query, now }) => {
  shrinkPageCache(db);
  const scopes = listScopes(db, actor, CASE_REACH, query);
  const workload = buildWorkload(db, scopes, now);
  return {
    ...buildOutcomeFigures(db, scopes),
    projects: scopes.map((scope) => ({ id: scope.projectId, name: scope.projectName })),
    workload,
    overdue: sumColumn(workload, "overdue"),
    overdueCases: buildOverdueCases(db, scopes, now),
  };
};

/** A worker task: the monthly, defect and appointment figures. */
export const buildActivityFigures = (db, { actor, query, now }) => {
  shrinkPageCache(db);
  const scopes = listScopes(db, actor, CASE_REACH, query);
  const appointmentGroups = listScopes(db, actor, APPOINTMENT_REACH, query).flatMap((scope) =>
    listAppointmentGroups(db, scope),
  );
  return {
    months: buildMonthlyFigures(db, scopes, listMonths(db, scopes, query, now)),
    repeatingDefects: buildRepeatingDefects(db, scopes),
    appointmentsByStatus: countByKey(appointmentGroups, "status", APPOINTMENT_STATUSES),
  };
};

/** Computes the body of GET /reports as two parallel tasks of similar cost. */
export const buildReport = async (workers, input) => {
  const [stateFigures, activityFigures] = await Promise.all([
    workers.runTask(import.meta.url, "buildStateFigures", input),
    workers.runTask(import.meta.url, "buildActivityFigures", input),
  ]);
  return { ...stateFigures, ...activityFigures };
};
