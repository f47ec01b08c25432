import { createPdf } from "../sampleFiles.js";
import { buildRangeInput } from "../slots.js";
import { MANAGERS, PROJECT_MANAGERS, PROJECT_READERS, STAFF, SYSTEM_ROLES } from "./callers.js";
import { SCHEDULE } from "./fixture.js";

const anyRole = { permitted: SYSTEM_ROLES };
const reader = { permitted: SYSTEM_ROLES, reached: PROJECT_READERS };
const staff = { permitted: STAFF, reached: PROJECT_READERS };
const publisher = { permitted: MANAGERS, reached: PROJECT_MANAGERS };
const projectSetting = { permitted: STAFF, reached: PROJECT_MANAGERS };

const CHECKLIST = {
  rooms: [{ name: "Hall", location: "entrance", items: [{ name: "Door", category: "carpentry" }] }],
  meters: ["Water"],
  keys: ["Front door"],
};

export const buildProjectRows = ({ project, emptyProject, phase, uploadPhoto }) => {
  const projectId = project.id;
  const day = { projectId, date: "2027-01-13" };
  return {
    "GET /projects": anyRole,
    "GET /projects/:id": reader,
    "GET /phases": { ...anyRole, query: { projectId }, shows: "MarkPhase" },
    "POST /phases": { ...publisher, body: { projectId, name: "MarkPhase 2", ...SCHEDULE } },
    "GET /phases/:id": reader,
    "PATCH /phases/:id": { ...publisher, body: { percent: 40 } },
    "DELETE /phases/:id": publisher,
    "POST /phases/:id/photos": { ...publisher, upload: uploadPhoto, body: {} },
    "PATCH /phases/:phaseId/photos/:photoId": { ...publisher, body: { caption: "Slab" } },
    "DELETE /phases/:phaseId/photos/:photoId": publisher,
    "POST /projects/:id/standard-phases": { ...publisher, id: emptyProject.id, body: SCHEDULE },
    "PUT /projects/:id/phase-order": { ...publisher, body: { phaseIds: [phase.id] } },

    "GET /news": { ...anyRole, shows: "MarkNews" },
    "POST /news": { ...publisher, body: { projectId, title: "MarkNews", body: "Text" } },
    "GET /news/:id": reader,
    "PATCH /news/:id": { ...publisher, body: { title: "MarkNews 2" } },
    "DELETE /news/:id": publisher,

    "GET /manuals": { ...anyRole, shows: "MarkManual" },
    "POST /manuals": {
      ...publisher,
      upload: async (user) => user.uploadFile(await createPdf(), "manual.pdf"),
      body: { projectId, title: "MarkManual" },
    },
    "PATCH /manuals/:id": { ...publisher, body: { title: "MarkManual 2" } },
    "DELETE /manuals/:id": publisher,

    "GET /slots": { ...reader, query: { projectId } },
    "POST /slots": { ...staff, body: buildRangeInput(project, { date: "2027-01-14" }) },
    "POST /slots/block-day": { ...staff, body: { ...day, blocked: true } },
    "POST /slots/clear-day": { ...staff, body: day },
    "PATCH /slots/:id": { ...staff, body: { blocked: true } },
    "DELETE /slots/:id": staff,

    "GET /projects/:id/checklist": staff,
    "PUT /projects/:id/checklist": { ...projectSetting, body: CHECKLIST },
    "GET /projects/:projectId/warranty-template": projectSetting,
    "POST /projects/:projectId/warranty-template": {
      ...projectSetting,
      body: { component: "Lift", months: 6 },
    },
    "PATCH /projects/:projectId/warranty-template/:id": { ...projectSetting, body: { months: 6 } },
    "DELETE /projects/:projectId/warranty-template/:id": projectSetting,
    "POST /projects/:projectId/warranty-template/standard": projectSetting,
    "POST /projects/:projectId/warranty-template/apply": projectSetting,
  };
};
