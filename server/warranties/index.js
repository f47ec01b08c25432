import { warrantyRoutes } from "./routes.js";
import { templateRoutes } from "./templateRoutes.js";

export default { routes: [...warrantyRoutes, ...templateRoutes] };
