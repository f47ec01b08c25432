import { profileSchema } from "../../rules/users.js";
import { findUser, updateUserLanguage } from "../admin/userStore.js";

const getAccount = ({ db, areas }, actor) => ({
  user: findUser(db, actor.id),
  permissions: actor.permissions,
  badges: Object.assign({}, ...areas.map((area) => area.countBadges?.(db, actor))),
});

export const accountRoutes = [
  {
    method: "get",
    path: "/health",
    isPublic: true,
    isUnlimited: true,
    read: () => ({ status: "ok" }),
  },
  { method: "get", path: "/me", read: (context, { actor }) => getAccount(context, actor) },
  {
    method: "patch",
    path: "/me",
    body: profileSchema,
    write: (context, { actor, body }) => {
      updateUserLanguage(context.db, actor.id, body.language);
      return getAccount(context, actor);
    },
  },
];
