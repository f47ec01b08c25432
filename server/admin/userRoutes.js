import { STAFF_PERMISSIONS } from "../../rules/permissions.js";
import { userChangesSchema, userQuerySchema, userSchema } from "../../rules/users.js";
import { createEnumField, createSchema } from "../../rules/validation.js";
import { listRoles } from "./roleStore.js";
import { getSetupStatus } from "./setupStore.js";
import { createUser, editUser, getUser } from "./users.js";
import { listActiveStaff, listUsers } from "./userStore.js";

export const userRoutes = [
  {
    method: "get",
    path: "/admin/users",
    permission: "admin.users",
    query: userQuerySchema,
    read: ({ db }, { actor, query }) => listUsers(db, actor, query),
  },
  {
    method: "post",
    path: "/admin/users",
    permission: "admin.users",
    body: userSchema,
    status: 201,
    write: (context, { actor, body }) => createUser(context, actor, body),
  },
  {
    method: "get",
    path: "/admin/users/:id",
    permission: "admin.users",
    read: ({ db }, { actor, params }) => getUser(db, actor, params.id),
  },
  {
    method: "patch",
    path: "/admin/users/:id",
    permission: "admin.users",
    body: userChangesSchema,
    write: (context, { actor, params, body }) => editUser(context, actor, params.id, body),
  },
  {
    method: "get",
    path: "/admin/roles",
    permission: ["admin.roles", "admin.users", "admin.notifications"],
    read: ({ db }) => ({ items: listRoles(db), next: null }),
  },
  {
    method: "get",
    path: "/admin/setup",
    permission: "admin.projects",
    read: ({ db }) => getSetupStatus(db),
  },
  {
    method: "get",
    path: "/staff",
    permission: STAFF_PERMISSIONS,
    query: createSchema({ permission: createEnumField(STAFF_PERMISSIONS) }),
    read: ({ db }, { query }) => ({
      items: listActiveStaff(db, query.permission ? [query.permission] : STAFF_PERMISSIONS),
      next: null,
    }),
  },
  {
    method: "get",
    path: "/clients",
    permission: STAFF_PERMISSIONS,
    query: userQuerySchema.pick(["q", "cursor", "limit"]),
    read: ({ db }, { actor, query }) => {
      const { items, next } = listUsers(db, actor, { ...query, active: true, isStaff: false });
      // A client's other units can be outside the actor's reach, so only the identity is sent.
      return { items: items.map(({ id, fullName, email }) => ({ id, fullName, email })), next };
    },
  },
];
