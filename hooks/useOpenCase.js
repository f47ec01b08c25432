import { useRouter } from "../context/RouterContext.js";
import { useSession } from "../context/SessionContext.js";
import { CASE_READ_PERMISSIONS } from "../rules/permissions.js";

/** Returns `(caseRecord) => void`, or undefined for a user who sees cases only in reports. */
export const useOpenCase = () => {
  const { openLink } = useRouter();
  const canReadCases = useSession().hasPermission(CASE_READ_PERMISSIONS);
  return canReadCases ? ({ id }) => openLink(`/cases/${id}`) : undefined;
};
