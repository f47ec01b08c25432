import { useQuery } from "@tanstack/react-query";
import { useCallback } from "react";
import { useDevice } from "../../context/DeviceContext.js";
import { useServices } from "../../context/ServicesContext.js";
import { discardKeptCopies, listKeptFileKeys, openDocument } from "../DocumentService.js";
import { refreshQueries } from "../QueryService.js";

const KEPT_KEYS_QUERY = { queryKey: ["keptFileKeys"] };

/** The file keys of the PDFs that this device can open offline. */
export const useKeptFileKeys = () => {
  const { storage } = useServices();
  const query = useQuery({
    ...KEPT_KEYS_QUERY,
    queryFn: () => listKeptFileKeys(storage),
    networkMode: "always",
    staleTime: 0,
  });
  return query.data ?? [];
};

/** Returns a stable `openDocument` that is bound to this session's services. */
export const useOpenDocument = () => {
  const device = useDevice();
  const services = useServices();
  return useCallback(
    async (options) => {
      const file = await openDocument({ ...services, device }, options);
      refreshQueries(services.queryClient, KEPT_KEYS_QUERY);
      return file;
    },
    [device, services],
  );
};

/** Returns a stable `(fileKeys) => Promise`. */
export const useDiscardKeptCopies = () => {
  const { storage, queryClient } = useServices();
  return useCallback(
    async (fileKeys) => {
      await discardKeptCopies(storage, fileKeys);
      await refreshQueries(queryClient, KEPT_KEYS_QUERY);
    },
    [storage, queryClient],
  );
};
