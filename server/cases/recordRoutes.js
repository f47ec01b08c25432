import { CASE_READ_PERMISSIONS } from "../../rules/permissions.js";
import { listAttachments } from "../files/store.js";
import { getRequestLanguage } from "../i18n.js";
import { listPhotoPaths } from "../pdf/photos.js";
import { findProjectTimeZone } from "../projects/projectStore.js";
import { listCaseVisits } from "../repairs/visits.js";
import { listCaseEvents } from "./eventStore.js";
import { getCase } from "./timeline.js";

const RENDERER_URL = new URL("./recordPdf.js", import.meta.url);

const buildRecordInput = ({ db, fileStore, clock }, caseRecord) => {
  const { id, projectId } = caseRecord;
  const addPhotoPaths = (entry) => ({
    ...entry,
    photoPaths: listPhotoPaths(fileStore, entry.attachments),
  });
  return {
    caseRecord: addPhotoPaths({ ...caseRecord, attachments: listAttachments(db, "case", id) }),
    // The record is made to be passed on, so it omits internal notes for staff too.
    events: listCaseEvents(db, id, { includeInternal: false }).map(addPhotoPaths),
    visits: listCaseVisits(db, id),
    timeZone: findProjectTimeZone(db, projectId),
    now: clock.now(),
  };
};

const sendCaseRecord = async (context, { actor, params, request, response }) => {
  const caseRecord = getCase(context.db, actor, params.id);
  const bytes = await context.workers.runTask(RENDERER_URL, "renderCaseRecord", {
    ...buildRecordInput(context, caseRecord),
    language: actor.language ?? getRequestLanguage(request),
  });
  response.attachment(`${caseRecord.number}.pdf`).send(Buffer.from(bytes));
};

export const recordRoutes = [
  {
    method: "get",
    path: "/cases/:id/record",
    permission: CASE_READ_PERMISSIONS,
    usesWorkers: true,
    respond: sendCaseRecord,
  },
];
