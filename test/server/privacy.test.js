import assert from "node:assert/strict";
import { test } from "node:test";
import { strFromU8, unzipSync } from "fflate";
import { summarizeError } from "../support/admin.js";
import { startConversation } from "../support/chat.js";
import { completeHandover } from "../support/handover.js";
import { createHostedSignIn } from "../support/hostedSignIn.js";
import { createPdf } from "../support/sampleFiles.js";
import { buildCaseInput, startScenario } from "../support/scenario.js";
import { bookSlot, createSlots, reloadSlot } from "../support/slots.js";

const PDF = await createPdf();
const REQUEST_PATH = "/me/deletion-request";

/** Gives the client a case, a booking, a chat and a handover. Notification mail stays queued. */
const startWithHistory = async (t) => {
  const sendMail = async ({ subject }) => assert.match(subject, /^\d{6} /);
  const scenario = await startScenario(t, { adapters: { mailer: { sendMail } } });
  const { server, client, representative, unit } = scenario;
  await createHostedSignIn(server.url).submitEmail(client.email);
  const caseRecord = await client.postBody(
    "/cases",
    buildCaseInput(unit, {
      description: `Ask for CLARA NÚÑEZ, or write to ${client.email}.`,
      fileKeys: [await client.uploadFile(PDF, "own.pdf")],
    }),
  );
  await representative.postBody(`/cases/${caseRecord.id}/comments`, {
    text: "Confidential: Clara Núñez has called twice.",
    internal: true,
    fileKeys: [await representative.uploadFile(PDF, "confidential.pdf")],
  });
  const [slot] = await createSlots(scenario);
  await bookSlot(client, slot, { note: "Clara Núñez will open." });
  const { messagesPath } = await startConversation(client, representative);
  await client.postBody(messagesPath, { text: "Hello, this is Clara." });
  await representative.postBody(messagesPath, {
    fileKey: await representative.uploadFile(PDF, "quote.pdf"),
  });
  await completeHandover(scenario);
  return { ...scenario, caseRecord, slot };
};

const downloadArchive = async (user) => {
  const entries = unzipSync(await user.getBody("/me/export"));
  return { entries, data: JSON.parse(strFromU8(entries["data.json"])) };
};

const anonymizeUser = async (admin, user) => {
  await user.postBody(REQUEST_PATH);
  await admin.postBody(`/admin/users/${user.id}/anonymize`);
};

/** Searches every table, including the shadow tables of the search indexes. */
const listTablesMatching = (db, pattern) =>
  db
    .getValues("SELECT name FROM sqlite_schema WHERE type = 'table' AND rootpage > 0")
    .filter((table) =>
      db.getRows(`SELECT * FROM ${table}`).some((row) => pattern.test(Object.values(row).join())),
    );

test("the export holds the client's records", async (t) => {
  const { client, caseRecord } = await startWithHistory(t);
  const { data } = await downloadArchive(client);
  assert.equal(data.profile.email, client.email);
  assert.equal(data.cases[0].number, caseRecord.number);
  assert.equal(data.messages[0].text, "Hello, this is Clara.");
  assert.equal(data.appointments[0].note, "Clara Núñez will open.");
  assert.equal(data.handovers[0].clientName, "Clara Núñez");
});

test("the export holds the files that the client sent and received", async (t) => {
  const { data, entries } = await downloadArchive((await startWithHistory(t)).client);
  for (const name of ["own.pdf", "quote.pdf"]) {
    const { path } = data.files.find((file) => file.name === name);
    assert.deepEqual(Buffer.from(entries[path]), PDF);
  }
});

test("the export holds no internal note and none of its files", async (t) => {
  const { client } = await startWithHistory(t);
  assert.doesNotMatch((await client.getBody("/me/export")).toString(), /confidential/i);
});

test("a neighbor's export holds nothing of the client's", async (t) => {
  const { neighbor } = await startWithHistory(t);
  assert.doesNotMatch((await neighbor.getBody("/me/export")).toString(), /Clara|T2-804|\.pdf/);
});

