import { hasPermission } from "../../rules/permissions.js";
import { listOwnerIds } from "../projects/unitStore.js";
import { CASE_REACH } from "./store.js";

/** The case's client and the unit's owners. On this case they are clients, whatever their role. */
const listCaseClientIds = (db, { clientId, unitId }) => [clientId, ...listOwnerIds(db, unitId)];

export const isOwnCase = (db, actor, caseRecord) =>
  listCaseClientIds(db, caseRecord).includes(actor.id);

/** Who may know of a case's internal notes: the readers of `reach`, less `excludedUserIds`. */
export const getInternalAudience = (db, caseRecord) => ({
  reach: { ...CASE_REACH, permission: "case.manage" },
  excludedUserIds: listCaseClientIds(db, caseRecord),
});

/** Whether `actor`, who reaches the case, may read and write its internal notes. */
export const canUseInternalNotes = (db, actor, caseRecord) => {
  const { reach, excludedUserIds } = getInternalAudience(db, caseRecord);
  return hasPermission(actor.permissions, reach.permission) && !excludedUserIds.includes(actor.id);
};
