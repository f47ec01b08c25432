import { assertManagesProject } from "../access/delegation.js";
import { assertInReach } from "../access/reach.js";
import { listRepresentativeIds } from "../access/store.js";
import { logOwnershipChange } from "../admin/ownershipActivity.js";
import { cancelFutureBookings } from "../appointments/status.js";
import { revokeNotifications } from "../notifications/revocation.js";
import { publishAccessChange } from "../realtime/publish.js";
import {
  deleteOwnership,
  findUnit,
  insertOwnership,
  listOwnedUnitIds,
  listOwnerIds,
  UNIT_REACH,
} from "./unitStore.js";

const subtractIds = (ids, excludedIds) => ids.filter((id) => !excludedIds.includes(id));

/** Every change of ownership goes through this function. */
export const setUnitOwners = (context, actor, unitId, ownerIds) => {
  const { db } = context;
  assertInReach(db, actor, UNIT_REACH, unitId);
  const previousOwnerIds = listOwnerIds(db, unitId);
  const addedIds = subtractIds(ownerIds, previousOwnerIds);
  const removedIds = subtractIds(previousOwnerIds, ownerIds);
  if (addedIds.length > 0) assertManagesProject(db, actor, findUnit(db, unitId).projectId);

  for (const userId of removedIds) deleteOwnership(db, { unitId, userId });
  for (const userId of addedIds) insertOwnership(db, { unitId, userId });
  for (const clientId of removedIds) cancelFutureBookings(context, actor, { unitId, clientId });
  logOwnershipChange(context, actor, { unitId, addedIds, removedIds });
  revokeNotifications(db, [...removedIds, ...listRepresentativeIds(db, removedIds)]);
  // The remaining co-owners lose the records of those who left.
  if (removedIds.length > 0) revokeNotifications(db, subtractIds(previousOwnerIds, removedIds));
  const clientIds = [...previousOwnerIds, ...addedIds];
  publishAccessChange(context, [...clientIds, ...listRepresentativeIds(db, clientIds)]);
};

export const setOwnedUnits = (context, actor, userId, unitIds) => {
  const { db } = context;
  const previousUnitIds = listOwnedUnitIds(db, userId);
  for (const unitId of subtractIds(unitIds, previousUnitIds)) {
    setUnitOwners(context, actor, unitId, [...listOwnerIds(db, unitId), userId]);
  }
  for (const unitId of subtractIds(previousUnitIds, unitIds)) {
    setUnitOwners(context, actor, unitId, subtractIds(listOwnerIds(db, unitId), [userId]));
  }
};
