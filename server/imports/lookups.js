import { buildSortKey } from "../../rules/text.js";
import { findUserIdByEmail, isActiveStaff } from "../admin/userStore.js";
import { findProject, findProjectIdByName } from "../projects/projectStore.js";
import { listOwnerIds } from "../projects/unitStore.js";
import { findPersonByEmail, findSimilarUnit } from "./store.js";

/** Memoizes `createValue` by its first argument. */
const createMemoizedLookup = (createValue) => {
  const values = new Map();
  return (key, ...args) => {
    if (!values.has(key)) values.set(key, createValue(key, ...args));
    return values.get(key);
  };
};

/**
 * Resolves a file's values to one shared object per project, unit and person. A unit or person
 * that is not stored yet has no `id`.
 */
export const createLookups = (db) => {
  const getUnitByKey = createMemoizedLookup((_key, projectId, code) => {
    const unit = findSimilarUnit(db, projectId, code);
    return unit
      ? { ...unit, ownerIds: listOwnerIds(db, unit.id) }
      : { projectId, code, ownerIds: [] };
  });
  return {
    findProjectByName: createMemoizedLookup((name) =>
      findProject(db, findProjectIdByName(db, name)),
    ),
    getUnit: (projectId, code) => getUnitByKey(projectId + buildSortKey(code), projectId, code),
    getPerson: createMemoizedLookup(
      (email, fullName) => findPersonByEmail(db, email) ?? { email, fullName },
    ),
    findRepresentativeId: createMemoizedLookup((email) => {
      const id = findUserIdByEmail(db, email);
      return isActiveStaff(db, id) ? id : null;
    }),
  };
};
