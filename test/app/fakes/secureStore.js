import { Platform } from "react-native";

// A fake of expo-secure-store and expo-local-authentication. Its prompts and error messages follow
// their Swift and Kotlin sources.

const PROMPT_ERRORS = Platform.select({
  ios: { cancelled: "User canceled the operation.", failed: "Authentication failed." },
  android: { cancelled: "User canceled the authentication. Cancel", failed: "Lockout." },
});
const AUTHENTICATION_RESULTS = {
  granted: { success: true },
  cancelled: { success: false, error: "user_cancel" },
  failed: { success: false, error: "lockout" },
};

export const WHEN_UNLOCKED_THIS_DEVICE_ONLY = 6;

export const secureEntries = new Map();
/** Entries written with `requireAuthentication`. Enrolling a new fingerprint clears them. */
export const biometricEntries = new Map();
/** `promptResult` is "granted", "cancelled" or "failed". */
export const biometricSensor = {};

export const resetSecureStore = () => {
  secureEntries.clear();
  biometricEntries.clear();
  Object.assign(biometricSensor, { isEnrolled: true, promptResult: "granted" });
};

const showPrompt = () => {
  const message = PROMPT_ERRORS[biometricSensor.promptResult];
  if (message) throw new Error(message);
};

export const canUseBiometricAuthentication = () => biometricSensor.isEnrolled;

export const authenticateAsync = async () => AUTHENTICATION_RESULTS[biometricSensor.promptResult];

export const getItemAsync = jest.fn(async (key) => {
  if (biometricEntries.has(key)) showPrompt();
  return secureEntries.get(key) ?? biometricEntries.get(key) ?? null;
});

export const setItemAsync = jest.fn(async (key, value, { requireAuthentication }) => {
  if (requireAuthentication && Platform.OS === "android") showPrompt();
  (requireAuthentication ? biometricEntries : secureEntries).set(key, value);
});

export const deleteItemAsync = jest.fn(async (key) => {
  secureEntries.delete(key);
  biometricEntries.delete(key);
});
