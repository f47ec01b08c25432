import { IMPORT_FIELDS } from "../../rules/imports.js";
import { unitSchema } from "../../rules/projects.js";
import { userSchema } from "../../rules/users.js";
import {
  createEmailField,
  createMessage,
  createSchema,
  REQUIRED,
  validateInput,
} from "../../rules/validation.js";
import { inferDateOrder, parseDateCell } from "./dates.js";
import { matchColumns } from "./headings.js";

const recordSchema = createSchema({
  unit: unitSchema.fields.code,
  name: userSchema.fields.fullName.notRequired(),
  email: createEmailField().nullable(),
  repEmail: createEmailField().nullable(),
});

/** Returns the cast `record`, and `errors` by field. */
const parseRow = (texts, dateOrder) => {
  const { value, errors = {} } = validateInput(recordSchema, texts);
  const deliveredAt = parseDateCell(texts.deliveredAt, dateOrder);
  if (!texts.project) errors.project = REQUIRED;
  if (texts.name && !texts.email) errors.email = createMessage("importEmailMissing");
  if (texts.deliveredAt && !deliveredAt)
    errors.deliveredAt = createMessage("importDate", { value: texts.deliveredAt });
  return { record: { ...value, project: texts.project, deliveredAt }, errors };
};

/**
 * Converts a table's rows to `records`, and `problems` as `{row, field, message}`. With a
 * `question`, "columns" or "dateOrder", there are no records until the user answers it.
 */
export const parseRecords = (table, options) => {
  const { columns, unmatchedFields } = matchColumns(table.headings, options);
  if (unmatchedFields.length > 0) {
    const message = createMessage("importColumn");
    const problems = unmatchedFields.map((field) => ({ row: table.number, field, message }));
    return { columns, question: "columns", records: [], problems };
  }

  const rows = table.rows.map(({ number, cells }) => ({
    row: number,
    texts: Object.fromEntries(IMPORT_FIELDS.map((field) => [field, cells[columns[field]] ?? ""])),
  }));
  const { dateOrder, ambiguousIndex } = options.dateOrder
    ? options
    : inferDateOrder(rows.map(({ texts }) => texts.deliveredAt));
  if (!dateOrder) {
    const { row, texts } = rows[ambiguousIndex];
    const message = createMessage("importDateOrder", { value: texts.deliveredAt });
    return {
      columns,
      question: "dateOrder",
      records: [],
      problems: [{ row, field: "deliveredAt", message }],
    };
  }

  const records = [];
  const problems = [];
  for (const { row, texts } of rows) {
    const { record, errors } = parseRow(texts, dateOrder);
    const rowProblems = Object.entries(errors).map(([field, message]) => ({ row, field, message }));
    if (rowProblems.length === 0) records.push({ row, ...record });
    problems.push(...rowProblems);
  }
  return { columns, question: null, records, problems };
};
