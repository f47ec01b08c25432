import AsyncStorage from "@react-native-async-storage/async-storage";
import * as Linking from "expo-linking";
import * as SecureStore from "expo-secure-store";
import { commonAdapters } from "../common.js";
import { calendar } from "./calendar.js";
import DateTimeInput from "./DateTimeInput.js";
import { downloadFile, shareDownload, shareFile } from "./downloads.js";
import { subscribeToNetwork } from "./network.js";
import { createNotifications } from "./notifications.js";
import PdfView from "./PdfView.js";
import { createSignInBrowser } from "./signInBrowser.js";
import { createUserStorage } from "./userStorage.js";

export const createDevice = (apiUrl) => {
  if (!apiUrl) throw new Error("EXPO_PUBLIC_API_URL must be set when the phone app is built");
  return {
    ...commonAdapters,
    apiUrl: apiUrl.replace(/\/$/, ""),
    linkPrefixes: [Linking.createURL("")],
    basePath: "",
    preferences: AsyncStorage,
    secureStorage: {
      // A keychain or keystore entry that cannot be decrypted is the same as none.
      getItem: (key) => SecureStore.getItemAsync(key).catch(() => null),
      setItem: (key, value) => SecureStore.setItemAsync(key, value),
      removeItem: (key) => SecureStore.deleteItemAsync(key),
    },
    signInBrowser: createSignInBrowser(),
    createUserStorage,
    subscribeToNetwork,
    notifications: createNotifications(),
    downloadFile,
    shareDownload,
    shareFile,
    openVideoSource: async (source) => ({ source }),
    openSettings: () => Linking.openSettings(),
    calendar,
    DateTimeInput,
    PdfView,
  };
};
