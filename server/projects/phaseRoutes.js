import { PHASE_EDIT_PERMISSIONS } from "../../rules/permissions.js";
import {
  captionSchema,
  phaseChangesSchema,
  phaseOrderSchema,
  phasePhotoSchema,
  phaseQuerySchema,
  phaseSchema,
  scheduleSchema,
} from "../../rules/phases.js";
import { addPhasePhoto, editPhotoCaption, removePhasePhoto } from "./phasePhotos.js";
import {
  createPhase,
  createStandardPhases,
  editPhase,
  getPhase,
  removePhase,
  reorderPhases,
} from "./phases.js";
import { listPhases, PHASE_REACH } from "./phaseStore.js";

export const phaseRoutes = [
  {
    method: "get",
    path: "/phases",
    permission: PHASE_REACH.permission,
    query: phaseQuerySchema,
    read: ({ db }, { actor, query }) => listPhases(db, actor, query),
  },
  {
    method: "post",
    path: "/phases",
    permission: PHASE_EDIT_PERMISSIONS,
    body: phaseSchema,
    status: 201,
    write: (context, { actor, body }) => createPhase(context, actor, body),
  },
  {
    method: "get",
    path: "/phases/:id",
    permission: PHASE_REACH.permission,
    read: ({ db }, { actor, params }) => getPhase(db, actor, params.id),
  },
  {
    method: "patch",
    path: "/phases/:id",
    permission: PHASE_EDIT_PERMISSIONS,
    body: phaseChangesSchema,
    write: (context, { actor, params, body }) => editPhase(context, actor, params.id, body),
  },
  {
    method: "delete",
    path: "/phases/:id",
    permission: PHASE_EDIT_PERMISSIONS,
    write: (context, { actor, params }) => removePhase(context, actor, params.id),
  },
  {
    method: "post",
    path: "/phases/:id/photos",
    permission: PHASE_EDIT_PERMISSIONS,
    body: phasePhotoSchema,
    status: 201,
    write: (context, { actor, params, body }) => addPhasePhoto(context, actor, params.id, body),
  },
  {
    method: "patch",
    path: "/phases/:phaseId/photos/:photoId",
    permission: PHASE_EDIT_PERMISSIONS,
    body: captionSchema,
    write: (context, { actor, params, body }) =>
      editPhotoCaption(context, actor, params, body.caption),
  },
  {
    method: "delete",
    path: "/phases/:phaseId/photos/:photoId",
    permission: PHASE_EDIT_PERMISSIONS,
    write: (context, { actor, params }) => removePhasePhoto(context, actor, params),
  },
  {
    method: "post",
    path: "/projects/:id/standard-phases",
    permission: PHASE_EDIT_PERMISSIONS,
    body: scheduleSchema,
    status: 201,
    write: (context, { actor, params, body }) =>
      createStandardPhases(context, actor, params.id, body),
  },
  {
    method: "put",
    path: "/projects/:id/phase-order",
    permission: PHASE_EDIT_PERMISSIONS,
    body: phaseOrderSchema,
    write: (context, { actor, params, body }) =>
      reorderPhases(context, actor, params.id, body.phaseIds),
  },
];
