import { NEWS_READ_PERMISSIONS } from "../../rules/permissions.js";
import NewsArticleScreen from "../../screens/news/NewsArticleScreen.js";
import NewsFormScreen from "../../screens/news/NewsFormScreen.js";
import NewsScreen from "../../screens/news/NewsScreen.js";

export default [
  {
    name: "News",
    path: "/news",
    getComponent: () => NewsScreen,
    permission: NEWS_READ_PERMISSIONS,
    menu: {
      section: "home",
      order: 80,
      icon: "newspaper-outline",
      labelKey: "news.title",
      badge: "news",
    },
  },
  {
    name: "NewNewsItem",
    path: "/news/new",
    getComponent: () => NewsFormScreen,
    permission: "news.manage",
  },
  {
    name: "NewsArticle",
    path: "/news/:newsId",
    getComponent: () => NewsArticleScreen,
    permission: NEWS_READ_PERMISSIONS,
  },
  {
    name: "EditNewsItem",
    path: "/news/:newsId/edit",
    getComponent: () => NewsFormScreen,
    permission: "news.manage",
  },
];
