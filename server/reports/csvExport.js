import Papa from "papaparse";
import { isCaseOverdue } from "../../rules/cases.js";
import { getTranslator } from "../i18n.js";
import { memoize } from "../memoize.js";
import { getWallClock } from "../timeZones.js";
import { listReportCases } from "./caseListStore.js";

export const EXPORT_CHUNK_ROWS = 2000;

const NEWLINE = "\r\n";
// Papa Parse's default pattern does not match a formula that contains a line break.
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

/** Excel splits columns and reads decimals by the regional settings of its language. */
const DIALECTS = {
  en: { delimiter: ",", decimalSeparator: "." },
  es: { delimiter: ";", decimalSeparator: "," },
};

/** Formats `instant` as YYYY-MM-DD HH:mm in `timeZone`, which Excel reads as a date. */
const formatZonedInstant = (instant, timeZone) => {
  if (!instant) return null;
  const { date, time } = getWallClock(instant, timeZone);
  return `${date} ${time}`;
};

/** Maps each column's key under `reports.columns` to `(caseRecord) => cell`. */
const createCellFormatters = (t, { decimalSeparator }, now) => {
  const formatFlag = (value) => t(value ? "reports.yes" : "reports.no");
  return {
    number: (row) => row.number,
    type: (row) => t(`caseTypes.${row.type}`),
    status: (row) => t(`caseStatuses.${row.status}`),
    title: (row) => row.title,
    project: (row) => row.projectName,
    unit: (row) => row.unitCode,
    client: (row) => row.clientName,
    assignee: (row) => row.assigneeName,
    category: (row) => row.category && t(`caseCategories.${row.category}`),
    location: (row) => row.location && t(`caseLocations.${row.location}`),
    opened: (row) => formatZonedInstant(row.createdAt, row.timeZone),
    due: (row) => formatZonedInstant(row.dueAt, row.timeZone),
    resolved: (row) => formatZonedInstant(row.resolvedAt, row.timeZone),
    resolutionDays: (row) => row.resolutionDays?.toFixed(2).replace(".", decimalSeparator),
    urgent: (row) => formatFlag(row.urgent),
    overdue: (row) => formatFlag(isCaseOverdue(row, now)),
    reopened: (row) => formatFlag(row.reopened),
    rating: (row) => row.rating,
  };
};

/** A worker task: formats the page at `cursor` as `{text, next}`. The first page has the header. */
export const buildCsvChunk = (db, { actor, query, now, language, cursor }) => {
  // An i18next lookup costs more than the rest of a cell.
  const t = memoize(getTranslator(language));
  const dialect = DIALECTS[language];
  const columns = Object.entries(createCellFormatters(t, dialect, now));
  const { items, next } = listReportCases(db, {
    actor,
    now,
    query: { ...query, cursor, limit: EXPORT_CHUNK_ROWS },
  });
  const rows = items.map((item) => columns.map(([, formatCell]) => formatCell(item)));
  if (!cursor) rows.unshift(columns.map(([key]) => t(`reports.columns.${key}`)));
  const text = Papa.unparse(rows, {
    delimiter: dialect.delimiter,
    newline: NEWLINE,
    escapeFormulae: FORMULA_PATTERN,
  });
  // Without a byte order mark, Excel decodes the file in the system's legacy code page.
  return { text: `${cursor ? "" : Papa.BYTE_ORDER_MARK}${text}${NEWLINE}`, next };
};

/** Yields the export one chunk at a time, so a slow download holds one chunk in memory. */
export async function* generateCsv(workers, input) {
  let cursor = null;
  do {
    const chunk = await workers.runTask(import.meta.url, "buildCsvChunk", { ...input, cursor });
    yield chunk.text;
    cursor = chunk.next;
  } while (cursor);
}
