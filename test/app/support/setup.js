import AsyncStorage from "@react-native-async-storage/async-storage";
import { configure } from "@testing-library/react-native";
import { resetFileSystem } from "../fakes/fileSystem.js";
import { resetNotificationSystem } from "../fakes/notifications.js";
import { resetSecureStore } from "../fakes/secureStore.js";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "DateTimePicker",
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock.js"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-webview", () => ({ WebView: "WebView" }));
// FlashList renders no rows without native layout measurements.
jest.mock("@shopify/flash-list", () => ({ FlashList: require("react-native").FlatList }));
jest.mock("expo-constants", () => ({
  ...jest.requireActual("expo-constants"),
  __esModule: true,
  default: { expoConfig: { scheme: "lintel" }, executionEnvironment: "bare" },
}));
jest.mock("expo-crypto", () => require("../fakes/crypto.js"));
jest.mock("expo-file-system", () => require("../fakes/fileSystem.js"));
jest.mock("expo-image-manipulator", () => require("../fakes/imageManipulator.js"));
jest.mock("expo-local-authentication", () => require("../fakes/secureStore.js"));
jest.mock("expo-notifications", () => require("../fakes/notifications.js"));
jest.mock("expo-secure-store", () => require("../fakes/secureStore.js"));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-splash-screen", () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock("expo-video", () => require("../fakes/video.js"));
jest.mock("../../../assets/generated/pdfViewer.html", () => 1, { virtual: true });

configure({ asyncUtilTimeout: 30_000 });

beforeEach(async () => {
  // Responses from the real server arrive at any time, not only inside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  resetFileSystem();
  resetNotificationSystem();
  resetSecureStore();
  await AsyncStorage.clear();
});
