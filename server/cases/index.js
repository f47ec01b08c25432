import { caseRoutes } from "./routes.js";
import { canReadCase, canReadCaseEvent } from "./timeline.js";

export default {
  routes: caseRoutes,
  fileOwners: { case: canReadCase, event: canReadCaseEvent },
};
