import { createContext, useContext } from "react";

export const DeviceContext = createContext(null);

/** The adapters from services/device/ that the entry point handed to App. */
export const useDevice = () => useContext(DeviceContext);
