import assert from "node:assert/strict";
import { test } from "node:test";
import { createFileForm } from "../../dev/httpClient.js";
import { createSmtpMailer } from "../../server/mail/smtpMailer.js";
import { completeHandover } from "../support/handover.js";
import { createHostedSignIn } from "../support/hostedSignIn.js";
import { ODD_UNICODE } from "../support/hostileInput.js";
import { readPdf } from "../support/pdfText.js";
import { createPdf } from "../support/sampleFiles.js";
import { buildCaseInput, startScenario } from "../support/scenario.js";
import { bookSlot, createSlots } from "../support/slots.js";
import { startSmtpServer } from "../support/smtpServer.js";

// HTML, PDF string and i18next syntax.
const MARKUP = '"><img src=x> ) Tj \\ $t(errors.internal) {{number}} $&';
const LINE_BREAKS = "a\r\nX-Evil:1\rX-Evil:2\nX-Evil:3";
const HOSTILE_NAME = `${MARKUP} ${LINE_BREAKS}`;

const startWithNames = async (t, name, options) => {
  const scenario = await startScenario(t, options);
  const { admin, client, project, unit } = scenario;
  await admin.patchBody(`/admin/users/${client.id}`, { fullName: name });
  await admin.patchBody(`/projects/${project.id}`, { name, city: name });
  await admin.patchBody(`/units/${unit.id}`, { code: name.slice(-40) });
  return scenario;
};

/** Resolves to an invitation and the mails of a case and a comment, as an SMTP server parses them. */
const receiveMails = async (t) => {
  const smtpServer = await startSmtpServer();
  const mailer = createSmtpMailer({ smtpUrl: smtpServer.url, mailFrom: "homes@example.com" });
  const { server, admin, client, unit } = await startWithNames(t, HOSTILE_NAME, {
    adapters: { mailer },
  });
  t.after(smtpServer.close);
  await admin.postBody("/admin/invitations", { userId: client.id });
  const { id } = await client.postBody("/cases", buildCaseInput(unit, { title: HOSTILE_NAME }));
  await client.postBody(`/cases/${id}/comments`, { text: HOSTILE_NAME });
  await server.scheduler.runJob("deliverMail");
  assert.equal(smtpServer.inbox.length, 5);
  return smtpServer.inbox;
};

test("the sign-in page escapes the address that it shows again", async (t) => {
  const { server } = await startScenario(t);
  const { html } = await createHostedSignIn(server.url).submitEmail(MARKUP);
  assert.match(html, /value="&quot;&gt;&lt;img src=x&gt;/);
  assert.doesNotMatch(html, /<img src=x/);
});

test("markup stays text in an e-mail", async (t) => {
  for (const { html, text } of await receiveMails(t)) {
    assert.doesNotMatch(html, /<img src=x/);
    assert.ok(text.includes(MARKUP), text);
    assert.doesNotMatch(text.replaceAll(MARKUP, ""), /<img/, "a copy of the markup was altered");
  }
});

test("a line break adds no e-mail header", async (t) => {
  for (const { headers } of await receiveMails(t)) assert.equal(headers.has("x-evil"), false);
});

test("a line break adds no calendar property", async (t) => {
  const scenario = await startWithNames(t, HOSTILE_NAME);
  const [slot] = await createSlots(scenario);
  const { id } = await bookSlot(scenario.client, slot, { note: HOSTILE_NAME });
  const file = await scenario.client.getBody(`/appointments/${id}/calendar.ics`);
  const unfoldedText = file.toString().replace(/\r\n[ \t]/g, "");
  assert.doesNotMatch(unfoldedText, /[\r\n]X-Evil/);
  assert.match(unfoldedText, /a\\nX-Evil:1\\nX-Evil:2\\nX-Evil:3/);
});

test("a line break in a file name adds no HTTP header", async (t) => {
  const { client } = await startScenario(t);
  const form = createFileForm(await createPdf(), "a.pdf", { name: HOSTILE_NAME + ODD_UNICODE });
  const { fileKey } = await client.postBody("/files", form);
  const { status, headers } = await client.get(`/files/${fileKey}`);
  assert.deepEqual([status, headers.has("x-evil")], [200, false]);
});

for (const [description, name, expectedText] of [
  ["markup", HOSTILE_NAME, MARKUP],
  ["odd Unicode", `${ODD_UNICODE.join(" ")} legible`, "legible"],
]) {
  test(`a case's PDF shows a title with ${description} as text`, async (t) => {
    const { client, unit } = await startWithNames(t, name);
    const { id } = await client.postBody(
      "/cases",
      buildCaseInput(unit, { title: name, description: name }),
    );
    const { text } = await readPdf(await client.getBody(`/cases/${id}/record`));
    assert.ok(text.includes(expectedText), text);
  });

  test(`a certificate shows a name with ${description} as text`, async (t) => {
    const scenario = await startWithNames(t, name);
    const { certificate } = await completeHandover(scenario, {
      outcome: "refused",
      refusalReason: name,
    });
    const { text } = await readPdf(await scenario.client.getBody(`/files/${certificate.fileKey}`));
    assert.ok(text.includes(expectedText), text);
  });
}
