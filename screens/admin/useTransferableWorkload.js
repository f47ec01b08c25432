import { useSession } from "../../context/SessionContext.js";
import { useWorkload } from "../../services/queries/users.js";

/** The user's clients and open cases, if there are any and the signed-in user may transfer them. */
export const useTransferableWorkload = (userId) => {
  const { hasPermission } = useSession();
  const workload = useWorkload(userId).data;
  const hasWorkload = workload?.clientCount > 0 || workload?.openCaseCount > 0;
  return hasWorkload && hasPermission("admin.assignments") ? workload : null;
};
