import { WARRANTY_READ_PERMISSIONS } from "../../rules/permissions.js";
import {
  warrantyChangesSchema,
  warrantyQuerySchema,
  warrantySchema,
} from "../../rules/warranties.js";
import {
  createWarranty,
  editWarranty,
  getWarranty,
  listWarranties,
  removeWarranty,
} from "./items.js";

export const warrantyRoutes = [
  {
    method: "get",
    path: "/warranties",
    permission: WARRANTY_READ_PERMISSIONS,
    query: warrantyQuerySchema,
    read: (context, { actor, query }) => listWarranties(context, actor, query),
  },
  {
    method: "post",
    path: "/warranties",
    permission: "warranty.manage",
    body: warrantySchema,
    status: 201,
    write: (context, { actor, body }) => createWarranty(context, actor, body),
  },
  {
    method: "get",
    path: "/warranties/:id",
    permission: WARRANTY_READ_PERMISSIONS,
    read: (context, { actor, params }) => getWarranty(context, actor, params.id),
  },
  {
    method: "patch",
    path: "/warranties/:id",
    permission: "warranty.manage",
    body: warrantyChangesSchema,
    write: (context, { actor, params, body }) => editWarranty(context, actor, params.id, body),
  },
  {
    method: "delete",
    path: "/warranties/:id",
    permission: "warranty.manage",
    write: (context, { actor, params }) => removeWarranty(context, actor, params.id),
  },
];
