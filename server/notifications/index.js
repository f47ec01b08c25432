import { mailJob } from "../mail/queue.js";
import { batchJob } from "./batches.js";
import { deviceRoutes } from "./deviceRoutes.js";
import { countNotificationBadges } from "./inbox.js";
import { deviceSyncJob } from "./pushGateway.js";
import { reminderJob } from "./reminderJob.js";
import { notificationRoutes } from "./routes.js";
import { ruleRoutes } from "./ruleRoutes.js";

export default {
  routes: [...notificationRoutes, ...ruleRoutes, ...deviceRoutes],
  jobs: [mailJob, batchJob, deviceSyncJob, reminderJob],
  countBadges: countNotificationBadges,
};
