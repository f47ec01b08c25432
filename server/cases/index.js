import { recordRoutes } from "./recordRoutes.js";
import { caseRoutes } from "./routes.js";
import { canReadCase, canReadCaseEvent } from "./timeline.js";

export default {
  routes: [...caseRoutes, ...recordRoutes],
  fileOwners: { case: canReadCase, event: canReadCaseEvent },
};
