import { NOTIFICATION_EVENTS } from "../../rules/notifications.js";
import { publishToUsers } from "../realtime/publish.js";
import { countUnreadByEvent, updateReadAt } from "./store.js";

export const countNotificationBadges = (db, actor) => {
  const badges = { notifications: 0 };
  for (const { event, count } of countUnreadByEvent(db, actor.id)) {
    const { badge } = NOTIFICATION_EVENTS[event];
    badges[badge] = (badges[badge] ?? 0) + count;
    badges.notifications += count;
  }
  return badges;
};

/** `selection` is `{id}`, `{link}`, or `{}` for every notification of `actor`. */
export const markNotificationsRead = (context, actor, selection) => {
  const { db, clock } = context;
  const count = updateReadAt(db, { ...selection, userId: actor.id, now: clock.now() });
  if (count > 0) publishToUsers(context, [actor.id], "notification.read", selection);
  return { count };
};
