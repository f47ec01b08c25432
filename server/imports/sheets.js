import { read as readWorkbook } from "@e965/xlsx";
import chardet from "chardet";
import { unzipSync, zipSync } from "fflate";
import { fileTypeFromBuffer } from "file-type";
import iconv from "iconv-lite";
import Papa from "papaparse";
import { BYTES_PER_MEGABYTE } from "../../rules/files.js";
import { MAX_IMPORT_COLUMNS, MAX_UNPACKED_BYTES } from "../../rules/imports.js";
import { ApiError } from "../http/errors.js";

const INVISIBLE_CHARACTERS = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g;
// "General", a fixed number of decimals, or digit grouping.
const QUANTITY_FORMAT_PATTERN = /^General$|^0\.0+$|#,##/;

const readCsv = (bytes) => {
  // Papa Parse assumes one kind of line ending, and would merge the rows that use another.
  const text = iconv.decode(bytes, chardet.detect(bytes)).replace(/\r\n?/g, "\n");
  // Empty lines mislead the choice of delimiter, but must be kept for the row numbers.
  const { delimiter } = Papa.parse(text, { preview: 1, skipEmptyLines: "greedy" }).meta;
  const { data, errors } = Papa.parse(text, { delimiter });
  if (errors.length > 0)
    throw new ApiError(422, "import_unclosed_quote", { values: { row: errors[0].row + 1 } });
  return [{ data }];
};

/** fflate inflates each entry into a buffer of its declared size, so those sizes bound memory. */
const decompressArchive = (bytes) => {
  let unpackedBytes = 0;
  const measureEntry = ({ originalSize }) => {
    unpackedBytes += originalSize;
    return false;
  };
  unzipSync(bytes, { filter: measureEntry });
  if (unpackedBytes > MAX_UNPACKED_BYTES) {
    throw new ApiError(413, "import_unpacked_too_large", {
      values: { max: MAX_UNPACKED_BYTES / BYTES_PER_MEGABYTE },
    });
  }
  return zipSync(unzipSync(bytes), { level: 0 });
};

/** A number is read as displayed, such as 0101 or T2-101, unless it is formatted as a quantity. */
const readCell = ({ t: type, v: value, w: displayedText, z: format }) => {
  if (type === "e") return displayedText;
  if (type !== "n") return value;
  const isQuantity = Number.isInteger(value) && QUANTITY_FORMAT_PATTERN.test(format);
  return isQuantity ? value : (displayedText ?? value);
};

const readXlsx = (bytes) => {
  const options = {
    dense: true,
    cellDates: true,
    cellNF: true,
    cellHTML: false,
    cellFormula: false,
  };
  const { SheetNames, Sheets } = readWorkbook(decompressArchive(bytes), options);
  return SheetNames.map((sheet) => ({
    sheet,
    // A chart sheet has no cells.
    data: (Sheets[sheet]["!data"] ?? []).map((cells) =>
      cells.slice(0, MAX_IMPORT_COLUMNS).map(readCell),
    ),
  }));
};

const convertCellToText = (cell) =>
  cell instanceof Date
    ? cell.toISOString().slice(0, 10)
    : String(cell ?? "")
        .normalize()
        .replace(INVISIBLE_CHARACTERS, "")
        .replace(/[\s\p{Control}]+/gu, " ")
        .trim();

/** Drops empty rows. Each remaining row keeps the `number` that a spreadsheet shows for it. */
const convertRows = (data) =>
  data.flatMap((row, index) => {
    const cells = Array.from(row, convertCellToText);
    return cells.some(Boolean) ? [{ number: index + 1, cells }] : [];
  });

/** Reads a CSV or XLSX file into its non-empty sheets, `{name, rows}`. */
export const readSheets = async (bytes) => {
  try {
    // file-type mistakes the byte order mark of UTF-16 text for MPEG audio.
    const isBinary = /^(application|image|video)\//.test((await fileTypeFromBuffer(bytes))?.mime);
    const sheets = isBinary ? readXlsx(bytes) : readCsv(bytes);
    return sheets
      .map(({ sheet, data }) => ({ name: sheet, rows: convertRows(data) }))
      .filter(({ rows }) => rows.length > 0);
  } catch (error) {
    throw error instanceof ApiError ? error : new ApiError(415, "import_unreadable");
  }
};
