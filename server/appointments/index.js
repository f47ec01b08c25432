import { appointmentRoutes } from "./routes.js";
import { slotRoutes } from "./slotRoutes.js";

export default { routes: [...slotRoutes, ...appointmentRoutes] };
