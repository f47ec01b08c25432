import assert from "node:assert/strict";
import { test } from "node:test";
import { setImmediate } from "node:timers/promises";
import { SECOND_MS } from "../../rules/time.js";
import { createConnectivity } from "../../services/ConnectivityService.js";

const startConnectivity = (t, { isServerUp }) => {
  t.mock.timers.enable({ apis: ["setTimeout"] });
  const state = { isServerUp };
  const connectivity = createConnectivity({
    subscribeToNetwork: (listener) => {
      state.setHasNetwork = listener;
    },
    probeServer: async () => state.isServerUp,
    onChange: (isOnline) => (state.isOnline = isOnline),
  });
  connectivity.start();
  return { connectivity, state };
};

test("a device without a network is offline", (t) => {
  const { state } = startConnectivity(t, { isServerUp: true });
  state.setHasNetwork(false);
  assert.equal(state.isOnline, false);
});

test("one failed request does not mean offline while the server responds", async (t) => {
  const { connectivity, state } = startConnectivity(t, { isServerUp: true });
  await connectivity.checkServer();
  assert.equal(state.isOnline, true);
});

test("an unreachable server means offline until a later probe succeeds", async (t) => {
  const { connectivity, state } = startConnectivity(t, { isServerUp: false });
  await connectivity.checkServer();
  assert.equal(state.isOnline, false);
  state.isServerUp = true;
  t.mock.timers.tick(SECOND_MS);
  await setImmediate();
  assert.equal(state.isOnline, true);
});

test("a response that arrives during a failing probe overrides it", async (t) => {
  const { connectivity, state } = startConnectivity(t, { isServerUp: false });
  const check = connectivity.checkServer();
  connectivity.markReachable();
  await check;
  assert.equal(state.isOnline, true);
});
