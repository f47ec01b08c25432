import { WebSocketServer } from "ws";
import { HEARTBEAT_INTERVAL_MS, SESSION_ENDED_CLOSE_CODE } from "../../rules/realtime.js";
import { authenticateToken } from "../auth/sessions.js";
import { createRateCounter } from "../limits/counters.js";

const MAX_FRAME_BYTES = 1024;
const MAX_BUFFERED_BYTES = 1024 * 1024;
const PONG_FRAME = JSON.stringify({ event: "pong", data: null });

const sendFrame = (socket, frame) => {
  // A client that stops reading is dropped. It refetches when it reconnects.
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
  else socket.send(frame);
};

const refuseUpgrade = (connection, statusLine) => {
  connection.on("error", () => connection.destroy());
  connection.end(`HTTP/1.1 ${statusLine}\r\nConnection: close\r\n\r\n`, () => connection.destroy());
};

/** Holds the open WebSockets by user. It knows nothing of reach: callers name the recipients. */
export const createSocketHub = (context) => {
  const server = new WebSocketServer({ noServer: true, path: "/ws", maxPayload: MAX_FRAME_BYTES });
  const socketsByUserId = new Map();
  const { limits } = context;
  const admitFrame = createRateCounter(limits.socketFramesPerWindow, limits.rateWindowMs);

  const registerSocket = (socket, actor) => {
    const userSockets = socketsByUserId.get(actor.id) ?? new Set();
    socketsByUserId.set(actor.id, userSockets.add(socket));
    socket.tokenHash = actor.tokenHash;
    const countFrame = () => {
      if (!admitFrame(actor.id)) socket.terminate();
    };
    socket.on("message", countFrame).on("ping", countFrame).on("pong", countFrame);
    socket.on("pong", () => (socket.isAwaitingPong = false));
    // Apps cannot see protocol pings, so they send a text frame as their own heartbeat.
    socket.on("message", () => sendFrame(socket, PONG_FRAME));
    socket.on("error", () => socket.terminate());
    socket.on("close", () => {
      userSockets.delete(socket);
      if (userSockets.size === 0) socketsByUserId.delete(actor.id);
    });
  };

  const heartbeatTimer = setInterval(() => {
    for (const socket of server.clients) {
      if (socket.isAwaitingPong) socket.terminate();
      else socket.ping();
      socket.isAwaitingPong = true;
    }
  }, 2 * HEARTBEAT_INTERVAL_MS).unref();

  return {
    handleUpgrade(request, connection, head) {
      const token = URL.parse(request.url, "ws://localhost")?.searchParams.get("token");
      const actor = token && authenticateToken(context, token);
      if (!actor) {
        refuseUpgrade(connection, "401 Unauthorized");
      } else if (socketsByUserId.get(actor.id)?.size >= limits.socketsPerUser) {
        refuseUpgrade(connection, "429 Too Many Requests");
      } else {
        server.handleUpgrade(request, connection, head, (socket) => registerSocket(socket, actor));
      }
    },

    isConnected: (userId) => socketsByUserId.has(userId),

    sendEvent(userIds, event, data) {
      let frame;
      for (const userId of userIds) {
        for (const socket of socketsByUserId.get(userId) ?? []) {
          frame ??= JSON.stringify({ event, data });
          sendFrame(socket, frame);
        }
      }
    },

    broadcastEvent(event, data) {
      this.sendEvent(socketsByUserId.keys(), event, data);
    },

    /** Closes the user's sockets: all of them, or those of the session `tokenHash`. */
    disconnectUser(userId, tokenHash) {
      for (const socket of socketsByUserId.get(userId) ?? []) {
        if (!tokenHash || socket.tokenHash === tokenHash) socket.close(SESSION_ENDED_CLOSE_CODE);
      }
    },

    close() {
      clearInterval(heartbeatTimer);
      server.close();
      for (const socket of server.clients) socket.terminate();
    },
  };
};
