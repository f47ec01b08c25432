import { createMessage, INVALID } from "../../rules/validation.js";
import { createId } from "../db/ids.js";
import { ApiError, createFieldError } from "../http/errors.js";
import {
  deleteDepartment,
  deletePosition,
  findDepartment,
  findPosition,
  isDepartmentInUse,
  isPositionInUse,
  listDepartments,
  listPositions,
  upsertDepartment,
  upsertPosition,
} from "./organizationStore.js";
import { assertNameAvailable } from "./uniqueNames.js";

const requireRecord = (record) => {
  if (!record) throw new ApiError(404, "not_found");
  return record;
};

const assertDepartmentExists = (db, departmentId) => {
  if (!findDepartment(db, departmentId)) throw createFieldError("departmentId", INVALID);
};

const saveDepartment = (db, department) => {
  assertNameAvailable(listDepartments(db), department);
  upsertDepartment(db, department);
  return department;
};

export const createDepartment = (db, input) => saveDepartment(db, { id: createId(), ...input });

export const editDepartment = (db, id, changes) =>
  saveDepartment(db, { ...requireRecord(findDepartment(db, id)), ...changes });

export const removeDepartment = (db, id) => {
  requireRecord(findDepartment(db, id));
  if (isDepartmentInUse(db, id)) throw new ApiError(409, "department_in_use");
  deleteDepartment(db, id);
};

const savePosition = (db, position) => {
  assertDepartmentExists(db, position.departmentId);
  assertNameAvailable(listPositions(db, position.departmentId), position);
  upsertPosition(db, position);
  return position;
};

export const createPosition = (db, input) => savePosition(db, { id: createId(), ...input });

export const editPosition = (db, id, changes) =>
  savePosition(db, { ...requireRecord(findPosition(db, id)), ...changes });

export const removePosition = (db, id) => {
  requireRecord(findPosition(db, id));
  if (isPositionInUse(db, id)) throw new ApiError(409, "position_in_use");
  deletePosition(db, id);
};

/** Validates a user's department and position. Without `departmentId`, returns the position's. */
export const resolveDepartmentId = (db, { departmentId = null, positionId }) => {
  if (departmentId) assertDepartmentExists(db, departmentId);
  if (!positionId) return departmentId;
  const position = findPosition(db, positionId);
  if (!position || (departmentId && position.departmentId !== departmentId)) {
    throw createFieldError("positionId", createMessage("departmentPosition"));
  }
  return position.departmentId;
};
