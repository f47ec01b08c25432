import * as Linking from "expo-linking";

/**
 * The `prefixes`, `getInitialURL` and `subscribe` of React Navigation's linking options. A link
 * that arrives while the app is closed, signed out or locked is kept for the next navigator.
 */
export const createLinks = (signInRedirectUri) => {
  let pendingUrl = Linking.getInitialURL();
  let listener = null;

  Linking.addEventListener("url", ({ url }) => {
    if (url.startsWith(signInRedirectUri)) return;
    if (listener) listener(url);
    else pendingUrl = Promise.resolve(url);
  });

  return {
    // With an empty path, the prefix would lack the "/--/" of Expo Go's links.
    prefixes: [Linking.createURL("/")],

    // The default drops the link after 150 ms, and opens it again after every sign-in.
    async getInitialURL() {
      const url = await pendingUrl;
      pendingUrl = null;
      return url;
    },

    subscribe(onLink) {
      listener = onLink;
      return () => {
        listener = null;
      };
    },
  };
};
