/** Ties the current owners of the unit in `unitColumn`. */
const createOwnerTie = (unitColumn) => ({
  userColumn: "ownership.userId",
  through: ["unitOwners ownership"],
  condition: `${unitColumn} = ownership.unitId`,
});

/**
 * Ties a unit's owners to a row only while the row's client still owns the unit, which hides a
 * seller's records from the buyer.
 */
export const createHouseholdTie = (unitColumn, clientColumn) => {
  const ownerTie = createOwnerTie(unitColumn);
  return {
    ...ownerTie,
    condition: `${ownerTie.condition} AND EXISTS (
      SELECT 1 FROM unitOwners WHERE unitId = ${unitColumn} AND userId = ${clientColumn})`,
  };
};

export const createManagerTie = (projectColumn) => ({
  isStaffTie: true,
  userColumn: "management.userId",
  through: ["projectManagers management"],
  condition: `${projectColumn} = management.projectId`,
});

/** Ties everyone who owns a unit in the project. */
export const createProjectClientTie = (projectColumn) => ({
  userColumn: "ownership.userId",
  through: ["unitOwners ownership"],
  condition: `${projectColumn} = ownership.projectId`,
});

/** The ties to a project and to its shared content: phases, slots, news and manuals. */
export const createProjectTies = (projectColumn) => [
  createProjectClientTie(projectColumn),
  createManagerTie(projectColumn),
  {
    isStaffTie: true,
    userColumn: "ownership.repUserId",
    through: ["unitOwners ownership"],
    condition: `${projectColumn} = ownership.projectId`,
    repeatedColumn: "ownership.projectId",
  },
];

/** The ties to a unit and to the rows that follow it through a resale, such as warranties. */
export const createUnitTies = (unitColumn, projectColumn, unitIndex) => [
  createOwnerTie(unitColumn),
  createManagerTie(projectColumn),
  {
    ...createOwnerTie(unitColumn),
    isStaffTie: true,
    userColumn: "ownership.repUserId",
    index: unitIndex,
  },
  {
    isStaffTie: true,
    userColumn: "assigned.assigneeId",
    through: ["cases assigned"],
    condition: `${unitColumn} = assigned.unitId`,
    repeatedColumn: "assigned.unitId",
    index: unitIndex,
  },
];
