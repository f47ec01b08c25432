export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const DESK_VIEWPORT = { width: 1280, height: 860 };

/** Playwright's `storageState` for a browser in which `user`, an API client, is signed in. */
export const buildStorageState = async (serverUrl, user) => {
  const localStorage = [
    { name: "session-token", value: user.token },
    { name: "session-account", value: JSON.stringify(await user.getBody("/me")) },
  ];
  return { cookies: [], origins: [{ origin: serverUrl, localStorage }] };
};
