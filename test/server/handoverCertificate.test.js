import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import { test } from "node:test";
import { createApp } from "../../server/app.js";
import { openStorage } from "../../server/storage.js";
import {
  buildDefectiveRooms,
  buildHandoverInput,
  completeHandover,
  createNoiseJpeg,
  TWO_DEFECTS,
} from "../support/handover.js";
import { readPdf } from "../support/pdfText.js";
import { startScenario } from "../support/scenario.js";

const downloadCertificate = async (scenario, fields) => {
  const { certificate } = await completeHandover(scenario, fields);
  return scenario.client.getBody(`/files/${certificate.fileKey}`);
};

test("the certificate names the outcome, the signers, the readings and each defect", async (t) => {
  const scenario = await startScenario(t);
  const { text } = await readPdf(await downloadCertificate(scenario, { defects: TWO_DEFECTS }));
  for (const expected of [
    "T2-804 · Mirador del Río",
    "Accepted with defects",
    "Buyer Clara Núñez",
    "For the builder Marta Mejía",
    "Signed 11 January 2027, 10:00",
    "Water (m³) 3.2",
    "Case CTG-2027-0001 · due 16 January 2027 Damp mark behind the sink.",
    "Case CTG-2027-0002 · due 16 January 2027 The trap drips.",
  ]) {
    assert.ok(text.includes(expected), expected);
  }
});

test("the certificate of a refusal gives the reason instead of a delivery date", async (t) => {
  const fields = { outcome: "refused", refusalReason: "There is no running water." };
  const { text } = await readPdf(await downloadCertificate(await startScenario(t), fields));
  assert.match(text, /Refused There is no running water\./);
  assert.doesNotMatch(text, /Delivery date/);
});

test("the certificate is in the buyer's language", async (t) => {
  const scenario = await startScenario(t);
  await scenario.client.patchBody("/me", { language: "es" });
  assert.match((await readPdf(await downloadCertificate(scenario))).text, /Acta de entrega/);
});

test("the owner gets the certificate by e-mail", async (t) => {
  const scenario = await startScenario(t);
  const { server, client } = scenario;
  const certificate = await downloadCertificate(scenario);
  await server.scheduler.runJob("deliverMail");
  const [attachment] = server.mailer.inbox.findLast((mail) => mail.to === client.email).attachments;
  assert.equal(attachment.filename, "Handover certificate T2-804.pdf");
  assert.ok(certificate.equals(await readFile(attachment.path)));
});

test("a certificate that was not rendered before a crash is issued at the next start", async (t) => {
  const scenario = await startScenario(t, { onDisk: true });
  const { server, manager, client } = scenario;
  await server.scheduler.stop();
  const { id } = await manager.postBody("/handovers", await buildHandoverInput(scenario));

  const { mailer, clock, logger, settings } = server;
  const storage = openStorage(server.dataDirectory);
  const restartedApp = await createApp({ ...storage, mailer, clock, logger, settings });
  await restartedApp.listen(0, "127.0.0.1");
  await restartedApp.close();

  assert.equal((await client.getBody(`/handovers/${id}`)).certificate.mime, "application/pdf");
  assert.equal((await client.getItems("/notifications")).length, 1);
});

test("60 defects with 120 incompressible photos give a certificate under 10 MB", async (t) => {
  const scenario = await startScenario(t);
  const photo = await createNoiseJpeg({ width: 800, height: 600 });
  const fileKeys = [
    await scenario.manager.uploadFile(photo, "first.jpg"),
    await scenario.manager.uploadFile(photo, "second.jpg"),
  ];
  const bytes = await downloadCertificate(scenario, buildDefectiveRooms(Array(60).fill(fileKeys)));
  assert.ok(bytes.length < 10_000_000, `The certificate has ${bytes.length} bytes`);
  assert.equal((await readPdf(bytes)).imageCount, 120);
});
