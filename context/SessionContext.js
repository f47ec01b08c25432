import { replaceEqualDeep } from "@tanstack/react-query";
import { createContext, useCallback, useContext, useEffect, useMemo, useState } from "react";
import { hasPermission, hasStaffPermission } from "../rules/permissions.js";
import { createApi } from "../services/ApiService.js";
import {
  beginSignIn,
  clearSession,
  completeSignIn,
  loadSession,
  subscribeToSession,
  updateStoredAccount,
} from "../services/SessionService.js";
import { useDevice } from "./DeviceContext.js";

const SessionContext = createContext(null);

export const SessionProvider = ({ i18n, children }) => {
  const device = useDevice();
  const [session, setSession] = useState(null);
  const [isRestored, setIsRestored] = useState(false);
  const [isSigningIn, setIsSigningIn] = useState(false);
  const [signInError, setSignInError] = useState(null);
  const language = session?.user.language;
  const token = session?.token;

  useEffect(() => {
    loadSession(device)
      .then(setSession, setSignInError)
      .finally(() => setIsRestored(true));
  }, [device]);

  useEffect(
    () =>
      subscribeToSession(device, (storedSession) => {
        if (storedSession?.token !== token) setSession(storedSession);
      }),
    [device, token],
  );

  useEffect(() => {
    if (!isRestored) return undefined;
    const api = createApi({ baseUrl: device.apiUrl, getLanguage: () => i18n.language });
    return device.signInBrowser.subscribe(async (callbackUrl) => {
      setIsSigningIn(true);
      try {
        const newSession = await completeSignIn(device, api, callbackUrl);
        if (newSession) setSession(newSession);
      } catch (error) {
        setSignInError(error);
      }
      setIsSigningIn(false);
    });
  }, [device, i18n, isRestored]);

  useEffect(() => {
    if (language) i18n.changeLanguage(language);
  }, [i18n, language]);

  const signIn = useCallback(() => {
    setSignInError(null);
    return beginSignIn(device).catch(setSignInError);
  }, [device]);

  const endSession = useCallback(
    async (reason = null) => {
      await clearSession(device);
      setSignInError(reason);
      setSession(null);
    },
    [device],
  );

  // Every screen reads the session, so an unchanged value must keep its identity.
  const updateSession = useCallback(
    (changes) =>
      setSession((current) => current && replaceEqualDeep(current, { ...current, ...changes })),
    [],
  );

  const updateAccount = useCallback(
    (account) => {
      updateSession(account);
      return updateStoredAccount(device, token, account);
    },
    [device, token, updateSession],
  );

  const value = useMemo(() => {
    const permissions = session?.permissions ?? [];
    return {
      ...session,
      isRestored,
      isSigningIn,
      signInError,
      isStaff: hasStaffPermission(permissions),
      hasPermission: (required) => hasPermission(permissions, required),
      signIn,
      endSession,
      updateSession,
      updateAccount,
    };
  }, [
    session,
    isRestored,
    isSigningIn,
    signInError,
    signIn,
    endSession,
    updateSession,
    updateAccount,
  ]);

  return <SessionContext value={value}>{children}</SessionContext>;
};

/** `token`, `user` and `permissions` are undefined while nobody is signed in. */
export const useSession = () => useContext(SessionContext);
