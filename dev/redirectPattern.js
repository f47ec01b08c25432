/** Matches the sign-in redirect URIs of Expo's web server at `appUrl` and of Expo Go. */
export const buildRedirectPattern = (appUrl) =>
  new RegExp(`^(${appUrl}|exp://[^/]+/--/)signed-in$`);
