import { roleSchema } from "../../rules/admin.js";
import { createRole, editRole, removeRole } from "./roles.js";
import { listRoles } from "./roleStore.js";
import { countUsers } from "./userStore.js";

export const roleRoutes = [
  {
    method: "get",
    path: "/admin/roles",
    permission: ["admin.roles", "admin.users", "admin.notifications"],
    read: ({ db }, { actor }) => ({
      items: listRoles(db).map((role) => ({
        ...role,
        userCount: countUsers(db, actor, { roleId: role.id }),
      })),
      next: null,
    }),
  },
  {
    method: "post",
    path: "/admin/roles",
    permission: "admin.roles",
    body: roleSchema,
    status: 201,
    write: (context, { actor, body }) => createRole(context, actor, body),
  },
  {
    method: "patch",
    path: "/admin/roles/:id",
    permission: "admin.roles",
    body: roleSchema.partial(),
    write: (context, { actor, params, body }) => editRole(context, actor, params.id, body),
  },
  {
    method: "delete",
    path: "/admin/roles/:id",
    permission: "admin.roles",
    write: (context, { actor, params }) => removeRole(context, actor, params.id),
  },
];
