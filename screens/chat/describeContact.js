import { formatRoleName, joinDetails, joinUnitCodes } from "../../utils/format.js";

/** A client's units and projects, or a staff member's role. */
export const describeContact = (t, { active, units, roleKey, roleName }) => {
  if (!active) return t("chat.unavailable");
  if (units.length === 0) return formatRoleName(t, roleKey, roleName);
  const projectNames = new Set(units.map((unit) => unit.projectName));
  return joinDetails(joinUnitCodes(units), ...projectNames);
};
