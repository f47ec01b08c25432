import { CASE_CATEGORIES, CASE_LOCATIONS } from "../../rules/cases.js";
import {
  checklistItemSchema,
  checklistNameSchema,
  checklistRoomSchema,
  MAX_CHECKLIST_ITEMS,
  MAX_NAMES,
  MAX_ROOMS,
} from "../../rules/handoverSchemas.js";

const NAME_KIND = { schema: checklistNameSchema, maxCount: MAX_NAMES, blankEntry: { name: "" } };

/** `enumField` is an entry's field besides its name; its labels are under `section` in locales/. */
export const ENTRY_KINDS = {
  room: {
    schema: checklistRoomSchema,
    maxCount: MAX_ROOMS,
    blankEntry: { name: "", location: null, items: [] },
    enumField: { name: "location", section: "caseLocations", values: CASE_LOCATIONS },
  },
  item: {
    schema: checklistItemSchema,
    maxCount: MAX_CHECKLIST_ITEMS,
    blankEntry: { name: "", category: null },
    enumField: { name: "category", section: "caseCategories", values: CASE_CATEGORIES },
  },
  meter: NAME_KIND,
  key: NAME_KIND,
};
