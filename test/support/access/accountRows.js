import { createFileForm } from "../../../dev/httpClient.js";
import { createPdf } from "../sampleFiles.js";
import {
  ADMINS,
  ALL_CALLERS,
  CHAT_PARTICIPANTS,
  CLIENTS,
  PROJECT_MANAGERS,
  PROJECT_READERS,
  SIGNED_IN,
  STAFF,
  SYSTEM_ROLES,
  UNIT_READERS,
  UNIT_STAFF,
} from "./callers.js";

const anyone = { permitted: ALL_CALLERS };
const signedIn = { permitted: SIGNED_IN };
const nonStaff = { permitted: [...CLIENTS, "noPermissions"] };
const admin = { permitted: ADMINS };
const signInPage = {
  ...anyone,
  query: { redirect_uri: "lintel://signed-in", state: "state", code_challenge: "c".repeat(43) },
};

export const buildAccountRows = () => ({
  "GET /health": anyone,
  "GET /auth/sign-in": signInPage,
  "POST /auth/sign-in": { ...signInPage, status: 422 },
  "POST /auth/code": { ...signInPage, status: 422 },
  "POST /auth/session": { ...anyone, body: { grant: "unknown", verifier: "unknown" }, status: 401 },
  "DELETE /auth/session": { ...signedIn, endsSession: true },
  "GET /me": signedIn,
  "PATCH /me": { ...signedIn, body: { language: "es" } },
  "GET /me/export": { ...nonStaff, shows: "MarkCase" },
  "GET /me/deletion-request": signedIn,
  "POST /me/deletion-request": nonStaff,
  "DELETE /me/deletion-request": signedIn,
  "POST /devices": { ...signedIn, body: { token: "new-device", platform: "android" } },
  "DELETE /devices/:token": { ...signedIn, reached: ["owner"] },
  "GET /notifications": { permitted: SYSTEM_ROLES },
  "GET /notifications/case-counts": { permitted: SYSTEM_ROLES },
  "POST /notifications/:id/read": { permitted: SYSTEM_ROLES, reached: ["owner"] },
  "POST /notifications/read-all": { permitted: SYSTEM_ROLES },
  "POST /notifications/read-link": { ...signedIn, body: { link: "/cases" } },
});

export const buildFileRows = (fixture) => {
  const getFirstKey = ({ attachments }) => attachments[0].fileKey;
  const pictures = {
    "a case's photo": [getFirstKey(fixture.openCase), UNIT_READERS],
    "an internal note's photo": [getFirstKey(fixture.internalNote), UNIT_STAFF],
    "the seller's photo": [getFirstKey(fixture.sellerCase), [...PROJECT_MANAGERS, "formerOwner"]],
    "a chat photo": [fixture.message.attachment.fileKey, CHAT_PARTICIPANTS],
    "a phase's photo": [fixture.phase.photos[0].fileKey, PROJECT_READERS],
    "a news image": [fixture.news.imageKey, PROJECT_READERS],
  };
  const documents = {
    "a manual": [fixture.manual.fileKey, PROJECT_READERS],
    "a certificate": [fixture.handover.certificate.fileKey, UNIT_READERS],
    "the seller's certificate": [fixture.sellerHandover.certificate.fileKey, UNIT_STAFF],
  };
  const buildRows = (files, variant) =>
    Object.fromEntries(
      Object.entries(files).map(([name, [id, reached]]) => [
        `GET /files/:fileKey ${variant} of ${name}`,
        { ...signedIn, reached, id, query: { variant } },
      ]),
    );
  return {
    "POST /files": { ...signedIn, body: async () => createFileForm(await createPdf(), "a.pdf") },
    ...buildRows({ ...pictures, ...documents }, "original"),
    ...buildRows(pictures, "thumbnail"),
  };
};

export const buildAdminRows = ({ project, owner, manager, representative, emptyDepartment }) => {
  const projectId = project.id;
  const ownerList = "Project,Unit,Owner name,Owner e-mail\nOther,O-2,Nora,nora@example.com";
  return {
    "GET /staff": { permitted: STAFF },
    "GET /clients": { permitted: STAFF, shows: "mark.owner@example.com" },
    "GET /clients search": { permitted: STAFF, query: { q: "Mark" }, shows: "MarkOwner" },
    "GET /clients/ids": admin,
    "GET /time-zones": admin,
    "POST /projects": { ...admin, body: { name: "New", city: "Cali", timeZone: "UTC" } },
    "PATCH /projects/:id": { ...admin, body: { city: "Pasto" } },
    "POST /units": { ...admin, body: { projectId, code: "T-3" } },
    "PATCH /units/:id": { ...admin, body: { deliveredAt: "2027-01-05" } },
    "GET /admin/setup": admin,
    "GET /admin/activity": admin,
    "GET /admin/users": admin,
    "POST /admin/users": {
      ...admin,
      body: { fullName: "Nora", email: "nora@example.com", roleId: owner.roleId },
    },
    "GET /admin/users/:id": admin,
    "PATCH /admin/users/:id": { ...admin, body: { fullName: "MarkOwner 2" } },
    "GET /admin/users/:id/workload": admin,
    "POST /admin/users/:id/transfer": {
      ...admin,
      id: representative.id,
      body: { toUserId: manager.id },
    },
    "GET /admin/deletion-requests": admin,
    "POST /admin/users/:id/anonymize": { ...admin, endsSession: true },
    "GET /admin/invitations": { ...admin, query: { projectId } },
    "POST /admin/invitations": { ...admin, body: { userId: owner.id } },
    "POST /admin/assignments": { ...admin, body: { clientIds: [owner.id], repUserId: manager.id } },
    "GET /admin/roles": admin,
    "POST /admin/roles": { ...admin, body: { name: "New", permissions: ["news.view"] } },
    "PATCH /admin/roles/:id": { ...admin, body: { name: "Renamed" } },
    "DELETE /admin/roles/:id": admin,
    "GET /admin/departments": admin,
    "POST /admin/departments": { ...admin, body: { name: "New" } },
    "PATCH /admin/departments/:id": { ...admin, body: { name: "Renamed" } },
    "DELETE /admin/departments/:id": admin,
    "GET /admin/positions": admin,
    "POST /admin/positions": { ...admin, body: { name: "New", departmentId: emptyDepartment.id } },
    "PATCH /admin/positions/:id": { ...admin, body: { name: "Renamed" } },
    "DELETE /admin/positions/:id": admin,
    "GET /admin/notification-rules": admin,
    "PATCH /admin/notification-rules/:event": { ...admin, body: { email: false } },
    "POST /admin/imports": { ...admin, body: () => createFileForm(ownerList, "owners.csv") },
    "GET /admin/imports/template.csv": admin,
    "GET /reports": admin,
    "GET /reports/cases": { ...admin, shows: "MarkCase" },
    "GET /reports/cases.csv": { ...admin, shows: "MarkCase" },
  };
};
