import { createPageSchema } from "../../rules/validation.js";
import { ApiError } from "../http/errors.js";
import { streamDownload } from "../http/streamDownload.js";
import { generateDataArchive } from "./dataExport.js";
import { completeDeletion, requestDeletion, withdrawDeletion } from "./deletion.js";
import { findDeletionRequest, listPendingDeletions } from "./requestStore.js";

const assertClient = (actor) => {
  if (actor.isStaff) throw new ApiError(403, "not_permitted");
};

const getOwnRequest = (db, actor) => ({
  requestedAt: findDeletionRequest(db, actor.id)?.requestedAt ?? null,
});

export const privacyRoutes = [
  {
    method: "get",
    path: "/me/export",
    respond: (context, { actor, response }) => {
      assertClient(actor);
      return streamDownload(response, "lintel-data.zip", generateDataArchive(context, actor));
    },
  },
  {
    method: "get",
    path: "/me/deletion-request",
    read: ({ db }, { actor }) => getOwnRequest(db, actor),
  },
  {
    method: "post",
    path: "/me/deletion-request",
    write: (context, { actor }) => {
      assertClient(actor);
      requestDeletion(context, actor);
      return getOwnRequest(context.db, actor);
    },
  },
  {
    method: "delete",
    path: "/me/deletion-request",
    write: (context, { actor }) => withdrawDeletion(context, actor),
  },
  {
    method: "get",
    path: "/admin/deletion-requests",
    permission: "admin.users",
    query: createPageSchema({}),
    read: ({ db }, { actor, query }) => listPendingDeletions(db, actor, query),
  },
  {
    method: "post",
    path: "/admin/users/:id/anonymize",
    permission: "admin.users",
    write: (context, { actor, params }) => completeDeletion(context, actor, params.id),
  },
];
