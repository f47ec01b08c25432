import assert from "node:assert/strict";
import { once } from "node:events";
import { describe, test } from "node:test";
import { SESSION_ENDED_CLOSE_CODE } from "../../rules/realtime.js";
import { DAY_MS, MINUTE_MS } from "../../rules/time.js";
import { createHostedSignIn, readLatestCode } from "../support/hostedSignIn.js";
import { startScenario } from "../support/scenario.js";
import { openSocketProbe } from "../support/socketProbe.js";

const requestCode = async (server, email) => {
  const signIn = createHostedSignIn(server.url);
  await signIn.submitEmail(email);
  return { ...signIn, code: readLatestCode(server.mailer.inbox) };
};

const requestGrant = async (server, email) => {
  const { submitCode, code, verifier } = await requestCode(server, email);
  return { grant: (await submitCode(code)).grant, verifier };
};

const requestSession = async (server, email) =>
  server.anonymous.post("/auth/session", await requestGrant(server, email));

describe("sessions", () => {
  test("an address is matched without regard to case or surrounding spaces", async (t) => {
    const { server, client } = await startScenario(t);
    const { body } = await requestSession(server, ` ${client.email.toUpperCase()} `);
    assert.deepEqual(
      [Object.keys(body), body.user.id],
      [["token", "user", "permissions"], client.id],
    );
  });

  test("an unknown address gets 404 not_registered after its code is accepted", async (t) => {
    const { server } = await startScenario(t);
    const { status, body } = await requestSession(server, "unknown@example.com");
    assert.deepEqual([status, body.error], [404, "not_registered"]);
  });

  test("a deactivated user gets 403 disabled", async (t) => {
    const { server, admin, client } = await startScenario(t);
    await admin.patchBody(`/admin/users/${client.id}`, { active: false });
    const { status, body } = await requestSession(server, client.email);
    assert.deepEqual([status, body.error], [403, "disabled"]);
  });

  test("signing out revokes the token and closes its socket", async (t) => {
    const { server, client } = await startScenario(t);
    const closed = once((await openSocketProbe(server, client)).socket, "close");
    await client.delete("/auth/session");
    assert.equal((await client.get("/me")).status, 401);
    assert.equal((await closed)[0], SESSION_ENDED_CLOSE_CODE);
  });

  test("a session ends after 30 days without use", async (t) => {
    const { server, client, neighbor } = await startScenario(t);
    server.clock.advanceBy(20 * DAY_MS);
    await client.getBody("/me");
    server.clock.advanceBy(11 * DAY_MS);
    assert.equal((await neighbor.get("/me")).status, 401);
    assert.equal((await client.get("/me")).status, 200);
  });
});

describe("grants", () => {
  test("a grant works once", async (t) => {
    const { server, client } = await startScenario(t);
    const exchange = await requestGrant(server, client.email);
    await server.anonymous.postBody("/auth/session", exchange);
    assert.equal((await server.anonymous.post("/auth/session", exchange)).status, 401);
  });

  test("a grant needs its own verifier", async (t) => {
    const { server, client } = await startScenario(t);
    const { grant } = await requestGrant(server, client.email);
    assert.equal(
      (await server.anonymous.post("/auth/session", { grant, verifier: "other" })).status,
      401,
    );
  });

  test("a foreign redirect_uri gets no form", async (t) => {
    const { server } = await startScenario(t);
    const { status, html } = await createHostedSignIn(server.url, {
      redirectUri: "other://signed-in",
    }).openPage();
    assert.equal(status, 400);
    assert.doesNotMatch(html, /<form/);
  });
});

describe("codes", () => {
  test("a code works once", async (t) => {
    const { server, client } = await startScenario(t);
    const { submitCode, code } = await requestCode(server, client.email);
    assert.equal((await submitCode(code)).status, 303);
    assert.equal((await submitCode(code)).status, 422);
  });

  test("a code expires after 10 minutes", async (t) => {
    const { server, client } = await startScenario(t);
    const { submitCode, code } = await requestCode(server, client.email);
    server.clock.advanceBy(10 * MINUTE_MS);
    assert.match((await submitCode(code)).html, /no longer works/);
  });

  for (const [failedAttempts, expectedStatus] of [
    [4, 303],
    [5, 422],
  ]) {
    test(`after ${failedAttempts} wrong attempts the correct code gets ${expectedStatus}`, async (t) => {
      const { server, client } = await startScenario(t);
      const { submitCode, code } = await requestCode(server, client.email);
      for (let attempt = 0; attempt < failedAttempts; attempt += 1) await submitCode("0");
      assert.equal((await submitCode(code)).status, expectedStatus);
    });
  }

  test("another sign-in for the same address does not cancel a code", async (t) => {
    const { server, client } = await startScenario(t);
    const ownSignIn = await requestCode(server, client.email);
    const otherSignIn = await requestCode(server, client.email);
    for (let attempt = 0; attempt < 5; attempt += 1) await otherSignIn.submitCode("0");
    assert.equal((await ownSignIn.submitCode(ownSignIn.code)).status, 303);
  });

  test("a reopened page asks for the code that was already sent", async (t) => {
    const { server, client } = await startScenario(t);
    const { openPage } = await requestCode(server, client.email);
    assert.match((await openPage()).html, /name="code"/);
  });

  test("the page reports a mail that could not be sent", async (t) => {
    const { server, client } = await startScenario(t);
    t.mock.method(server.logger, "error", () => {});
    t.mock.method(server.mailer, "sendMail", () => Promise.reject(new Error("SMTP is down")));
    assert.match(
      (await createHostedSignIn(server.url).submitEmail(client.email)).html,
      /could not send/,
    );
  });
});
