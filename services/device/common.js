import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync, randomUUID } from "expo-crypto";
import { getCalendars } from "expo-localization";
import { AppState, Linking } from "react-native";
import { resizePhoto } from "./images.js";
import { pickers } from "./pickers.js";

/** PKCE's S256 transformation. */
const createCodeChallenge = async (verifier) => {
  const base64 = await digestStringAsync(CryptoDigestAlgorithm.SHA256, verifier, {
    encoding: CryptoEncoding.BASE64,
  });
  return base64.replace(/\+/g, "-").replace(/\//g, "_").replace(/=/g, "");
};

/** Calls `listener(isForeground)` when the app enters or leaves the foreground. */
const subscribeToForeground = (listener) => {
  const subscription = AppState.addEventListener("change", (state) => listener(state === "active"));
  return () => subscription.remove();
};

/** The adapters whose libraries work on phones and in browsers alike. */
export const commonAdapters = {
  createId: () => randomUUID(),
  createCodeChallenge,
  createWebSocket: (url) => new WebSocket(url),
  getTimeZone: () => getCalendars()[0].timeZone,
  dialPhoneNumber: (phoneNumber) => Linking.openURL(`tel:${phoneNumber.replace(/[^+\d]/g, "")}`),
  subscribeToForeground,
  pickers,
  resizePhoto,
};
