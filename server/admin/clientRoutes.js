import { representativeAssignmentSchema } from "../../rules/admin.js";
import { STAFF_PERMISSIONS } from "../../rules/permissions.js";
import { userQuerySchema } from "../../rules/users.js";
import { assignRepresentative } from "./assignments.js";
import { assertUserFilterInReach, searchUsers } from "./users.js";
import { listUserIds } from "./userStore.js";

const ACTIVE_CLIENTS = { active: true, isStaff: false };
const clientQuerySchema = userQuerySchema.omit(["active", "isStaff", "roleId"]);

const summarizeClient = ({ id, fullName, email, repUserId, repName, units }) => ({
  id,
  fullName,
  email,
  repUserId,
  repName,
  units,
});

export const clientRoutes = [
  {
    method: "get",
    path: "/clients",
    permission: STAFF_PERMISSIONS,
    query: clientQuerySchema,
    read: ({ db }, { actor, query }) => {
      const { items, next } = searchUsers(db, actor, { ...query, ...ACTIVE_CLIENTS });
      return { items: items.map(summarizeClient), next };
    },
  },
  {
    method: "get",
    path: "/clients/ids",
    permission: "admin.assignments",
    query: clientQuerySchema.omit(["cursor", "limit"]),
    read: ({ db }, { actor, query }) => {
      assertUserFilterInReach(db, actor, query);
      return { clientIds: listUserIds(db, actor, { ...query, ...ACTIVE_CLIENTS }) };
    },
  },
  {
    method: "post",
    path: "/admin/assignments",
    permission: "admin.assignments",
    body: representativeAssignmentSchema,
    write: (context, { actor, body }) => assignRepresentative(context, actor, body),
  },
];
