import assert from "node:assert/strict";
import { test } from "node:test";
import { createUninvitedClient, summarizeError } from "../support/admin.js";
import { addProjectClients } from "../support/audience.js";
import { startScenario } from "../support/scenario.js";
import { startTestServer } from "../support/testServer.js";

/** Adds `buyer`, who co-owns both units and has never signed in. */
const startWithBuyer = async (t, fields) => {
  const scenario = await startScenario(t);
  const { server, admin, unit, neighborUnit } = scenario;
  const buyer = await createUninvitedClient(server, "nora@example.com", {
    unitIds: [unit.id, neighborUnit.id],
    ...fields,
  });
  const sendInvitation = (input) => admin.post("/admin/invitations", input);
  const deliverMail = async () => {
    await server.scheduler.runJob("deliverMail");
    return server.mailer.inbox;
  };
  return { ...scenario, buyer, sendInvitation, deliverMail };
};

test("creating a user sends no mail", async (t) => {
  const { deliverMail } = await startWithBuyer(t);
  assert.deepEqual(await deliverMail(), []);
});

test("an invitation names the client's unit and links to the app", async (t) => {
  const { server, buyer, sendInvitation, deliverMail } = await startWithBuyer(t);
  await sendInvitation({ userId: buyer.id });
  const [mail] = await deliverMail();
  assert.equal(mail.to, "nora@example.com");
  assert.ok(mail.text.includes("T2-804 (Mirador del Río)"));
  assert.ok(mail.text.includes(`${server.url}/app/`));
});

test("the recipient's language takes precedence over the request's", async (t) => {
  const { buyer, sendInvitation, deliverMail } = await startWithBuyer(t, { language: "es" });
  await sendInvitation({ userId: buyer.id, language: "en" });
  assert.match((await deliverMail())[0].subject, /^Sigue tu vivienda/);
});

test("a recipient without a language gets the request's", async (t) => {
  const { buyer, sendInvitation, deliverMail } = await startWithBuyer(t);
  await sendInvitation({ userId: buyer.id, language: "es" });
  assert.match((await deliverMail())[0].subject, /^Sigue tu vivienda/);
});

test("inviting a project twice mails each owner who has not signed in once", async (t) => {
  const { project, sendInvitation, deliverMail } = await startWithBuyer(t);
  await sendInvitation({ projectId: project.id });
  await sendInvitation({ projectId: project.id });
  assert.deepEqual(
    (await deliverMail()).map((mail) => mail.to),
    ["nora@example.com"],
  );
});

test("two concurrent invitations of a large project mail each owner once", async (t) => {
  const { server, project, sendInvitation, deliverMail } = await startWithBuyer(t);
  await addProjectClients(server, project, 120);
  await Promise.all([1, 2].map(() => sendInvitation({ projectId: project.id })));
  const addresses = (await deliverMail()).map((mail) => mail.to);
  assert.deepEqual([addresses.length, new Set(addresses).size], [121, 121]);
});

test("includeInvited mails invited owners again", async (t) => {
  const { project, sendInvitation, deliverMail } = await startWithBuyer(t);
  await sendInvitation({ projectId: project.id });
  await sendInvitation({ projectId: project.id, includeInvited: true });
  assert.equal((await deliverMail()).length, 2);
});

test("the summary counts a project's owners by status", async (t) => {
  const { admin, project, buyer, sendInvitation } = await startWithBuyer(t);
  await sendInvitation({ userId: buyer.id });
  assert.deepEqual(await admin.getBody(`/admin/invitations?projectId=${project.id}`), {
    notInvited: 0,
    invited: 1,
    signedIn: 2,
  });
});

test("a deactivated user is not invited, alone or with the project", async (t) => {
  const { admin, project, buyer, sendInvitation } = await startWithBuyer(t);
  await admin.patchBody(`/admin/users/${buyer.id}`, { active: false });
  assert.deepEqual(summarizeError(await sendInvitation({ userId: buyer.id })), [
    409,
    "user_deactivated",
  ]);
  assert.equal((await sendInvitation({ projectId: project.id })).body.invitedCount, 0);
});

test("exactly one of userId and projectId is required", async (t) => {
  const { project, buyer, sendInvitation } = await startWithBuyer(t);
  assert.equal((await sendInvitation({})).status, 422);
  assert.equal((await sendInvitation({ userId: buyer.id, projectId: project.id })).status, 422);
});

test("setup reports an invited owner only after the invitation", async (t) => {
  const server = await startTestServer();
  t.after(() => server.close());
  const { admin } = server;
  const { id: projectId } = await admin.postBody("/projects", {
    name: "Los Cedros",
    city: "Cali",
    timeZone: "America/Bogota",
  });
  const unit = await admin.postBody("/units", { projectId, code: "A-1" });
  await createUninvitedClient(server, "nora@example.com", { unitIds: [unit.id] });
  assert.equal((await admin.getBody("/admin/setup")).hasInvitedOwner, false);

  await admin.postBody("/admin/invitations", { projectId });
  assert.equal((await admin.getBody("/admin/setup")).hasInvitedOwner, true);
});
