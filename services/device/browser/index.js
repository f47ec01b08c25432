import AsyncStorage from "@react-native-async-storage/async-storage";
import { commonAdapters } from "../common.js";
import DateTimeInput from "./DateTimeInput.js";
import { downloadFile, openVideoSource, shareDownload, shareFile } from "./downloads.js";
import { subscribeToNetwork } from "./network.js";
import { createNotifications } from "./notifications.js";
import { subscribeToPreference } from "./preferences.js";
import PdfView from "./PdfView.js";
import { registerServiceWorker } from "./serviceWorker.js";
import { createSignInBrowser } from "./signInBrowser.js";
import { createUserStorage } from "./userStorage.js";
import { readVideoPreview } from "./videoPreview.js";

const BASE_PATH = "/app";

export const createDevice = (apiUrl) => {
  registerServiceWorker(BASE_PATH);
  return {
    ...commonAdapters,
    apiUrl: new URL(apiUrl || location.origin).origin,
    // expo-localization also loads number formats, which would delay the start.
    getPreferredLanguages: () => navigator.languages.map((tag) => tag.split("-")[0]),
    links: { prefixes: [] },
    basePath: BASE_PATH,
    preferences: AsyncStorage,
    subscribeToPreference,
    // Browsers have no keychain. The Content-Security-Policy keeps foreign scripts off this origin.
    secureStorage: AsyncStorage,
    signInBrowser: createSignInBrowser(BASE_PATH),
    createUserStorage,
    subscribeToNetwork,
    notifications: createNotifications(),
    downloadFile,
    shareDownload,
    shareFile,
    readVideoPreview,
    openVideoSource,
    DateTimeInput,
    PdfView,
  };
};
