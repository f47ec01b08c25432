import { addDuration, DAY_MS, MINUTE_MS } from "../../rules/time.js";
import { findRole } from "../admin/roleStore.js";
import { findUser, findUserIdByEmail } from "../admin/userStore.js";
import { ApiError } from "../http/errors.js";
import { getTranslator } from "../i18n.js";
import { composeMail } from "../mail/composeMail.js";
import { createSecret, createSignInCode, hashSecret } from "./secrets.js";
import { createSession } from "./sessions.js";
import {
  clearSignInCode,
  consumeGrant,
  countSignIns,
  findLatestSignIn,
  incrementFailedAttempts,
  insertSignIn,
  replaceCodeWithGrant,
} from "./store.js";

const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const GRANT_LIFETIME_MS = 2 * MINUTE_MS;
const MAX_FAILED_ATTEMPTS = 5;

// The daily limit per e-mail and network address is below the one per e-mail, so a single network
// address cannot lock a person out.
const CODE_RATE_LIMITS = [
  { columns: ["email", "networkAddress"], windowMs: 15 * MINUTE_MS, maxCount: 5 },
  { columns: ["email", "networkAddress"], windowMs: DAY_MS, maxCount: 20 },
  { columns: ["email"], windowMs: DAY_MS, maxCount: 60 },
  { columns: ["networkAddress"], windowMs: 15 * MINUTE_MS, maxCount: 500 },
];

const hashCode = (codeChallenge, code) => hashSecret(`${codeChallenge}:${code}`);

const isRateLimited = (db, requester, now) =>
  CODE_RATE_LIMITS.some(
    ({ columns, windowMs, maxCount }) =>
      countSignIns(db, columns, { ...requester, since: addDuration(now, -windowMs) }) >= maxCount,
  );

const composeCodeMail = (email, code, t) =>
  composeMail({
    to: email,
    subject: t("signInMail.subject", { code }),
    heading: t("signInMail.heading"),
    paragraphs: [t("signInMail.body")],
    code,
  });

/** Mails a code to `email`, registered or not. Resolves to `{error}` when no code was sent. */
export const sendSignInCode = async (context, { language, ...requester }) => {
  const { db, clock, mailer, logger } = context;
  const code = createSignInCode();
  const seq = await db.write(() => {
    const now = clock.now();
    if (isRateLimited(db, requester, now)) return null;
    const codeHash = hashCode(requester.codeChallenge, code);
    return insertSignIn(db, { ...requester, codeHash, createdAt: now });
  });
  if (seq === null) return { error: "rateLimited" };

  try {
    await mailer.sendMail(composeCodeMail(requester.email, code, getTranslator(language)));
    return {};
  } catch (error) {
    // Only the error code is logged: an SMTP response can quote the subject, which holds the code.
    logger.error({ errorCode: error.code }, "Sign-in mail failed");
    await db.write(() => clearSignInCode(db, seq));
    return { error: "mailFailed" };
  }
};

/** Returns the sign-in whose code can still be entered for `codeChallenge`, or null. */
export const findPendingSignIn = ({ db, clock }, codeChallenge) => {
  const signIn = findLatestSignIn(db, codeChallenge);
  const isPending =
    signIn?.codeHash &&
    signIn.failedAttempts < MAX_FAILED_ATTEMPTS &&
    clock.now() < addDuration(signIn.createdAt, CODE_LIFETIME_MS);
  return isPending ? signIn : null;
};

/** Returns a single-use grant if `code` is correct, and null otherwise. */
export const redeemSignInCode = (context, codeChallenge, code) => {
  const { db, clock } = context;
  const signIn = findPendingSignIn(context, codeChallenge);
  if (!signIn) return null;
  if (signIn.codeHash !== hashCode(codeChallenge, code)) {
    incrementFailedAttempts(db, signIn.seq);
    return null;
  }
  const grant = createSecret();
  replaceCodeWithGrant(db, { seq: signIn.seq, grantHash: hashSecret(grant), now: clock.now() });
  return grant;
};

export const exchangeGrant = (context, { grant, verifier }, language) => {
  const { db, clock } = context;
  const signIn = consumeGrant(db, hashSecret(grant));
  const isValid =
    signIn?.codeChallenge === hashSecret(verifier) &&
    clock.now() < addDuration(signIn.grantedAt, GRANT_LIFETIME_MS);
  if (!isValid) throw new ApiError(401, "invalid_grant");

  const userId = findUserIdByEmail(db, signIn.email);
  if (!userId) throw new ApiError(404, "not_registered");
  if (!findUser(db, userId).active) throw new ApiError(403, "disabled");

  const token = createSession(context, userId, language);
  const user = findUser(db, userId);
  return { token, user, permissions: findRole(db, user.roleId).permissions };
};
