const TOKEN_KEY = "session-token";
const LOCKED_TOKEN_KEY = "locked-session-token";
const LOCK_ENABLED_KEY = "session-lock-enabled";
const ACCOUNT_KEY = "session-account";
const PENDING_SIGN_IN_KEY = "pending-sign-in";

const isLockEnabled = async ({ preferences }) =>
  Boolean(await preferences.getItem(LOCK_ENABLED_KEY));

const removeLockedToken = async ({ biometricStorage, preferences }) => {
  await preferences.removeItem(LOCK_ENABLED_KEY);
  await biometricStorage?.removeItem(LOCKED_TOKEN_KEY);
};

const removeTokens = async (device) => {
  await device.secureStorage.removeItem(TOKEN_KEY);
  await removeLockedToken(device);
};

/**
 * Resolves to the stored `{token, user, permissions}`, or null. A session behind the biometric lock
 * has `hasBiometricLock` instead of `token`.
 */
export const loadSession = async (device) => {
  const { secureStorage, preferences } = device;
  const account = JSON.parse(await preferences.getItem(ACCOUNT_KEY));
  if (!account) {
    // The iOS keychain survives a reinstall and preferences do not, so a stored token is stale.
    await removeTokens(device);
    return null;
  }
  const token = await secureStorage.getItem(TOKEN_KEY);
  if (token) return { ...account, token };
  return (await isLockEnabled(device)) ? { ...account, hasBiometricLock: true } : null;
};

/** Moves `token` to the biometric storage. `prompt` is the text of the system's dialog. */
export const enableBiometricLock = async (device, token, prompt) => {
  await device.biometricStorage.setItem(LOCKED_TOKEN_KEY, token, prompt);
  await device.preferences.setItem(LOCK_ENABLED_KEY, "true");
  await device.secureStorage.removeItem(TOKEN_KEY);
};

export const disableBiometricLock = async (device, token) => {
  await device.secureStorage.setItem(TOKEN_KEY, token);
  await removeLockedToken(device);
};

export const readLockedToken = ({ biometricStorage }, prompt) =>
  biometricStorage.getItem(LOCKED_TOKEN_KEY, prompt);

const saveAccount = ({ preferences }, { user, permissions }) =>
  preferences.setItem(ACCOUNT_KEY, JSON.stringify({ user, permissions }));

export const saveSession = async (device, session) => {
  await device.secureStorage.setItem(TOKEN_KEY, session.token);
  await saveAccount(device, session);
};

/** Does nothing if the session of `token` has ended, which another browser tab can have done. */
export const updateStoredAccount = async (device, token, account) => {
  const storedToken = await device.secureStorage.getItem(TOKEN_KEY);
  if (storedToken === token || (await isLockEnabled(device))) await saveAccount(device, account);
};

/** Calls `listener(session)` when another browser tab changes the stored session. */
export const subscribeToSession = (device, listener) =>
  device.subscribeToPreference?.(ACCOUNT_KEY, () => loadSession(device).then(listener));

export const clearSession = async (device) => {
  // Not awaited: invalidating the push token can wait for the network.
  device.notifications.clearAll();
  await device.preferences.removeItem(ACCOUNT_KEY);
  await removeTokens(device);
};

/** Opens the hosted sign-in page. Its result arrives through `signInBrowser.subscribe`. */
export const beginSignIn = async (device) => {
  const { secureStorage, signInBrowser } = device;
  // An unfinished sign-in is reused, so that a reopened page accepts the code already mailed.
  const pendingSignIn = JSON.parse(await secureStorage.getItem(PENDING_SIGN_IN_KEY)) ?? {
    state: device.createId(),
    verifier: device.createId() + device.createId(),
  };
  await secureStorage.setItem(PENDING_SIGN_IN_KEY, JSON.stringify(pendingSignIn));

  const query = new URLSearchParams({
    redirect_uri: signInBrowser.redirectUri,
    state: pendingSignIn.state,
    code_challenge: await device.createCodeChallenge(pendingSignIn.verifier),
  });
  await signInBrowser.openPage(`${device.apiUrl}/auth/sign-in?${query}`);
};

/** Exchanges the grant in `callbackUrl` for a session. Resolves to null if its state is unknown. */
export const completeSignIn = async (device, api, callbackUrl) => {
  const { secureStorage } = device;
  const query = new URLSearchParams(callbackUrl.split("?")[1]);
  const pendingSignIn = JSON.parse(await secureStorage.getItem(PENDING_SIGN_IN_KEY));
  if (!pendingSignIn || query.get("state") !== pendingSignIn.state) return null;
  await secureStorage.removeItem(PENDING_SIGN_IN_KEY);

  const session = await api.post("/auth/session", {
    grant: query.get("grant"),
    verifier: pendingSignIn.verifier,
  });
  await saveSession(device, session);
  return session;
};
