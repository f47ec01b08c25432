import { CalendarProvider } from "../context/CalendarContext.js";
import { ServicesProvider } from "../context/ServicesContext.js";
import { useSession } from "../context/SessionContext.js";
import { SyncProvider } from "../context/SyncContext.js";
import { useLockTimeout } from "../hooks/useBiometricLock.js";
import SignInScreen from "../screens/account/SignInScreen.js";
import UnlockScreen from "../screens/account/UnlockScreen.js";
import AppNavigator from "./AppNavigator.js";

/**
 * Nothing that can load data is mounted until somebody is signed in. The cache is restored while
 * the fonts load.
 */
const SessionGate = ({ i18n, areFontsSettled }) => {
  const { isRestored, token, hasBiometricLock } = useSession();
  useLockTimeout();
  if (!isRestored) return null;
  if (!token) return areFontsSettled && (hasBiometricLock ? <UnlockScreen /> : <SignInScreen />);
  return (
    <ServicesProvider key={token} i18n={i18n}>
      {areFontsSettled && (
        <SyncProvider>
          <CalendarProvider>
            <AppNavigator />
          </CalendarProvider>
        </SyncProvider>
      )}
    </ServicesProvider>
  );
};

export default SessionGate;