test("a repeated deletion request mails the administrator once", async (t) => {
  const { server, admin, client } = await startWithHistory(t);
  await client.postBody(REQUEST_PATH);
  await client.postBody(REQUEST_PATH);
  assert.deepEqual(
    server.db.getValues("SELECT content ->> 'to' FROM mailQueue WHERE content LIKE '%deletion%'"),
    [admin.email],
  );
});

test("a withdrawn request cannot be completed", async (t) => {
  const { admin, client } = await startScenario(t);
  await client.postBody(REQUEST_PATH);
  await client.delete(REQUEST_PATH);
  const response = await admin.post(`/admin/users/${client.id}/anonymize`);
  assert.deepEqual(summarizeError(response), [409, "deletion_not_requested"]);
});

test("a request is hidden from a user administrator who does not reach the client", async (t) => {
  const { server, client } = await startScenario(t);
  const outsider = await server.createUser(["admin.users"]);
  await client.postBody(REQUEST_PATH);
  assert.deepEqual(await outsider.getItems("/admin/deletion-requests"), []);
  assert.equal((await outsider.post(`/admin/users/${client.id}/anonymize`)).status, 404);
});

test("anonymizing leaves current and former identities only in the signed handover", async (t) => {
  const { server, admin, client } = await startWithHistory(t);
  await admin.patchBody(`/admin/users/${client.id}`, {
    fullName: "Clara Zuluaga",
    email: "zuluaga@example.com",
  });
  const identityPattern = new RegExp(`clara|núñez|nunez|zuluaga|${client.email}`, "i");
  const previousTables = listTablesMatching(server.db, identityPattern);
  for (const table of ["activityLog", "caseSearch_data", "mailQueue", "notifications", "signIns"]) {
    assert.ok(previousTables.includes(table), `${table} does not name the client`);
  }

  await anonymizeUser(admin, await server.signIn(client.id));
  await server.scheduler.runJob("purgeSearchIndexes");
  assert.deepEqual(listTablesMatching(server.db, identityPattern), ["handovers"]);
});

test("anonymizing keeps the case and its file for staff", async (t) => {
  const { admin, client, manager, caseRecord } = await startWithHistory(t);
  await anonymizeUser(admin, client);
  const { clientName, attachments } = await manager.getBody(`/cases/${caseRecord.id}`);
  assert.equal(clientName, "Anonymous client");
  assert.deepEqual(await manager.getBody(`/files/${attachments[0].fileKey}`), PDF);
});

test("anonymizing keeps a word that equals a one-word name", async (t) => {
  const { server, admin, unit } = await startScenario(t);
  const owner = await server.createUser("client", { fullName: "Luz", unitIds: [unit.id] });
  const { id } = await owner.postBody("/cases", buildCaseInput(unit, { title: "No hay luz" }));
  await anonymizeUser(admin, owner);
  assert.equal((await admin.getBody(`/cases/${id}`)).title, "No hay luz");
});

test("anonymizing releases the client's future bookings", async (t) => {
  const { admin, client, slot } = await startWithHistory(t);
  await anonymizeUser(admin, client);
  assert.equal((await reloadSlot(admin, slot)).booked, 0);
});

test("anonymizing leaves a namesake in the activity log", async (t) => {
  const { server, admin, client, neighborUnit } = await startScenario(t);
  await server.createUser("client", { fullName: client.fullName, unitIds: [neighborUnit.id] });
  await anonymizeUser(admin, client);
  const [entry] = await admin.getItems(`/admin/activity?subjectId=${neighborUnit.id}`);
  assert.deepEqual(entry.details.addedNames, ["Clara Núñez"]);
});

test("an anonymized account is signed out and cannot be reactivated", async (t) => {
  const { admin, client } = await startScenario(t);
  await anonymizeUser(admin, client);
  const response = await admin.patch(`/admin/users/${client.id}`, { active: true });
  assert.deepEqual(summarizeError(response), [409, "user_anonymized"]);
  assert.equal((await client.get("/me")).status, 401);
});
