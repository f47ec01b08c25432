import { repairRoutes } from "./routes.js";

export default { routes: repairRoutes };
