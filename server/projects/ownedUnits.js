import { hasFullReach, selectReachedIds } from "../access/reach.js";
import { UNIT_REACH } from "./unitStore.js";

/** A client in `actor`'s reach can also own `units` outside it. */
export const omitUnreachableUnits = (db, actor, clients) => {
  if (hasFullReach(UNIT_REACH, actor)) return clients;
  const unitIds = clients.flatMap(({ units }) => units.map((unit) => unit.id));
  const reachedIds = selectReachedIds(db, actor, UNIT_REACH, unitIds);
  return clients.map((client) => ({
    ...client,
    units: client.units.filter((unit) => reachedIds.has(unit.id)),
  }));
};
