import assert from "node:assert/strict";
import { test } from "node:test";
import { readPdf } from "../support/pdfText.js";
import { createJpeg, createPdf } from "../support/sampleFiles.js";
import { buildCaseInput, startScenario } from "../support/scenario.js";
import { bookSlot, createSlots } from "../support/slots.js";

const createCase = ({ client, unit }, fields) =>
  client.postBody("/cases", buildCaseInput(unit, fields));

const readRecord = async (user, { id }) => readPdf(await user.getBody(`/cases/${id}/record`));

test("the record gives its dates in the project's time zone", async (t) => {
  const scenario = await startScenario(t);
  const { text } = await readRecord(scenario.client, await createCase(scenario));
  assert.match(text, /Opened 11 January 2027, 10:00 Deadline 16 January 2027, 10:00/);
});

test("the record is in the reader's language, with its accents", async (t) => {
  const scenario = await startScenario(t);
  const title = "¿Filtración en el desagüe del baño?";
  const caseRecord = await createCase(scenario, { title });
  await scenario.manager.patchBody("/me", { language: "es" });
  const { text } = await readRecord(scenario.manager, caseRecord);
  assert.ok(text.includes(`Expediente del caso CTG-2027-0001 ${title}`), text);
});

for (const [description, typedText, printedText] of [
  ["Chinese", "厨房漏水", "厨房漏水"],
  ["Vietnamese", "Nguyễn", "Nguyễn"],
  ["an emoji", "Leak💧here", "Leak💧here"],
  ["a character that no font has as a replacement mark", "a\u{13000}b", "a\uFFFDb"],
]) {
  test(`the record prints ${description}`, async (t) => {
    const scenario = await startScenario(t);
    const caseRecord = await createCase(scenario, { description: typedText });
    const { text } = await readRecord(scenario.client, caseRecord);
    assert.ok(text.replaceAll(" ", "").includes(printedText), text);
  });
}

test("the record omits internal notes and their photos, also for staff", async (t) => {
  const scenario = await startScenario(t);
  const { manager } = scenario;
  const caseRecord = await createCase(scenario);
  const commentsPath = `/cases/${caseRecord.id}/comments`;
  const fileKeys = [await manager.uploadFile(await createJpeg(), "invoice.jpg")];
  await manager.postBody(commentsPath, { text: "Bill the contractor", internal: true, fileKeys });
  await manager.postBody(commentsPath, { text: "A plumber is coming" });
  const { text, imageCount } = await readRecord(manager, caseRecord);
  assert.match(text, /A plumber is coming/);
  assert.doesNotMatch(text, /contractor/);
  assert.equal(imageCount, 0);
});

test("the record shows photos and names other attachments", async (t) => {
  const scenario = await startScenario(t);
  const { client } = scenario;
  const fileKeys = [
    await client.uploadFile(await createJpeg(), "leak.jpg"),
    await client.uploadFile(await createPdf(), "quote.pdf"),
  ];
  const { text, imageCount } = await readRecord(client, await createCase(scenario, { fileKeys }));
  assert.equal(imageCount, 1);
  assert.match(text, /Also attached: quote\.pdf/);
});

test("long text continues over pages", async (t) => {
  const scenario = await startScenario(t);
  const lines = Array.from({ length: 200 }, (_value, index) => `Line ${index}.`);
  const caseRecord = await createCase(scenario, { description: lines.join("\n") });
  const { text, pageCount } = await readRecord(scenario.client, caseRecord);
  assert.ok(pageCount > 3);
  assert.deepEqual(text.match(/Line \d+\./g), lines);
});

test("the record gives the warranty standing", async (t) => {
  const scenario = await startScenario(t);
  const { id: warrantyItemId } = await scenario.manager.postBody("/warranties", {
    unitId: scenario.unit.id,
    component: "Pipes",
    months: 12,
    startDate: "2026-06-01",
  });
  const { text } = await readRecord(
    scenario.client,
    await createCase(scenario, { warrantyItemId }),
  );
  assert.match(text, /Pipes When reported Under warranty End of cover 1 June 2027/);
});

test("the record lists the visits", async (t) => {
  const scenario = await startScenario(t);
  const { client } = scenario;
  const caseRecord = await createCase(scenario);
  const [slot] = await createSlots(scenario, { type: "inspection" });
  const { id: appointmentId } = await bookSlot(client, slot);
  await client.postBody(`/cases/${caseRecord.id}/visits`, { appointmentId });
  assert.match(
    (await readRecord(client, caseRecord)).text,
    /Visits 13 January 2027, 09:00 – 10:00/,
  );
});

test("the record of a case out of reach is not found", async (t) => {
  const scenario = await startScenario(t);
  const { id } = await createCase(scenario);
  assert.equal((await scenario.neighbor.get(`/cases/${id}/record`)).status, 404);
});
