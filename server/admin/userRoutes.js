import { invitationSchema, workloadTransferSchema } from "../../rules/admin.js";
import { STAFF_PERMISSIONS } from "../../rules/permissions.js";
import { userChangesSchema, userQuerySchema, userSchema } from "../../rules/users.js";
import { createEnumField, createIdField, createSchema, REQUIRED } from "../../rules/validation.js";
import { getInvitationSummary, inviteProject, inviteUser } from "./invitations.js";
import { getSetupStatus } from "./setupStore.js";
import { createUser, editUser, getUser, searchUsers } from "./users.js";
import { listActiveStaff } from "./userStore.js";
import { getWorkload, transferWorkload } from "./workload.js";

const sendInvitations = async (context, { actor, body, response }) => {
  const result = body.userId
    ? await context.db.write(() => inviteUser(context, actor, body))
    : await inviteProject(context, actor, body);
  response.json(result);
};

export const userRoutes = [
  {
    method: "get",
    path: "/admin/users",
    permission: "admin.users",
    query: userQuerySchema,
    read: ({ db }, { actor, query }) => searchUsers(db, actor, query),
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
    path: "/admin/users/:id/workload",
    permission: ["admin.users", "admin.assignments"],
    read: ({ db }, { actor, params }) => getWorkload(db, actor, params.id),
  },
  {
    method: "post",
    path: "/admin/users/:id/transfer",
    permission: "admin.assignments",
    body: workloadTransferSchema,
    write: (context, { actor, params, body }) =>
      transferWorkload(context, actor, params.id, body.toUserId),
  },
  {
    method: "get",
    path: "/admin/invitations",
    permission: "admin.users",
    query: createSchema({ projectId: createIdField().required(REQUIRED) }),
    read: ({ db }, { actor, query }) => getInvitationSummary(db, actor, query.projectId),
  },
  {
    method: "post",
    path: "/admin/invitations",
    permission: "admin.users",
    body: invitationSchema,
    respond: sendInvitations,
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
];
