import { useEffect } from "react";
import { useServices } from "../../context/ServicesContext.js";
import { useSession } from "../../context/SessionContext.js";
import { useApiMutation, useApiQuery } from "./apiHooks.js";

const useAccount = () => useApiQuery("/me");

/** Unread counts by badge name. A badge with nothing unread can be absent. */
export const useBadges = () => useAccount().data?.badges ?? {};

/** Copies the user and permissions from the server into the session whenever they change. */
export const useAccountSync = () => {
  const { updateAccount } = useSession();
  const { user, permissions } = useAccount().data ?? {};
  useEffect(() => {
    if (user) updateAccount({ user, permissions });
  }, [user, permissions, updateAccount]);
};

export const useChangeLanguage = () =>
  useApiMutation((api, language) => api.patch("/me", { language }), ["/me"]);

/** Returns a function that ends the session and deletes everything stored for the user. */
export const useSignOut = () => {
  const { api, storage, outbox, closeSession } = useServices();
  return async () => {
    outbox.stop();
    await closeSession();
    // Signing out must work offline. The discarded token then expires on the server unused.
    await Promise.all([api.delete("/auth/session").catch(() => {}), storage.clear()]);
  };
};
