import { CASE_READ_PERMISSIONS } from "../../rules/cases.js";
import {
  assignmentSchema,
  caseQuerySchema,
  caseSchema,
  commentSchema,
  statusChangeSchema,
} from "../../rules/caseSchemas.js";
import { createCase } from "./creation.js";
import { getQueueSummary, searchCases } from "./queue.js";
import { buildCaseDetail, getCase } from "./timeline.js";
import { addComment, assignCase, changeCaseStatus } from "./workflow.js";

export const caseRoutes = [
  {
    method: "get",
    path: "/cases",
    permission: CASE_READ_PERMISSIONS,
    query: caseQuerySchema,
    read: (context, { actor, query }) => searchCases(context, actor, query),
  },
  {
    method: "get",
    path: "/cases/summary",
    permission: "case.manage",
    read: (context, { actor }) => getQueueSummary(context, actor),
  },
  {
    method: "post",
    path: "/cases",
    permission: CASE_READ_PERMISSIONS,
    body: caseSchema,
    status: 201,
    write: (context, { actor, body }) =>
      buildCaseDetail(context.db, actor, createCase(context, actor, body)),
  },
  {
    method: "get",
    path: "/cases/:id",
    permission: CASE_READ_PERMISSIONS,
    read: ({ db }, { actor, params }) => buildCaseDetail(db, actor, getCase(db, actor, params.id)),
  },
  {
    method: "post",
    path: "/cases/:id/status",
    permission: CASE_READ_PERMISSIONS,
    body: statusChangeSchema,
    write: (context, { actor, params, body }) => changeCaseStatus(context, actor, params.id, body),
  },
  {
    method: "post",
    path: "/cases/:id/assign",
    permission: "case.manage",
    body: assignmentSchema,
    write: (context, { actor, params, body }) =>
      assignCase(context, actor, params.id, body.assigneeId),
  },
  {
    method: "post",
    path: "/cases/:id/comments",
    permission: CASE_READ_PERMISSIONS,
    body: commentSchema,
    status: 201,
    write: (context, { actor, params, body }) => addComment(context, actor, params.id, body),
  },
];
