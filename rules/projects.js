import {
  createBooleanField,
  createDateField,
  createIdField,
  createListField,
  createMessage,
  createPageSchema,
  createSchema,
  createTextField,
  REQUIRED,
} from "./validation.js";

const MAX_MANAGERS = 50;
export const MAX_OWNERS = 20;
const PHONE_PATTERN = /^\+?([ ().-]*\d){3,15}$/;

export const projectSchema = createSchema({
  name: createTextField(120).required(REQUIRED),
  city: createTextField(120).required(REQUIRED),
  timeZone: createTextField(64).required(REQUIRED),
  emergencyPhone: createTextField(30)
    .matches(PHONE_PATTERN, { message: createMessage("phone") })
    .nullable(),
  managerIds: createListField(createIdField(), MAX_MANAGERS),
});

export const projectChangesSchema = projectSchema.partial();

export const unitSchema = createSchema({
  projectId: createIdField().required(REQUIRED),
  code: createTextField(40).required(REQUIRED),
  ownerIds: createListField(createIdField(), MAX_OWNERS),
  deliveredAt: createDateField().nullable(),
});

export const unitChangesSchema = unitSchema.omit(["projectId"]).partial();

export const unitQuerySchema = createPageSchema({
  projectId: createIdField(),
  ownerId: createIdField(),
  sold: createBooleanField(),
  delivered: createBooleanField(),
  q: createTextField(40).nullable(),
});
