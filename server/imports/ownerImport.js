import Papa from "papaparse";
import { Piscina } from "piscina";
import { IMPORT_FIELDS } from "../../rules/imports.js";
import { ApiError } from "../http/errors.js";
import { unwrapOutcome } from "../workers/outcome.js";

// A small sparse workbook can expand to billions of empty cells. This limit ends the thread instead.
const RESOURCE_LIMITS = { maxOldGenerationSizeMb: 200, maxYoungGenerationSizeMb: 16 };

const runTasks = async ({ db, clock, sockets }, actor, worker, { file, options }) => {
  const source = db.getSource();
  const preview = unwrapOutcome(
    await worker.run({ source, filePath: file.path, options }, { name: "previewImport" }),
  );
  if (!options.commit || preview.problemCount > 0) return preview;

  worker.on("message", (progress) => sockets.sendEvent([actor.id], "import.progress", progress));
  const input = { source, actor, now: clock.now(), fileName: options.name ?? file.originalname };
  const result = await db.suspendWrites(() => worker.run(input, { name: "commitImport" }));
  sockets.broadcastEvent("access.changed", null);
  return result;
};

const translateResult = (result, t) => {
  const translateEntry = ({ row, field, message }) => ({
    row,
    column: result.headings[result.columns[field]] || t(`importFields.${field}`),
    message: t(message.key, message.values),
  });
  return {
    ...result,
    problems: result.problems.map(translateEntry),
    skipped: result.skipped.map(translateEntry),
  };
};

/** Previews the uploaded `file` on a thread of its own, and applies it if `options.commit` is set. */
export const importOwners = async (context, actor, { t, ...upload }) => {
  const worker = new Piscina({
    filename: new URL("./tasks.js", import.meta.url).href,
    minThreads: 1,
    maxThreads: 1,
    resourceLimits: RESOURCE_LIMITS,
  });
  try {
    return translateResult(await runTasks(context, actor, worker, upload), t);
  } catch (error) {
    if (error.code !== "ERR_WORKER_OUT_OF_MEMORY") throw error;
    throw new ApiError(413, "import_too_many_cells");
  } finally {
    await worker.destroy();
  }
};

/** The byte order mark makes Excel read the file as UTF-8. */
export const buildTemplate = (t) =>
  Papa.BYTE_ORDER_MARK +
  Papa.unparse([IMPORT_FIELDS.map((field) => t(`importFields.${field}`))], {
    delimiter: t("imports.csvDelimiter"),
  });
