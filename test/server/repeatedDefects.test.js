import assert from "node:assert/strict";
import { test } from "node:test";
import { buildSignedWalk } from "../../dev/demo/handover.js";
import { buildHandoverInput, completeHandover, REFUSAL, TWO_DEFECTS } from "../support/handover.js";
import { readPdf } from "../support/pdfText.js";
import { createJpeg } from "../support/sampleFiles.js";
import { resolveCase, startScenario } from "../support/scenario.js";

const [DEFECT] = TWO_DEFECTS;

/** A refused handover has opened CTG-2027-0001 for DEFECT. */
const startAfterRefusal = async (t) => {
  const scenario = await startScenario(t);
  const { cases } = await completeHandover(scenario, { ...REFUSAL, defects: [DEFECT] });
  return { ...scenario, caseId: cases[0].id };
};

const listCaseNumbers = ({ cases }) => cases.map(({ number }) => number);

test("a defect marked again keeps its case, and a new defect opens one", async (t) => {
  const handover = await completeHandover(await startAfterRefusal(t), { defects: TWO_DEFECTS });
  assert.deepEqual(listCaseNumbers(handover), ["CTG-2027-0001", "CTG-2027-0002"]);
});

test("a walk in another language finds the same case", async (t) => {
  const scenario = await startAfterRefusal(t);
  await scenario.manager.patchBody("/me", { language: "es" });
  const handover = await completeHandover(scenario, { defects: [DEFECT] });
  assert.deepEqual(listCaseNumbers(handover), ["CTG-2027-0001"]);
});

test("the second walk's note becomes a comment", async (t) => {
  const scenario = await startAfterRefusal(t);
  await completeHandover(scenario, { defects: [{ ...DEFECT, note: "Still damp." }] });
  const { events } = await scenario.client.getBody(`/cases/${scenario.caseId}`);
  assert.equal(events.at(-1).text, "Still damp.");
});

test("the second certificate shows the second walk's photo", async (t) => {
  const scenario = await startAfterRefusal(t);
  const fileKeys = [await scenario.manager.uploadFile(await createJpeg(), "damp.jpg")];
  const { certificate } = await completeHandover(scenario, { defects: [{ ...DEFECT, fileKeys }] });
  const { imageCount } = await readPdf(
    await scenario.client.getBody(`/files/${certificate.fileKey}`),
  );
  assert.equal(imageCount, 1);
});

test("a resolved case is reopened", async (t) => {
  const scenario = await startAfterRefusal(t);
  await resolveCase(scenario.manager, scenario.caseId);
  const [{ id, status, reopened }] = (await completeHandover(scenario, { defects: [DEFECT] }))
    .cases;
  assert.deepEqual([id, status, reopened], [scenario.caseId, "in_progress", true]);
});

test("a rejected case is replaced by a new one", async (t) => {
  const scenario = await startAfterRefusal(t);
  await scenario.manager.postBody(`/cases/${scenario.caseId}/status`, {
    status: "rejected",
    text: "It is dry.",
  });
  const handover = await completeHandover(scenario, { defects: [DEFECT] });
  assert.deepEqual(listCaseNumbers(handover), ["CTG-2027-0002"]);
});

test("the next buyer does not inherit the case of the one who refused", async (t) => {
  const scenario = await startAfterRefusal(t);
  const { admin, neighbor, unit } = scenario;
  await admin.patchBody(`/units/${unit.id}`, { ownerIds: [neighbor.id] });
  const handover = await completeHandover(scenario, { clientId: neighbor.id, defects: [DEFECT] });
  assert.deepEqual(listCaseNumbers(handover), ["CTG-2027-0002"]);
});

const completeWithUnlistedDefect = async (scenario, note) => {
  const { rooms } = await buildHandoverInput(scenario);
  rooms[0].items.push({ name: "Other defect", category: "other", result: "defect", note });
  return completeHandover(scenario, { ...REFUSAL, rooms });
};

test("a defect outside the checklist is an item of the next walk, and keeps its case", async (t) => {
  const scenario = await startScenario(t);
  await completeWithUnlistedDefect(scenario, "Loose skirting");
  const { checklist } = await scenario.manager.getBody(`/units/${scenario.unit.id}/handover-setup`);
  const itemIndex = checklist.rooms[0].items.findIndex(({ name }) => name === "Loose skirting");
  const walk = buildSignedWalk(checklist, [{ roomIndex: 0, itemIndex, note: "Not repaired." }]);
  assert.deepEqual(listCaseNumbers(await completeHandover(scenario, walk)), ["CTG-2027-0001"]);
});

test("another defect outside the checklist, in the same room, opens its own case", async (t) => {
  const scenario = await startScenario(t);
  await completeWithUnlistedDefect(scenario, "Loose skirting");
  const handover = await completeWithUnlistedDefect(scenario, "Cracked ceiling");
  assert.deepEqual(listCaseNumbers(handover), ["CTG-2027-0002"]);
});
