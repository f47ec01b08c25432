import { MAX_PHASES, resolvePhaseProgress, STANDARD_PHASES } from "../../rules/phases.js";
import { addDuration } from "../../rules/time.js";
import { END_BEFORE_START, INVALID } from "../../rules/validation.js";
import { assertInReach } from "../access/reach.js";
import { deleteAttachments } from "../files/store.js";
import { ApiError, createFieldError } from "../http/errors.js";
import { getTranslator } from "../i18n.js";
import { revokeUnreadNotifications } from "../notifications/revocation.js";
import { sendNotification } from "../notifications/send.js";
import { publishRecord } from "../realtime/publish.js";
import { listProjectClientIds } from "./audience.js";
import {
  deletePhase,
  findPhase,
  insertPhase,
  listPhaseIds,
  PHASE_REACH,
  updatePhase,
  updatePhaseOrder,
} from "./phaseStore.js";
import { getProjectToday } from "./projects.js";
import { findProject, PROJECT_REACH } from "./projectStore.js";

const PROGRESS_FIELDS = ["percent", "status", "notes"];

/** Sends the current state of the phase to its readers, and returns it. */
export const publishPhase = (context, id) => {
  const phase = findPhase(context.db, id);
  publishRecord(context, PHASE_REACH, "phase.updated", phase);
  return phase;
};

const notifyPhaseProgress = (context, actor, phase) => {
  const { db } = context;
  const project = findProject(db, phase.projectId);
  const values = {
    phase: phase.name,
    percent: phase.percent,
    project: project.name,
    total: project.percent,
  };
  sendNotification(context, {
    event: "phase.updated",
    actorId: actor.id,
    tiedUserIds: listProjectClientIds(db, phase.projectId),
    link: `/phases/${phase.id}`,
    composeText: (t) => ({
      title: t("notices.phaseUpdated.title", values),
      body: t("notices.phaseUpdated.body", values),
    }),
  });
};

export const getPhase = (db, actor, id) => {
  assertInReach(db, actor, PHASE_REACH, id);
  return findPhase(db, id);
};

export const createPhase = (context, actor, input) => {
  const { db, clock } = context;
  assertInReach(db, actor, PROJECT_REACH, input.projectId);
  if (listPhaseIds(db, input.projectId).length >= MAX_PHASES) {
    throw new ApiError(409, "too_many_phases", { values: { max: MAX_PHASES } });
  }
  return publishPhase(context, insertPhase(db, { ...input, updatedAt: clock.now() }));
};

/** Spreads the standard phases over the schedule of a project that has none. */
export const createStandardPhases = (context, actor, projectId, { plannedStart, plannedEnd }) => {
  assertInReach(context.db, actor, PROJECT_REACH, projectId);
  if (listPhaseIds(context.db, projectId).length > 0) throw new ApiError(409, "phases_exist");

  const t = getTranslator(actor.language);
  const durationMs = Date.parse(plannedEnd) - Date.parse(plannedStart);
  const getDateAt = (fraction) => addDuration(plannedStart, fraction * durationMs).slice(0, 10);
  const items = STANDARD_PHASES.map(({ key, start, end }) =>
    createPhase(context, actor, {
      projectId,
      name: t(`standardPhases.${key}`),
      plannedStart: getDateAt(start),
      plannedEnd: getDateAt(end),
    }),
  );
  return { items, next: null };
};

export const editPhase = (context, actor, id, changes) => {
  const { db, clock } = context;
  const previous = getPhase(db, actor, id);
  const progress = resolvePhaseProgress(
    previous,
    changes,
    getProjectToday(context, previous.projectId),
  );
  const merged = { ...previous, ...changes, ...progress, updatedAt: clock.now() };
  if (merged.plannedEnd < merged.plannedStart)
    throw createFieldError("plannedEnd", END_BEFORE_START);

  updatePhase(db, merged);
  const phase = publishPhase(context, id);
  if (PROGRESS_FIELDS.some((field) => phase[field] !== previous[field])) {
    notifyPhaseProgress(context, actor, phase);
  }
  return phase;
};

export const reorderPhases = (context, actor, projectId, phaseIds) => {
  const { db } = context;
  assertInReach(db, actor, PROJECT_REACH, projectId);
  const currentIds = listPhaseIds(db, projectId);
  if (currentIds.length !== phaseIds.length || !currentIds.every((id) => phaseIds.includes(id))) {
    throw createFieldError("phaseIds", INVALID);
  }
  phaseIds.forEach((id, index) => updatePhaseOrder(db, id, index + 1));
  return { items: phaseIds.map((id) => publishPhase(context, id)), next: null };
};

export const removePhase = (context, actor, id) => {
  const { db } = context;
  const phase = getPhase(db, actor, id);
  publishRecord(context, PHASE_REACH, "phase.deleted", { id, projectId: phase.projectId });
  for (const photo of phase.photos) deleteAttachments(db, "phasePhoto", photo.id);
  revokeUnreadNotifications(db, `/phases/${id}`);
  deletePhase(db, id);
};
