import { newsChangesSchema, newsItemSchema, newsQuerySchema } from "../../rules/news.js";
import { NEWS_READ_PERMISSIONS } from "../../rules/permissions.js";
import { createNewsItem, editNewsItem, getNewsItem, removeNewsItem } from "./news.js";
import { listNewsItems } from "./store.js";

export const newsRoutes = [
  {
    method: "get",
    path: "/news",
    permission: NEWS_READ_PERMISSIONS,
    query: newsQuerySchema,
    read: ({ db }, { actor, query }) => listNewsItems(db, actor, query),
  },
  {
    method: "post",
    path: "/news",
    permission: "news.manage",
    body: newsItemSchema,
    status: 201,
    write: (context, { actor, body }) => createNewsItem(context, actor, body),
  },
  {
    method: "get",
    path: "/news/:id",
    permission: NEWS_READ_PERMISSIONS,
    read: ({ db }, { actor, params }) => getNewsItem(db, actor, params.id),
  },
  {
    method: "patch",
    path: "/news/:id",
    permission: "news.manage",
    body: newsChangesSchema,
    write: (context, { actor, params, body }) => editNewsItem(context, actor, params.id, body),
  },
  {
    method: "delete",
    path: "/news/:id",
    permission: "news.manage",
    write: (context, { actor, params }) => removeNewsItem(context, actor, params.id),
  },
];
