import assert from "node:assert/strict";
import { test } from "node:test";
import { createLocalPushGateway } from "../../dev/localPushGateway.js";
import { DAY_MS } from "../../rules/time.js";
import { buildCaseInput, startScenario } from "../support/scenario.js";

const DEVICE = { token: "token-1", platform: "ios" };

/** A scenario with the local gateway, in which the manager has registered DEVICE. */
const startWithDevice = async (t) => {
  const push = createLocalPushGateway(() => scenario.server.context);
  const scenario = await startScenario(t, { adapters: { push } });
  await scenario.manager.postBody("/devices", DEVICE);
  const getDevices = async () => {
    await scenario.server.scheduler.runJob("syncDevices");
    return Object.fromEntries(push.devicesByToken);
  };
  const createCase = () => scenario.client.postBody("/cases", buildCaseInput(scenario.unit));
  return { ...scenario, push, getDevices, createCase };
};

const rejectCall = () => Promise.reject(new Error("Gateway unavailable"));

test("POST /devices registers the token with the gateway", async (t) => {
  const { manager, push } = await startWithDevice(t);
  assert.deepEqual(push.devicesByToken.get("token-1"), { userId: manager.id, platform: "ios" });
});

const REVOCATIONS = {
  "DELETE /devices/:token": ({ manager }) => manager.delete("/devices/token-1"),
  "signing out": ({ manager }) => manager.delete("/auth/session"),
  deactivation: ({ admin, manager }) =>
    admin.patchBody(`/admin/users/${manager.id}`, { active: false }),
};
for (const [name, revokeToken] of Object.entries(REVOCATIONS)) {
  test(`${name} unregisters the token`, async (t) => {
    const scenario = await startWithDevice(t);
    await revokeToken(scenario);
    assert.equal(scenario.push.devicesByToken.size, 0);
  });
}

test("session expiry unregisters the token", async (t) => {
  const { server, getDevices } = await startWithDevice(t);
  server.clock.advanceBy(31 * DAY_MS);
  await server.scheduler.runJob("deleteExpiredCredentials");
  assert.deepEqual(await getDevices(), {});
});

test("signing out on another device keeps the token", async (t) => {
  const { server, manager, getDevices } = await startWithDevice(t);
  await (await server.signIn(manager.id)).delete("/auth/session");
  assert.deepEqual(Object.keys(await getDevices()), ["token-1"]);
});

test("a session's new token replaces its previous one", async (t) => {
  const { manager, getDevices } = await startWithDevice(t);
  await manager.postBody("/devices", { ...DEVICE, token: "token-2" });
  assert.deepEqual(Object.keys(await getDevices()), ["token-2"]);
});

test("a token moves to the next person who signs in on the device", async (t) => {
  const { client, manager, getDevices } = await startWithDevice(t);
  await client.postBody("/devices", DEVICE);
  await manager.delete("/auth/session");
  assert.equal((await getDevices())["token-1"].userId, client.id);
});

test("deleting another user's token gives 404", async (t) => {
  const { client } = await startWithDevice(t);
  assert.equal((await client.delete("/devices/token-1")).status, 404);
});

test("a failed unregister call is retried", async (t) => {
  const { manager, push, getDevices } = await startWithDevice(t);
  t.mock.method(push, "unregister", rejectCall, { times: 1 });
  await manager.delete("/auth/session");
  assert.equal(push.devicesByToken.size, 1);
  assert.deepEqual(await getDevices(), {});
});

test("a push carries the recipient's devices and unread count", async (t) => {
  const { manager, push, createCase } = await startWithDevice(t);
  const { mock } = t.mock.method(push, "send");
  await createCase();
  const [notification] = await manager.getItems("/notifications");
  const pushes = mock.calls.map((call) => call.arguments[0]);
  assert.deepEqual(
    pushes.filter((sent) => sent.notification.userId === manager.id),
    [{ notification, devices: [DEVICE], badgeCount: 1 }],
  );
});

test("a failing gateway does not affect the in-app channel", async (t) => {
  const { manager, push, createCase } = await startWithDevice(t);
  t.mock.method(push, "send", rejectCall);
  await createCase();
  assert.equal((await manager.getItems("/notifications")).length, 1);
});

for (const inApp of [true, false]) {
  test(`with inApp ${inApp} the local gateway leaves exactly one list item`, async (t) => {
    const { server, admin, manager, createCase } = await startWithDevice(t);
    await admin.patchBody("/admin/notification-rules/case.created", { inApp });
    await createCase();
    // Writes commit in order, so this one waits for the gateway's.
    await server.db.write(() => {});
    assert.equal((await manager.getItems("/notifications")).length, 1);
  });
}
