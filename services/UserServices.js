import { onlineManager } from "@tanstack/react-query";
import { AppError, getErrorMessage } from "../utils/errors.js";
import { createApi, probeServer } from "./ApiService.js";
import { CACHE_DOCUMENT_NAME, createCachePersister } from "./CacheService.js";
import { cacheNewMessage } from "./ChatCacheService.js";
import { createConnectivity } from "./ConnectivityService.js";
import { createDrafts } from "./DraftService.js";
import { sweepLocalFiles } from "./FileSweepService.js";
import { createOutbox } from "./OutboxService.js";
import { createQueryClient, refreshUntilCurrent } from "./QueryService.js";

/** Deletes what came from the server. The outbox and drafts wait for this user's next sign-in. */
export const deleteServerData = (storage) =>
  Promise.allSettled([storage.deleteDocument(CACHE_DOCUMENT_NAME), storage.clearImages()]);

/** Builds and connects the services of one session. */
export const createUserServices = ({ device, i18n, session }) => {
  let isSessionActive = true;

  const storage = device.createUserStorage(session.user.id);
  const queryClient = createQueryClient();
  const cachePersister = createCachePersister({ queryClient, storage });
  const connectivity = createConnectivity({
    subscribeToNetwork: device.subscribeToNetwork,
    probeServer: (timeoutMs) => probeServer(device.apiUrl, timeoutMs),
    onChange: (isOnline) => onlineManager.setOnline(isOnline),
  });
  const api = createApi({
    baseUrl: device.apiUrl,
    token: session.token,
    getLanguage: () => i18n.language,
    onUnauthorized: () => expireSession(),
    onResponse: connectivity.markReachable,
    onNetworkFailure: connectivity.checkServer,
  });
  const outbox = createOutbox({
    api,
    storage,
    onSent: async (item, record) => {
      if (item.kind === "message") await cacheNewMessage(queryClient, record);
      else await refreshUntilCurrent(queryClient, item.refreshPaths);
      await cachePersister.flushChanges();
    },
    describeError: (error) => getErrorMessage(error, i18n.t),
  });

  const startServices = async () => {
    connectivity.start();
    await Promise.all([cachePersister.start(), outbox.start()]);
    // A failed sweep only delays the cleanup until the next start.
    sweepLocalFiles(storage, Date.now()).catch(() => {});
  };

  const stopServices = () => {
    connectivity.stop();
    cachePersister.stop();
    outbox.stop();
  };

  /** Ends the session once, so a late 401 cannot sign out the next user. */
  const closeSession = async (reason) => {
    if (!isSessionActive) return;
    isSessionActive = false;
    stopServices();
    await session.endSession(reason);
  };

  const expireSession = async () => {
    if (!isSessionActive) return;
    await closeSession(new AppError("unauthorized"));
    await deleteServerData(storage);
  };

  return {
    api,
    storage,
    queryClient,
    cachePersister,
    connectivity,
    outbox,
    drafts: createDrafts(storage),
    startServices,
    stopServices,
    closeSession,
    expireSession,
  };
};
