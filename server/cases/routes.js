import {
  assignmentSchema,
  bulkAssignmentSchema,
  bulkStatusChangeSchema,
  caseQuerySchema,
  caseSchema,
  commentSchema,
  ratingSchema,
  statusChangeSchema,
  urgencySchema,
} from "../../rules/caseSchemas.js";
import { CASE_READ_PERMISSIONS } from "../../rules/permissions.js";
import { createCase } from "./creation.js";
import { getQueueSummary, searchCases } from "./queue.js";
import { rateCase } from "./rating.js";
import { buildCaseDetail, getCase } from "./timeline.js";
import { changeCaseUrgency } from "./urgency.js";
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
  {
    method: "post",
    path: "/cases/:id/rating",
    permission: CASE_READ_PERMISSIONS,
    body: ratingSchema,
    write: (context, { actor, params, body }) => rateCase(context, actor, params.id, body.rating),
  },
  {
    method: "post",
    path: "/cases/:id/urgency",
    permission: "case.manage",
    body: urgencySchema,
    write: (context, { actor, params, body }) =>
      changeCaseUrgency(context, actor, params.id, body.urgent),
  },
  {
    method: "post",
    path: "/cases/bulk-assign",
    permission: "case.manage",
    body: bulkAssignmentSchema,
    write: (context, { actor, body: { caseIds, assigneeId } }) => ({
      items: caseIds.map((id) => assignCase(context, actor, id, assigneeId)),
      next: null,
    }),
  },
  {
    method: "post",
    path: "/cases/bulk-status",
    permission: "case.manage",
    body: bulkStatusChangeSchema,
    write: (context, { actor, body: { caseIds, ...change } }) => ({
      items: caseIds.map((id) => changeCaseStatus(context, actor, id, change)),
      next: null,
    }),
  },
];
