import { buildReachableSql } from "../access/reach.js";
import { CASE_REACH } from "../cases/store.js";

/** Lists the open cases of `assigneeId` that are in `actor`'s reach. */
export const listOpenCaseIds = (db, actor, assigneeId) => {
  const reachableSql = buildReachableSql(CASE_REACH, actor, {
    columns: ["c.id"],
    conditions: ["c.assigneeId = @assigneeId", "c.active = 1"],
  });
  return db.getValues(`SELECT id FROM (${reachableSql})`, { assigneeId, actorId: actor.id });
};
