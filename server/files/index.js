import { fileRoutes } from "./routes.js";
import { sweepJob } from "./sweep.js";

export default { routes: fileRoutes, jobs: [sweepJob] };
