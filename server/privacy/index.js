import { purgeJob } from "./purgeJob.js";
import { privacyRoutes } from "./routes.js";

export default { routes: privacyRoutes, jobs: [purgeJob] };
