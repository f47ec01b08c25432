import assert from "node:assert/strict";
import { test } from "node:test";
import { HEARTBEAT_INTERVAL_MS, SESSION_ENDED_CLOSE_CODE } from "../../rules/realtime.js";
import { MINUTE_MS, SECOND_MS } from "../../rules/time.js";
import { getBackoffDelayMs } from "../../services/backoff.js";
import { connectSocket } from "../../services/SocketService.js";
import { createMockSocket } from "../support/mockSocket.js";

const EVENT_NAMES = [
  "slot.updated",
  "message.new",
  "message.read",
  "notification.new",
  "phase.updated",
];

const startConnection = (t) => {
  t.mock.timers.enable({ apis: ["setTimeout", "setInterval"] });
  t.mock.method(Math, "random", () => 1);
  const sockets = [];
  const handlers = {
    onOpen: t.mock.fn(),
    onEvent: t.mock.fn(),
    onConnectionLost: t.mock.fn(),
    onSessionEnded: t.mock.fn(),
  };
  const createSocket = () => {
    sockets.push(createMockSocket());
    return sockets.at(-1);
  };
  const connection = connectSocket({ createSocket, ...handlers });

  /** Closes the newest socket, and returns the seconds that pass until the next one is created. */
  const measureReconnectSeconds = () => {
    const socketCount = sockets.length;
    sockets.at(-1).emitClose();
    let seconds = 0;
    for (; sockets.length === socketCount && seconds < 60; seconds += 1) {
      t.mock.timers.tick(SECOND_MS);
    }
    return seconds;
  };
  return { sockets, connection, measureReconnectSeconds, ...handlers };
};

for (const event of EVENT_NAMES) {
  test(`${event} reaches the listener with its record`, (t) => {
    const { sockets, onEvent } = startConnection(t);
    sockets[0].emitOpen();
    sockets[0].emitEvent(event, { id: "record" });
    assert.deepEqual(onEvent.mock.calls[0].arguments, [event, { id: "record" }]);
  });
}

test("the reconnect delay doubles up to 30 seconds", (t) => {
  const { measureReconnectSeconds } = startConnection(t);
  assert.deepEqual(Array.from({ length: 7 }, measureReconnectSeconds), [1, 2, 4, 8, 16, 30, 30]);
});

test("jitter shortens a delay by at most half", (t) => {
  t.mock.method(Math, "random", () => 0);
  assert.equal(getBackoffDelayMs(3), 4 * SECOND_MS);
});

test("a received frame resets the back-off", (t) => {
  const { sockets, measureReconnectSeconds } = startConnection(t);
  measureReconnectSeconds();
  sockets.at(-1).emitOpen();
  sockets.at(-1).emitEvent("pong");
  assert.equal(measureReconnectSeconds(), 1);
});

test("a connection that opens and drops at once does not reset the back-off", (t) => {
  const { sockets, measureReconnectSeconds } = startConnection(t);
  measureReconnectSeconds();
  sockets.at(-1).emitOpen();
  assert.equal(measureReconnectSeconds(), 2);
});

test("every new connection calls onOpen", (t) => {
  const { sockets, onOpen, measureReconnectSeconds } = startConnection(t);
  sockets[0].emitOpen();
  measureReconnectSeconds();
  sockets[1].emitOpen();
  assert.equal(onOpen.mock.callCount(), 2);
});

test("a socket that answers each ping stays open", (t) => {
  const { sockets } = startConnection(t);
  sockets[0].emitOpen();
  for (let pingCount = 0; pingCount < 3; pingCount += 1) {
    t.mock.timers.tick(HEARTBEAT_INTERVAL_MS);
    sockets[0].emitEvent("pong");
  }
  assert.deepEqual(
    sockets[0].sentFrames.map((frame) => frame.event),
    ["ping", "ping", "ping"],
  );
  assert.equal(sockets[0].isClosed, false);
});

test("a socket that misses a pong is replaced", (t) => {
  const { sockets, onConnectionLost } = startConnection(t);
  sockets[0].emitOpen();
  t.mock.timers.tick(HEARTBEAT_INTERVAL_MS);
  t.mock.timers.tick(HEARTBEAT_INTERVAL_MS);
  t.mock.timers.tick(SECOND_MS);
  assert.deepEqual(
    sockets.map((socket) => socket.isClosed),
    [true, false],
  );
  assert.equal(onConnectionLost.mock.callCount(), 1);
});

test("a socket that never opens is closed after one heartbeat interval", (t) => {
  const { sockets } = startConnection(t);
  t.mock.timers.tick(HEARTBEAT_INTERVAL_MS);
  assert.equal(sockets[0].isClosed, true);
});

test("a revoked session is reported and not reconnected", (t) => {
  const { sockets, onSessionEnded } = startConnection(t);
  sockets[0].emitClose(SESSION_ENDED_CLOSE_CODE);
  t.mock.timers.tick(MINUTE_MS);
  assert.equal(onSessionEnded.mock.callCount(), 1);
  assert.equal(sockets.length, 1);
});

test("disconnect cancels a scheduled reconnect", (t) => {
  const { sockets, connection } = startConnection(t);
  sockets[0].emitClose();
  connection.disconnect();
  t.mock.timers.tick(MINUTE_MS);
  assert.equal(sockets.length, 1);
});

test("a socket that opens after disconnect is closed again", (t) => {
  const { sockets, connection } = startConnection(t);
  connection.disconnect();
  sockets[0].isClosed = false;
  sockets[0].emitOpen();
  assert.equal(sockets[0].isClosed, true);
});
