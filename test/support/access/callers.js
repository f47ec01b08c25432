/* The groups restate docs/security.md. They import nothing from the code under test. */

// Who holds a route's permission.
export const ADMINS = ["admin"];
export const MANAGERS = ["manager", "wrongManager", ...ADMINS];
export const STAFF = [...MANAGERS, "representative", "wrongRepresentative", "assignee"];
export const CLIENTS = ["owner", "coOwner", "neighbor", "stranger", "formerOwner"];
export const SYSTEM_ROLES = [...CLIENTS, ...STAFF];
export const SIGNED_IN = [...SYSTEM_ROLES, "noPermissions"];
export const ALL_CALLERS = [...SIGNED_IN, "deactivated", "nobody"];

// Who reaches a record of the owner's home.
export const HOUSEHOLD = ["owner", "coOwner"];
export const PROJECT_MANAGERS = ["manager", "admin"];
export const BOOKING_READERS = [...HOUSEHOLD, ...PROJECT_MANAGERS, "representative"];
export const PROJECT_READERS = [...BOOKING_READERS, "neighbor"];
export const UNIT_READERS = [...BOOKING_READERS, "assignee"];
export const UNIT_STAFF = [...PROJECT_MANAGERS, "representative", "assignee"];
export const CHAT_PARTICIPANTS = ["owner", "manager"];

/** Text that the fixture stores in one kind of record, and the only callers who may receive it. */
export const MARKER_READERS = {
  MarkProject: [...PROJECT_READERS, "assignee", "noPermissions"],
  MarkPhase: PROJECT_READERS,
  MarkNews: PROJECT_READERS,
  MarkManual: PROJECT_READERS,
  MarkUnit: [...UNIT_READERS, "noPermissions"],
  MarkOwner: UNIT_READERS,
  "mark.owner@example.com": ["owner", ...UNIT_STAFF],
  MarkWarranty: UNIT_READERS,
  MarkHandover: UNIT_READERS,
  MarkCase: UNIT_READERS,
  MarkInternal: UNIT_STAFF,
  MarkBooking: BOOKING_READERS,
  MarkMessage: CHAT_PARTICIPANTS,
  MarkSellerCase: PROJECT_MANAGERS,
  MarkSellerBooking: PROJECT_MANAGERS,
  MarkSellerHandover: UNIT_STAFF,
};

export const listLeakedMarkers = (callerName, text) =>
  Object.keys(MARKER_READERS).filter(
    (marker) => text.includes(marker) && !MARKER_READERS[marker].includes(callerName),
  );
