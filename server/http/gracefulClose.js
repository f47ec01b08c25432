import { once } from "node:events";

const IDLE_CHECK_INTERVAL_MS = 50;

/**
 * Stops accepting connections and resolves once the requests in flight have finished. Those still
 * open after `timeoutMs` are aborted. `close` alone would keep serving a keep-alive connection that
 * was busy when it was called.
 */
export const closeGracefully = async (httpServer, timeoutMs) => {
  httpServer.prependListener("request", (_request, response) =>
    response.setHeader("Connection", "close"),
  );
  const idleTimer = setInterval(() => httpServer.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const abortTimer = setTimeout(() => httpServer.closeAllConnections(), timeoutMs);
  await once(httpServer.close(), "close");
  clearInterval(idleTimer);
  clearTimeout(abortTimer);
};
