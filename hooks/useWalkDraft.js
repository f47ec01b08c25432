import { useDraft } from "./useDraft.js";

/**
 * The unfinished handover of a unit on this device. The draft is the result of `createWalk` plus
 * `{id, unit, clientId, appointmentId, signedAt, stepIndex, editedItemIndex}`, and its items hold
 * their local `files`.
 */
export const useWalkDraft = (unitId) => useDraft(`handover-${unitId}`, { version: 1 });
