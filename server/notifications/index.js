import { countNotificationBadges } from "./inbox.js";
import { notificationRoutes } from "./routes.js";

export default { routes: notificationRoutes, countBadges: countNotificationBadges };
