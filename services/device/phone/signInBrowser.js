import * as Linking from "expo-linking";
import { openAuthSessionAsync } from "expo-web-browser";

export const createSignInBrowser = () => {
  const redirectUri = Linking.createURL("signed-in");
  let listener = null;
  let lastCallbackUrl = null;

  // Android reports one callback twice: as the session's result and as a link event.
  const handleUrl = (url) => {
    if (!url?.startsWith(redirectUri) || url === lastCallbackUrl) return;
    lastCallbackUrl = url;
    listener?.(url);
  };

  return {
    redirectUri,

    async openPage(url) {
      const result = await openAuthSessionAsync(url, redirectUri);
      if (result.type === "success") handleUrl(result.url);
    },

    // On Android a visit to the mail app dismisses the session, or the process is killed, so the
    // callback can also arrive as an ordinary link.
    subscribe(onCallback) {
      listener = onCallback;
      Linking.getInitialURL().then(handleUrl);
      const subscription = Linking.addEventListener("url", ({ url }) => handleUrl(url));
      return () => subscription.remove();
    },
  };
};
