import { canReadNewsItem } from "./news.js";
import { newsRoutes } from "./routes.js";

export default { routes: newsRoutes, fileOwners: { news: canReadNewsItem } };
