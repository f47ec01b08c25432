import { importRoutes } from "./routes.js";

export default { routes: importRoutes };
