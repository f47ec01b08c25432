import { findSystemRoleId } from "../admin/roleStore.js";
import { insertUsers, updateUserRepresentative } from "../admin/userStore.js";
import { splitIntoBatches } from "../batching.js";
import { setUnitDeliveryDate } from "../projects/delivery.js";
import { insertOwnership, insertUnit } from "../projects/unitStore.js";

const PROGRESS_INTERVAL = 500;
const USERS_PER_STATEMENT = 1000;

/** Inserts each person who has no `id` as a client, and sets that `id`. */
const insertNewClients = ({ db, clock }, people) => {
  const fields = { roleId: findSystemRoleId(db, "client"), createdAt: clock.now() };
  const newPeople = people.filter((person) => !person.id);
  for (const batch of splitIntoBatches(newPeople, USERS_PER_STATEMENT)) {
    const users = batch.map((person) => ({ ...person, ...fields }));
    for (const [index, id] of insertUsers(db, users).entries()) batch[index].id = id;
  }
};

/** Writes a plan from `planImport`. `onProgress` gets the completed fraction. */
export const applyPlan = ({ db, clock }, { people, units }, onProgress) => {
  let completedCount = 0;
  const advanceProgress = () => {
    completedCount += 1;
    if (completedCount % PROGRESS_INTERVAL === 0)
      onProgress(completedCount / (people.length + units.length));
  };

  insertNewClients({ db, clock }, people);
  for (const person of people) {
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
