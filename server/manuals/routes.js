import { manualChangesSchema, manualQuerySchema, manualSchema } from "../../rules/manuals.js";
import { MANUAL_READ_PERMISSIONS } from "../../rules/permissions.js";
import { createManual, removeManual, renameManual } from "./manuals.js";
import { listManuals } from "./store.js";

export const manualRoutes = [
  {
    method: "get",
    path: "/manuals",
    permission: MANUAL_READ_PERMISSIONS,
    query: manualQuerySchema,
    read: ({ db }, { actor, query }) => listManuals(db, actor, query),
  },
  {
    method: "post",
    path: "/manuals",
    permission: "manual.manage",
    body: manualSchema,
    status: 201,
    write: (context, { actor, body }) => createManual(context, actor, body),
  },
  {
    method: "patch",
    path: "/manuals/:id",
    permission: "manual.manage",
    body: manualChangesSchema,
    write: (context, { actor, params, body }) =>
      renameManual(context, actor, params.id, body.title),
  },
  {
    method: "delete",
    path: "/manuals/:id",
    permission: "manual.manage",
    write: (context, { actor, params }) => removeManual(context, actor, params.id),
  },
];
