import { privacyRoutes } from "./routes.js";

export default { routes: privacyRoutes };
