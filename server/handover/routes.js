import {
  checklistSchema,
  handoverQuerySchema,
  handoverSchema,
} from "../../rules/handoverSchemas.js";
import { CHECKLIST_PERMISSIONS, HANDOVER_READ_PERMISSIONS } from "../../rules/permissions.js";
import { getChecklist, saveChecklist } from "./checklists.js";
import { getHandoverDetail, getWalkSetup } from "./handovers.js";
import { listHandovers } from "./store.js";
import { submitHandover } from "./submission.js";

export const handoverRoutes = [
  {
    method: "get",
    path: "/projects/:id/checklist",
    permission: CHECKLIST_PERMISSIONS,
    read: ({ db }, { actor, params }) => getChecklist(db, actor, params.id),
  },
  {
    method: "put",
    path: "/projects/:id/checklist",
    permission: CHECKLIST_PERMISSIONS,
    body: checklistSchema,
    write: ({ db }, { actor, params, body }) => saveChecklist(db, actor, params.id, body),
  },
  {
    method: "get",
    path: "/units/:id/handover-setup",
    permission: "handover.manage",
    read: (context, { actor, params }) => getWalkSetup(context, actor, params.id),
  },
  {
    method: "get",
    path: "/handovers",
    permission: HANDOVER_READ_PERMISSIONS,
    query: handoverQuerySchema,
    read: ({ db }, { actor, query }) => listHandovers(db, actor, query),
  },
  {
    method: "post",
    path: "/handovers",
    permission: "handover.manage",
    body: handoverSchema,
    status: 201,
    write: (context, { actor, body }) => submitHandover(context, actor, body),
  },
  {
    method: "get",
    path: "/handovers/:id",
    permission: HANDOVER_READ_PERMISSIONS,
    read: ({ db }, { actor, params }) => getHandoverDetail(db, actor, params.id),
  },
];
