import { authenticateAsync } from "expo-local-authentication";
import * as SecureStore from "expo-secure-store";
import { Platform } from "react-native";
import { AppError } from "../../../utils/errors.js";

// An iOS backup that is restored on another phone does not include these entries.
const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };
// On Android, invalidating a key deletes entries of its service, so this one has its own.
const BIOMETRIC_OPTIONS = { ...OPTIONS, keychainService: "biometric", requireAuthentication: true };

export const secureStorage = {
  // A keychain or keystore entry that cannot be decrypted is the same as none.
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS).catch(() => null),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};

// expo-secure-store reports a cancelled prompt only in the message.
const throwBiometricError = (cause) => {
  const code = /cancel/i.test(cause.message) ? "biometrics_cancelled" : "biometrics_failed";
  throw new AppError(code, { cause });
};

/** Entries that the keychain or keystore releases only after a face or fingerprint check. */
export const biometricStorage = {
  isAvailable: () => SecureStore.canUseBiometricAuthentication(),

  /** Resolves to null if the enrolled faces or fingerprints changed after `setItem`. */
  getItem: (key, authenticationPrompt) =>
    SecureStore.getItemAsync(key, { ...BIOMETRIC_OPTIONS, authenticationPrompt }).catch(
      throwBiometricError,
    ),

  async setItem(key, value, authenticationPrompt) {
    // Android prompts on a write. iOS does not, even if the user would deny access to Face ID.
    if (Platform.OS === "ios") {
      const { success, error } = await authenticateAsync({
        promptMessage: authenticationPrompt,
        disableDeviceFallback: true,
        fallbackLabel: "",
      });
      if (!success) throwBiometricError(new Error(error));
    }
    const options = { ...BIOMETRIC_OPTIONS, authenticationPrompt };
    await SecureStore.setItemAsync(key, value, options).catch(throwBiometricError);
  },

  removeItem: (key) => SecureStore.deleteItemAsync(key, BIOMETRIC_OPTIONS),
};
