import { MAX_OWNERS } from "../../rules/projects.js";
import { foldText } from "../../rules/text.js";
import { createMessage, REQUIRED } from "../../rules/validation.js";
import { createLookups } from "./lookups.js";

const isConflict = (currentValue, newValue) =>
  Boolean(currentValue && newValue) && currentValue !== newValue;

/** Returns `[field, message]` for a row that blocks the import, or null. */
const findProblem = ({ record, unit, person, repUserId }) => {
  if (record.repEmail && (!repUserId || repUserId === person?.id))
    return ["repEmail", createMessage("importRepresentative", { value: record.repEmail })];
  if (isConflict(unit.newDeliveredAt, record.deliveredAt))
    return ["deliveredAt", createMessage("importDateConflict")];
  if (isConflict(person?.newRepUserId, repUserId))
    return ["repEmail", createMessage("importRepresentativeConflict")];
  if (person && unit.newOwners?.size >= MAX_OWNERS && !unit.newOwners.has(person)) {
    return ["unit", createMessage("importTooManyOwners", { max: MAX_OWNERS })];
  }
  if (!person || person.id) return null;
  if (!person.fullName) return ["name", REQUIRED];
  if (isConflict(foldText(person.fullName), foldText(record.name ?? ""))) {
    return ["name", createMessage("importNameConflict", { value: person.fullName })];
  }
  return null;
};

/** Adds the row's changes to `plan`, and lists what it leaves as stored in `plan.skipped`. */
const planRow = (plan, { record, unit, person, repUserId }) => {
  const skipField = (field, messageName) =>
    plan.skipped.push({ row: record.row, field, message: createMessage(messageName) });

  const isNewOwner = person && !unit.ownerIds.includes(person.id);
  if (isNewOwner && unit.ownerIds.length > 0) {
    skipField("email", "importOtherOwners");
    return;
  }
  if (isNewOwner) unit.newOwners = new Set(unit.newOwners).add(person);
  if (!unit.deliveredAt) unit.newDeliveredAt ??= record.deliveredAt;
  if (person && !person.repUserId) person.newRepUserId ??= repUserId;

  if (!unit.id || unit.newOwners || unit.newDeliveredAt) plan.units.add(unit);
  if (person && (!person.id || person.newRepUserId)) plan.people.add(person);
  if (isConflict(unit.deliveredAt, record.deliveredAt)) skipField("deliveredAt", "importDateKept");
  if (isConflict(person?.repUserId, repUserId)) skipField("repEmail", "importRepresentativeKept");
};

/**
 * Compares `records` with the database. The plan's `units` and `people` are those to create (no
 * `id`) or to complete (`newOwners`, `newDeliveredAt`, `newRepUserId`). No stored value is replaced.
 */
export const planImport = (db, records) => {
  const lookups = createLookups(db);
  const plan = { units: new Set(), people: new Set(), problems: [], skipped: [] };

  for (const record of records) {
    const project = lookups.findProjectByName(record.project);
    const resolvedRow = project && {
      record,
      unit: lookups.getUnit(project.id, record.unit),
      person: record.email && lookups.getPerson(record.email, record.name),
      repUserId: record.repEmail && lookups.findRepresentativeId(record.repEmail),
    };
    const problem = project
      ? findProblem(resolvedRow)
      : ["project", createMessage("importProject", { value: record.project })];
    if (problem) plan.problems.push({ row: record.row, field: problem[0], message: problem[1] });
    else planRow(plan, resolvedRow);
  }
  return { ...plan, units: [...plan.units], people: [...plan.people] };
};

export const countChanges = ({ units, people }) => ({
  newUnits: units.filter((unit) => !unit.id).length,
  newClients: people.filter((person) => !person.id).length,
  newOwnerships: units.reduce((sum, unit) => sum + (unit.newOwners?.size ?? 0), 0),
  newDeliveries: units.filter((unit) => unit.newDeliveredAt).length,
  newAssignments: people.filter((person) => person.newRepUserId).length,
});
