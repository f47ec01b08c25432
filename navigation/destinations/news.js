import { NEWS_READ_PERMISSIONS } from "../../rules/news.js";
import NewsArticleScreen from "../../screens/news/NewsArticleScreen.js";
import NewsFormScreen from "../../screens/news/NewsFormScreen.js";
import NewsScreen from "../../screens/news/NewsScreen.js";

export default [
  {
    name: "News",
    path: "/news",
    component: NewsScreen,
    permission: NEWS_READ_PERMISSIONS,
    menu: {
      section: "home",
      order: 80,
      icon: "newspaper-outline",
      labelKey: "news.title",
      badge: "news",
    },
  },
  { name: "NewNewsItem", path: "/news/new", component: NewsFormScreen, permission: "news.manage" },
  {
    name: "NewsArticle",
    path: "/news/:newsId",
    component: NewsArticleScreen,
    permission: NEWS_READ_PERMISSIONS,
  },
  {
    name: "EditNewsItem",
    path: "/news/:newsId/edit",
    component: NewsFormScreen,
    permission: "news.manage",
  },
];
