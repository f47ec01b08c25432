import { fileRoutes } from "./routes.js";

export default { routes: fileRoutes };
