import { canReadManual } from "./manuals.js";
import { manualRoutes } from "./routes.js";

export default { routes: manualRoutes, fileOwners: { manual: canReadManual } };
