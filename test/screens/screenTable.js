import { readdirSync, readFileSync } from "node:fs";

const DESTINATIONS_DIRECTORY = new URL("../../navigation/destinations/", import.meta.url);

const CLIENTS = ["owner", "buyer"];
const STAFF = ["representative", "manager", "admin"];
const EDITORS = ["manager", "admin"];
const ADMIN = ["admin"];

/** Keys of DEMO_ACCOUNTS. */
export const ROLES = [...CLIENTS, ...STAFF];

/**
 * Who sees each destination. A row is a list of roles, or `{roles, query?, sheets?}`.
 * `sheets` maps the name of a sheet to the locale key of the button that opens it.
 */
const ROWS = {
  Home: ROLES,
  Profile: { roles: ROLES, sheets: { SignOut: "profile.signOut" } },
  Privacy: ROLES,
  MyProject: ROLES,
  PhasePlan: EDITORS,
  Phase: ROLES,
  PhaseEdit: EDITORS,
  CaseQueue: { roles: STAFF, sheets: { Status: "common.status" } },
  Cases: CLIENTS,
  NewCase: { roles: ROLES, query: "?type=technical", sheets: { Attach: "files.attach" } },
  Case: ROLES,
  Notifications: ROLES,
  NotificationSettings: ADMIN,
  Admin: ADMIN,
  Users: ADMIN,
  NewUser: ADMIN,
  User: { roles: ADMIN, sheets: { Deactivate: "users.deactivate" } },
  UserEdit: ADMIN,
  WorkloadTransfer: ADMIN,
  AdminProjects: ADMIN,
  NewProject: ADMIN,
  AdminProject: ADMIN,
  ProjectEdit: ADMIN,
  NewUnit: ADMIN,
  UnitEdit: ADMIN,
  Assignments: ADMIN,
  Invitations: { roles: ADMIN, sheets: { InviteOwners: "invitations.inviteOwners" } },
  Roles: ADMIN,
  NewRole: ADMIN,
  Role: ADMIN,
  Departments: ADMIN,
  Positions: ADMIN,
  Activity: ADMIN,
  DeletionRequests: ADMIN,
  Units: STAFF,
  Unit: STAFF,
  Agenda: STAFF,
  Availability: STAFF,
  NewSlots: { roles: STAFF, query: "?projectId=:projectId&type=visit" },
  Appointments: CLIENTS,
  Booking: { roles: ROLES, query: "?projectId=:projectId&type=visit" },
  Appointment: { roles: ROLES, sheets: { Cancel: "common.cancel" } },
  Reschedule: { roles: ROLES, query: "?projectId=:projectId&type=:appointmentType" },
  RepairVisit: { roles: ["owner", ...STAFF], query: "?projectId=:projectId" },
  Chat: ROLES,
  Conversation: ROLES,
  Warranties: ROLES,
  WarrantyTemplate: EDITORS,
  News: ROLES,
  NewNewsItem: EDITORS,
  NewsArticle: ROLES,
  EditNewsItem: EDITORS,
  Manuals: ROLES,
  Document: { roles: ["owner", ...STAFF], query: "?name=:fileName" },
  Import: ADMIN,
  Reports: ADMIN,
  ReportCases: ADMIN,
  ReportAppointments: ADMIN,
  HandoverWalk: STAFF,
  Handover: ["owner", ...STAFF],
  HandoverChecklist: EDITORS,
};

/** Reads the destination table as text, because Node.js cannot import its screen components. */
const readDestinations = () =>
  readdirSync(DESTINATIONS_DIRECTORY).flatMap((fileName) => {
    const source = readFileSync(new URL(fileName, DESTINATIONS_DIRECTORY), "utf8");
    return [...source.matchAll(/\bname: "(?<name>\w+)",.*?\bpath: "(?<path>[^"]+)"/gs)].map(
      (match) => match.groups,
    );
  });

/** Returns `{name, link, roles, sheetButtonKey?}` for every destination and sheet. */
export const listScreens = () => {
  const paths = Object.fromEntries(readDestinations().map(({ name, path }) => [name, path]));
  const unmatchedNames = Object.keys({ ...paths, ...ROWS }).filter(
    (name) => !paths[name] || !ROWS[name],
  );
  if (unmatchedNames.length > 0) {
    throw new Error(`ROWS and DESTINATIONS differ in: ${unmatchedNames.join(", ")}`);
  }
  return Object.entries(ROWS).flatMap(([name, row]) => {
    const { roles, query = "", sheets = {} } = Array.isArray(row) ? { roles: row } : row;
    const screen = { name, link: paths[name] + query, roles };
    const sheetScreens = Object.entries(sheets).map(([sheetName, sheetButtonKey]) => ({
      ...screen,
      name: `${name}-${sheetName}`,
      sheetButtonKey,
    }));
    return [screen, ...sheetScreens];
  });
};
