import { QueryClientProvider } from "@tanstack/react-query";
import { createContext, useContext, useEffect, useState } from "react";
import { createApi } from "../services/ApiService.js";
import { createDrafts } from "../services/DraftService.js";
import { createOutbox } from "../services/OutboxService.js";
import { createQueryClient, invalidatePaths } from "../services/QueryService.js";
import { AppError, getErrorMessage } from "../utils/errors.js";
import { useDevice } from "./DeviceContext.js";
import { useSession } from "./SessionContext.js";

const ServicesContext = createContext(null);

const createServices = ({ device, i18n, session }) => {
  let isSessionActive = true;

  /** Ends the session once, so a late 401 cannot sign out the next user. */
  const closeSession = async (reason) => {
    if (!isSessionActive) return;
    isSessionActive = false;
    await session.endSession(reason);
  };
  const expireSession = () => closeSession(new AppError("unauthorized"));

  const api = createApi({
    baseUrl: device.apiUrl,
    token: session.token,
    getLanguage: () => i18n.language,
    onUnauthorized: expireSession,
  });
  const storage = device.createUserStorage(session.user.id);
  const queryClient = createQueryClient();
  const outbox = createOutbox({
    api,
    storage,
    onSent: (item) => invalidatePaths(queryClient, item.refreshPaths),
    describeError: (error) => getErrorMessage(error, i18n.t),
  });
  const drafts = createDrafts(storage);
  return { api, storage, queryClient, outbox, drafts, closeSession, expireSession };
};

/** Provides the services of one session. Mount it with the token as its `key`. */
export const ServicesProvider = ({ i18n, children }) => {
  const device = useDevice();
  const session = useSession();
  const [services] = useState(() => createServices({ device, i18n, session }));
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    services.outbox.start().finally(() => setIsReady(true));
    return services.outbox.stop;
  }, [services]);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>{isReady && children}</QueryClientProvider>
    </ServicesContext>
  );
};

export const useServices = () => useContext(ServicesContext);
