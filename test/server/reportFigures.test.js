import assert from "node:assert/strict";
import { after, before, describe, test } from "node:test";
import { isDeepStrictEqual } from "node:util";
import * as fc from "fast-check";
import { DAY_MS, HOUR_MS } from "../../rules/time.js";
import { buildCaseInput, seedScenario } from "../support/scenario.js";
import { startTestServer, TEST_INSTANT } from "../support/testServer.js";

/* The expected figures come from the generated plans alone, with no SQL and no server code. */

const RESOLVED = ["in_review", "in_progress", "resolved"];
const REOPENED = [...RESOLVED, "in_progress"];
const CASE_PLANS = fc.sample(
  fc.noBias(
    fc.record({
      homeIndex: fc.nat(3),
      type: fc.constantFrom("technical", "technical", "request", "complaint"),
      category: fc.constantFrom("plumbing", "paint", "windows"),
      location: fc.constantFrom("kitchen", "bedroom"),
      ageHours: fc.integer({ min: 260, max: 2000 }),
      stepHours: fc.integer({ min: 1, max: 40 }),
      rating: fc.constantFrom(null, 2, 4, 5),
      statuses: fc.constantFrom(
        [],
        ["rejected"],
        ["in_review"],
        RESOLVED,
        REOPENED,
        [...RESOLVED, "closed"],
        [...REOPENED, "resolved", "closed"],
      ),
    }),
  ),
  { seed: 7, numRuns: 120 },
);

const formatDate = (timestamp, timeZone) =>
  new Date(timestamp).toLocaleDateString("sv", { timeZone });

/** Applies `plan` through the API, and returns the facts that it implies. */
const applyPlan = async ({ clock, admin }, { client, unit, project }, plan) => {
  const { type, statuses, stepHours } = plan;
  const defect =
    type === "technical"
      ? { category: plan.category, location: plan.location }
      : { category: null, location: null };
  const openedAt = Date.parse(TEST_INSTANT) - plan.ageHours * HOUR_MS;
  clock.setInstant(openedAt);
  const { id, assigneeId } = await client.postBody(
    "/cases",
    buildCaseInput(unit, { type, ...defect }),
  );
  for (const [index, status] of statuses.entries()) {
    clock.advanceBy(stepHours * HOUR_MS);
    const actor = statuses[index - 1] === "resolved" ? client : admin;
    await actor.postBody(`/cases/${id}/status`, { status, text: "Done." });
  }
  const status = statuses.at(-1) ?? "open";
  const rating = status === "closed" ? plan.rating : null;
  if (rating) await client.postBody(`/cases/${id}/rating`, { rating });

  const resolved = status === "resolved" || status === "closed";
  const active = !resolved && status !== "rejected";
  const resolutionMs = (statuses.lastIndexOf("resolved") + 1) * stepHours * HOUR_MS;
  return {
    ...defect,
    id,
    type,
    status,
    rating,
    assigneeId,
    resolved,
    active,
    projectId: project.id,
    unitId: unit.id,
    rated: rating !== null,
    reopened: statuses[3] === "in_progress",
    overdue: active && plan.ageHours > (type === "technical" ? 5 : 15) * 24,
    resolutionDays: resolutionMs / DAY_MS,
    openedOn: formatDate(openedAt, project.timeZone),
    resolvedOn: resolved ? formatDate(openedAt + resolutionMs, project.timeZone) : "",
  };
};

const selectFacts = (facts, fields) =>
  facts.filter((fact) => isDeepStrictEqual(fact, { ...fact, ...fields }));
const selectInRange = (facts, field, { from, to }) =>
  facts.filter((fact) => fact[field] >= from && fact[field] <= to);
const calculateMean = (facts, field) =>
  facts.reduce((sum, fact) => sum + fact[field], 0) / facts.length;
const getSortedIds = (records) => records.map(({ id }) => id).sort();

