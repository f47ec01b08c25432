import {
  CASE_CATEGORIES,
  CASE_LOCATIONS,
  CASE_STATUSES,
  CASE_TYPES,
  MAX_BULK_CASES,
  MAX_RATING,
  QUEUE_VIEWS,
} from "./cases.js";
import { createFileKeysField } from "./files.js";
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
  warrantyItemId: createIdField().nullable(),
  // A technical issue outside warranty is sent as a request, and can still be urgent.
  urgent: createBooleanField().when(["type", "warrantyItemId"], {
    is: (type, warrantyItemId) => type === "technical" || Boolean(warrantyItemId),
    otherwise: (field) => field.strip(),
  }),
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

const CASE_IDS_SHAPE = {
  caseIds: createListField(createIdField(), MAX_BULK_CASES).min(1, REQUIRED).required(REQUIRED),
};

export const bulkAssignmentSchema = assignmentSchema.shape(CASE_IDS_SHAPE);

export const bulkStatusChangeSchema = statusChangeSchema.omit(["fileKeys"]).shape(CASE_IDS_SHAPE);

export const ratingSchema = createSchema({
  rating: createIntegerField(1, MAX_RATING).required(REQUIRED),
});

export const urgencySchema = createSchema({ urgent: createBooleanField().required(REQUIRED) });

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
  awaitsOwner: createBooleanField(),
  view: createEnumField(QUEUE_VIEWS),
  q: createTextField(160).nullable(),
  sort: createEnumField(["newest", "due"]),
});
