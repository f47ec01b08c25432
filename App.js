import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { ICON_FONT } from "./components/icons/Icon.js";
import ToastHost from "./components/layout/ToastHost.js";
import { DeviceContext } from "./context/DeviceContext.js";
import { SessionProvider } from "./context/SessionContext.js";
import { TranslationProvider } from "./hooks/useTranslation.js";
import { createI18n } from "./locales/index.js";
import SessionGate from "./navigation/SessionGate.js";
import { LANGUAGES } from "./rules/languages.js";
import { colors, fonts } from "./styles/index.js";

const FONT_FILES = {
  ...ICON_FONT,
  [fonts.medium]: require("./assets/fonts/Jost-Medium.ttf"),
  [fonts.bold]: require("./assets/fonts/Jost-Bold.ttf"),
};

const App = ({ device }) => {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const [i18n] = useState(() =>
    createI18n(device.getPreferredLanguages().find((language) => LANGUAGES.includes(language))),
  );

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <DeviceContext value={device}>
          <TranslationProvider i18n={i18n}>
            <SessionProvider i18n={i18n}>
              <StatusBar style="light" />
              <SessionGate i18n={i18n} areFontsSettled={areFontsLoaded || Boolean(fontError)} />
              <ToastHost />
            </SessionProvider>
          </TranslationProvider>
        </DeviceContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.ink } });

export default App;
