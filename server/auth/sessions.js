import { DAY_MS, HOUR_MS } from "../../rules/time.js";
import { recordSignIn } from "../admin/userStore.js";
import { scheduleDeviceSync } from "../notifications/pushGateway.js";
import { createSecret, hashSecret } from "./secrets.js";
import {
  deleteSession,
  deleteUserSessions,
  findSessionActor,
  insertSession,
  updateSessionUse,
} from "./store.js";

export const SESSION_IDLE_TIMEOUT_MS = 30 * DAY_MS;

// lastUsedAt is refreshed at this interval, so that most reads cause no write.
const SESSION_REFRESH_INTERVAL_MS = HOUR_MS;

/** Returns the new session's token. `language` is stored if the user has none yet. */
export const createSession = ({ db, clock }, userId, language = null) => {
  const token = createSecret();
  insertSession(db, { tokenHash: hashSecret(token), userId, now: clock.now() });
  recordSignIn(db, userId, language);
  return token;
};

/** Returns the actor, `{id, fullName, language, permissions, isStaff, tokenHash}`, or null. */
export const authenticateToken = ({ db, clock, logger }, token) => {
  const row = findSessionActor(db, hashSecret(token));
  if (!row) return null;

  const now = clock.now();
  const idleMs = Date.parse(now) - Date.parse(row.lastUsedAt);
  if (idleMs > SESSION_IDLE_TIMEOUT_MS) return null;
  if (idleMs > SESSION_REFRESH_INTERVAL_MS) {
    db.write(() => updateSessionUse(db, row.tokenHash, now)).catch((error) =>
      logger.error({ err: error }, "Session refresh failed"),
    );
  }
  return { ...row, permissions: JSON.parse(row.permissions), isStaff: Boolean(row.isStaff) };
};

export const endSession = (context, actor) => {
  const { db, sockets } = context;
  deleteSession(db, actor.tokenHash);
  scheduleDeviceSync(context);
  db.onCommit(() => sockets.disconnectUser(actor.id, actor.tokenHash));
};

export const endUserSessions = (context, userId) => {
  const { db, sockets } = context;
  deleteUserSessions(db, userId);
  scheduleDeviceSync(context);
  db.onCommit(() => sockets.disconnectUser(userId));
};
