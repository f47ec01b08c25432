import { userRoutes } from "./userRoutes.js";

export default { routes: userRoutes };
