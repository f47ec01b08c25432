import {
  createDateField,
  createEnumField,
  createIdField,
  createIntegerField,
  createListField,
  createPageSchema,
  createSchema,
  createTextField,
  END_BEFORE_START,
  REQUIRED,
} from "./validation.js";

export const PHASE_STATUSES = ["not_started", "in_progress", "done"];
export const MAX_PHASES = 50;
export const MAX_CAPTION_LENGTH = 200;

/** The standard phases, each with its start and end as a fraction of the whole schedule. */
export const STANDARD_PHASES = [
  { key: "groundwork", start: 0, end: 0.1 },
  { key: "foundations", start: 0.1, end: 0.25 },
  { key: "structure", start: 0.25, end: 0.5 },
  { key: "envelope", start: 0.5, end: 0.68 },
  { key: "services", start: 0.68, end: 0.82 },
  { key: "finishes", start: 0.82, end: 1 },
];

const scheduleShape = {
  plannedStart: createDateField().required(REQUIRED),
  plannedEnd: createDateField()
    .required(REQUIRED)
    .test("order", END_BEFORE_START, (plannedEnd, { parent: { plannedStart } }) =>
      plannedEnd && typeof plannedStart === "string" ? plannedEnd >= plannedStart : true,
    ),
};

export const scheduleSchema = createSchema(scheduleShape);

export const phaseSchema = createSchema({
  projectId: createIdField().required(REQUIRED),
  name: createTextField(120).required(REQUIRED),
  ...scheduleShape,
});

export const phaseChangesSchema = phaseSchema
  .omit(["projectId"])
  .partial()
  .shape({
    percent: createIntegerField(0, 100),
    status: createEnumField(PHASE_STATUSES),
    notes: createTextField(5000).nullable(),
  });

export const phaseOrderSchema = createSchema({
  phaseIds: createListField(createIdField(), MAX_PHASES).required(REQUIRED),
});

export const captionSchema = createSchema({
  caption: createTextField(MAX_CAPTION_LENGTH).nullable(),
});

export const phasePhotoSchema = captionSchema.shape({
  fileKey: createIdField().required(REQUIRED),
});

export const phaseQuerySchema = createPageSchema({ projectId: createIdField() });

const resolvePercent = (phase, changes) => {
  const isMarkedDone = changes.status === "done" && phase.status !== "done";
  return isMarkedDone ? 100 : (changes.percent ?? phase.percent);
};

/** Derives a consistent `{percent, status, actualEnd}` from a phase and the requested changes. */
export const resolvePhaseProgress = (phase, changes, today) => {
  const percent = resolvePercent(phase, changes);
  if (percent === 100) return { percent, status: "done", actualEnd: phase.actualEnd ?? today };

  const statusAtZero = changes.status ?? (phase.percent === 0 ? phase.status : "not_started");
  const isInProgress = percent > 0 || statusAtZero === "in_progress";
  return { percent, status: isInProgress ? "in_progress" : "not_started", actualEnd: null };
};

/** The rounded mean of `phasePercents`. It is 100 only when every phase is complete. */
export const calculateProjectPercent = (phasePercents) => {
  if (phasePercents.length === 0) return 0;
  const mean = phasePercents.reduce((sum, percent) => sum + percent, 0) / phasePercents.length;
  return mean === 100 ? 100 : Math.min(99, Math.round(mean));
};
