import { LANGUAGES } from "./languages.js";
import {
  createBooleanField,
  createEmailField,
  createEnumField,
  createIdField,
  createListField,
  createPageSchema,
  createSchema,
  createTextField,
  REQUIRED,
} from "./validation.js";

const MAX_UNITS_PER_USER = 500;

export const userSchema = createSchema({
  fullName: createTextField(120).required(REQUIRED),
  email: createEmailField().required(REQUIRED),
  roleId: createIdField().required(REQUIRED),
  departmentId: createIdField().nullable(),
  positionId: createIdField().nullable(),
  language: createEnumField(LANGUAGES).nullable(),
  unitIds: createListField(createIdField(), MAX_UNITS_PER_USER),
});

export const userChangesSchema = userSchema.partial().shape({ active: createBooleanField() });

export const profileSchema = createSchema({
  language: createEnumField(LANGUAGES).required(REQUIRED),
});

export const userQuerySchema = createPageSchema({
  q: createTextField(120).nullable(),
  roleId: createIdField(),
  active: createBooleanField(),
  isStaff: createBooleanField(),
  projectId: createIdField(),
  unitId: createIdField(),
  repUserId: createIdField(),
  hasRepresentative: createBooleanField(),
});
