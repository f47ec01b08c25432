import { buildAccountRows, buildAdminRows, buildFileRows } from "./accountRows.js";
import { SIGNED_IN } from "./callers.js";
import { buildBookingRows, buildCaseRows, buildChatRows, buildUnitRows } from "./homeRows.js";
import { buildProjectRows } from "./projectRows.js";

/*
 * A row's key is "<METHOD> <path pattern> [description]".
 *
 * row: { permitted, reached?, forbidden?, status?, shows?, id?, query?, body?, upload?, endsSession? }
 *   permitted  the callers whose role allows the request; other signed-in callers get 403
 *   reached    the callers who reach the record; other permitted callers get 404
 *   forbidden  callers who reach the record and still get 403
 *   status     the status of an allowed request, if it is not 2xx
 *   shows      a marker that each of its readers must find in the response
 *   id         the path parameter, if it is not the default of `buildPathIds`
 *   body       the body, or `(caller) => body`
 *   upload     `(caller) => fileKey`, which is added to the body
 *   endsSession  the request closes a caller's sockets
 */

const ROW_BUILDERS = [
  buildAccountRows,
  buildFileRows,
  buildAdminRows,
  buildCaseRows,
  buildBookingRows,
  buildUnitRows,
  buildChatRows,
  buildProjectRows,
];

/** The value of a path parameter, by the segment before it. */
const buildPathIds = (fixture) => ({
  appointments: fixture.booking.id,
  cases: fixture.openCase.id,
  conversations: fixture.conversation.id,
  departments: fixture.emptyDepartment.id,
  devices: fixture.device.token,
  handovers: fixture.handover.id,
  manuals: fixture.manual.id,
  news: fixture.news.id,
  "notification-rules": "case.created",
  notifications: fixture.notification.id,
  phases: fixture.phase.id,
  photos: fixture.phase.photos[0].id,
  positions: fixture.position.id,
  projects: fixture.project.id,
  roles: fixture.role.id,
  slots: fixture.slots[1].id,
  units: fixture.unit.id,
  users: fixture.owner.id,
  warranties: fixture.warranty.id,
  "warranty-template": fixture.templateItem.id,
});

export const buildAccessTable = (fixture) => {
  const pathIds = buildPathIds(fixture);
  return ROW_BUILDERS.flatMap((buildRows) => Object.entries(buildRows(fixture))).map(
    ([name, row]) => {
      const [method, pattern] = name.split(" ");
      const path = pattern.replace(
        /([\w-]+)\/:\w+/g,
        (_match, segment) => `${segment}/${row.id ?? pathIds[segment]}`,
      );
      return { ...row, name, method, pattern, path };
    },
  );
};

/** Returns the status that refuses the caller, or null if the request is allowed. */
export const getExpectedRefusal = (
  { permitted, reached = permitted, forbidden = [] },
  callerName,
) => {
  if (!permitted.includes(callerName)) return SIGNED_IN.includes(callerName) ? 403 : 401;
  if (!reached.includes(callerName)) return 404;
  return forbidden.includes(callerName) ? 403 : null;
};

export const findAllowedCaller = (row) =>
  row.permitted.find((callerName) => !getExpectedRefusal(row, callerName));

export const buildRowBody = async (fixture, row, callerName) => {
  const caller = fixture[callerName];
  if (typeof row.body === "function") return row.body(caller);
  if (row.upload && row.permitted.includes(callerName))
    return { ...row.body, fileKey: await row.upload(caller) };
  return row.body;
};

/** Sends the row's request and rolls its effects back. */
export const sendRowRequest = (fixture, row, callerName) =>
  fixture.runIsolated(async () =>
    fixture[callerName].sendRequest(
      row.method,
      `${row.path}?${new URLSearchParams(row.query)}`,
      await buildRowBody(fixture, row, callerName),
    ),
  );
