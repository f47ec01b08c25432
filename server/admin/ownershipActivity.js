import { findUnit } from "../projects/unitStore.js";
import { logActivity } from "./activity.js";
import { findUser } from "./userStore.js";

export const logOwnershipChange = (context, actor, { unitId, addedIds, removedIds }) => {
  if (addedIds.length === 0 && removedIds.length === 0) return;
  const { db } = context;
  const { code, projectName } = findUnit(db, unitId);
  const listNames = (ids) => ids.map((id) => findUser(db, id).fullName);
  logActivity(context, actor, {
    action: "ownersChanged",
    subjectId: unitId,
    subjectName: `${code} (${projectName})`,
    details: {
      addedIds,
      removedIds,
      addedNames: listNames(addedIds),
      removedNames: listNames(removedIds),
    },
  });
};
