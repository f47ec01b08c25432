import { activityQuerySchema } from "../../rules/activity.js";
import { listActivity } from "./activityStore.js";

export const activityRoutes = [
  {
    method: "get",
    path: "/admin/activity",
    permission: "admin.activity",
    query: activityQuerySchema,
    read: ({ db }, { actor, query }) => listActivity(db, actor, query),
  },
];
