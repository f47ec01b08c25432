import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { HOUR_MS } from "../../rules/time.js";
import { createJpeg } from "../support/sampleFiles.js";
import { buildCaseInput, resolveCase, startScenario } from "../support/scenario.js";

/** Opens one case for each entry of `fieldsList`, an hour apart. */
const startWithCases = async (t, fieldsList) => {
  const scenario = await startScenario(t);
  const caseIds = [];
  for (const fields of fieldsList) {
    const { id } = await scenario.client.postBody("/cases", buildCaseInput(scenario.unit, fields));
    caseIds.push(id);
    scenario.server.clock.advanceBy(HOUR_MS);
  }
  return { ...scenario, caseIds, casePath: `/cases/${caseIds[0]}` };
};

const startWithResolvedCase = async (t) => {
  const scenario = await startWithCases(t, [{}]);
  await resolveCase(scenario.manager, scenario.caseIds[0]);
  return scenario;
};

const startWithClosedCase = async (t) => {
  const scenario = await startWithResolvedCase(t);
  await scenario.client.postBody(`${scenario.casePath}/status`, { status: "closed" });
  return scenario;
};

const listIds = async (user, path) => (await user.getItems(path)).map(({ id }) => id);

describe("confirming a repair", () => {
  test("the owner can read the after-photos", async (t) => {
    const { manager, client, casePath } = await startWithCases(t, [{}]);
    const fileKey = await manager.uploadFile(await createJpeg(), "after.jpg");
    await manager.postBody(`${casePath}/status`, { status: "in_review" });
    await manager.postBody(`${casePath}/status`, { status: "in_progress" });
    await manager.postBody(`${casePath}/status`, { status: "resolved", fileKeys: [fileKey] });
    assert.equal((await client.get(`/files/${fileKey}`)).status, 200);
  });

  test("the owner closes a resolved case", async (t) => {
    const { client, casePath } = await startWithClosedCase(t);
    assert.equal((await client.getBody(casePath)).status, "closed");
  });

  test("the owner cannot close an unresolved case", async (t) => {
    const { client, casePath } = await startWithCases(t, [{}]);
    assert.equal((await client.post(`${casePath}/status`, { status: "closed" })).status, 403);
  });
});

describe("rating a case", () => {
  test("repeating a rating returns the rated case", async (t) => {
    const { client, casePath } = await startWithClosedCase(t);
    await client.postBody(`${casePath}/rating`, { rating: 4 });
    assert.equal((await client.postBody(`${casePath}/rating`, { rating: 4 })).rating, 4);
  });

  test("a rating cannot be changed", async (t) => {
    const { client, casePath } = await startWithClosedCase(t);
    await client.postBody(`${casePath}/rating`, { rating: 4 });
    assert.equal(
      (await client.post(`${casePath}/rating`, { rating: 5 })).body.error,
      "already_rated",
    );
  });

  test("a case that is not closed cannot be rated", async (t) => {
    const { client, casePath } = await startWithResolvedCase(t);
    assert.equal(
      (await client.post(`${casePath}/rating`, { rating: 5 })).body.error,
      "case_not_closed",
    );
  });

  test("staff cannot rate", async (t) => {
    const { admin, casePath } = await startWithClosedCase(t);
    assert.equal((await admin.post(`${casePath}/rating`, { rating: 5 })).status, 403);
  });

  test("a rating is an integer from 1 to 5", async (t) => {
    const { client, casePath } = await startWithClosedCase(t);
    for (const rating of [0, 6, 2.5, "good", null]) {
      assert.equal((await client.post(`${casePath}/rating`, { rating })).status, 422);
    }
  });
});

