const RETURN_URL_KEY = "sign-in-return-url";

/** Signs in by navigating the same tab, which needs no pop-up and works from the home screen. */
export const createSignInBrowser = (basePath) => {
  const redirectUri = `${location.origin}${basePath}/signed-in`;
  // Only the link that opened the page is restored, never the screen where a session ended.
  const initialUrl = location.href;
  const isCallback = initialUrl.startsWith(redirectUri);

  return {
    redirectUri,

    async openPage(url) {
      sessionStorage.removeItem(RETURN_URL_KEY);
      if (location.href === initialUrl) sessionStorage.setItem(RETURN_URL_KEY, initialUrl);
      location.assign(url);
    },

    subscribe(onCallback) {
      if (!isCallback) return;
      const returnUrl = sessionStorage.getItem(RETURN_URL_KEY) ?? `${basePath}/`;
      window.history.replaceState(null, "", returnUrl);
      onCallback(initialUrl);
    },
  };
};
