import { certificateJob } from "./certificateJob.js";
import { canReadHandover } from "./handovers.js";
import { handoverRoutes } from "./routes.js";

export default {
  routes: handoverRoutes,
  fileOwners: { handover: canReadHandover },
  jobs: [certificateJob],
};