describe("report figures against an independent count", () => {
  const range = { from: "2026-11-05", to: "2026-12-24" };
  const allFacts = [];
  const viewers = {};
  let server;

  before(async () => {
    server = await startTestServer();
    const { admin, client, neighbor, project, unit, neighborUnit } = await seedScenario(server);
    const analyst = await server.createUser(["report.view", "case.manage"]);
    const tokyoProject = await admin.postBody("/projects", {
      name: "Sakura",
      city: "Tokyo",
      timeZone: "Asia/Tokyo",
      managerIds: [analyst.id],
    });
    await admin.postBody("/admin/assignments", { clientIds: [client.id], repUserId: analyst.id });
    const homes = [
      { client, unit, project },
      { client: neighbor, unit: neighborUnit, project },
    ];
    for (const code of ["A", "B"]) {
      const tokyoUnit = await admin.postBody("/units", {
        projectId: tokyoProject.id,
        code,
        ownerIds: [neighbor.id],
      });
      homes.push({ client: neighbor, unit: tokyoUnit, project: tokyoProject });
    }
    // Oldest first, so that no session is unused for 30 days.
    for (const plan of CASE_PLANS.toSorted((first, second) => second.ageHours - first.ageHours)) {
      allFacts.push(await applyPlan(server, homes[plan.homeIndex], plan));
    }
    server.clock.setInstant(TEST_INSTANT);
    viewers.full = { user: admin, facts: allFacts };
    viewers.partial = {
      user: analyst,
      facts: allFacts.filter((fact) => fact.unitId !== neighborUnit.id),
    };
  });
  after(() => server.close());

  for (const reach of ["full", "partial"]) {
    describe(`with ${reach} reach`, () => {
      let report;
      let facts;

      before(async () => {
        report = await viewers[reach].user.getBody(`/reports?${new URLSearchParams(range)}`);
        facts = selectInRange(viewers[reach].facts, "openedOn", range);
      });

      /** Checks a figure's `count`, and that its `filters` list exactly the `expected` cases. */
      const assertFigure = async (count, filters, expected = selectFacts(facts, filters)) => {
        const query = new URLSearchParams({ ...range, ...filters, limit: 200 });
        const listedCases = await viewers[reach].user.getItems(`/reports/cases?${query}`);
        assert.equal(count, expected.length, String(query));
        assert.deepEqual(getSortedIds(listedCases), getSortedIds(expected), String(query));
      };

      for (const [figure, field] of Object.entries({
        casesByStatus: "status",
        casesByType: "type",
        casesByProject: "projectId",
        technicalByCategory: "category",
      })) {
        test(figure, async () => {
          for (const value of new Set(allFacts.map((fact) => fact[field]).filter(Boolean))) {
            await assertFigure(report[figure][value], { [field]: value });
          }
        });
      }

      test("opened", () => assertFigure(report.opened, {}));

      for (const subset of ["resolved", "overdue", "rated", "reopened"]) {
        test(subset, () =>
          assertFigure(report[subset], { subset }, selectFacts(facts, { [subset]: true })),
        );
      }

      test("averageResolutionDays", () => {
        const expected = calculateMean(selectFacts(facts, { resolved: true }), "resolutionDays");
        assert.equal(report.averageResolutionDays.toFixed(5), expected.toFixed(5));
      });

      test("averageRating", () => {
        assert.equal(
          report.averageRating,
          calculateMean(selectFacts(facts, { rated: true }), "rating"),
        );
      });

      test("reopenRate", () => {
        const everResolved = facts.filter((fact) => fact.resolved || fact.reopened);
        assert.equal(report.reopenRate, calculateMean(everResolved, "reopened"));
      });

      test("months", async () => {
        assert.deepEqual(
          report.months.map(({ from, to }) => [from, to]),
          [
            [range.from, "2026-11-30"],
            ["2026-12-01", range.to],
          ],
        );
        for (const { from, to, opened, resolved } of report.months) {
          await assertFigure(opened, { from, to }, selectInRange(facts, "openedOn", { from, to }));
          await assertFigure(
            resolved,
            { from, to, subset: "resolvedInRange" },
            selectInRange(viewers[reach].facts, "resolvedOn", { from, to }),
          );
        }
      });

      test("workload", async () => {
        assert.equal(report.workload.length, 2);
        for (const { assigneeId, active } of report.workload) {
          const filters = assigneeId ? { subset: "active", assigneeId } : { subset: "unassigned" };
          await assertFigure(active, filters, selectFacts(facts, { assigneeId, active: true }));
        }
      });

      test("repeatingDefects", async () => {
        assert.notEqual(report.repeatingDefects.length, 0);
        for (const { projectId, category, location } of selectFacts(facts, { type: "technical" })) {
          const filters = { projectId, category, location };
          const unitCount = new Set(selectFacts(facts, filters).map((fact) => fact.unitId)).size;
          const [defect] = selectFacts(report.repeatingDefects, filters);
          assert.equal(defect?.unitCount, unitCount > 1 ? unitCount : undefined);
          if (defect) await assertFigure(defect.caseCount, filters);
        }
      });
    });
  }
});
