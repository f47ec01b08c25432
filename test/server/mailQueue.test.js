import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../rules/time.js";
import { queueMail } from "../../server/mail/queue.js";
import { createSmtpMailer } from "../../server/mail/smtpMailer.js";
import { startRestoredApp } from "../support/restoredApp.js";
import { createPdf } from "../support/sampleFiles.js";
import { buildCaseInput, startScenario } from "../support/scenario.js";
import { startSmtpServer } from "../support/smtpServer.js";

const createSmtpError = (responseCode) => Object.assign(new Error("Refused"), { responseCode });

/** Starts a scenario on a real SMTP server, whose behaviour the returned `smtp` fields control. */
const startWithSmtp = async (t) => {
  const smtp = { isDown: false, refusalCodes: {}, connectionCount: 0 };
  const { inbox, url, close } = await startSmtpServer({
    onConnect(_session, callback) {
      smtp.connectionCount += 1;
      callback(smtp.isDown && createSmtpError(421));
    },
    onRcptTo: ({ address }, _session, callback) =>
      callback(smtp.refusalCodes[address] && createSmtpError(smtp.refusalCodes[address])),
  });
  const mailer = createSmtpMailer({ smtpUrl: url, mailFrom: "office@example.com" });
  const scenario = await startScenario(t, { adapters: { mailer } });
  t.after(close);
  const { db, context, scheduler } = scenario.server;
  const deliverMail = () => scheduler.runJob("deliverMail");
  const sendMailTo = async (addresses, fields) => {
    const content = { subject: "Hola", heading: "Hola", paragraphs: ["Año nuevo"], ...fields };
    await db.write(() => addresses.forEach((to) => queueMail(context, { ...content, to })));
    await deliverMail();
  };
  const listRecipients = () => inbox.map((mail) => mail.to);
  return { ...scenario, smtp, inbox, deliverMail, sendMailTo, listRecipients };
};

const buildAddresses = (count) =>
  Array.from({ length: count }, (_, index) => `a${index}@example.com`);

test("a mail arrives with its attachment", async (t) => {
  const { manager, inbox, sendMailTo } = await startWithSmtp(t);
  const pdf = await createPdf();
  const fileKey = await manager.uploadFile(pdf, "Acta.pdf");
  await sendMailTo(["ana@example.com"], { attachments: [{ fileKey }] });
  assert.match(inbox[0].text, /Año nuevo/);
  assert.equal(inbox[0].attachments[0].filename, "Acta.pdf");
  assert.deepEqual(inbox[0].attachments[0].content, pdf);
});

test("a write that rolls back sends no mail", async (t) => {
  const { server, inbox, deliverMail } = await startWithSmtp(t);
  const failingWrite = server.db.write(() => {
    queueMail(server.context, { to: "ana@example.com", subject: "Hola", paragraphs: [] });
    throw new Error("Rollback");
  });
  await assert.rejects(failingWrite, /Rollback/);
  await deliverMail();
  assert.deepEqual(inbox, []);
});

test("a request completes while its mail is still being sent", async (t) => {
  let finishSend;
  const pendingSend = new Promise((resolve) => (finishSend = resolve));
  const sendMail = t.mock.fn(() => pendingSend);
  const { client, unit } = await startScenario(t, { adapters: { mailer: { sendMail } } });
  const response = await client.post("/cases", buildCaseInput(unit));
  finishSend();
  assert.equal(response.status, 201);
  assert.equal(sendMail.mock.callCount(), 2);
});

test("mail survives a week-long outage and is delivered once", async (t) => {
  const { server, smtp, sendMailTo, deliverMail, listRecipients } = await startWithSmtp(t);
  smtp.isDown = true;
  await sendMailTo(["ana@example.com"]);
  server.clock.advanceBy(7 * DAY_MS);
  await deliverMail();
  smtp.isDown = false;
  server.clock.advanceBy(10 * MINUTE_MS);
  await deliverMail();
  server.clock.advanceBy(HOUR_MS);
  await deliverMail();
  assert.deepEqual(listRecipients(), ["ana@example.com"]);
});

test("queued mail is delivered after a restart", async (t) => {
  const { server, smtp, sendMailTo, listRecipients } = await startWithSmtp(t);
  smtp.isDown = true;
  await sendMailTo(["ana@example.com"]);
  smtp.isDown = false;
  const restored = await startRestoredApp(t, server);
  restored.clock.advanceBy(MINUTE_MS);
  await restored.scheduler.runJob("deliverMail");
  assert.deepEqual(listRecipients(), ["ana@example.com"]);
});

test("during an outage a run stops before trying the whole queue", async (t) => {
  const { smtp, sendMailTo } = await startWithSmtp(t);
  smtp.isDown = true;
  await sendMailTo(buildAddresses(100));
  assert.ok(smtp.connectionCount < 100, `${smtp.connectionCount} connections were opened`);
});

test("refused addresses hold up no other", async (t) => {
  const { smtp, sendMailTo, listRecipients } = await startWithSmtp(t);
  const refusedAddresses = buildAddresses(12);
  smtp.refusalCodes = Object.fromEntries(refusedAddresses.map((address) => [address, 550]));
  await sendMailTo([...refusedAddresses, "ana@example.com"]);
  assert.deepEqual(listRecipients(), ["ana@example.com"]);
});

test("a temporary refusal is retried within a minute", async (t) => {
  const { server, smtp, sendMailTo, deliverMail, listRecipients } = await startWithSmtp(t);
  smtp.refusalCodes = { "ana@example.com": 451 };
  await sendMailTo(["ana@example.com"]);
  smtp.refusalCodes = {};
  server.clock.advanceBy(MINUTE_MS);
  await deliverMail();
  assert.deepEqual(listRecipients(), ["ana@example.com"]);
});

test("mail that is still rejected after three days is discarded", async (t) => {
  const { server, smtp, sendMailTo, deliverMail } = await startWithSmtp(t);
  const countQueuedMail = () => server.db.getValue("SELECT count(*) FROM mailQueue");
  smtp.refusalCodes = { "ana@example.com": 550 };
  await sendMailTo(["ana@example.com"]);
  assert.equal(countQueuedMail(), 1);
  server.clock.advanceBy(3 * DAY_MS);
  await deliverMail();
  assert.equal(countQueuedMail(), 0);
});
