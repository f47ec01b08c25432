import { hash, randomBytes, randomInt } from "node:crypto";

const CODE_DIGITS = 6;

export const createSecret = () => randomBytes(32).toString("base64url");

export const createSignInCode = () =>
  String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, "0");

/** SHA-256 in base64url, which is also PKCE's S256 transformation. */
export const hashSecret = (secret) => hash("sha256", secret, "base64url");
