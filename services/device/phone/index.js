// Hermes has no Intl.PluralRules, which i18next needs.
import "intl-pluralrules";
import AsyncStorage from "@react-native-async-storage/async-storage";
import * as Linking from "expo-linking";
import { getLocales } from "expo-localization";
import * as SplashScreen from "expo-splash-screen";
import { BackHandler } from "react-native";
import { commonAdapters } from "../common.js";
import { calendar } from "./calendar.js";
import DateTimeInput from "./DateTimeInput.js";
import { downloadFile, shareDownload, shareFile } from "./downloads.js";
import { createLinks } from "./links.js";
import { subscribeToNetwork } from "./network.js";
import { createNotifications } from "./notifications.js";
import PdfView from "./PdfView.js";
import { biometricStorage, secureStorage } from "./secureStorage.js";
import { createSignInBrowser } from "./signInBrowser.js";
import { createUserStorage } from "./userStorage.js";
import { readVideoPreview } from "./videoPreview.js";

/** `listener` returns whether it handled the press of Android's back button. */
const subscribeToBackButton = (listener) => {
  const subscription = BackHandler.addEventListener("hardwareBackPress", listener);
  return () => subscription.remove();
};

export const createDevice = (apiUrl) => {
  if (!apiUrl) throw new Error("EXPO_PUBLIC_API_URL must be set when the phone app is built");
  SplashScreen.preventAutoHideAsync();
  const signInBrowser = createSignInBrowser();
  return {
    ...commonAdapters,
    apiUrl: apiUrl.replace(/\/$/, ""),
    getPreferredLanguages: () => getLocales().map((locale) => locale.languageCode),
    links: createLinks(signInBrowser.redirectUri),
    basePath: "",
    preferences: AsyncStorage,
    secureStorage,
    biometricStorage,
    signInBrowser,
    createUserStorage,
    subscribeToNetwork,
    notifications: createNotifications(),
    downloadFile,
    shareDownload,
    shareFile,
    readVideoPreview,
    openVideoSource: async (source) => ({ source }),
    openSettings: () => Linking.openSettings(),
    hideSplashScreen: () => SplashScreen.hide(),
    subscribeToBackButton,
    calendar,
    DateTimeInput,
    PdfView,
  };
};
