import { activityRoutes } from "./activityRoutes.js";
import { clientRoutes } from "./clientRoutes.js";
import { organizationRoutes } from "./organizationRoutes.js";
import { roleRoutes } from "./roleRoutes.js";
import { userRoutes } from "./userRoutes.js";

export default {
  routes: [...userRoutes, ...clientRoutes, ...roleRoutes, ...organizationRoutes, ...activityRoutes],
};
