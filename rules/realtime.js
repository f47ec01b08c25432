import { SECOND_MS } from "./time.js";

export const HEARTBEAT_INTERVAL_MS = 20 * SECOND_MS;

/** The WebSocket close code that the server sends when it revokes the session. */
export const SESSION_ENDED_CLOSE_CODE = 4401;
