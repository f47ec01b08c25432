import {
  getColumnParam,
  IMPORT_FIELDS,
  MAX_IMPORT_COLUMNS,
  MAX_IMPORT_ROWS,
  REQUIRED_IMPORT_FIELDS,
} from "../../rules/imports.js";
import { foldText } from "../../rules/text.js";
import { ApiError } from "../http/errors.js";

const HEADER_SEARCH_ROWS = 20;
const STOP_WORDS = /\b(de|del|la|el|of|the|s|optional|opcional)\b/g;

const PERSON = "(owner|buyer|client|customer|purchaser|propietario|comprador|cliente|titular)s?";
const REPRESENTATIVE = "(representative|rep|agent|representante|asesor|agente)";
const NAME = "(fullname|name|nombres?(completo|yapellidos?)?)";
const EMAIL = "(e?mail(address)?|correo(electronico)?)";
const UNIT = "(unit|apartment|apt|flat|house|plot|unidad|apartamento|apto|vivienda|inmueble|casa)";
const NUMBER = "(number|no|code|numero|nro|n|codigo)";

/** Patterns over a heading without case, diacritics, stop words, spaces or punctuation. */
const HEADING_PATTERNS = {
  project: `${NAME}?(project|development|proyecto|promocion|obra)${NAME}?`,
  unit: `${NUMBER}?${UNIT}${NUMBER}?`,
  name: `${NAME}|${NAME}?${PERSON}${NAME}?`,
  email: `(${PERSON})?${EMAIL}(${PERSON})?`,
  deliveredAt: "(date|fecha)?(delivered|delivery|handover|entrega|entregad[oa])(on|at|date)?",
  repEmail: `${EMAIL}?${REPRESENTATIVE}${EMAIL}?`,
};

const recognizeHeading = (heading) => {
  const key = foldText(heading)
    .replace(/[^a-z0-9]/g, " ")
    .replace(STOP_WORDS, "")
    .replaceAll(" ", "");
  return IMPORT_FIELDS.find((field) => new RegExp(`^(${HEADING_PATTERNS[field]})$`).test(key));
};

const compareHeaderCandidates = (first, second) =>
  second.recognizedCount - first.recognizedCount || second.filledCount - first.filledCount;

/** The header is the first of the rows with the most recognized headings, or else filled cells. */
const splitAtHeader = ({ name, rows }) => {
  const candidates = rows.slice(0, HEADER_SEARCH_ROWS).map(({ number, cells }) => {
    const headings = cells.slice(0, MAX_IMPORT_COLUMNS);
    const filledCount = Math.min(headings.filter(Boolean).length, REQUIRED_IMPORT_FIELDS.length);
    return {
      number,
      headings,
      filledCount,
      recognizedCount: new Set(headings.map(recognizeHeading).filter(Boolean)).size,
    };
  });
  const [header] = candidates.sort(compareHeaderCandidates);
  return { ...header, sheetName: name, rows: rows.filter((row) => row.number > header.number) };
};

/** Returns the owner list among `sheets`: its header's row `number`, `headings` and data `rows`. */
export const findOwnerTable = (sheets) => {
  const tables = sheets
    .map(splitAtHeader)
    .filter(({ rows }) => rows.length > 0)
    .sort(compareHeaderCandidates);
  if (tables.length === 0) throw new ApiError(422, "import_empty");

  const completeTables = tables.filter(
    (table) => table.recognizedCount >= REQUIRED_IMPORT_FIELDS.length,
  );
  if (completeTables.length > 1) {
    const names = completeTables.map((table) => table.sheetName).join(", ");
    throw new ApiError(422, "import_multiple_sheets", { values: { names } });
  }
  if (tables[0].rows.length > MAX_IMPORT_ROWS) {
    throw new ApiError(413, "import_too_many_rows", { values: { max: MAX_IMPORT_ROWS } });
  }
  return tables[0];
};

/**
 * Returns `columns`, each field's column index or null, and `unmatchedFields`, which the user must
 * decide: required fields without a column, and fields that several headings could mean.
 */
export const matchColumns = (headings, options) => {
  const recognizedFields = headings.map(recognizeHeading);
  const columns = {};
  const unmatchedFields = [];
  for (const field of IMPORT_FIELDS) {
    const chosenIndex = options[getColumnParam(field)];
    const indexes =
      chosenIndex === undefined
        ? [...recognizedFields.keys()].filter((index) => recognizedFields[index] === field)
        : [chosenIndex];
    columns[field] = indexes.length === 1 ? indexes[0] : null;
    const isMissing = columns[field] === null && REQUIRED_IMPORT_FIELDS.includes(field);
    if (isMissing || indexes.length > 1) unmatchedFields.push(field);
  }
  return { columns, unmatchedFields };
};
