import { accountRoutes } from "./routes.js";

export default { routes: accountRoutes };
