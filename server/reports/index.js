import { reportRoutes } from "./routes.js";

export default { routes: reportRoutes };
