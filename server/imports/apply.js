import { findSystemRoleId } from "../admin/roleStore.js";
import { insertUser, updateUserRepresentative } from "../admin/userStore.js";
import { setUnitDeliveryDate } from "../projects/delivery.js";
import { insertOwnership, insertUnit } from "../projects/unitStore.js";

const PROGRESS_INTERVAL = 500;

/** Writes a plan from `planImport`. `onProgress` gets the completed fraction. */
export const applyPlan = ({ db, clock }, { people, units }, onProgress) => {
  const newClientFields = { roleId: findSystemRoleId(db, "client"), createdAt: clock.now() };
  let completedCount = 0;
  const advanceProgress = () => {
    completedCount += 1;
    if (completedCount % PROGRESS_INTERVAL === 0)
      onProgress(completedCount / (people.length + units.length));
  };

  for (const person of people) {
    person.id ??= insertUser(db, { ...person, ...newClientFields });
    if (person.newRepUserId) updateUserRepresentative(db, person.id, person.newRepUserId);
    advanceProgress();
  }
  for (const unit of units) {
    const unitId = unit.id ?? insertUnit(db, unit);
    for (const owner of unit.newOwners ?? []) insertOwnership(db, { unitId, userId: owner.id });
    if (unit.newDeliveredAt) setUnitDeliveryDate(db, unitId, unit.newDeliveredAt);
    advanceProgress();
  }
};
