import { assertInReach } from "../access/reach.js";
import { USER_REACH } from "../admin/userStore.js";
import { createFieldConflict } from "../http/errors.js";
import { publishRecord } from "../realtime/publish.js";
import { setUnitDeliveryDate } from "./delivery.js";
import { setUnitOwners } from "./ownership.js";
import { PROJECT_REACH } from "./projectStore.js";
import { findUnit, findUnitIdByCode, insertUnit, UNIT_REACH, updateUnitCode } from "./unitStore.js";

const assertCodeAvailable = (db, { id, projectId, code }) => {
  const duplicateId = findUnitIdByCode(db, projectId, code);
  if (duplicateId && duplicateId !== id) throw createFieldConflict("code", "unit_code_taken");
};

export const getUnit = (db, actor, id) => {
  assertInReach(db, actor, UNIT_REACH, id);
  return findUnit(db, id);
};

export const editUnit = (context, actor, id, { code, ownerIds, deliveredAt }) => {
  const { db } = context;
  const { projectId } = getUnit(db, actor, id);
  if (code) {
    assertCodeAvailable(db, { id, projectId, code });
    updateUnitCode(db, id, code);
  }
  if (ownerIds) {
    for (const ownerId of ownerIds) assertInReach(db, actor, USER_REACH, ownerId);
    setUnitOwners(context, actor, id, ownerIds);
  }
  if (deliveredAt !== undefined) setUnitDeliveryDate(db, id, deliveredAt);

  const unit = findUnit(db, id);
  publishRecord(context, UNIT_REACH, "unit.updated", unit);
  return unit;
};

export const createUnit = (context, actor, { projectId, code, ...details }) => {
  const { db } = context;
  assertInReach(db, actor, PROJECT_REACH, projectId);
  assertCodeAvailable(db, { projectId, code });
  return editUnit(context, actor, insertUnit(db, { projectId, code }), details);
};
