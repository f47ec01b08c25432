import { useEffect, useEffectEvent } from "react";
import { useServices } from "../../context/ServicesContext.js";
import { useSession } from "../../context/SessionContext.js";
import { revalidateAccess } from "../QueryService.js";
import { useApiMutation, useApiQuery } from "./apiHooks.js";

const hasLostEntry = (previous, current) => previous.some((entry) => !current.includes(entry));

const useAccount = () => useApiQuery("/me");

/** Unread counts by badge name. A badge with nothing unread can be absent. */
export const useBadges = () => useAccount().data?.badges ?? {};

/** Copies the user and permissions from the server into the session whenever they change. */
export const useAccountSync = () => {
  const session = useSession();
  const { queryClient } = useServices();
  const query = useAccount();
  // The copy restored from storage can be older than the session's.
  const { user, permissions } = query.isFetchedAfterMount && query.isSuccess ? query.data : {};

  const applyAccount = useEffectEvent(() => {
    // This covers an `access.changed` event that was sent while the app was closed.
    const hasLostAccess =
      hasLostEntry(session.user.unitIds, user.unitIds) ||
      hasLostEntry(session.permissions, permissions);
    if (hasLostAccess) revalidateAccess(queryClient);
    session.updateAccount({ user, permissions });
  });
  useEffect(() => {
    if (user) applyAccount();
  }, [user, permissions]);
};

export const useChangeLanguage = () =>
  useApiMutation((api, language) => api.patch("/me", { language }), ["/me"]);

/** Returns a function that ends the session and deletes everything stored for the user. */
export const useSignOut = () => {
  const { api, storage, closeSession } = useServices();
  return async () => {
    await closeSession();
    // Signing out must work offline. The discarded token then expires on the server unused.
    await Promise.all([api.delete("/auth/session").catch(() => {}), storage.clear()]);
  };
};
