import { useSession } from "../../context/SessionContext.js";
import { APPOINTMENT_PERMISSIONS, CASE_READ_PERMISSIONS } from "../../rules/permissions.js";
import { useAppointments } from "../../services/queries/appointments.js";
import { useCases } from "../../services/queries/cases.js";
import { useUnitHandovers } from "../../services/queries/handover.js";
import { useUnit } from "../../services/queries/projects.js";
import { useClients } from "../../services/queries/users.js";
import { useWarranties } from "../../services/queries/warranties.js";

export const PREVIEW_COUNT = 3;

/** Starts every query of a unit's page at once. One that the user may not read is disabled. */
export const useUnitQueries = (unitId) => {
  const { hasPermission } = useSession();
  const caseOptions = { enabled: hasPermission(CASE_READ_PERMISSIONS) };
  const appointmentOptions = { enabled: hasPermission(APPOINTMENT_PERMISSIONS) };
  const limit = PREVIEW_COUNT;
  return {
    unit: useUnit(unitId),
    clients: useClients({ unitId }),
    openCases: useCases({ unitId, active: true, sort: "due" }, caseOptions),
    finishedCases: useCases({ unitId, active: false, limit }, caseOptions),
    upcomingAppointments: useAppointments({ unitId, view: "upcoming" }, appointmentOptions),
    pastAppointments: useAppointments({ unitId, view: "past", limit }, appointmentOptions),
    handovers: useUnitHandovers(unitId, { enabled: hasPermission("handover.manage") }),
    warranties: useWarranties(unitId),
  };
};
