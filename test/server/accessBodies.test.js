import assert from "node:assert/strict";
import { after, describe, test } from "node:test";
import { startAccessFixture } from "../support/access/fixture.js";
import { startConversation } from "../support/chat.js";
import { buildDefectiveRooms } from "../support/handover.js";
import { buildCaseInput } from "../support/scenario.js";
import { bookSlot, createSlots } from "../support/slots.js";

const fixture = await startAccessFixture();
const { admin, manager, representative, owner, coOwner, neighbor, stranger } = fixture;
const { project, otherProject, unit, neighborUnit, otherUnit, openCase, sellerCase, walk } =
  fixture;
const slotId = fixture.slots[1].id;
const casePath = `/cases/${openCase.id}`;
const { messagesPath } = fixture.conversation;
const [otherSlot] = await createSlots({ admin, project: otherProject });
const neighborBooking = await bookSlot(neighbor, fixture.slots[2]);
const neighborConversation = await startConversation(neighbor, manager);
// The owner uploaded it. Each caller who tries to attach it may read it.
const { fileKey } = openCase.attachments[0];
const fileKeys = [fileKey];

/** `[caller, path, body]` of POST requests that name a record which the caller may not use. */
const FOREIGN_IDS = {
  "a neighbor's unit in a case": [neighbor, "/cases", buildCaseInput(unit)],
  "a neighbor's warranty item in a case": [
    neighbor,
    "/cases",
    buildCaseInput(neighborUnit, { warrantyItemId: fixture.warranty.id }),
  ],
  "another project's client in a case": [
    manager,
    "/cases",
    buildCaseInput(unit, { clientId: stranger.id }),
  ],
  "a neighbor's unit in a booking": [neighbor, "/appointments", { slotId, unitId: unit.id }],
  "a neighbor's case in a booking": [neighbor, "/appointments", { slotId, caseIds: [openCase.id] }],
  "the seller's case in a booking": [owner, "/appointments", { slotId, caseIds: [sellerCase.id] }],
  "another project's slot in a booking": [owner, "/appointments", { slotId: otherSlot.id }],
  "another's client in a booking": [
    representative,
    "/appointments",
    { slotId, clientId: neighbor.id },
  ],
  "another project's slot in a rescheduling": [
    owner,
    `/appointments/${fixture.booking.id}/reschedule`,
    { slotId: otherSlot.id },
  ],
  "a neighbor's booking in a repair visit": [
    owner,
    `${casePath}/visits`,
    { appointmentId: neighborBooking.id },
  ],
  "a neighbor's booking in a handover": [
    representative,
    "/handovers",
    { ...walk, appointmentId: neighborBooking.id },
  ],
  "one foreign case in a bulk change": [
    representative,
    "/cases/bulk-status",
    { caseIds: [openCase.id, sellerCase.id], status: "in_review" },
  ],
  "another's file in a case": [coOwner, "/cases", buildCaseInput(unit, { fileKeys })],
  "another's file in a comment": [coOwner, `${casePath}/comments`, { fileKeys }],
  "another's file in a status change": [
    manager,
    `${casePath}/status`,
    { status: "in_review", fileKeys },
  ],
  "another's file in a message": [manager, neighborConversation.messagesPath, { fileKey }],
  "another's file in a phase": [manager, `/phases/${fixture.phase.id}/photos`, { fileKey }],
  "another's file in news": [
    manager,
    "/news",
    { projectId: project.id, title: "Title", body: "Text", imageKey: fileKey },
  ],
  "another's file in a manual": [
    admin,
    "/manuals",
    { projectId: project.id, title: "Title", fileKey: fixture.manual.fileKey },
  ],
  "another's file in a handover": [
    manager,
    "/handovers",
    { ...walk, ...buildDefectiveRooms([fileKeys]) },
  ],
};

const TAKEN_IDS = {
  case: [neighbor, "/cases", buildCaseInput(neighborUnit, { id: openCase.id })],
  comment: [owner, `${casePath}/comments`, { id: fixture.internalNote.id, text: "Text" }],
  message: [neighbor, neighborConversation.messagesPath, { id: fixture.message.id, text: "Text" }],
  handover: [representative, "/handovers", { ...walk, id: fixture.handover.id }],
};

