import { HEARTBEAT_INTERVAL_MS, SESSION_ENDED_CLOSE_CODE } from "../rules/realtime.js";
import { getBackoffDelayMs } from "./backoff.js";

const PING_FRAME = JSON.stringify({ event: "ping", data: null });

/**
 * Keeps one WebSocket open, with a heartbeat and back-off.
 * `onOpen` runs on every connection, because events sent while disconnected are not replayed.
 */
export const connectSocket = ({
  createSocket,
  onOpen,
  onEvent,
  onConnectionLost,
  onSessionEnded,
}) => {
  let socket = null;
  let heartbeatTimer = null;
  let reconnectTimer = null;
  let failureCount = 0;

  const disconnect = () => {
    clearInterval(heartbeatTimer);
    clearTimeout(reconnectTimer);
    if (!socket) return;
    // On Android, close() does nothing to a socket that is still connecting.
    const closeLateSocket = ({ target }) => target.close();
    Object.assign(socket, { onopen: closeLateSocket, onmessage: null, onclose: null });
    socket.close();
    socket = null;
  };

  const scheduleReconnect = () => {
    disconnect();
    reconnectTimer = setTimeout(reconnect, getBackoffDelayMs(failureCount));
    failureCount += 1;
    onConnectionLost();
  };

  const reconnect = () => {
    disconnect();
    let hasRecentActivity = false;
    socket = createSocket();
    socket.onopen = () => {
      hasRecentActivity = true;
      onOpen();
    };
    socket.onmessage = (message) => {
      // Not reset on open, because a proxy can accept each connection and drop it at once.
      failureCount = 0;
      hasRecentActivity = true;
      const { event, data } = JSON.parse(message.data);
      onEvent(event, data);
    };
    socket.onclose = ({ code }) => {
      if (code === SESSION_ENDED_CLOSE_CODE) {
        disconnect();
        onSessionEnded();
      } else {
        scheduleReconnect();
      }
    };

    // A dead connection still reports itself as open. Only a missing pong reveals it.
    heartbeatTimer = setInterval(() => {
      if (!hasRecentActivity) {
        scheduleReconnect();
        return;
      }
      hasRecentActivity = false;
      socket.send(PING_FRAME);
    }, HEARTBEAT_INTERVAL_MS);
  };

  reconnect();
  return { reconnect, disconnect };
};
