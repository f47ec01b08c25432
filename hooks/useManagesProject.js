import { useSession } from "../context/SessionContext.js";

/** Whether the signed-in user's reach covers all of `project`, which is undefined while it loads. */
export const useManagesProject = (project) => {
  const { user, hasPermission } = useSession();
  if (!project) return false;
  return hasPermission("reach.all") || project.managerIds.includes(user.id);
};
