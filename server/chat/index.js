import { canReadMessage, countChatBadges } from "./messages.js";
import { chatRoutes } from "./routes.js";

export default {
  routes: chatRoutes,
  fileOwners: { message: canReadMessage },
  countBadges: countChatBadges,
};
