import assert from "node:assert/strict";
import { after, before, describe, test } from "node:test";
import { findActor } from "../../server/access/store.js";
import { listReportCases } from "../../server/reports/caseListStore.js";
import { recordPlanSteps } from "../support/queryPlans.js";
import { buildCaseInput, seedScenario } from "../support/scenario.js";
import { startTestServer } from "../support/testServer.js";

const QUEUE = "GET /cases?active=true&sort=due";
const QUEUE_CURSOR = Buffer.from('[1,"2027-01-01",1]').toString("base64url");
const NAME_CURSOR = Buffer.from('["clara",1]').toString("base64url");

/** [user, request, the index and key that the request must seek] */
const HOT_REQUESTS = [
  ["client", "GET /me", "unreadMessages (recipientId=?)"],
  ["client", "GET /me", "unreadNotifications (userId=?)"],
  ["client", "GET /cases", "casesByUnit (unitId=?)"],
  ["manager", "GET /cases", "casesByProject (projectId=?)"],
  ["representative", "GET /cases", "casesByRepresentative (repUserId=?)"],
  ["representative", "GET /cases", "casesByAssignee (assigneeId=?)"],
  ["manager", QUEUE, "caseQueueByProject (projectId=? AND active=?)"],
  ["representative", QUEUE, "caseQueueByRepresentative (repUserId=? AND active=?)"],
  ["representative", QUEUE, "caseQueueByAssignee (assigneeId=? AND active=?)"],
  ["admin", QUEUE, "caseQueue (active=?)"],
  ["admin", `${QUEUE}&cursor=${QUEUE_CURSOR}`, "caseQueue (active=? AND (priority,dueAt)>(?,?))"],
  ["admin", "GET /cases/summary", "caseQueue (active=? AND priority=? AND dueAt>? AND dueAt<?)"],
  ["manager", "GET /cases/summary", "caseQueueByProject (projectId=? AND active=?)"],
  ["admin", "GET /cases?status=rejected&type=complaint", "casesByStatus (status=?)"],
  ["representative", "GET /cases?status=rejected", "casesByRepresentative (repUserId=?)"],
  ["manager", "GET /cases?status=rejected", "caseFiltersByProject (projectId=?)"],
  ["manager", "GET /cases?status=closed&type=technical", "caseFiltersByProject (projectId=?)"],
  ["representative", "GET /cases?projectId={projectId}", "casesByRepresentative (repUserId=?)"],
  ["representative", "GET /handovers?projectId={projectId}", "handoversByUnit (unitId=?)"],
  ["admin", `${QUEUE}&status=open`, "caseQueue (active=?)"],
  ["admin", "GET /appointments?view=past", "closedAppointments (startsAt>?)"],
  ["admin", "GET /appointments?view=past", "appointmentsByStart (startsAt<?)"],
  ["manager", "GET /cases?q=leak", "casesByProject (projectId=?)"],
  ["representative", "GET /cases?unitId={unitId}", "casesByUnit (unitId=?)"],
  ["client", "GET /cases/{caseId}", "caseEventsByCase (caseId=?)"],
  ["representative", "GET /conversations", "conversationsByStaff (staffId=?)"],
  ["client", "GET /conversations/{chatId}/messages", "messagesByConversation (conversationId=?)"],
  [
    "client",
    "POST /conversations/{chatId}/messages",
    "unreadNotifications (userId=? AND link=? AND event=?)",
  ],
  [
    "client",
    "POST /conversations/{chatId}/read",
    "unreadMessages (recipientId=? AND conversationId=?)",
  ],
  ["client", "GET /notifications", "notificationsByUser (userId=? AND isListed=?)"],
  ["client", "GET /news", "newsItemsByProject (projectId=?)"],
  ["representative", "GET /projects", "unitOwnersByRepresentative (repUserId=?)"],
  ["representative", "GET /units", "unitsById (id=?)"],
  ["manager", "GET /units", "unitsByProject (projectId=?)"],
  ["representative", "GET /units/{unitId}", "assignedUnits (assigneeId=? AND unitId=?)"],
  ["manager", "GET /clients?q=clara", "unitOwnersByName (projectId=?)"],
  ["manager", "GET /conversations/contacts", "unitOwnersByName (projectId=?)"],
  [
    "manager",
    `GET /clients?cursor=${NAME_CURSOR}`,
    "unitOwnersByName (projectId=? AND ownerSortKey>?)",
  ],
  ["representative", "GET /clients", "assignedClients (assigneeId=?)"],
  ["client", "GET /warranties", "warrantyItemsByUnit (unitId=?)"],
  [
    "manager",
    "GET /appointments?view=fromToday",
    "appointmentsByProject (projectId=? AND startsAt>?)",
  ],
];

/** Subquery results, virtual tables, and the tables that stay small. */
const BOUNDED_SCAN_PATTERN =
  /^SCAN (\(subquery-\d+\)|page|tied|assigned|ownership|roles|projects|activeCaseCounts)( |$)|VIRTUAL TABLE/;

describe("query plans", () => {
  let scenario;
  let ids;

  before(async () => {
    scenario = await seedScenario(await startTestServer());
    const { client, representative, unit } = scenario;
    const caseRecord = await client.postBody("/cases", buildCaseInput(unit));
    const chat = await client.postBody("/conversations", { withUserId: representative.id });
    ids = { projectId: unit.projectId, unitId: unit.id, caseId: caseRecord.id, chatId: chat.id };
    await scenario.server.scheduler.stop();
  });
  after(() => scenario.server.close());

  const listPlanSteps = (testContext, userKey, request) => {
    const [method, path] = request.replace(/{(\w+)}/, (_match, key) => ids[key]).split(" ");
    const user = scenario[userKey];
    return recordPlanSteps(testContext, scenario.server.db, () =>
      method === "GET" ? user.getBody(path) : user.postBody(path, { text: "Hello" }),
    );
  };

  for (const [userKey, request, expectedSeek] of HOT_REQUESTS) {
    test(`${request} as ${userKey} seeks ${expectedSeek} and scans no large table`, async (t) => {
      const steps = await listPlanSteps(t, userKey, request);

      assert.ok(
        steps.some((step) => step.endsWith(`INDEX ${expectedSeek}`)),
        steps.join("\n"),
      );
      assert.deepEqual(
        steps.filter((step) => /^SCAN|AUTOMATIC/.test(step) && !BOUNDED_SCAN_PATTERN.test(step)),
        [],
      );
    });
  }

  // The route runs this query on a worker thread, where its plan cannot be recorded.
  for (const [userKey, subset, expectedIndex] of [
    ["admin", undefined, "allCasesByOpening"],
    ["admin", "resolvedInRange", "allCasesByResolution"],
    ["manager", undefined, "casesByOpening"],
    ["representative", undefined, "casesByRepresentative"],
  ]) {
    test(`the cases behind a figure as ${userKey} seek ${expectedIndex}`, async (t) => {
      const { db } = scenario.server;
      const input = { actor: findActor(db, scenario[userKey].id), query: { subset } };

      const steps = await recordPlanSteps(t, db, () => listReportCases(db, input));

      assert.ok(
        steps.some((step) => step.includes(`INDEX ${expectedIndex} (`)),
        steps.join("\n"),
      );
    });
  }
});
