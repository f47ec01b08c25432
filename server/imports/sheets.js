import chardet from "chardet";
import { unzipSync } from "fflate";
import { fileTypeFromBuffer } from "file-type";
import iconv from "iconv-lite";
import Papa from "papaparse";
// This build inflates each entry into a buffer of its declared size, so that size bounds memory.
import readWorkbook from "read-excel-file/universal";
import { BYTES_PER_MEGABYTE } from "../../rules/files.js";
import { MAX_UNPACKED_BYTES } from "../../rules/imports.js";
import { ApiError } from "../http/errors.js";

const INVISIBLE_CHARACTERS = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g;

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

const readXlsx = (bytes) => {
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
  return readWorkbook(new Blob([bytes]));
};

const convertCellToText = (cell) =>
  cell instanceof Date
    ? cell.toISOString().slice(0, 10)
    : String(cell ?? "")
        .normalize()
        .replace(INVISIBLE_CHARACTERS, "")
        .replace(/\s+/g, " ")
        .trim();

/** Drops empty rows. Each remaining row keeps the `number` that a spreadsheet shows for it. */
const convertRows = (data) =>
  data.flatMap((row, index) => {
    const cells = row.map(convertCellToText);
    return cells.some(Boolean) ? [{ number: index + 1, cells }] : [];
  });

/** Reads a CSV or XLSX file into its non-empty sheets, `{name, rows}`. */
export const readSheets = async (bytes) => {
  try {
    // file-type mistakes the byte order mark of UTF-16 text for MPEG audio.
    const isBinary = /^(application|image|video)\//.test((await fileTypeFromBuffer(bytes))?.mime);
    const sheets = isBinary ? await readXlsx(bytes) : readCsv(bytes);
    return sheets
      .map(({ sheet, data }) => ({ name: sheet, rows: convertRows(data) }))
      .filter(({ rows }) => rows.length > 0);
  } catch (error) {
    throw error instanceof ApiError ? error : new ApiError(415, "import_unreadable");
  }
};
