import { createMessage } from "./validation.js";

export const HANDOVER_OUTCOMES = ["accepted", "accepted_with_defects", "refused"];

/** The coordinate space of a signature, which is an SVG path of M and L commands. */
export const SIGNATURE_SIZE = { width: 600, height: 300 };
const MIN_SIGNATURE_SEGMENTS = 5;
const METER_READING_PATTERN = /^\d{1,9}([.,]\d{1,3})?$/;

export const isMeterReading = (text) => METER_READING_PATTERN.test(text?.trim() ?? "");

const isSignature = (path) => (path ?? "").split("L").length > MIN_SIGNATURE_SEGMENTS;

export const isDefect = (item) => item.result === "defect";

/** The defective items of `walk`, each with its `roomName` and `location`. */
export const listDefects = (walk) =>
  walk.rooms.flatMap(({ name, location, items }) =>
    items.filter(isDefect).map((item) => ({ ...item, roomName: name, location })),
  );

export const listAllowedOutcomes = (walk) => [
  listDefects(walk).length > 0 ? "accepted_with_defects" : "accepted",
  "refused",
];

/** The steps of `walk` in order, as `{name, field, roomIndex?}`. `field` is a path in `walk`. */
export const listWalkSteps = (walk) => [
  ...walk.rooms.map((_room, roomIndex) => ({
    name: "room",
    field: `rooms[${roomIndex}]`,
    roomIndex,
  })),
  ...[
    ...["meters", "keys"].filter((name) => walk[name].length > 0),
    "outcome",
    "clientSignature",
    "staffSignature",
  ].map((name) => ({ name, field: name })),
];

const validateRoom = ({ name, isSkipped, items }) => {
  if (isSkipped && !items.some(isDefect)) return null;
  if (items.some((item) => !item.result)) return createMessage("handoverRoom", { name });
  const lacksNote = items.some((item) => isDefect(item) && !item.note?.trim());
  return lacksNote ? createMessage("handoverDefectNote", { name }) : null;
};

const validateKeys = ({ keys, outcome }) => {
  const isAccepted = Boolean(outcome) && outcome !== "refused";
  return isAccepted && keys.every((key) => key.count === 0) ? createMessage("handoverKeys") : null;
};

const validateOutcome = (walk) => {
  if (!listAllowedOutcomes(walk).includes(walk.outcome)) return createMessage("handoverOutcome");
  const lacksReason = walk.outcome === "refused" && !walk.refusalReason?.trim();
  return lacksReason ? createMessage("handoverReason") : null;
};

const STEP_VALIDATORS = {
  room: (walk, step) => validateRoom(walk.rooms[step.roomIndex]),
  meters: ({ meters }) =>
    meters.every((meter) => isMeterReading(meter.reading)) ? null : createMessage("handoverMeters"),
  keys: validateKeys,
  outcome: validateOutcome,
  clientSignature: (walk) =>
    isSignature(walk.clientSignature) ? null : createMessage("handoverClientSignature"),
  staffSignature: (walk) =>
    isSignature(walk.staffSignature) ? null : createMessage("handoverStaffSignature"),
};

/** The first incomplete step as `{stepIndex, field, message}`, or null. `message` names the step. */
export const findIncompleteStep = (walk) => {
  for (const [stepIndex, step] of listWalkSteps(walk).entries()) {
    const message = STEP_VALIDATORS[step.name](walk, step);
    if (message) return { stepIndex, field: step.field, message };
  }
  return null;
};

/** A blank walk. It copies `checklist`, so a later edit of the checklist does not affect it. */
export const createWalk = (checklist) => ({
  rooms: checklist.rooms.map((room) => ({
    ...room,
    isSkipped: false,
    items: room.items.map((item) => ({ ...item, result: null, note: "" })),
  })),
  meters: checklist.meters.map((name) => ({ name, reading: "" })),
  keys: checklist.keys.map((name) => ({ name, count: 0 })),
  outcome: null,
  refusalReason: "",
  clientSignature: "",
  staffSignature: "",
});

/** Applies `changes` and clears both signatures, which attest only to the content as signed. */
export const amendWalk = (walk, changes) => ({
  ...walk,
  ...changes,
  clientSignature: "",
  staffSignature: "",
});
