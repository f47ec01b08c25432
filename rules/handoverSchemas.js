import { CASE_CATEGORIES, CASE_LOCATIONS } from "./cases.js";
import { createFileKeysField } from "./files.js";
import { HANDOVER_OUTCOMES } from "./handover.js";
import {
  createBooleanField,
  createEnumField,
  createIdField,
  createIntegerField,
  createListField,
  createMessage,
  createPageSchema,
  createSchema,
  createTextField,
  INVALID,
  isCalendarDate,
  REQUIRED,
} from "./validation.js";

export const MAX_ROOMS = 20;
export const MAX_CHECKLIST_ITEMS = 20;
/** A room of a walk also holds the defects that are not on the checklist. */
export const MAX_WALK_ITEMS = 60;
export const MAX_NAMES = 10;
export const MAX_NAME_LENGTH = 70;
export const MAX_NOTE_LENGTH = 1000;
export const MAX_READING_LENGTH = 13;
export const MAX_KEY_COUNT = 99;
export const MAX_SIGNATURE_LENGTH = 30_000;

const SIGNATURE_PATTERN = /^M\d{1,3} \d{1,3}([ML]\d{1,3} \d{1,3})*$/;
const INSTANT_PATTERN = /^.{10}T([01]\d|2[0-3])(:[0-5]\d){2}(\.\d{1,3})?Z$/;

const isInstant = (text) => INSTANT_PATTERN.test(text) && isCalendarDate(text.slice(0, 10));

const nameField = createTextField(MAX_NAME_LENGTH).required(REQUIRED);
const noteField = createTextField(MAX_NOTE_LENGTH).nullable();
const signatureField = createTextField(MAX_SIGNATURE_LENGTH)
  .matches(SIGNATURE_PATTERN, { message: INVALID })
  .nullable();

export const checklistNameSchema = createSchema({ name: nameField });

export const checklistItemSchema = checklistNameSchema.shape({
  category: createEnumField(CASE_CATEGORIES).required(REQUIRED),
});

export const checklistRoomSchema = checklistNameSchema.shape({
  location: createEnumField(CASE_LOCATIONS).required(REQUIRED),
});

const createItemsField = (itemSchema, maxLength) =>
  createListField(itemSchema, maxLength).min(1, createMessage("checklistItems")).required(REQUIRED);

const createRoomsField = (roomShape) =>
  createListField(checklistRoomSchema.shape(roomShape), MAX_ROOMS)
    .min(1, createMessage("checklistRooms"))
    .required(REQUIRED);

export const checklistSchema = createSchema({
  rooms: createRoomsField({ items: createItemsField(checklistItemSchema, MAX_CHECKLIST_ITEMS) }),
  meters: createListField(nameField, MAX_NAMES).required(REQUIRED),
  keys: createListField(nameField, MAX_NAMES).required(REQUIRED),
});

const walkItemSchema = checklistItemSchema.shape({
  result: createEnumField(["ok", "defect"]).nullable(),
  note: noteField,
  fileKeys: createFileKeysField(),
});
const meterSchema = checklistNameSchema.shape({
  reading: createTextField(MAX_READING_LENGTH).nullable(),
});
const keySchema = checklistNameSchema.shape({
  count: createIntegerField(0, MAX_KEY_COUNT).required(REQUIRED),
});

/** Checks types and sizes only. `findIncompleteStep` checks completeness, and names the step. */
export const handoverSchema = createSchema({
  id: createIdField(),
  unitId: createIdField().required(REQUIRED),
  clientId: createIdField().required(REQUIRED),
  appointmentId: createIdField().nullable(),
  signedAt: createTextField(24)
    .required(REQUIRED)
    .test("instant", INVALID, (value) => !value || isInstant(value)),
  rooms: createRoomsField({
    isSkipped: createBooleanField().default(false),
    items: createItemsField(walkItemSchema, MAX_WALK_ITEMS),
  }),
  meters: createListField(meterSchema, MAX_NAMES).required(REQUIRED),
  keys: createListField(keySchema, MAX_NAMES).required(REQUIRED),
  outcome: createEnumField(HANDOVER_OUTCOMES).nullable(),
  refusalReason: noteField,
  clientSignature: signatureField,
  staffSignature: signatureField,
});

export const handoverQuerySchema = createPageSchema({
  unitId: createIdField(),
  projectId: createIdField(),
});
