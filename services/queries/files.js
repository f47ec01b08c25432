import { useMemo } from "react";
import { useDevice } from "../../context/DeviceContext.js";
import { useServices } from "../../context/ServicesContext.js";
import { useApiMutation } from "./apiHooks.js";

/** A stable `{uri, headers}` for a stored file. `variant` is "original" or "thumbnail". */
export const useFileSource = (fileKey, variant = "original") => {
  const { api } = useServices();
  return useMemo(
    () => api.getSource(`/files/${fileKey}?variant=${variant}`),
    [api, fileKey, variant],
  );
};

/** Downloads `{path, name, mime}` into the share sheet, or the browser's downloads. */
export const useShareDownload = () => {
  const device = useDevice();
  return useApiMutation((api, { path, ...file }) =>
    device.shareDownload(api.getSource(path), file),
  );
};
