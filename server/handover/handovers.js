import { assertInReach, canReadRecord } from "../access/reach.js";
import { findCase } from "../cases/store.js";
import { canReadCase } from "../cases/timeline.js";
import { getUnit } from "../projects/units.js";
import { loadChecklist } from "./checklists.js";
import { addPendingDefects } from "./defects.js";
import {
  findAcceptedHandoverId,
  findHandover,
  findHandoverContent,
  HANDOVER_REACH,
  listStoredDefects,
} from "./store.js";

export const getHandover = (db, actor, id) => {
  assertInReach(db, actor, HANDOVER_REACH, id);
  return findHandover(db, id);
};

/** Adds the signed content, and those of the defects' cases that `actor` may read. */
export const getHandoverDetail = (db, actor, id) => ({
  ...getHandover(db, actor, id),
  ...findHandoverContent(db, id),
  cases: listStoredDefects(db, id)
    .filter(({ caseId }) => canReadCase(db, actor, caseId))
    .map(({ caseId }) => findCase(db, caseId)),
});

export const canReadHandover = (db, actor, id) => canReadRecord(db, actor, HANDOVER_REACH, id);

/** Everything that the app needs to start a walk, in one response that it caches for offline use. */
export const getWalkSetup = (context, actor, unitId) => {
  const { db } = context;
  const unit = getUnit(db, actor, unitId);
  return {
    unit,
    checklist: addPendingDefects(context, unit, loadChecklist(db, actor, unit.projectId)),
    acceptedHandoverId: findAcceptedHandoverId(db, unitId) ?? null,
  };
};
