// The tasks of an import's worker thread.
import { readFile } from "node:fs/promises";
import { parentPort } from "node:worker_threads";
import { logActivity } from "../admin/activity.js";
import { openDatabase } from "../db/database.js";
import { runReadOnlyTask } from "../workers/outcome.js";
import { applyPlan } from "./apply.js";
import { findOwnerTable } from "./headings.js";
import { countChanges, planImport } from "./plan.js";
import { parseRecords } from "./records.js";
import { readSheets } from "./sheets.js";

const MAX_LISTED_PROBLEMS = 500;
const SAMPLE_ROW_COUNT = 5;

// The thread serves one import, so the parsed file stays here between its two tasks.
let parsedFile;

const parseFile = async (filePath, options) => {
  const table = findOwnerTable(await readSheets(await readFile(filePath)));
  return { headings: table.headings, rowCount: table.rows.length, ...parseRecords(table, options) };
};

const summarizePlan = (plan) => {
  const { records, ...summary } = parsedFile;
  const problems = [...parsedFile.problems, ...plan.problems].sort(
    (first, second) => first.row - second.row,
  );
  return {
    ...summary,
    ...countChanges(plan),
    problems: problems.slice(0, MAX_LISTED_PROBLEMS),
    problemCount: problems.length,
    skipped: plan.skipped,
    sample: records.slice(0, SAMPLE_ROW_COUNT),
    committed: false,
  };
};

export const previewImport = ({ source, filePath, options }) =>
  runReadOnlyTask(source, async (db) => {
    parsedFile = await parseFile(filePath, options);
    return summarizePlan(planImport(db, parsedFile.records));
  });

/** Plans again inside the transaction, because the data can have changed since the preview. */
export const commitImport = async ({ source, actor, now, fileName }) => {
  const db = openDatabase(source);
  const context = { db, clock: { now: () => now } };
  try {
    return await db.write(() => {
      const plan = planImport(db, parsedFile.records);
      const summary = summarizePlan(plan);
      if (summary.problemCount > 0) return summary;
      applyPlan(context, plan, (fraction) => parentPort.postMessage({ fraction }));
      if (plan.units.length + plan.people.length > 0) {
        const details = { newUnits: summary.newUnits, newClients: summary.newClients };
        logActivity(context, actor, { action: "importApplied", subjectName: fileName, details });
      }
      return { ...summary, committed: true };
    });
  } finally {
    db.close();
  }
};