describe("urgent cases", () => {
  test("they sort first in the queue, across pages", async (t) => {
    const { manager, caseIds } = await startWithCases(t, [
      {},
      { urgent: true },
      {},
      { urgent: true },
    ]);
    const listedIds = [];
    let cursor = null;
    do {
      const page = await manager.getBody(
        `/cases?active=true&sort=due&limit=1${cursor ? `&cursor=${cursor}` : ""}`,
      );
      listedIds.push(page.items[0].id);
      cursor = page.next;
    } while (cursor);
    assert.deepEqual(listedIds, [caseIds[1], caseIds[3], caseIds[0], caseIds[2]]);
  });

  test("the flag is ignored on a complaint", async (t) => {
    const { client, casePath } = await startWithCases(t, [{ type: "complaint", urgent: true }]);
    assert.equal((await client.getBody(casePath)).urgent, false);
  });

  test("a change by staff is recorded in the timeline", async (t) => {
    const { manager, casePath } = await startWithCases(t, [{}]);
    await manager.postBody(`${casePath}/urgency`, { urgent: true });
    const { urgent, events } = await manager.getBody(casePath);
    assert.deepEqual([urgent, events.at(-1).kind], [true, "escalate"]);
  });

  test("a resolved case cannot become urgent", async (t) => {
    const { manager, casePath } = await startWithResolvedCase(t);
    assert.equal((await manager.post(`${casePath}/urgency`, { urgent: true })).status, 422);
  });

  test("a project's emergency number must be dialable", async (t) => {
    const { admin, project } = await startScenario(t);
    const { body } = await admin.patch(`/projects/${project.id}`, { emergencyPhone: "the lobby" });
    assert.deepEqual(Object.keys(body.fields), ["emergencyPhone"]);
  });
});

describe("bulk changes", () => {
  test("every listed case is assigned", async (t) => {
    const { manager, caseIds } = await startWithCases(t, [{}, {}]);
    await manager.postBody("/cases/bulk-assign", { caseIds, assigneeId: manager.id });
    assert.deepEqual(
      await listIds(manager, `/cases?assigneeId=${manager.id}`),
      caseIds.toReversed(),
    );
  });

  test("every listed case is moved", async (t) => {
    const { manager, caseIds } = await startWithCases(t, [{}, {}]);
    await manager.postBody("/cases/bulk-status", { caseIds, status: "in_review" });
    assert.deepEqual(await listIds(manager, "/cases?status=in_review"), caseIds.toReversed());
  });

  test("one invalid transition rolls back the others", async (t) => {
    const { manager, caseIds, casePath } = await startWithCases(t, [{}, {}]);
    await resolveCase(manager, caseIds[1]);
    const { status } = await manager.post("/cases/bulk-status", { caseIds, status: "in_review" });
    assert.deepEqual([status, (await manager.getBody(casePath)).status], [422, "open"]);
  });

  test("rejecting requires a reason", async (t) => {
    const { manager, caseIds } = await startWithCases(t, [{}]);
    const { body } = await manager.post("/cases/bulk-status", { caseIds, status: "rejected" });
    assert.deepEqual(Object.keys(body.fields), ["text"]);
  });

  test("a case out of reach gives 404", async (t) => {
    const { server, caseIds } = await startWithCases(t, [{}]);
    const unrelatedStaff = await server.createUser("representative");
    const { status } = await unrelatedStaff.post("/cases/bulk-assign", {
      caseIds,
      assigneeId: unrelatedStaff.id,
    });
    assert.equal(status, 404);
  });
});

describe("searching cases", () => {
  test("a number matches however it is abbreviated", async (t) => {
    const { manager, caseIds } = await startWithCases(t, [{}, {}, {}]);
    for (const q of ["2", "02", "0002", "#2", "ctg-2", "2027-0002", "CTG-2027-0002"]) {
      assert.deepEqual(
        await listIds(manager, `/cases?q=${encodeURIComponent(q)}`),
        [caseIds[1]],
        q,
      );
    }
  });

  test("unit, client and words match regardless of case and accents", async (t) => {
    const { manager, neighbor, neighborUnit, caseIds } = await startWithCases(t, [
      { title: "Baño inundado" },
    ]);
    await neighbor.postBody("/cases", buildCaseInput(neighborUnit));
    for (const q of ["t2-804", "804", "NUNEZ", "bano inund"]) {
      assert.deepEqual(await listIds(manager, `/cases?q=${encodeURIComponent(q)}`), caseIds, q);
    }
  });
});
