import { mailJob } from "../mail/queue.js";
import { countNotificationBadges } from "./inbox.js";
import { notificationRoutes } from "./routes.js";

export default {
  routes: notificationRoutes,
  jobs: [mailJob],
  countBadges: countNotificationBadges,
};
