import {
  projectChangesSchema,
  projectSchema,
  unitChangesSchema,
  unitQuerySchema,
  unitSchema,
} from "../../rules/projects.js";
import { createPageSchema } from "../../rules/validation.js";
import { addUtcOffset, createProject, editProject, getProject } from "./projects.js";
import { listProjects, PROJECT_REACH } from "./projectStore.js";
import { createUnit, editUnit, getUnit } from "./units.js";
import { listUnits, UNIT_REACH } from "./unitStore.js";

export const projectRoutes = [
  {
    method: "get",
    path: "/projects",
    permission: PROJECT_REACH.permission,
    query: createPageSchema(),
    read: ({ db, clock }, { actor, query }) => {
      const { items, next } = listProjects(db, actor, query);
      return { items: items.map((project) => addUtcOffset(project, clock.now())), next };
    },
  },
  {
    method: "post",
    path: "/projects",
    permission: "admin.projects",
    body: projectSchema,
    status: 201,
    write: (context, { body }) => createProject(context, body),
  },
  {
    method: "get",
    path: "/projects/:id",
    permission: PROJECT_REACH.permission,
    read: ({ db, clock }, { actor, params }) =>
      addUtcOffset(getProject(db, actor, params.id), clock.now()),
  },
  {
    method: "patch",
    path: "/projects/:id",
    permission: "admin.projects",
    body: projectChangesSchema,
    write: (context, { actor, params, body }) => editProject(context, actor, params.id, body),
  },
  {
    method: "get",
    path: "/time-zones",
    permission: "admin.projects",
    // Hermes cannot list time zones, so the picker gets them from here.
    read: () => ({ items: Intl.supportedValuesOf("timeZone"), next: null }),
  },
  {
    method: "get",
    path: "/units",
    permission: UNIT_REACH.permission,
    query: unitQuerySchema,
    read: ({ db }, { actor, query }) => listUnits(db, actor, query),
  },
  {
    method: "post",
    path: "/units",
    permission: "admin.projects",
    body: unitSchema,
    status: 201,
    write: (context, { actor, body }) => createUnit(context, actor, body),
  },
  {
    method: "get",
    path: "/units/:id",
    permission: UNIT_REACH.permission,
    read: ({ db }, { actor, params }) => getUnit(db, actor, params.id),
  },
  {
    method: "patch",
    path: "/units/:id",
    permission: "admin.projects",
    body: unitChangesSchema,
    write: (context, { actor, params, body }) => editUnit(context, actor, params.id, body),
  },
];
