import assert from "node:assert/strict";
import { mkdtemp, readdir, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { after, describe, test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import { simpleParser } from "mailparser";
import { createHttpClient } from "../../dev/httpClient.js";
import { startConversation } from "../support/chat.js";
import { createHostedSignIn, readLatestCode } from "../support/hostedSignIn.js";
import { runScript, startProductionServer } from "../support/productionServer.js";
import { startSmtpServer } from "../support/smtpServer.js";
import { openSocketProbe } from "../support/socketProbe.js";

const ADMIN_EMAIL = "admin@example.com";
const MESSAGE_TEXT = "The spare key is under the mat";

const dataDirectory = await mkdtemp(path.join(tmpdir(), "lintel-test-"));
const inbox = [];
let rejectedTextPattern = null;
const smtpServer = await startSmtpServer({
  async onData(stream, _session, callback) {
    const { subject, text } = await simpleParser(stream);
    inbox.push({ subject });
    const quote = `${subject} ${text}`.replace(/\s+/g, " ");
    callback(rejectedTextPattern?.test(quote) ? new Error(`Rejected: ${quote}`) : null);
  },
});
await runScript("admin", [ADMIN_EMAIL, "Ada Admin"], { DATA_DIR: dataDirectory });
const server = await startProductionServer({ DATA_DIR: dataDirectory, SMTP_URL: smtpServer.url });
const anonymous = createHttpClient(server.url);

const signInByMail = async () => {
  const { submitEmail, submitCode, verifier } = createHostedSignIn(server.url);
  await submitEmail(ADMIN_EMAIL);
  const code = readLatestCode(inbox);
  const { grant } = await submitCode(code);
  const { token } = await anonymous.postBody("/auth/session", { grant, verifier });
  return { code, grant, verifier, token };
};

const secrets = await signInByMail();
const admin = createHttpClient(server.url, secrets.token);

// The boundaries keep a code from matching inside a timestamp or an id.
const listExposedValues = (text, values) =>
  values.filter((value) => new RegExp(`(?<![\\da-f])${value}(?![\\da-f])`).test(text));

describe("npm start", { timeout: 60_000 }, () => {
  after(async () => {
    await server.stop();
    await smtpServer.close();
    await rm(dataDirectory, { recursive: true });
  });

  test("has no user but the administrator who was created", async () => {
    assert.deepEqual(
      (await admin.getItems("/admin/users")).map(({ email }) => email),
      [ADMIN_EMAIL],
    );
  });

  test("gives no token for an address alone", async () => {
    assert.equal((await anonymous.post("/auth/session", { email: ADMIN_EMAIL })).status, 422);
  });

  test("gives no grant for a code that was mailed to another sign-in", async () => {
    await createHostedSignIn(server.url).submitEmail(ADMIN_EMAIL);
    const { status } = await createHostedSignIn(server.url).submitCode(readLatestCode(inbox));
    assert.equal(status, 422);
  });

  test("accepts a token in the query only for the socket", async () => {
    assert.equal((await anonymous.get(`/me?token=${secrets.token}`)).status, 401);
  });

  test("does not serve the development inbox", async () => {
    assert.equal((await anonymous.get("/dev")).status, 404);
  });

  for (const redirectUri of [
    "exp://127.0.0.1:8081/--/signed-in",
    "http://localhost:8081/signed-in",
  ]) {
    test(`refuses the development redirect ${redirectUri}`, async () => {
      assert.equal((await createHostedSignIn(server.url, { redirectUri }).openPage()).status, 400);
    });
  }

  test("stores no grant or token in clear", async () => {
    const names = (await readdir(dataDirectory)).filter((name) => name.includes(".sqlite"));
    const contents = await Promise.all(
      names.map((name) => readFile(path.join(dataDirectory, name), "latin1")),
    );
    const storedValues = [ADMIN_EMAIL, secrets.grant, secrets.token].filter((value) =>
      contents.join().includes(value),
    );
    assert.deepEqual(storedValues, [ADMIN_EMAIL]);
  });

  test("logs no token, code or message text, even if the SMTP server quotes them", async (t) => {
    const roles = await admin.getItems("/admin/roles");
    const roleId = roles.find(({ systemKey }) => systemKey === "client").id;
    const client = await admin.postBody("/admin/users", {
      fullName: "Clara",
      email: "clara@example.com",
      roleId,
    });
    await admin.postBody("/admin/invitations", { userId: client.id });
    const { messagesPath } = await startConversation(admin, client);
    await openSocketProbe(server, admin);

    rejectedTextPattern = new RegExp(`^\\d{6} |${MESSAGE_TEXT}`);
    await createHostedSignIn(server.url).submitEmail(ADMIN_EMAIL);
    await admin.postBody(messagesPath, { text: MESSAGE_TEXT });
    while (!server.getLog().includes("Mail delivery failed"))
      await sleep(20, null, { signal: t.signal });

    const values = [...Object.values(secrets), readLatestCode(inbox), MESSAGE_TEXT];
    assert.deepEqual(listExposedValues(server.getLog(), values), []);
  });
});
