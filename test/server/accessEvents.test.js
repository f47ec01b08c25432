import assert from "node:assert/strict";
import { once } from "node:events";
import { after, describe, test } from "node:test";
import {
  ALL_CALLERS,
  BOOKING_READERS,
  CHAT_PARTICIPANTS,
  HOUSEHOLD,
  listLeakedMarkers,
  PROJECT_MANAGERS,
  PROJECT_READERS,
  SIGNED_IN,
  UNIT_READERS,
  UNIT_STAFF,
} from "../support/access/callers.js";
import { startAccessFixture } from "../support/access/fixture.js";
import { buildAccessTable, findAllowedCaller, sendRowRequest } from "../support/access/table.js";
import { openSocketProbe } from "../support/socketProbe.js";

const CASE_TEAM = ["representative", "assignee"];
const PROJECT_CLIENTS = [...HOUSEHOLD, "neighbor"];

/** The exact recipients, by socket event or channel, when the manager sends a row's request. */
const EXPECTED_RECIPIENTS = {
  "POST /cases": { "case.updated": BOOKING_READERS, mail: [...HOUSEHOLD, "representative"] },
  "POST /cases/:id/comments": {
    "case.updated": UNIT_READERS,
    "notification.new": [...HOUSEHOLD, ...CASE_TEAM],
    "notification.banner": [...HOUSEHOLD, ...CASE_TEAM],
    push: [...HOUSEHOLD, ...CASE_TEAM],
    mail: [...HOUSEHOLD, ...CASE_TEAM],
  },
  "POST /cases/:id/comments internal": {
    "case.updated": UNIT_STAFF,
    "notification.new": CASE_TEAM,
    push: CASE_TEAM,
    mail: CASE_TEAM,
  },
  "POST /cases/:id/comments on the seller's": {
    "case.updated": PROJECT_MANAGERS,
    push: [],
    mail: [],
  },
  "POST /appointments": {
    "appointment.updated": BOOKING_READERS,
    "slot.updated": PROJECT_READERS,
    mail: [...HOUSEHOLD, "representative"],
  },
  "POST /slots": { "slots.changed": PROJECT_READERS },
  "PATCH /phases/:id": { "phase.updated": PROJECT_READERS, push: PROJECT_CLIENTS, mail: [] },
  "DELETE /phases/:id": { "phase.deleted": PROJECT_READERS },
  "POST /news": { "news.updated": PROJECT_READERS, push: PROJECT_CLIENTS, mail: [] },
  "DELETE /news/:id": { "news.deleted": PROJECT_READERS },
  "POST /manuals": { "manual.updated": PROJECT_READERS },
  "DELETE /manuals/:id": { "manual.deleted": PROJECT_READERS },
  "PATCH /warranties/:id": { "warranty.updated": UNIT_READERS },
  "DELETE /warranties/:id": { "warranty.deleted": UNIT_READERS },
  "POST /projects/:projectId/warranty-template/apply": {
    "warranty.template_applied": PROJECT_READERS,
  },
  "POST /handovers": {
    "handover.updated": UNIT_READERS,
    "unit.updated": UNIT_READERS,
    mail: [...HOUSEHOLD, ...CASE_TEAM],
  },
  "POST /conversations/:id/messages": {
    "message.new": CHAT_PARTICIPANTS,
    push: ["owner"],
    mail: ["owner"],
  },
  "POST /conversations/:id/read": {
    "message.read": CHAT_PARTICIPANTS,
    "notification.read": ["manager"],
  },
};

/** Everything that the server sends unasked, as `{callerName, channel, text}`. */
const deliveries = [];
const pushes = [];
const fixture = await startAccessFixture({
  push: {
    register: async () => {},
    unregister: async () => {},
    send: async (push) => pushes.push(push),
  },
});
const { server } = fixture;
const table = buildAccessTable(fixture);

const sockets = await Promise.all(
  SIGNED_IN.map(async (callerName) => {
    const { socket } = await openSocketProbe(server, fixture[callerName]);
    return socket.on("message", (frame) =>
      deliveries.push({ callerName, channel: JSON.parse(frame).event, text: String(frame) }),
    );
  }),
);

const findCallerName = (field, value) => ALL_CALLERS.find((name) => fixture[name][field] === value);

const recordDeliveries = async (row, senderName) => {
  for (const list of [deliveries, pushes, server.mailer.inbox]) list.length = 0;
  const { status } = await sendRowRequest(fixture, row, senderName);
  assert.ok(status < 300, `${row.name} returned ${status}`);
  for (const socket of sockets) socket.ping();
  await Promise.all(sockets.map((socket) => once(socket, "pong")));
  return [
    ...deliveries,
    ...pushes.map((push) => ({
      callerName: findCallerName("id", push.notification.userId),
      channel: "push",
      text: JSON.stringify(push),
    })),
    ...server.mailer.inbox.map((mail) => ({
      callerName: findCallerName("email", mail.to),
      channel: "mail",
      text: JSON.stringify(mail),
    })),
  ];
};

describe("socket events, pushes and e-mails", () => {
  after(() => server.close());

  for (const callerName of ["nobody", "deactivated"]) {
    test(`a socket is refused to ${callerName}`, () =>
      assert.rejects(openSocketProbe(server, fixture[callerName]), /401/));
  }

  for (const [rowName, recipientsByChannel] of Object.entries(EXPECTED_RECIPIENTS)) {
    test(`${rowName} reaches exactly its audience`, async () => {
      const sent = await recordDeliveries(
        table.find((row) => row.name === rowName),
        "manager",
      );
      for (const [channel, expected] of Object.entries(recipientsByChannel)) {
        const actual = sent
          .filter((item) => item.channel === channel)
          .map((item) => item.callerName);
        assert.deepEqual({ [channel]: new Set(actual) }, { [channel]: new Set(expected) });
      }
    });
  }

  const writeRows = table.filter((row) => row.method !== "GET" && !row.status && !row.endsSession);
  for (const row of writeRows) {
    test(`${row.name} sends nobody a record out of their reach`, async () => {
      const sent = await recordDeliveries(row, findAllowedCaller(row));
      assert.deepEqual(
        sent.filter(({ callerName, text }) => listLeakedMarkers(callerName, text).length > 0),
        [],
      );
    });
  }
});
