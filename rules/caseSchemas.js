import {
  CASE_CATEGORIES,
  CASE_LOCATIONS,
  CASE_STATUSES,
  CASE_TYPES,
  QUEUE_VIEWS,
} from "./cases.js";
import { createFileKeysField } from "./files.js";
import {
  createBooleanField,
  createEnumField,
  createIdField,
  createMessage,
  createPageSchema,
  createSchema,
  createTextField,
  REQUIRED,
} from "./validation.js";

export const MAX_CASE_TEXT_LENGTH = 5000;

const createTechnicalField = (values) =>
  createEnumField(values)
    .nullable()
    .when("type", { is: "technical", then: (field) => field.required(REQUIRED) });

export const caseSchema = createSchema({
  id: createIdField(),
  type: createEnumField(CASE_TYPES).required(REQUIRED),
  unitId: createIdField().required(REQUIRED),
  clientId: createIdField().nullable(),
  title: createTextField(160).required(REQUIRED),
  description: createTextField(MAX_CASE_TEXT_LENGTH).required(REQUIRED),
  location: createTechnicalField(CASE_LOCATIONS),
  category: createTechnicalField(CASE_CATEGORIES),
  fileKeys: createFileKeysField(),
});

export const statusChangeSchema = createSchema({
  status: createEnumField(CASE_STATUSES).required(REQUIRED),
  text: createTextField(MAX_CASE_TEXT_LENGTH)
    .nullable()
    .when("status", {
      is: "rejected",
      then: (field) => field.required(createMessage("rejectionReason")),
    }),
  fileKeys: createFileKeysField(),
});

export const assignmentSchema = createSchema({
  assigneeId: createIdField().nullable().defined(REQUIRED),
});

export const commentSchema = createSchema({
  id: createIdField(),
  text: createTextField(MAX_CASE_TEXT_LENGTH)
    .nullable()
    .when("fileKeys", {
      is: (fileKeys) => !fileKeys?.length,
      then: (field) => field.required(REQUIRED),
    }),
  fileKeys: createFileKeysField(),
  internal: createBooleanField().default(false),
});

export const caseQuerySchema = createPageSchema({
  status: createEnumField(CASE_STATUSES),
  type: createEnumField(CASE_TYPES),
  projectId: createIdField(),
  unitId: createIdField(),
  assigneeId: createIdField(),
  active: createBooleanField(),
  view: createEnumField(QUEUE_VIEWS),
  q: createTextField(160).nullable(),
  sort: createEnumField(["newest", "due"]),
});
