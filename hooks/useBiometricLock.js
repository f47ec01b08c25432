import { useEffect, useState } from "react";
import { useDevice } from "../context/DeviceContext.js";
import { useSession } from "../context/SessionContext.js";
import { MINUTE_MS } from "../rules/time.js";
import {
  disableBiometricLock,
  enableBiometricLock,
  readLockedToken,
} from "../services/SessionService.js";
import { deleteServerData } from "../services/UserServices.js";
import { AppError, getErrorMessage } from "../utils/errors.js";
import { useTranslation } from "./useTranslation.js";

export const LOCK_TIMEOUT_MINUTES = 10;

/** Unlock by face or fingerprint. The actions never reject; a failure becomes `errorMessage`. */
export const useBiometricLock = () => {
  const { t } = useTranslation();
  const device = useDevice();
  const { token, user, updateSession, endSession } = useSession();
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState(null);
  const prompt = t("unlock.prompt");

  const runAction = async (action) => {
    if (isPending) return;
    setIsPending(true);
    setErrorMessage(null);
    try {
      await action();
    } catch (error) {
      if (error.code !== "biometrics_cancelled") setErrorMessage(getErrorMessage(error, t));
    }
    setIsPending(false);
  };

  const endLockedSession = async (reason) => {
    await deleteServerData(device.createUserStorage(user.id));
    await endSession(reason);
  };

  const unlockSession = async () => {
    const lockedToken = await readLockedToken(device, prompt);
    if (lockedToken) updateSession({ token: lockedToken });
    else await endLockedSession(new AppError("biometrics_changed"));
  };

  const setLockEnabled = async (hasBiometricLock) => {
    if (hasBiometricLock) await enableBiometricLock(device, token, prompt);
    else await disableBiometricLock(device, token);
    updateSession({ hasBiometricLock });
  };

  return {
    isPending,
    errorMessage,
    unlockSession: () => runAction(unlockSession),
    endLockedSession: () => runAction(endLockedSession),
    setLockEnabled: (isEnabled) => runAction(() => setLockEnabled(isEnabled)),
  };
};

/** Drops the token from memory when the app returns after the timeout in the background. */
export const useLockTimeout = () => {
  const device = useDevice();
  const { hasBiometricLock, updateSession } = useSession();
  useEffect(() => {
    if (!hasBiometricLock) return undefined;
    let deadline = null;
    return device.subscribeToForeground((isForeground) => {
      if (!isForeground) {
        deadline ??= Date.now() + LOCK_TIMEOUT_MINUTES * MINUTE_MS;
        return;
      }
      if (deadline !== null && Date.now() >= deadline) updateSession({ token: undefined });
      deadline = null;
    });
  }, [device, hasBiometricLock, updateSession]);
};