const INSTANT = "2020-02-02T02:02:02.000Z";

/** `[caller, "METHOD path", valid body, fields that the caller may not set]` */
const PROTECTED_FIELDS = [
  [
    owner,
    "PATCH /me",
    { language: "en" },
    {
      roleId: admin.roleId,
      email: "new@example.com",
      fullName: "New",
      repUserId: admin.id,
      unitIds: [],
    },
  ],
  [
    owner,
    "POST /cases",
    buildCaseInput(unit),
    {
      number: "CTG-1",
      status: "closed",
      assigneeId: admin.id,
      authorId: admin.id,
      projectId: otherProject.id,
      dueAt: INSTANT,
      createdAt: INSTANT,
      warrantyStanding: "covered",
      rating: 5,
    },
  ],
  [
    owner,
    `POST ${casePath}/comments`,
    { text: "Text" },
    { authorId: admin.id, kind: "status", toStatus: "closed", caseId: sellerCase.id, at: INSTANT },
  ],
  [
    owner,
    "POST /appointments",
    { slotId },
    { status: "done", startsAt: INSTANT, type: "delivery" },
  ],
  [
    owner,
    `POST ${messagesPath}`,
    { text: "Text" },
    { senderId: manager.id, recipientId: neighbor.id, sentAt: INSTANT, readAt: INSTANT },
  ],
  [owner, "POST /devices", { token: "device", platform: "ios" }, { userId: admin.id }],
  [
    manager,
    `PATCH /slots/${slotId}`,
    {},
    { booked: 1, projectId: otherProject.id, id: otherSlot.id },
  ],
  [
    manager,
    `PATCH /phases/${fixture.phase.id}`,
    {},
    { projectId: otherProject.id, actualEnd: "2020-02-02" },
  ],
  [
    manager,
    `PATCH /news/${fixture.news.id}`,
    {},
    { projectId: otherProject.id, authorId: admin.id, publishedAt: INSTANT },
  ],
  [
    manager,
    `PATCH /warranties/${fixture.warranty.id}`,
    { months: 6 },
    { unitId: otherUnit.id, endDate: "2099-01-01" },
  ],
  [
    manager,
    "POST /handovers",
    walk,
    { authorId: admin.id, clientName: "New", signedDate: "2020-02-02" },
  ],
  [admin, `PATCH /units/${unit.id}`, {}, { projectId: otherProject.id, id: otherUnit.id }],
  [
    admin,
    `PATCH /admin/users/${owner.id}`,
    {},
    { id: neighbor.id, authSubject: "subject", createdAt: INSTANT },
  ],
];

const postIsolated = ([caller, path, body]) => fixture.runIsolated(() => caller.post(path, body));

describe("request bodies", () => {
  after(() => fixture.server.close());

  for (const [description, request] of Object.entries(FOREIGN_IDS)) {
    test(`${description} gets 404`, async () => {
      assert.equal((await postIsolated(request)).status, 404);
    });
  }

  for (const [kind, request] of Object.entries(TAKEN_IDS)) {
    test(`the id of another's ${kind} gets 409 and not the record`, async () => {
      const { status, body } = await postIsolated(request);
      assert.deepEqual([status, Object.keys(body)], [409, ["error", "message"]]);
    });
  }

  for (const [path, body] of [
    ["/cases", buildCaseInput(unit)],
    ["/appointments", { slotId }],
  ]) {
    test(`a client cannot POST ${path} in a co-owner's name`, async () => {
      const response = await postIsolated([owner, path, { ...body, clientId: coOwner.id }]);
      assert.equal(response.status, 403);
    });
  }

  for (const [caller, route, validBody, protectedFields] of PROTECTED_FIELDS) {
    test(`${route.replace(/[\da-f-]{36}/, ":id")} ignores protected fields`, async () => {
      const { body } = await fixture.runIsolated(() =>
        caller.sendRequest(...route.split(" "), { ...validBody, ...protectedFields }),
      );
      const record = body.user ?? body;
      for (const [field, value] of Object.entries(protectedFields)) {
        assert.ok(field in record, `${field} is missing from ${JSON.stringify(record)}`);
        assert.notDeepEqual(record[field], value, field);
      }
    });
  }
});
