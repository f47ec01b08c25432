import { departmentSchema, positionSchema } from "../../rules/admin.js";
import { createIdField, createSchema } from "../../rules/validation.js";
import {
  createDepartment,
  createPosition,
  editDepartment,
  editPosition,
  removeDepartment,
  removePosition,
} from "./organization.js";
import { listDepartments, listPositions } from "./organizationStore.js";

const READ_PERMISSIONS = ["admin.organization", "admin.users"];

const createWriteRoutes = ({ path, schema, create, edit, remove }) => [
  {
    method: "post",
    path,
    permission: "admin.organization",
    body: schema,
    status: 201,
    write: ({ db }, { body }) => create(db, body),
  },
  {
    method: "patch",
    path: `${path}/:id`,
    permission: "admin.organization",
    body: schema.partial(),
    write: ({ db }, { params, body }) => edit(db, params.id, body),
  },
  {
    method: "delete",
    path: `${path}/:id`,
    permission: "admin.organization",
    write: ({ db }, { params }) => remove(db, params.id),
  },
];

export const organizationRoutes = [
  {
    method: "get",
    path: "/admin/departments",
    permission: READ_PERMISSIONS,
    read: ({ db }) => ({ items: listDepartments(db), next: null }),
  },
  ...createWriteRoutes({
    path: "/admin/departments",
    schema: departmentSchema,
    create: createDepartment,
    edit: editDepartment,
    remove: removeDepartment,
  }),
  {
    method: "get",
    path: "/admin/positions",
    permission: READ_PERMISSIONS,
    query: createSchema({ departmentId: createIdField() }),
    read: ({ db }, { query }) => ({ items: listPositions(db, query.departmentId), next: null }),
  },
  ...createWriteRoutes({
    path: "/admin/positions",
    schema: positionSchema,
    create: createPosition,
    edit: editPosition,
    remove: removePosition,
  }),
];
