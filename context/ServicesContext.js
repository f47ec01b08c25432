import { QueryClientProvider } from "@tanstack/react-query";
import { createContext, useContext, useEffect, useState } from "react";
import { createUserServices } from "../services/UserServices.js";
import { useDevice } from "./DeviceContext.js";
import { useSession } from "./SessionContext.js";

const ServicesContext = createContext(null);

/** Provides the services of one session. Mount it with the token as its `key`. */
export const ServicesProvider = ({ i18n, children }) => {
  const device = useDevice();
  const session = useSession();
  const [services] = useState(() => createUserServices({ device, i18n, session }));
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    services.startServices().finally(() => setIsReady(true));
    return services.stopServices;
  }, [services]);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>{isReady && children}</QueryClientProvider>
    </ServicesContext>
  );
};

export const useServices = () => useContext(ServicesContext);
