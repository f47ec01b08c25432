import { foldText } from "../../rules/text.js";
import { createFieldConflict } from "../http/errors.js";

/** Throws 409 if another of `records` has this name, ignoring letter case and diacritics. */
export const assertNameAvailable = (records, { id, name }) => {
  if (records.some((record) => record.id !== id && foldText(record.name) === foldText(name))) {
    throw createFieldConflict("name", "name_taken");
  }
};
