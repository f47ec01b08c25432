import {
  createPageSchema,
  createSchema,
  createTextField,
  REQUIRED,
} from "../../rules/validation.js";
import { assertInReach } from "../access/reach.js";
import { markNotificationsRead } from "./inbox.js";
import {
  countUnreadByCaseType,
  findNotification,
  listNotifications,
  NOTIFICATION_REACH,
} from "./store.js";

export const notificationRoutes = [
  {
    method: "get",
    path: "/notifications",
    permission: "notification.view",
    query: createPageSchema(),
    read: ({ db }, { actor, query }) => listNotifications(db, actor, query),
  },
  {
    method: "get",
    path: "/notifications/case-counts",
    permission: "notification.view",
    read: ({ db }, { actor }) => countUnreadByCaseType(db, actor.id),
  },
  {
    method: "post",
    path: "/notifications/:id/read",
    permission: "notification.view",
    write: (context, { actor, params }) => {
      assertInReach(context.db, actor, NOTIFICATION_REACH, params.id);
      markNotificationsRead(context, actor, { id: params.id });
      return findNotification(context.db, params.id);
    },
  },
  {
    method: "post",
    path: "/notifications/read-all",
    permission: "notification.view",
    write: (context, { actor }) => markNotificationsRead(context, actor, {}),
  },
  {
    method: "post",
    path: "/notifications/read-link",
    body: createSchema({ link: createTextField(200).required(REQUIRED) }),
    write: (context, { actor, body }) => markNotificationsRead(context, actor, body),
  },
];
