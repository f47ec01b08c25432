import { BYTES_PER_MEGABYTE } from "./files.js";
import {
  createBooleanField,
  createEnumField,
  createIntegerField,
  createSchema,
  createTextField,
} from "./validation.js";

export const REQUIRED_IMPORT_FIELDS = ["project", "unit", "name", "email"];
export const IMPORT_FIELDS = [...REQUIRED_IMPORT_FIELDS, "deliveredAt", "repEmail"];
export const DATE_ORDERS = ["dmy", "mdy"];

export const MAX_IMPORT_ROWS = 25_000;
export const MAX_IMPORT_COLUMNS = 200;
export const MAX_IMPORT_BYTES = 10 * BYTES_PER_MEGABYTE;
export const MAX_UNPACKED_BYTES = 40 * BYTES_PER_MEGABYTE;

/** The form field that holds the zero-based column index of `field`. Blank means no column. */
export const getColumnParam = (field) => `${field}Column`;

export const importOptionsSchema = createSchema({
  commit: createBooleanField().default(false),
  name: createTextField(255),
  dateOrder: createEnumField(DATE_ORDERS),
  ...Object.fromEntries(
    IMPORT_FIELDS.map((field) => [
      getColumnParam(field),
      createIntegerField(0, MAX_IMPORT_COLUMNS - 1).nullable(),
    ]),
  ),
});
