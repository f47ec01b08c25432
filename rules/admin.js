import { LANGUAGES } from "./languages.js";
import { ALL_PERMISSIONS } from "./permissions.js";
import {
  createBooleanField,
  createEnumField,
  createIdField,
  createListField,
  createSchema,
  createTextField,
  INVALID,
  REQUIRED,
} from "./validation.js";

const MAX_NAME_LENGTH = 80;
const MAX_CLIENTS_PER_ASSIGNMENT = 5000;

const createNameField = () => createTextField(MAX_NAME_LENGTH).required(REQUIRED);

export const roleSchema = createSchema({
  name: createNameField(),
  permissions: createListField(createEnumField(ALL_PERMISSIONS), ALL_PERMISSIONS.length).required(
    REQUIRED,
  ),
});

export const departmentSchema = createSchema({ name: createNameField() });

export const positionSchema = createSchema({
  name: createNameField(),
  departmentId: createIdField().required(REQUIRED),
});

/** A null `repUserId` leaves the clients without a representative. */
export const representativeAssignmentSchema = createSchema({
  clientIds: createListField(createIdField(), MAX_CLIENTS_PER_ASSIGNMENT)
    .required(REQUIRED)
    .min(1, REQUIRED),
  repUserId: createIdField().nullable().defined(REQUIRED),
});

export const workloadTransferSchema = createSchema({
  toUserId: createIdField().required(REQUIRED),
});

/** Takes either `userId` or `projectId`. `language` applies to recipients who have none. */
export const invitationSchema = createSchema({
  projectId: createIdField(),
  userId: createIdField().when("projectId", ([projectId], field) =>
    projectId ? field.test("absent", INVALID, (userId) => !userId) : field.required(REQUIRED),
  ),
  includeInvited: createBooleanField(),
  language: createEnumField(LANGUAGES),
});

/** Returns "deactivated", "signedIn", "invited" or "notInvited". */
export const getAccountStatus = ({ active, authSubject, invitedAt }) => {
  if (!active) return "deactivated";
  if (authSubject) return "signedIn";
  return invitedAt ? "invited" : "notInvited";
};
