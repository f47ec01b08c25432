import { ApiError } from "../http/errors.js";
import { listOwnerIds } from "../projects/unitStore.js";
import { publishCase } from "./notifications.js";
import { updateCaseRating } from "./store.js";
import { getCase } from "./timeline.js";

/** An owner of the unit rates a closed case once. Repeating the same `rating` has no effect. */
export const rateCase = (context, actor, id, rating) => {
  const { db } = context;
  const caseRecord = getCase(db, actor, id);
  if (!listOwnerIds(db, caseRecord.unitId).includes(actor.id)) {
    throw new ApiError(403, "not_permitted");
  }
  if (caseRecord.status !== "closed") throw new ApiError(422, "case_not_closed");
  if (caseRecord.rating === rating) return caseRecord;
  if (caseRecord.rating !== null) throw new ApiError(409, "already_rated");

  updateCaseRating(db, id, rating);
  return publishCase(context, id);
};
