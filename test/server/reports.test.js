import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, test } from "node:test";
import Papa from "papaparse";
import { insertCase } from "../../server/cases/store.js";
import { EXPORT_CHUNK_ROWS } from "../../server/reports/csvExport.js";
import { buildCaseInput, startScenario } from "../support/scenario.js";
import { startTestServer, TEST_INSTANT } from "../support/testServer.js";

const BOGOTA_2330_ON_31_DECEMBER = "2027-01-01T04:30:00.000Z";

const startWithLateCase = async (t, fields) => {
  const scenario = await startScenario(t);
  scenario.server.clock.setInstant(BOGOTA_2330_ON_31_DECEMBER);
  await scenario.client.postBody("/cases", buildCaseInput(scenario.unit, fields));
  return scenario;
};

const downloadCsv = async (user, query = "") =>
  (await user.getBody(`/reports/cases.csv?${query}`)).toString();

const downloadRows = async (user) =>
  Papa.parse(await downloadCsv(user), { header: true, skipEmptyLines: true }).data;

describe("GET /reports", () => {
  test("a case opened at 23:30 project time counts on that day only", async (t) => {
    const { admin } = await startWithLateCase(t);
    const countOpened = async (date) =>
      (await admin.getBody(`/reports?from=${date}&to=${date}`)).opened;
    assert.deepEqual([await countOpened("2026-12-31"), await countOpened("2027-01-01")], [1, 0]);
  });

  test("a server without projects has zero counts and no averages", async (t) => {
    const server = await startTestServer();
    t.after(() => server.close());
    const report = await server.admin.getBody("/reports");
    assert.deepEqual(
      [report.casesByStatus.open, report.averageResolutionDays, report.months],
      [0, null, []],
    );
    assert.deepEqual(await server.admin.getItems("/reports/cases"), []);
  });

  test("appointments count by status on the day they start", async (t) => {
    const { admin, client, neighbor, project } = await startScenario(t);
    const { items: slots } = await admin.postBody("/slots", {
      projectId: project.id,
      type: "visit",
      date: "2027-01-20",
      startTime: "22:00",
      endTime: "23:00",
      minutes: 60,
      capacity: 2,
    });
    await client.postBody("/appointments", { slotId: slots[0].id });
    const { id } = await neighbor.postBody("/appointments", { slotId: slots[0].id });
    await neighbor.postBody(`/appointments/${id}/cancel`, {});
    const getCounts = async (query) =>
      (await admin.getBody(`/reports?${query}`)).appointmentsByStatus;
    assert.deepEqual(await getCounts("from=2027-01-20&to=2027-01-20"), {
      booked: 1,
      cancelled: 1,
      done: 0,
      no_show: 0,
    });
    assert.equal((await getCounts("from=2027-01-21")).booked, 0);
    const listed = await admin.getItems(
      "/appointments?from=2027-01-20&to=2027-01-20&status=cancelled",
    );
    assert.deepEqual(
      listed.map((appointment) => appointment.id),
      [id],
    );
  });

  test("an invalid filter gives 422", async (t) => {
    const { admin } = await startScenario(t);
    for (const query of ["from=2027-02-30", "from=2027-02-02&to=2027-02-01", "projectId=1"]) {
      assert.equal((await admin.get(`/reports?${query}`)).status, 422, query);
    }
  });

  test("an invalid cursor gives 400", async (t) => {
    const { admin } = await startScenario(t);
    const { status, body } = await admin.get("/reports/cases?cursor=invalid");
    assert.deepEqual([status, body.error], [400, "invalid_cursor"]);
  });

  test("every report route requires report.view", async (t) => {
    const { manager } = await startScenario(t);
    for (const path of ["/reports", "/reports/cases", "/reports/cases.csv"]) {
      assert.equal((await manager.get(path)).status, 403, path);
    }
  });
});

describe("GET /reports/cases.csv", () => {
  test("it starts with a byte order mark and ends lines with CRLF", async (t) => {
    const { admin } = await startScenario(t);
    assert.match(await downloadCsv(admin), /^\uFEFFNumber,Type,.*,Rating\r\n$/);
  });

  test("the Spanish export is separated by semicolons", async (t) => {
    const { admin } = await startWithLateCase(t);
    assert.match(await downloadCsv(admin, "language=es"), /Número;Tipo;.*;Clara Núñez;/s);
  });

  test("times are in the project's time zone", async (t) => {
    const { admin } = await startWithLateCase(t);
    assert.equal((await downloadRows(admin))[0].Opened, "2026-12-31 23:30");
  });

  for (const title of ["=1+1", "@SUM(A1)", '-2+3,\n"quoted"']) {
    test(`the title ${JSON.stringify(title)} stays text`, async (t) => {
      const { admin } = await startWithLateCase(t, { title });
      assert.equal((await downloadRows(admin))[0].Title, `'${title}`);
    });
  }

  test("an export of several chunks lists each case once", async (t) => {
    const { server, admin, client, unit, project } = await startScenario(t);
    const numbers = Array.from(
      { length: EXPORT_CHUNK_ROWS + 1 },
      (_value, index) => `CTG-2027-${index}`,
    );
    const fields = buildCaseInput(unit, {
      projectId: project.id,
      clientId: client.id,
      authorId: client.id,
      assigneeId: null,
      repUserId: null,
      createdAt: TEST_INSTANT,
      dueAt: TEST_INSTANT,
    });
    await server.db.write(() => {
      for (const number of numbers) insertCase(server.db, { ...fields, id: randomUUID(), number });
    });
    assert.deepEqual(
      (await downloadRows(admin)).map((row) => row.Number),
      numbers.toReversed(),
    );
  });
});
