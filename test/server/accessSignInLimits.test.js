import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { MINUTE_MS } from "../../rules/time.js";
import { insertSignIn } from "../../server/auth/store.js";
import { createHostedSignIn } from "../support/hostedSignIn.js";
import { startTestServer } from "../support/testServer.js";

const EMAIL = "admin@example.com";
const WINDOW_MS = 15 * MINUTE_MS;

/** The addresses in these tests appear only in X-Forwarded-For. Every request goes to loopback. */
const startServer = async (t, trustProxy) => {
  const server = await startTestServer({ adapters: { settings: { trustProxy } } });
  t.after(() => server.close());
  const requestCode = (forwardedFor, email = EMAIL) =>
    createHostedSignIn(server.url, { headers: { "X-Forwarded-For": forwardedFor } }).submitEmail(
      email,
    );
  const countAcceptedRequests = async (count, getForwardedFor) => {
    const responses = await Promise.all(
      Array.from({ length: count }, (_item, index) => requestCode(getForwardedFor(index))),
    );
    return responses.filter(({ status }) => status === 200).length;
  };
  return { ...server, requestCode, countAcceptedRequests };
};

describe("an address gets 5 codes from one network address", () => {
  for (const [description, trustProxy, getForwardedFor] of [
    ["without a proxy, whatever X-Forwarded-For says", false, (index) => `192.0.2.${index}`],
    ["behind a proxy", 1, () => "192.0.2.1"],
    [
      "behind a proxy, whatever the caller prepends",
      "loopback",
      (index) => `198.51.100.${index}, 192.0.2.1`,
    ],
    ["behind a proxy, across one IPv6 network", 1, (index) => `2001:db8::${index + 1}`],
    ["behind a proxy that appends the source port", 1, (index) => `192.0.2.1:${5000 + index}`],
  ]) {
    test(description, async (t) => {
      const { countAcceptedRequests } = await startServer(t, trustProxy);
      assert.equal(await countAcceptedRequests(8, getForwardedFor), 5);
    });
  }
});

describe("behind a proxy", () => {
  test("codes are available again after 15 minutes", async (t) => {
    const { countAcceptedRequests, clock } = await startServer(t, 1);
    await countAcceptedRequests(8, () => "192.0.2.1");
    clock.advanceBy(WINDOW_MS);
    assert.equal(await countAcceptedRequests(8, () => "192.0.2.1"), 5);
  });

  test("one network address cannot exhaust an address's daily ceiling", async (t) => {
    const { countAcceptedRequests, requestCode, clock } = await startServer(t, 1);
    for (let windowIndex = 0; windowIndex < 13; windowIndex += 1) {
      await countAcceptedRequests(5, () => "192.0.2.1");
      clock.advanceBy(WINDOW_MS);
    }
    assert.equal((await requestCode("192.0.2.2")).status, 200);
  });

  for (const prefix of ["", "::ffff:"]) {
    test(`an address gets 60 codes a day from all of ${prefix}192.0.2.x`, async (t) => {
      const { countAcceptedRequests } = await startServer(t, 1);
      assert.equal(await countAcceptedRequests(65, (index) => `${prefix}192.0.2.${index}`), 60);
    });
  }

  test("a building behind one router gets 500 codes in 15 minutes", async (t) => {
    const { db, clock, requestCode } = await startServer(t, 1);
    const signIn = {
      codeChallenge: "",
      codeHash: null,
      networkAddress: "192.0.2.1",
      createdAt: clock.now(),
    };
    await db.write(() => {
      for (let index = 0; index < 499; index += 1)
        insertSignIn(db, { ...signIn, email: `owner${index}@example.com` });
    });
    assert.equal((await requestCode("192.0.2.1", "a@example.com")).status, 200);
    assert.equal((await requestCode("192.0.2.1", "b@example.com")).status, 429);
  });
});

test("the page treats a registered and an unknown address alike", async (t) => {
  const { submitEmail } = createHostedSignIn((await startServer(t, false)).url);
  const getPage = async (email) => (await submitEmail(email)).html.replaceAll(email, "");
  assert.equal(await getPage(EMAIL), await getPage("unknown@example.com"));
});
