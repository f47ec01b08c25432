import { canReopenCase, isCaseActive } from "../../rules/cases.js";
import { MAX_NAME_LENGTH, MAX_WALK_ITEMS } from "../../rules/handoverSchemas.js";
import { LANGUAGES } from "../../rules/languages.js";
import { foldText } from "../../rules/text.js";
import { openCase } from "../cases/creation.js";
import { publishCase } from "../cases/notifications.js";
import { findCase } from "../cases/store.js";
import { appendCaseEvent } from "../cases/timeline.js";
import { recordStatusChange } from "../cases/workflow.js";
import { getTranslator } from "../i18n.js";
import { getCanonicalName } from "./checklists.js";
import { insertDefect, listRefusedHandoverIds, listStoredDefects } from "./store.js";

const UNLISTED_NAMES = LANGUAGES.map((language) =>
  getTranslator(language)("handover.unlistedDefect"),
);

/** Defects that are not on the checklist share one name, so their notes tell them apart. */
const getItemName = ({ name, note }) =>
  note && UNLISTED_NAMES.includes(name) ? note.slice(0, MAX_NAME_LENGTH).trim() : name;

/** Equal for the same item of the same room, across walks and languages. */
const buildDefectKey = (defect) =>
  foldText([defect.roomName, getItemName(defect)].map(getCanonicalName).join("\n"));

/** The defects of the unit's refused handovers whose `caseRecord` its owners can still pursue. */
const listPendingDefects = ({ db, clock }, unit) => {
  const defects = listRefusedHandoverIds(db, unit.id).flatMap((id) => listStoredDefects(db, id));
  const latestByCaseId = new Map(defects.map((defect) => [defect.caseId, defect]));
  return [...latestByCaseId.values()]
    .map((defect) => ({
      ...defect,
      key: buildDefectKey(defect),
      caseRecord: findCase(db, defect.caseId),
    }))
    .filter(({ caseRecord }) => unit.ownerIds.includes(caseRecord.clientId))
    .filter(({ caseRecord }) => isCaseActive(caseRecord) || canReopenCase(caseRecord, clock.now()));
};

/** Adds to each room of `checklist` the pending defects for which it has no item. */
export const addPendingDefects = (context, unit, checklist) => {
  const pendingDefects = listPendingDefects(context, unit);
  const rooms = checklist.rooms.map((room) => {
    const itemKeys = room.items.map((item) => buildDefectKey({ ...item, roomName: room.name }));
    const addedItems = pendingDefects
      .filter((defect) => getCanonicalName(defect.roomName) === getCanonicalName(room.name))
      .filter((defect) => !itemKeys.includes(defect.key))
      .map((defect) => ({ name: getItemName(defect), category: defect.category }));
    return { ...room, items: [...room.items, ...addedItems].slice(0, MAX_WALK_ITEMS) };
  });
  return { ...checklist, rooms };
};

const openDefectCase = (context, actor, { projectId, unitId, clientId }, defect) => {
  const { id } = openCase(context, actor, {
    type: "technical",
    projectId,
    unitId,
    clientId,
    title: `${defect.roomName}: ${defect.name}`,
    description: defect.note,
    location: defect.location,
    category: defect.category,
    fileKeys: defect.fileKeys,
  });
  return { caseId: id, commentId: null };
};

const continueDefectCase = (context, actor, caseRecord, { note, fileKeys }) => {
  const caseId = caseRecord.id;
  if (!isCaseActive(caseRecord)) {
    recordStatusChange(context, actor, caseRecord, { status: "in_progress" });
  }
  const commentId = appendCaseEvent(context, actor, {
    caseId,
    kind: "comment",
    text: note,
    fileKeys,
  });
  publishCase(context, caseId);
  return { caseId, commentId };
};

/** Gives each defect a case: the one from an earlier walk of `unit`, or else a new one. */
export const recordDefects = (context, actor, { handover, unit, defects }) => {
  let pendingDefects = listPendingDefects(context, unit);
  for (const [defectIndex, defect] of defects.entries()) {
    const key = buildDefectKey(defect);
    const match = pendingDefects.find((candidate) => candidate.key === key);
    pendingDefects = pendingDefects.filter((candidate) => candidate !== match);
    const ids = match
      ? continueDefectCase(context, actor, match.caseRecord, defect)
      : openDefectCase(context, actor, handover, defect);
    insertDefect(context.db, { handoverId: handover.id, defectIndex, ...ids });
  }
};
